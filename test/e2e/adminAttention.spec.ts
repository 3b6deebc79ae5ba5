import type { Page } from '@playwright/test';

import { refundLocalPurchase } from '@/dev/functions/localStoreReceipts';
import { encodeLocalReceipt } from '@/dev/localReceipt';
import {
  CAR_PARK_POSITION,
  completeOrder,
  createArrivedOrder,
  createScenario,
  createUser,
  deliverOrder,
  placeOrder,
} from '@/test/support/fixtures';

import { confirmStaffAction } from './support/staffActions';
import { expect, setFeedReply, test } from './support/test';

function getItemCard(page: Page, kindLabel: string) {
  return page.getByRole('group', { name: `${kindLabel}:` });
}

async function expectAllClear(page: Page) {
  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();
}

test('items arrive live with a count on the tab, and leave once reviewed', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const page = await openApp({ user: scenario.admin, path: '/attention' });
  await expectAllClear(page);

  await deliverOrder(scenario, { deliveredLitres: 0, hasPhoto: false });
  await expect(page.getByRole('tab', { name: 'Attention, 2 waiting' })).toBeVisible();
  for (const kindLabel of ['No photo', 'Zero litres']) {
    await getItemCard(page, kindLabel).getByRole('button', { name: 'Mark reviewed' }).click();
    await confirmStaffAction(page, 'Mark as reviewed');
  }

  await expectAllClear(page);
  await expect(page.getByRole('tab', { name: 'Attention', exact: true })).toBeVisible();
});

test('an amount that is declined again stays owing until it is waived', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend, { cardBehaviour: 'declinesAfterHold' });
  await deliverOrder(scenario);
  const page = await openApp({ user: scenario.admin, path: '/attention' });

  await page.getByRole('button', { name: 'Retry card' }).click();
  await page.getByRole('button', { name: 'Customer asked us to retry' }).click();
  await page.getByRole('button', { name: 'Charge $87.07' }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('declined');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Waive' }).click();
  await confirmStaffAction(page, 'Waive $87.07');

  await expectAllClear(page);
  expect(await backend.readDocument('users', scenario.customer.id)).toMatchObject({ owingCents: 0 });
});

test('on a wide screen, the order beside the list shows approved extra litres being charged', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  await deliverOrder(scenario, { deliveredLitres: 50 });
  const page = await openApp({
    user: scenario.admin,
    path: '/attention',
    viewport: { width: 1280, height: 800 },
  });

  await page.getByRole('button', { name: '50 L against a limit of 40 L' }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await confirmStaffAction(page, 'Charge $20.80');

  await expectAllClear(page);
  await expect(page.getByText('Separate charge')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Receipt' })).toContainText(/\$110\.99.*Paid with Visa/);
});

test('fuel pumped for a cancelled order is charged as an extra fill', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const order = await createArrivedOrder(scenario);
  await backend.call(scenario.admin, 'cancelOrderAsAdmin', { orderId: order.id, reason: 'At your request' });
  await completeOrder(scenario, order);
  const page = await openApp({ user: scenario.admin, path: '/attention' });

  await getItemCard(page, 'Conflicting delivery')
    .getByRole('button', { name: 'Charge', exact: true })
    .click();
  await confirmStaffAction(page, 'Charge $80.08');

  await expectAllClear(page);
  await expect.poll(() => backend.listDocuments('invoices')).toMatchObject([{ totalCents: 8008 }]);
});

test('an overdue order is cancelled with a reason for the customer', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const order = await createArrivedOrder(scenario);
  backend.clock.set(order.windowEnd);
  await backend.runSchedule('sweep');
  const page = await openApp({ user: scenario.admin, path: '/attention' });

  await getItemCard(page, 'Overdue').getByRole('button', { name: 'Cancel order' }).click();
  await confirmStaffAction(page, 'Cancel this order', 'Car park closed');

  await expectAllClear(page);
  expect(await backend.readDocument('orders', order.id)).toMatchObject({
    status: 'cancelled',
    failReason: 'Car park closed',
  });
});

