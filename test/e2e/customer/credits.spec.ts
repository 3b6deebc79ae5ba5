import { createScenario, createUser } from '@/test/support/fixtures';

import { chooseLocation, getOrderStatus, submitOrder } from '../support/customerActions';
import { expect, test } from '../support/test';

async function buyTenFills(page, storeButton = 'Pay with test card') {
  await page.getByRole('radio', { name: '10 fills for $54.90' }).click();
  await page.getByRole('button', { name: 'Buy bundle' }).click();
  await page.getByRole('button', { name: storeButton }).click();
}

function getBalance(page) {
  return page.getByRole('group', { name: 'Balance' }).getByText(/^\d+ credits?$/);
}

test('acceptance 5: buying the 10-fill bundle gives a balance of 10', async ({ backend, openApp }) => {
  const customer = await createUser(backend);
  const page = await openApp({ user: customer });
  await page.getByRole('button', { name: 'Buy fee bundle' }).click();
  await expect(getBalance(page)).toHaveText('0 credits');

  await buyTenFills(page);

  await expect(getBalance(page)).toHaveText('10 credits');
  expect(await backend.readDocument('users', customer.id)).toMatchObject({ feeCredits: 10 });
  expect(await backend.listDocuments('feePurchases')).toMatchObject([{ creditsAdded: 10, priceCents: 5490 }]);
});

test('acceptance 6: an order uses one credit, and cancelling returns it', async ({ backend, openApp }) => {
  const { customer, carPark } = await createScenario(backend, { feeCredits: 10 });
  const page = await openApp({ user: customer, path: '/order' });

  await chooseLocation(page, carPark.name);
  await expect(page.getByRole('group', { name: 'Estimate' })).toContainText('$0 from credit');
  await submitOrder(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: '9 fee credits' })).toBeVisible();
  expect(await backend.readDocument('users', customer.id)).toMatchObject({ feeCredits: 9 });

  await page.getByRole('button', { name: 'Track' }).click();
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await expect(getOrderStatus(page)).toContainText('Cancelled');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: '10 fee credits' })).toBeVisible();
  expect(await backend.readDocument('users', customer.id)).toMatchObject({ feeCredits: 10 });
});

test('closing the app between paying and verifying loses no credits', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createUser(backend), path: '/credits' });
  const isRedemption = (request) => Boolean(request.postData()?.includes('redeemReceipt'));
  // The redemption request is neither forwarded nor answered.
  await page.route('**/customerApi', (route) =>
    isRedemption(route.request()) ? undefined : route.continue(),
  );
  await Promise.all([page.waitForRequest(isRedemption), buyTenFills(page)]);
  await page.goto('about:blank');
  await page.unrouteAll();
  expect(await backend.listDocuments('feePurchases')).toEqual([]);

  await page.goto('/');

  await expect(page.getByRole('button', { name: '10 fee credits' })).toBeVisible();
  expect(await backend.listDocuments('feePurchases')).toHaveLength(1);
});
