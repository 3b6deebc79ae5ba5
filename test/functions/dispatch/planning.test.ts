import { commitRoutes } from '@/functions/src/dispatch/commitRoutes';
import { planArea } from '@/functions/src/dispatch/planArea';
import { readScheduledOrders } from '@/functions/src/dispatch/queries';
import { setUpBackend } from '@/test/support/backend';
import {
  createCarParkNorth,
  createDispatchScenario,
  createSecondDriver,
  getPositionNorth,
  parseLocalTime,
  placeNewCarOrder,
  runDispatchAt,
  sendHeartbeat,
  startShift,
} from '@/test/support/dispatchFixtures';
import { advanceOrder, placeOrder } from '@/test/support/fixtures';

const backend = setUpBackend();

async function createOrderAndShift(settings = {}) {
  const scenario = await createDispatchScenario(backend, settings);
  await startShift(scenario);
  return { scenario, order: await placeOrder(scenario) };
}

function readOrder({ id }) {
  return backend.readDocument('orders', id);
}

test('an order that is not due is tentative and stays scheduled', async () => {
  const { scenario, order } = await createOrderAndShift();

  await runDispatchAt(scenario, '08:59');

  expect(await readOrder(order)).toMatchObject({ status: 'scheduled', driverId: null, estimate: null });
  expect(await backend.listDocuments('driverStatuses')).toMatchObject([{ shift: { tentativeJobCount: 1 } }]);
});

test.each([
  [60, '09:00'],
  [120, '08:00'],
])('with a lead of %d minutes, a 10 am order is assigned at %s', async (assignLeadMinutes, time) => {
  const { scenario, order } = await createOrderAndShift({ assignLeadMinutes });

  await runDispatchAt(scenario, time);

  expect(await readOrder(order)).toMatchObject({ status: 'assigned', driverId: scenario.driver.id });
  expect(await backend.listDocuments('driverStatuses')).toMatchObject([{ shift: { tentativeJobCount: 0 } }]);
});

test('more drivers than one query covers each keep their own job', async () => {
  const scenario = await createDispatchScenario(backend);
  const expectedOrderIds = {};
  for (let count = 0; count < 8; count++) {
    const driver = await createSecondDriver(scenario);
    const orderIds = [(await placeNewCarOrder(scenario)).id];
    await startShift({ ...scenario, driver });
    await backend.call(scenario.admin, 'assignOrders', { orderIds, driverId: driver.id });
    expectedOrderIds[driver.id] = orderIds;
  }
  // Without the stored routes, only the job queries can find the orders.
  await backend.db.recursiveDelete(backend.db.collection('routes'));

  const { routes } = await backend.call(scenario.admin, 'previewPlan', { serviceAreaId: scenario.area.id });

  expect(Object.fromEntries(routes.map(({ id, orderIds }) => [id, orderIds]))).toEqual(expectedOrderIds);
});

test('an area with automatic dispatch off assigns nothing', async () => {
  const { scenario, order } = await createOrderAndShift({ automatic: false });

  await runDispatchAt(scenario, '09:00');

  expect((await readOrder(order)).status).toBe('scheduled');
});

test('an unreachable driver’s tentative order is assigned to another driver', async () => {
  const { scenario, order } = await createOrderAndShift();
  await runDispatchAt(scenario, '08:40');
  const driver = await createSecondDriver(scenario);
  await startShift({ ...scenario, driver });

  await runDispatchAt({ ...scenario, driver }, '09:00');

  expect((await readOrder(order)).driverId).toBe(driver.id);
  expect((await backend.readDocument('routes', scenario.driver.id)).orderIds).toEqual([]);
});

test('an assigned job stays with a driver who will be late, although another is at the car park', async () => {
  const { scenario, order } = await createOrderAndShift();
  await advanceOrder(scenario, order, 'assigned');
  backend.clock.set(parseLocalTime('11:40'));
  await sendHeartbeat(scenario, { position: getPositionNorth(25) });
  await startShift({ ...scenario, driver: await createSecondDriver(scenario) });

  await backend.runSchedule('dispatch');

  expect(await readOrder(order)).toMatchObject({ driverId: scenario.driver.id, estimate: { isLate: true } });
});