test('an order that no shift can take is assigned by hand', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const order = await placeOrder(scenario);
  backend.clock.set(order.windowStart);
  await backend.runSchedule('dispatch');
  const page = await openApp({ user: scenario.admin, path: '/attention' });

  await getItemCard(page, 'Can’t be planned').getByRole('button', { name: 'Assign', exact: true }).click();
  await page.getByRole('radio', { name: 'Sam Okafor' }).click();
  await page.getByRole('button', { name: 'Assign to Sam' }).click();

  await expectAllClear(page);
  expect(await backend.readDocument('orders', order.id)).toMatchObject({ driverId: scenario.driver.id });
});

test('a problem report is closed by a reply', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const { id: orderId } = await deliverOrder(scenario);
  await backend.call(scenario.customer, 'reportProblem', {
    orderId,
    description: 'The flap was left <b>open</b>',
  });
  const page = await openApp({ user: scenario.admin, path: '/attention' });

  await expect(getItemCard(page, 'Problem report')).toContainText('The flap was left <b>open</b>');
  await page.getByRole('button', { name: 'Reply' }).click();
  await confirmStaffAction(page, 'Send and close report', 'Sorry about that.');

  await expectAllClear(page);
  expect(await backend.readDocument('orders', orderId)).toMatchObject({
    problem: { resolution: 'Sorry about that.' },
  });
});

test('a workplace is approved beside its pin, and customers can then find it', async ({
  backend,
  openApp,
}) => {
  const { admin, customer } = await createScenario(backend);
  await backend.call(customer, 'registerWorkplace', {
    companyId: 'wattle',
    name: 'Wattle Labs',
    carParkAddress: '1 Pitt Street',
    ...CAR_PARK_POSITION,
    contactName: 'Mia Tran',
    workEmail: 'mia@wattle.test',
    estUsers: 40,
  });
  const page = await openApp({ user: admin, path: '/attention' });

  await page.getByRole('button', { name: 'Wattle Labs' }).click();
  await expect(page.getByLabel('Map of the pin for Wattle Labs')).toBeVisible();
  await page.getByRole('button', { name: 'Approve' }).click();
  await confirmStaffAction(page, 'Approve workplace');

  await expect(page.getByRole('group', { name: 'Workplace summary' })).toContainText('Approved');
  expect(await backend.call(customer, 'searchCarParks', { query: 'wattle', position: null })).toHaveLength(1);
  await page.getByRole('button', { name: 'Back' }).click();
  await expectAllClear(page);
});

test('a failing feed clears when a poll succeeds', async ({ backend, openApp }) => {
  await setFeedReply({ status: 500, body: 'Internal error' });
  await backend.runSchedule('feed');
  const page = await openApp({ user: await createUser(backend, { role: 'admin' }), path: '/attention' });
  await expect(getItemCard(page, 'Price feed')).toContainText('500');

  await setFeedReply({
    body: [
      {
        stationId: '1',
        name: 'Harbour Fuel',
        ...CAR_PARK_POSITION,
        grade: 'premium98',
        centsPerLitre: 205.9,
        observedAt: new Date(),
      },
    ],
  });
  await page.getByRole('button', { name: 'Poll now' }).click();

  await expectAllClear(page);
});

test('a store refund of spent credits is marked as reviewed', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const { customer } = scenario;
  const { bundles } = await backend.call(customer, 'getFeeSchedule');
  const purchase = {
    transactionId: 'purchase-1',
    bundleId: bundles[0].id,
    userId: customer.id,
    pendingUntil: 0,
  };
  await backend.call(customer, 'redeemReceipt', { receipt: encodeLocalReceipt(purchase) });
  await placeOrder(scenario);
  await refundLocalPurchase(backend.db, { transactionId: 'purchase-1', refundedAt: backend.clock.now() });
  await backend.runSchedule('storeRefunds');
  const page = await openApp({ user: scenario.admin, path: '/attention' });

  await getItemCard(page, 'Store refund').getByRole('button', { name: 'Mark reviewed' }).click();
  await confirmStaffAction(page, 'Mark as reviewed');

  await expectAllClear(page);
});
