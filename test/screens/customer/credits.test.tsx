import { act, screen, waitFor } from '@testing-library/react-native';

import { Refusal } from '@/domain/refusal';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const bundles = [{ id: 'fills10', fills: 10, priceCents: 5490 }];

async function renderCredits({
  redeemReceipt = jest.fn(() => ({ status: 'granted' })),
  ...billingOverrides
} = {}) {
  const billing = {
    listBundles: async () => bundles,
    purchase: jest.fn(async () => ({ status: 'purchased', receipt: 'receipt-1' })),
    restore: jest.fn(async () => []),
    finish: jest.fn(),
    ...billingOverrides,
  };
  await renderApp({
    path: 'credits',
    services: { billing },
    operations: { getFeeSchedule: () => ({ standardFeeCents: 699, bundles }), redeemReceipt },
  });
  await pressControl(/10 fills for \$54\.90/, 'radio');
  return { billing, redeemReceipt };
}

test('a bundle shows its price per fill and its saving', async () => {
  await renderCredits();

  expect(screen.getByRole('radio')).toHaveTextContent(/\$5\.49 a fill instead of \$6\.99.*Save \$15\.00/);
});

test('a refused purchase shows the store’s reason and redeems nothing', async () => {
  const { redeemReceipt } = await renderCredits({
    purchase: async () => ({ status: 'refused', message: 'Payment declined.' }),
  });

  await pressControl(/Buy bundle/);

  expect(await screen.findByText('Payment declined.')).toBeVisible();
  expect(redeemReceipt).not.toHaveBeenCalled();
});

test('a pending purchase stays unfinished', async () => {
  const { billing } = await renderCredits({
    purchase: async () => ({ status: 'pending', receipt: 'receipt-1' }),
    redeemReceipt: () => ({ status: 'pending' }),
  });

  await pressControl(/Buy bundle/);

  expect(await screen.findByText(/waiting for approval/)).toBeVisible();
  expect(billing.finish).not.toHaveBeenCalled();
});

test('a slow store lets the buy button be pressed again', async () => {
  await renderCredits({ purchase: () => new Promise(() => {}) });

  await pressControl(/Buy bundle/);
  await act(async () => jest.advanceTimersByTime(12_000));

  expect(await screen.findByText(/The store is taking a while/)).toBeVisible();
  expect(screen.getByRole('button', { name: /Buy bundle/ })).toBeEnabled();
});

test('buying again after a failed verification completes the first purchase without a second charge', async () => {
  const { billing, redeemReceipt } = await renderCredits();
  redeemReceipt.mockRejectedValueOnce(new Refusal('providerUnavailable', 'Try later.'));
  await pressControl(/Buy bundle/);
  await screen.findByText(/no need to buy again/);
  expect(billing.finish).not.toHaveBeenCalled();
  billing.restore.mockResolvedValue(['receipt-1']);

  await pressControl(/Buy bundle/);

  expect(await screen.findByText('Your credits have been added.')).toBeVisible();
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test('another account’s receipt does not block the restore at start-up', async () => {
  const redeemReceipt = jest
    .fn(() => ({ status: 'granted' }))
    .mockRejectedValueOnce(new Refusal('invalidReceipt', 'Not yours.'));

  const { billing } = await renderCredits({
    restore: async () => ['other-receipt', 'own-receipt'],
    redeemReceipt,
  });

  await waitFor(() => expect(billing.finish.mock.calls).toEqual([['own-receipt']]));
});

test('without a billing provider the screen says that bundles are unavailable', async () => {
  await renderApp({ path: 'credits' });

  expect(await screen.findByText('Fee bundles aren’t available yet.')).toBeVisible();
});
