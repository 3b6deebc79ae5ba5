import { mapGrades } from '@/domain/model/fuel';
import { setUpBackend } from '@/test/support/backend';
import {
  createDispatchScenario,
  createSecondDriver,
  parseLocalTime,
  runDispatchAt,
  sendHeartbeat,
  startShift,
} from '@/test/support/dispatchFixtures';
import { advanceOrder, buildJobAction, placeOrder } from '@/test/support/fixtures';

const backend = setUpBackend();
let scenario, order;

function listAttention() {
  return backend.listDocuments('attention');
}

describe('an unplannable order', () => {
  beforeEach(async () => {
    scenario = await createDispatchScenario(backend);
    order = await placeOrder(scenario);
  });

  test.each([
    ['No driver', { endsAt: parseLocalTime('09:30') }],
    ['Not enough Premium 98', { litres: 39 }],
    ['No time', { endsAt: parseLocalTime('10:05') }],
  ])('is raised with the reason "%s"', async (reason, shift) => {
    await startShift(scenario, shift);

    await runDispatchAt(scenario, '09:00');

    expect(await listAttention()).toMatchObject([
      { kind: 'unplannable', orderId: order.id, detail: expect.stringContaining(reason) },
    ]);
  });

  test('is raised three hours before its window, once', async () => {
    for (const time of ['06:55', '07:00', '07:05']) await runDispatchAt(scenario, time);

    expect(await listAttention()).toMatchObject([{ createdAt: parseLocalTime('07:00') }]);
  });

  test.each([
    ['an admin assigns it', () => advanceOrder(scenario, order, 'assigned')],
    ['the customer cancels it', () => backend.call(scenario.customer, 'cancelOrder', { orderId: order.id })],
    [
      'a reload makes it plannable',
      async () => {
        await backend.call(scenario.driver, 'reloadTruck', { litres: mapGrades(() => 40) });
        await backend.runSchedule('dispatch');
      },
    ],
  ])('is cleared when %s', async (_event, resolveItem) => {
    await startShift(scenario, { litres: 39 });
    await runDispatchAt(scenario, '08:00');
    expect(await listAttention()).toHaveLength(1);

    await resolveItem();

    expect(await listAttention()).toEqual([]);
  });
});

test('with automatic dispatch off, an order is raised once it is due', async () => {
  scenario = await createDispatchScenario(backend, { automatic: false });
  await placeOrder(scenario);

  await runDispatchAt(scenario, '08:55');
  await runDispatchAt(scenario, '09:00');

  expect(await listAttention()).toMatchObject([{ kind: 'unplannable', createdAt: parseLocalTime('09:00') }]);
});

describe('an unacknowledged job', () => {
  beforeEach(async () => {
    scenario = await createDispatchScenario(backend);
    order = await advanceOrder(scenario, await placeOrder(scenario), 'assigned');
    await runDispatchAt(scenario, '07:04');
    await runDispatchAt(scenario, '07:05');
  });

  test('is raised five minutes after its assignment', async () => {
    expect(await listAttention()).toMatchObject([
      { kind: 'unacknowledged', orderId: order.id, createdAt: parseLocalTime('07:05') },
    ]);
  });

  test.each([
    ['the phone acknowledges it', () => sendHeartbeat(scenario, { acknowledgedOrderIds: [order.id] })],
    [
      'the driver starts it',
      () => backend.call(scenario.driver, 'startJob', buildJobAction(scenario, order)),
    ],
    [
      'an admin reassigns it',
      async () => {
        const { id: driverId } = await createSecondDriver(scenario);
        await backend.call(scenario.admin, 'assignOrders', {
          orderIds: [order.id],
          driverId,
          reason: 'Closer driver',
        });
      },
    ],
  ])('is cleared when %s', async (_event, resolveItem) => {
    await resolveItem();

    expect(await listAttention()).toEqual([]);
  });

  test('cannot be acknowledged by another driver', async () => {
    await sendHeartbeat(
      { ...scenario, driver: await createSecondDriver(scenario) },
      { acknowledgedOrderIds: [order.id] },
    );

    expect((await backend.readDocument('jobs', order.id)).acknowledgedAt).toBeNull();
    expect(await listAttention()).toHaveLength(1);
  });
});
