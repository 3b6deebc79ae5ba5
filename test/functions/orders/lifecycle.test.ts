import { setUpBackend } from '@/test/support/backend';
import {
  advanceOrder,
  buildJobAction,
  createArrivedOrder,
  createScenario,
  createUser,
  deliverOrder,
  GATE_CODE,
  placeOrder,
} from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';

const backend = setUpBackend();
let scenario;

beforeEach(async () => {
  scenario = await createScenario(backend, { feeCredits: 1 });
});

async function expectNoCost(order, status) {
  expect(await backend.readDocument('orders', order.id)).toMatchObject({ status, isSettled: true });
  expect(await readProcessorAmounts(backend)).toMatchObject({ captures: [], heldCents: 0 });
  expect(await backend.readDocument('users', order.userId)).toMatchObject({ feeCredits: 1 });
  expect(await backend.readDocument('cars', order.carId)).toMatchObject({ openOrderId: null });
}

describe('an order that is not delivered costs nothing', () => {
  test('when the customer cancels it, even twice', async () => {
    const order = await placeOrder(scenario);
    await backend.call(scenario.customer, 'cancelOrder', { orderId: order.id });
    await backend.call(scenario.customer, 'cancelOrder', { orderId: order.id });
    await expectNoCost(order, 'cancelled');
  });

  test('when an admin cancels it after arrival', async () => {
    const order = await createArrivedOrder(scenario);
    await backend.call(scenario.admin, 'cancelOrderAsAdmin', { orderId: order.id, reason: 'Flooding' });
    await expectNoCost(order, 'cancelled');
  });

  test('when its driver cancels it', async () => {
    const order = await createArrivedOrder(scenario);
    await backend.call(
      scenario.driver,
      'cancelJob',
      buildJobAction(scenario, order, { reason: 'Pump fault' }),
    );
    await expectNoCost(order, 'cancelled');
  });

  test.each(['assigned', 'en_route', 'arrived'] as const)('when it fails from %s', async (status) => {
    const order = await advanceOrder(scenario, await placeOrder(scenario), status);
    await backend.call(
      scenario.driver,
      'failJob',
      buildJobAction(scenario, order, { failureType: 'noAccess', reason: 'Gate closed' }),
    );
    await expectNoCost(order, 'failed');
  });

  test('when its window ends with no driver assigned', async () => {
    const order = await placeOrder(scenario);
    backend.clock.set(order.windowEnd);
    await backend.runSchedule('sweep');
    await expectNoCost(order, 'cancelled');
  });
});

test('a customer cannot cancel an assigned order', async () => {
  const order = await advanceOrder(scenario, await placeOrder(scenario), 'assigned');

  await expect(backend.call(scenario.customer, 'cancelOrder', { orderId: order.id })).rejects.toThrow(
    'Contact us',
  );
});

test('an admin cannot cancel a delivered order', async () => {
  const order = await deliverOrder(scenario);

  const call = backend.call(scenario.admin, 'cancelOrderAsAdmin', { orderId: order.id, reason: 'Mistake' });

  await expect(call).rejects.toMatchObject({ code: 'invalidState' });
});

test('a driver cannot arrive before starting', async () => {
  const order = await advanceOrder(scenario, await placeOrder(scenario), 'assigned');

  await expect(
    backend.call(scenario.driver, 'arriveAtJob', buildJobAction(scenario, order)),
  ).rejects.toMatchObject({ code: 'invalidState' });
});

describe('assignment', () => {
  test('reassigning returns the order to assigned and moves the job', async () => {
    const order = await createArrivedOrder(scenario);
    const otherDriver = await createUser(backend, {
      role: 'driver',
      name: 'Jo Park',
      serviceAreaIds: ['sydney'],
    });

    const reassignedOrder = await advanceOrder({ ...scenario, driver: otherDriver }, order, 'assigned');

    expect(reassignedOrder).toMatchObject({ status: 'assigned', driverFirstName: 'Jo' });
    expect(await backend.listDocuments('jobs')).toMatchObject([
      { driverId: otherDriver.id, status: 'assigned' },
    ]);
  });

  test('assigning the same driver again keeps their progress', async () => {
    const order = await createArrivedOrder(scenario);

    expect(await advanceOrder(scenario, order, 'assigned')).toEqual(order);
  });

  test('refuses a driver from another area', async () => {
    const driver = await createUser(backend, { role: 'driver', serviceAreaIds: ['perth'] });

    await expect(
      advanceOrder({ ...scenario, driver }, await placeOrder(scenario), 'assigned'),
    ).rejects.toThrow('area');
  });

  test('a bulk assignment skips a cancelled order and assigns the rest', async () => {
    const cancelledOrder = await placeOrder(scenario);
    await backend.call(scenario.customer, 'cancelOrder', { orderId: cancelledOrder.id });
    const orderIds = [cancelledOrder.id, (await placeOrder(scenario)).id];

    const result = await backend.call(scenario.admin, 'assignOrders', {
      orderIds,
      driverId: scenario.driver.id,
    });

    expect(result).toMatchObject({ assignedCount: 1, skipped: [{ orderId: cancelledOrder.id }] });
  });
});

describe('changing the parking spot', () => {
  const spot = { level: '3', bay: '301', notes: 'Beside the lift' };

  test('reaches the driver’s job while they are on the way', async () => {
    const order = await advanceOrder(scenario, await placeOrder(scenario), 'en_route');

    await backend.call(scenario.customer, 'updateOrderSpot', { orderId: order.id, ...spot });

    expect(await backend.readDocument('jobs', order.id)).toMatchObject(spot);
  });

  test('is refused once the driver has arrived', async () => {
    const order = await createArrivedOrder(scenario);

    await expect(
      backend.call(scenario.customer, 'updateOrderSpot', { orderId: order.id, ...spot }),
    ).rejects.toThrow('too late');
  });
});

describe('the driver’s job', () => {
  test('holds the gate code and the customer’s mobile while open', async () => {
    const order = await createArrivedOrder(scenario);

    expect(await backend.readDocument('jobs', order.id)).toMatchObject({
      driverNotes: expect.stringContaining(GATE_CODE),
      customer: { firstName: 'Mia', mobile: scenario.customer.mobile },
    });
  });

  test('holds neither once final', async () => {
    const order = await deliverOrder(scenario);

    expect(await backend.readDocument('jobs', order.id)).toMatchObject({ driverNotes: '', customer: null });
  });
});

describe('notifications', () => {
  beforeEach(() => backend.call(scenario.customer, 'registerPushToken', { token: 'device-1' }));

  test('each status change is pushed, with a flap reminder when the driver sets off', async () => {
    const messages = [];
    backend.services.pushSender = { send: async (_tokens, message) => void messages.push(message) };

    await deliverOrder(scenario);

    expect(messages).toMatchObject([
      { title: 'Driver assigned' },
      { body: 'Please check that the fuel flap on BRM123 is unlocked.' },
      { title: 'Sam has arrived' },
      { body: '38.5 L into BRM123, for $80.08.' },
    ]);
  });

  test('a push failure fails no order, and the inbox still has the messages', async () => {
    backend.services.pushSender = { send: () => Promise.reject(new Error('Unavailable')) };

    await deliverOrder(scenario);

    expect(await backend.listDocuments('notifications', { title: 'Your fuel is in' })).toHaveLength(1);
  });
});
