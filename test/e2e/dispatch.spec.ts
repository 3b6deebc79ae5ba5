import {
  createCarParkNorth,
  createDispatchScenario,
  createSecondDriver,
  parseLocalTime,
  placeNewCarOrder,
  startShift,
} from '@/test/support/dispatchFixtures';
import { advanceOrder } from '@/test/support/fixtures';
import { DAY_MS } from '@/domain/time';

import { assignOnBoard } from './support/dispatchActions';
import { arriveAtJob, completeJob, openJob } from './support/driverActions';
import { expect, test as baseTest } from './support/test';

const test = baseTest.extend({
  scenario: async ({ backend }, use) => use(await createDispatchScenario(backend)),

  /** Like `openApp`, with the device's clock set to the server's. */
  openAppAtServerTime: ({ backend, openApp }, use) =>
    use(async (options) => {
      const page = await openApp({ ...options, path: 'about:blank' });
      await page.clock.setSystemTime(backend.clock.now());
      await page.goto(options.path ?? '/');
      return page;
    }),
});

/** Ignores the hidden screens beneath the current one. */
function getVisibleText(page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

function getOrderRow(page, plate: string) {
  return page.getByRole('checkbox', { name: plate });
}

test('an admin assigns a whole car park and then reassigns one order', async ({
  backend,
  scenario,
  openAppAtServerTime,
}) => {
  await placeNewCarOrder(scenario, { car: { plate: 'AAA111' } });
  const order = await placeNewCarOrder(scenario, { car: { plate: 'BBB222' } });
  await placeNewCarOrder(scenario, {
    car: { plate: 'CCC333' },
    carPark: await createCarParkNorth(scenario, 2),
  });
  const secondDriver = await createSecondDriver(scenario);
  const page = await openAppAtServerTime({ user: scenario.admin, viewport: { width: 1280, height: 900 } });

  await assignOnBoard(page, ['Kent Street Secure'], 'Sam Okafor');
  await expect(page.getByRole('group', { name: 'Sam Okafor' })).toContainText('2 jobs assigned');
  await assignOnBoard(page, ['BBB222'], 'Lena Rossi', 'Closer driver');

  await expect(getOrderRow(page, 'AAA111')).toContainText('Sam');
  await expect(getOrderRow(page, 'BBB222')).toContainText('Lena');
  await expect(getOrderRow(page, 'CCC333')).toContainText('Unassigned');
  await expect(page.getByRole('group', { name: 'Sam Okafor' })).toContainText('1 job assigned');
  expect(await backend.listDocuments('jobs', { driverId: secondDriver.id })).toMatchObject([
    { id: order.id },
  ]);
});

test('an admin cancels an overdue order from the board', async ({
  backend,
  scenario,
  openAppAtServerTime,
}) => {
  const order = await advanceOrder(scenario, await placeNewCarOrder(scenario), 'assigned');
  backend.clock.advance(DAY_MS);
  const page = await openAppAtServerTime({ user: scenario.admin });
  await expect(getOrderRow(page, order.car.plate)).toContainText('Overdue');

  await getOrderRow(page, order.car.plate).click();
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Car park closed' }).click();
  await page.getByRole('button', { name: 'Cancel this order' }).click();

  await expect(page.getByText('No open orders')).toBeVisible();
  expect((await backend.readDocument('orders', order.id)).status).toBe('cancelled');
});

test('the board filters by day', async ({ scenario, openAppAtServerTime }) => {
  await placeNewCarOrder(scenario, { car: { plate: 'AAA111' } });
  await placeNewCarOrder(scenario, {
    car: { plate: 'BBB222' },
    windowStart: parseLocalTime('10:00') + DAY_MS,
  });
  const page = await openAppAtServerTime({ user: scenario.admin });

  await page.getByRole('button', { name: 'When, Today and tomorrow' }).click();
  await page.getByText('Tomorrow', { exact: true }).click();

  await expect(getOrderRow(page, 'BBB222')).toBeVisible();
  await expect(getOrderRow(page, 'AAA111')).toBeHidden();
});

test('Plan now previews the routes and applies them', async ({ backend, scenario, openAppAtServerTime }) => {
  const order = await placeNewCarOrder(scenario);
  await placeNewCarOrder(scenario, { windowStart: parseLocalTime('14:00') });
  await placeNewCarOrder(scenario, { requestedLitres: 120 });
  backend.clock.set(parseLocalTime('09:00'));
  await startShift(scenario, { litres: 100 });
  const page = await openAppAtServerTime({ user: scenario.admin });

  await page.getByRole('button', { name: 'Plan now' }).click();
  await expect(page.getByText('Not enough Premium 98 on any truck.')).toBeVisible();
  await page.getByRole('group', { name: 'Sam Okafor' }).getByRole('button').click();
  await expect(page.getByRole('listitem')).toContainText(['10:00 am', '2:00 pm']);
  expect(await backend.listDocuments('jobs')).toEqual([]);
  await page.getByRole('button', { name: 'Assigns 1 order, pencils in 1' }).click();

  await expect(getOrderRow(page, order.car.plate)).toContainText('Sam');
  expect(await backend.listDocuments('jobs')).toMatchObject([{ id: order.id }]);
});

test('an order is delivered with no admin, and its customer follows the driver’s progress', async ({
  backend,
  scenario,
  openAppAtServerTime,
}) => {
  await placeNewCarOrder(scenario, { car: { plate: 'AAA111' } });
  const order = await placeNewCarOrder(scenario, {
    windowStart: parseLocalTime('12:00'),
    carPark: await createCarParkNorth(scenario, 1),
  });
  backend.clock.set(parseLocalTime('11:00'));
  const customerPage = await openAppAtServerTime({ user: scenario.customer, path: `/orders/${order.id}` });
  const driverPage = await openAppAtServerTime({ user: scenario.driver, path: '/shift' });
  await driverPage.getByRole('radio', { name: '5:00 pm' }).click();
  await driverPage.getByRole('button', { name: /^Start shift/ }).click();
  await expect(driverPage.getByText('Your shift has started.')).toBeVisible();

  await backend.runSchedule('dispatch');
  await expect(getVisibleText(customerPage, 'Arriving about 12:00 pm · 1 stop before yours')).toBeVisible();

  await openJob(driverPage, 'AAA111');
  await arriveAtJob(driverPage);
  await completeJob(driverPage, { litres: 40 });
  await expect(getVisibleText(customerPage, 'You’re next')).toBeVisible();

  await arriveAtJob(driverPage);
  await completeJob(driverPage, { litres: 38.5 });
  await expect(getVisibleText(customerPage, '$87.07').first()).toBeVisible();
  expect(await backend.readDocument('orders', order.id)).toMatchObject({
    status: 'delivered',
    totalCents: 8707,
  });
  expect(await backend.listDocuments('auditLog', { orderId: order.id })).toEqual([]);
});
