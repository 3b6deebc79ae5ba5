import { DAY_MS, HOUR_MS } from '@/domain/time';
import { setUpBackend } from '@/test/support/backend';
import {
  addCard,
  buildOrderInput,
  completeOrder,
  createArrivedOrder,
  createCar,
  createScenario,
  deliverOrder,
  placeOrder,
} from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';

const backend = setUpBackend();

/** Each call's outcome: "ok" or its refusal code. */
async function collectOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results.map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.code));
}

test('two devices ordering for one car make one order and one hold', async () => {
  const scenario = await createScenario(backend);
  const inputs = [await buildOrderInput(scenario), await buildOrderInput(scenario)];

  const outcomes = await collectOutcomes(
    inputs.map((input) => backend.call(scenario.customer, 'placeOrder', input)),
  );

  expect(outcomes.sort()).toEqual(['carHasOpenOrder', 'ok']);
  expect((await readProcessorAmounts(backend)).holds).toEqual([9019]);
});

test('three taps on one order make one order and one hold', async () => {
  const scenario = await createScenario(backend);
  const input = await buildOrderInput(scenario);

  const outcomes = await collectOutcomes(
    [1, 2, 3].map(() => backend.call(scenario.customer, 'placeOrder', input)),
  );

  expect(outcomes).toEqual(['ok', 'ok', 'ok']);
  expect((await readProcessorAmounts(backend)).holds).toEqual([9019]);
});

test('two cars and one credit spend the credit once, and the other order must confirm its fee', async () => {
  const scenario = await createScenario(backend, { feeCredits: 1 });
  const car = await createCar(backend, scenario.customer);
  const inputs = [await buildOrderInput(scenario), await buildOrderInput({ ...scenario, car })];

  const outcomes = await collectOutcomes(
    inputs.map((input) => backend.call(scenario.customer, 'placeOrder', input)),
  );

  expect(outcomes.sort()).toEqual(['feeChanged', 'ok']);
  expect(await backend.readDocument('users', scenario.customer.id)).toMatchObject({ feeCredits: 0 });
});

test('cancel against assign has one winner, and the hold follows it', async () => {
  const scenario = await createScenario(backend);
  const { id: orderId } = await placeOrder(scenario);

  const outcomes = await collectOutcomes([
    backend.call(scenario.customer, 'cancelOrder', { orderId }),
    backend.call(scenario.admin, 'assignOrders', { orderIds: [orderId], driverId: scenario.driver.id }),
  ]);

  const { status } = await backend.readDocument('orders', orderId);
  const { heldCents } = await readProcessorAmounts(backend);
  expect([
    { outcomes: ['ok', 'invalidState'], status: 'cancelled', heldCents: 0 },
    { outcomes: ['invalidState', 'ok'], status: 'assigned', heldCents: 9019 },
  ]).toContainEqual({ outcomes, status, heldCents });
});

test('delete car against place has one winner', async () => {
  const scenario = await createScenario(backend);
  const input = await buildOrderInput(scenario);

  const outcomes = await collectOutcomes([
    backend.call(scenario.customer, 'deleteCar', { carId: scenario.car.id }),
    backend.call(scenario.customer, 'placeOrder', input),
  ]);

  const isDeleted = (await backend.readDocument('cars', scenario.car.id)).deletedAt !== null;
  const orderCount = (await backend.listDocuments('orders')).length;
  expect([
    { outcomes: ['ok', 'notFound'], isDeleted: true, orderCount: 0 },
    { outcomes: ['carHasOpenOrder', 'ok'], isDeleted: false, orderCount: 1 },
  ]).toContainEqual({ outcomes, isDeleted, orderCount });
});

test('a replay after the quote expired returns the same order', async () => {
  const scenario = await createScenario(backend);
  const input = await buildOrderInput(scenario);
  await backend.call(scenario.customer, 'placeOrder', input);
  backend.clock.advance(HOUR_MS);

  await backend.call(scenario.customer, 'placeOrder', input);

  expect(await backend.listDocuments('orders')).toHaveLength(1);
  expect((await readProcessorAmounts(backend)).holds).toEqual([9019]);
});

test('two card updates collect one debt once', async () => {
  const scenario = await createScenario(backend, { cardBehaviour: 'declinesAfterHold' });
  await deliverOrder(scenario);

  await Promise.all([addCard(backend, scenario.customer), addCard(backend, scenario.customer)]);

  expect((await readProcessorAmounts(backend)).charges).toEqual([8707]);
  expect(await backend.readDocument('users', scenario.customer.id)).toMatchObject({ owingCents: 0 });
});

test('110 L on a 70 L hold at 208.0 with the extra declined captures 15,259 c and leaves 8,320 c owing', async () => {
  const scenario = await createScenario(backend, { cardBehaviour: 'declinesExtraCharge' });

  const order = await deliverOrder(scenario, { deliveredLitres: 110 }, { amountType: 'fill' });

  expect(await readProcessorAmounts(backend)).toMatchObject({ captures: [15_259], charges: [] });
  expect(order).toMatchObject({ status: 'delivered', payment: { owingCents: 8320 } });
});

test('an expired hold is replaced by a fresh charge', async () => {
  const scenario = await createScenario(backend);
  const order = await createArrivedOrder(scenario);
  backend.clock.advance(8 * DAY_MS);

  expect(await completeOrder(scenario, order)).toMatchObject({ isSettled: true, payment: { owingCents: 0 } });
  expect(await readProcessorAmounts(backend)).toMatchObject({ captures: [], charges: [8707] });
});
