import { act, screen } from '@testing-library/react-native';

import { Refusal } from '@/domain/refusal';
import { buildCar, buildCarPark, buildQuoteOffer, buildWindow, CARD } from '@/test/support/documentBuilders';
import { buildUser, renderApp } from '@/test/support/renderApp';

import { enterText, pressControl } from './interactions';

jest.mock('expo-crypto', () => require('node:crypto'));

const carParks = [
  buildCarPark(),
  buildCarPark({ id: 'car-park-2', name: 'Acme Tower', type: 'workplace', companyName: 'Acme' }),
];

const deniedLocation = {
  hasPermission: async () => false,
  requestPosition: async () => ({ status: 'denied' }),
};

function renderOrderForm({ operations = {}, ...options } = {}) {
  return renderApp({
    path: 'order',
    services: { location: deniedLocation },
    user: buildUser({ cards: [CARD], defaultPaymentMethodId: CARD.id }),
    documents: { cars: [buildCar()] },
    operations: {
      getQuote: () => buildQuoteOffer(),
      searchCarParks: ({ query }) =>
        carParks.filter(({ name }) => name.includes(query)).map((carPark) => ({ carPark, distanceKm: null })),
      ...operations,
    },
    ...options,
  });
}

test('a fill with no tank size holds 70 L and the fee', async () => {
  await renderOrderForm();

  expect(await screen.findByText('Place order · $152.59 hold')).toBeVisible();
});

test('a sold-out window cannot be chosen', async () => {
  await renderOrderForm({
    operations: {
      getQuote: () =>
        buildQuoteOffer({
          windows: [buildWindow({ windowStart: 1, windowLabel: '12–2 pm', soldOut: true }), buildWindow()],
        }),
    },
  });

  expect(await screen.findByRole('radio', { name: '12–2 pm · Sold out' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: '2–4 pm' })).toBeChecked();
});

test('a retry after an unknown outcome sends the same order id', async () => {
  const placeOrder = jest.fn().mockRejectedValue(new Refusal('paymentPending', 'Waiting for your bank.'));
  await renderOrderForm({ operations: { placeOrder } });

  await pressControl(/Place order/);
  await screen.findByText('Waiting for your bank.');
  await pressControl(/Place order/);

  const [[firstInput], [secondInput]] = placeOrder.mock.calls;
  expect(firstInput.orderId).toEqual(expect.any(String));
  expect(secondInput.orderId).toBe(firstInput.orderId);
});

test('a changed fee shows the new total and waits for another confirmation', async () => {
  const getQuote = jest
    .fn(() => buildQuoteOffer())
    .mockReturnValueOnce(buildQuoteOffer({ serviceFeeCents: 0, feeFromCredit: true }));
  const placeOrder = jest.fn().mockRejectedValue(new Refusal('feeChanged', 'Your service fee has changed.'));
  await renderOrderForm({ operations: { getQuote, placeOrder } });

  await pressControl(/\$145\.60 hold/);

  expect(await screen.findByText('Place order · $152.59 hold')).toBeVisible();
  expect(screen.getByText('Your service fee has changed.')).toBeVisible();
  expect(placeOrder).toHaveBeenCalledTimes(1);
});

test('losing the connection disables ordering', async () => {
  const { backend } = await renderOrderForm();
  await screen.findByText(/hold$/);

  await act(async () => backend.setReachable(false));

  expect(await screen.findByRole('button', { name: /Ordering needs a connection/ })).toBeDisabled();
});

test('without a card provider the form says that payments are unavailable', async () => {
  await renderOrderForm({ user: buildUser() });

  expect(await screen.findByRole('button', { name: /Card payments aren’t available yet/ })).toBeDisabled();
});

test('with location denied, a car park is found by name', async () => {
  await renderOrderForm({ path: 'order/location' });
  await pressControl('Show nearest first');
  await screen.findByText(/Location is off/);

  await enterText('Search car parks', 'Acme');

  expect(await screen.findByRole('radio')).toHaveTextContent(/Acme Tower/);
});

test('a workplace car park needs a staff confirmation', async () => {
  await renderOrderForm({ path: 'order/location' });
  await pressControl(/Staff of Acme/, 'radio');
  await pressControl(/Continue/);

  await pressControl(/Use this spot/);
  expect(await screen.findByText('We deliver here only to people who work here.')).toBeVisible();
  await pressControl('I work at Acme', 'checkbox');
  await pressControl(/Use this spot/);

  expect(await screen.findByText('Place order · $152.59 hold')).toBeVisible();
});

test('one account’s draft does not reach the next account on the phone', async () => {
  const { unmount } = await renderOrderForm();
  await pressControl('Set litres', 'radio');
  unmount();

  await renderOrderForm({
    user: buildUser({ id: 'user-2' }),
    path: undefined,
    documents: { cars: [buildCar({ userId: 'user-2' })] },
  });
  await pressControl('Order fuel');

  expect(await screen.findByRole('radio', { name: 'Fill the tank' })).toBeChecked();
});
