import { setUpBackend } from '@/test/support/backend';
import {
  createDispatchScenario,
  createSecondDriver,
  deliverAssignedOrder,
  getPositionNorth,
  parseLocalTime,
  placeNewCarOrder,
  runDispatchAt,
  sendHeartbeat,
  startShift,
} from '@/test/support/dispatchFixtures';
import { buildJobAction } from '@/test/support/fixtures';

const backend = setUpBackend();
let scenario, firstOrder, secondOrder;

beforeEach(async () => {
  scenario = await createDispatchScenario(backend);
  secondOrder = await placeNewCarOrder(scenario, { bay: '10' });
  firstOrder = await placeNewCarOrder(scenario, { bay: '9' });
  await startShift(scenario);
  await runDispatchAt(scenario, '09:00');
});

async function readEstimate({ id }) {
  return (await backend.readDocument('orders', id)).estimate;
}

function listLateNotifications({ id }) {
  return backend.listDocuments('notifications', { orderId: id, title: 'Your fill is running late' });
}

test('estimates start with the window and follow the bays', async () => {
  expect(await readEstimate(firstOrder)).toEqual({
    arrivalAt: parseLocalTime('10:00'),
    stopsBefore: 0,
    isLate: false,
  });
  expect(await readEstimate(secondOrder)).toEqual({
    arrivalAt: parseLocalTime('10:08'),
    stopsBefore: 1,
    isLate: false,
  });
});

test('after a delivery, the next car in that car park needs no travel or entry time', async () => {
  backend.clock.set(parseLocalTime('10:20'));
  await deliverAssignedOrder(scenario, firstOrder);

  await sendHeartbeat(scenario);

  expect(await readEstimate(secondOrder)).toMatchObject({
    arrivalAt: parseLocalTime('10:20'),
    stopsBefore: 0,
  });
});

test('a job that the driver starts out of order comes first', async () => {
  await backend.call(scenario.driver, 'startJob', buildJobAction(scenario, secondOrder));

  await sendHeartbeat(scenario);

  expect((await readEstimate(secondOrder)).stopsBefore).toBe(0);
  expect((await readEstimate(firstOrder)).stopsBefore).toBe(1);
});

test.each([
  ['4 minutes is not written', '09:59', '10:00'],
  ['5 minutes is written', '10:00', '10:05'],
])('a delay of %s', async (_outcome, departureTime, expectedTime) => {
  await runDispatchAt(scenario, departureTime);

  expect((await readEstimate(firstOrder)).arrivalAt).toBe(parseLocalTime(expectedTime));
});

test('a customer is notified once, even if the order becomes late twice', async () => {
  backend.clock.set(parseLocalTime('11:40'));

  for (const minutes of [25, 1, 28]) await sendHeartbeat(scenario, { position: getPositionNorth(minutes) });

  expect((await readEstimate(firstOrder)).isLate).toBe(true);
  expect(await listLateNotifications(firstOrder)).toMatchObject([
    { body: expect.stringContaining('12:10 pm') },
  ]);
});

test('an unreachable driver’s expired estimate is cleared without a notification', async () => {
  backend.clock.set(parseLocalTime('11:58'));

  await backend.runSchedule('dispatch');

  expect(await readEstimate(firstOrder)).toBeNull();
  expect(await listLateNotifications(firstOrder)).toEqual([]);
});

test('a reassignment updates both drivers’ routes at once', async () => {
  const { id: driverId } = await createSecondDriver(scenario);

  await backend.call(scenario.admin, 'assignOrders', {
    orderIds: [firstOrder.id],
    driverId,
    reason: 'Closer driver',
  });

  expect((await backend.readDocument('routes', driverId)).orderIds).toEqual([firstOrder.id]);
  expect((await backend.readDocument('routes', scenario.driver.id)).orderIds).toEqual([secondOrder.id]);
});