test('jobs are numbered in route order from where the driver last was', async () => {
  const scenario = await createDispatchScenario(backend);
  const orders = [];
  for (const minutes of [2, 4, 1]) {
    orders.push(await placeNewCarOrder(scenario, { carPark: await createCarParkNorth(scenario, minutes) }));
  }
  await startShift(scenario);
  await sendHeartbeat(scenario, { position: getPositionNorth(10) });

  await runDispatchAt(scenario, '09:00');

  const jobs = await Promise.all(orders.map(({ id }) => backend.readDocument('jobs', id)));
  expect(jobs.map((job) => job.routeIndex)).toEqual([1, 0, 2]);
});

test('the stock for a started job is not planned again', async () => {
  const scenario = await createDispatchScenario(backend);
  await startShift(scenario, { litres: 60 });
  await advanceOrder(scenario, await placeOrder(scenario), 'en_route');
  const secondOrder = await placeNewCarOrder(scenario);

  await runDispatchAt(scenario, '09:00');

  expect((await readOrder(secondOrder)).status).toBe('scheduled');
});

test('scarce stock goes to a due order before two smaller later ones', async () => {
  const scenario = await createDispatchScenario(backend);
  await startShift(scenario, { litres: 40 });
  const dueOrder = await placeOrder(scenario, { requestedLitres: 40 });
  await placeNewCarOrder(scenario, { requestedLitres: 20, windowStart: parseLocalTime('16:00') });
  await placeNewCarOrder(scenario, { requestedLitres: 20, windowStart: parseLocalTime('16:00') });

  await runDispatchAt(scenario, '09:00');

  expect((await readOrder(dueOrder)).status).toBe('assigned');
});

test('overlapping runs assign an order once', async () => {
  const { scenario, order } = await createOrderAndShift();
  backend.clock.set(parseLocalTime('09:00'));
  await sendHeartbeat(scenario);

  await Promise.all([backend.runSchedule('dispatch'), backend.runSchedule('dispatch')]);

  expect((await readOrder(order)).timeline.map(({ status }) => status)).toEqual(['scheduled', 'assigned']);
});

describe('a change between planning and committing', () => {
  async function runDispatchAround(scenario, applyChange) {
    backend.clock.set(parseLocalTime('09:00'));
    await sendHeartbeat(scenario);
    const context = { area: scenario.area, now: backend.clock.now() };
    const plan = await planArea(backend.db, context, await readScheduledOrders(backend.db, context));
    expect(plan.drivers[0].orders).toHaveLength(1);
    await applyChange();
    await commitRoutes(backend.services, context, plan.drivers, { assignsAll: false, staffAction: null });
  }

  test('an admin’s assignment wins', async () => {
    const { scenario, order } = await createOrderAndShift();
    const { id: driverId } = await createSecondDriver(scenario);

    await runDispatchAround(scenario, () =>
      backend.call(scenario.admin, 'assignOrders', {
        orderIds: [order.id],
        driverId,
        reason: 'Closer driver',
      }),
    );

    expect((await readOrder(order)).driverId).toBe(driverId);
    expect((await backend.readDocument('routes', scenario.driver.id)).orderIds).toEqual([]);
  });

  test('a cancellation wins', async () => {
    const { scenario, order } = await createOrderAndShift();

    await runDispatchAround(scenario, () =>
      backend.call(scenario.customer, 'cancelOrder', { orderId: order.id }),
    );

    expect(await readOrder(order)).toMatchObject({ status: 'cancelled', driverId: null });
  });

  test('a driver who ended the shift gets nothing', async () => {
    const { scenario, order } = await createOrderAndShift();

    await runDispatchAround(scenario, () => backend.call(scenario.driver, 'endShift'));

    expect((await readOrder(order)).status).toBe('scheduled');
  });
});
