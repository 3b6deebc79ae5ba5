import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { setUpBackend, START_TIME } from '@/test/support/backend';
import { buildOrderInput, createCar, createScenario, createUser, placeOrder } from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';

const backend = setUpBackend();

test.each([
  ['the requested litres', { tankLitres: 60 }, { requestedLitres: 40 }, 9019],
  ['the tank size for a fill', { tankLitres: 60 }, { amountType: 'fill' }, 13_179],
  ['70 L for a fill with no tank size', { tankLitres: null }, { amountType: 'fill' }, 15_259],
])('holds the fee and %s', async (_name, car, request, expectedCents) => {
  const order = await placeOrder(await createScenario(backend, { car }), request);

  expect(order).toMatchObject({ status: 'scheduled', preauthCents: expectedCents });
  expect(await readProcessorAmounts(backend)).toMatchObject({
    holds: [expectedCents],
    heldCents: expectedCents,
  });
});

test('uses one credit in place of the fee', async () => {
  const scenario = await createScenario(backend, { feeCredits: 2 });

  const order = await placeOrder(scenario);

  expect(order).toMatchObject({ feeFromCredit: true, serviceFeeCents: 0, preauthCents: 8320 });
  expect(await backend.readDocument('users', order.userId)).toMatchObject({ feeCredits: 1 });
});

test('a declined hold creates no order and frees the car and the credit', async () => {
  const scenario = await createScenario(backend, { cardBehaviour: 'declines', feeCredits: 1 });

  await expect(placeOrder(scenario)).rejects.toMatchObject({ code: 'cardDeclined' });

  expect(await backend.listDocuments('orders')).toEqual([]);
  expect(await backend.readDocument('cars', scenario.car.id)).toMatchObject({ openOrderId: null });
  expect(await backend.readDocument('users', scenario.customer.id)).toMatchObject({ feeCredits: 1 });
});

test('a bank that asks for authentication again is a decline that says to add the card afresh', async () => {
  const scenario = await createScenario(backend, { cardBehaviour: 'needsAuthentication' });

  await expect(placeOrder(scenario)).rejects.toThrow('Add the card afresh');
});

test('a hold that times out after succeeding is looked up and creates the order', async () => {
  const order = await placeOrder(await createScenario(backend, { cardBehaviour: 'timesOut' }));

  expect(order.status).toBe('scheduled');
  expect((await readProcessorAmounts(backend)).holds).toEqual([9019]);
});

test('the sweep creates the order when the processor was unreachable during the call', async () => {
  const scenario = await createScenario(backend);
  const { payments } = backend.services;
  backend.services.payments = { ...payments, placeHold: () => Promise.reject(new Error('Timeout')) };
  await expect(placeOrder(scenario)).rejects.toMatchObject({ code: 'paymentPending' });

  backend.services.payments = payments;
  await backend.runSchedule('sweep');

  expect(await backend.listDocuments('orders')).toMatchObject([{ status: 'scheduled' }]);
});

test('writes nothing when no payment provider is configured', async () => {
  const scenario = await createScenario(backend);
  backend.services.payments = null;

  await expect(placeOrder(scenario)).rejects.toMatchObject({ code: 'providerMissing' });

  expect(await backend.listDocuments('paymentAttempts')).toEqual([]);
});

test.each([
  ['litres above the tank size', { car: { tankLitres: 39 } }, {}, 'invalidInput'],
  ['a fee that no longer holds', {}, { serviceFeeCents: 0 }, 'feeChanged'],
  ['a window under 2 hours away', {}, { windowStart: START_TIME + HOUR_MS }, 'windowUnavailable'],
  ['a window on an odd hour', {}, { windowStart: START_TIME + 4 * HOUR_MS }, 'windowUnavailable'],
  ['a window after tomorrow', {}, { windowStart: START_TIME + 51 * HOUR_MS }, 'windowUnavailable'],
  [
    'a workplace that the customer has not confirmed',
    { carPark: { type: 'workplace', companyName: 'Acme' } },
    {},
    'invalidInput',
  ],
  ['an account with no card', { cardBehaviour: null }, {}, 'invalidState'],
])('refuses %s', async (_name, options, overrides, code) => {
  const scenario = await createScenario(backend, options);

  await expect(placeOrder(scenario, overrides)).rejects.toMatchObject({ code });

  expect(await backend.listDocuments('paymentAttempts')).toEqual([]);
});

test('refuses a sold-out window', async () => {
  const scenario = await createScenario(backend, { area: { jobsPerWindow: 1 } });
  await placeOrder(scenario);
  const car = await createCar(backend, scenario.customer);

  await expect(placeOrder({ ...scenario, car })).rejects.toThrow('sold out');
});

test('accepts a quote that is exactly 30 minutes old', async () => {
  const scenario = await createScenario(backend);
  const input = await buildOrderInput(scenario);
  backend.clock.advance(30 * MINUTE_MS);

  await backend.call(scenario.customer, 'placeOrder', input);

  expect(await backend.listDocuments('orders')).toHaveLength(1);
});

test('refuses a quote that is over 30 minutes old', async () => {
  const scenario = await createScenario(backend);
  const input = await buildOrderInput(scenario);
  backend.clock.advance(30 * MINUTE_MS + 1);

  await expect(backend.call(scenario.customer, 'placeOrder', input)).rejects.toMatchObject({
    code: 'quoteExpired',
  });
});

test('refuses a quote from before its car park moved to another area', async () => {
  const scenario = await createScenario(backend);
  const input = await buildOrderInput(scenario);
  await backend.db.doc(`carParks/${scenario.carPark.id}`).update({ serviceAreaId: 'newcastle' });

  await expect(backend.call(scenario.customer, 'placeOrder', input)).rejects.toMatchObject({
    code: 'quoteExpired',
  });
});

test('refuses a quote for another grade than the car takes', async () => {
  const scenario = await createScenario(backend);
  const dieselCar = await createCar(backend, scenario.customer, { fuelGrade: 'premiumDiesel' });

  await expect(placeOrder(scenario, { carId: dieselCar.id })).rejects.toMatchObject({ code: 'quoteExpired' });
});

test('refuses a car park that was deactivated after the quote', async () => {
  const scenario = await createScenario(backend);
  const input = await buildOrderInput(scenario);
  const { id: carParkId, name, lat, lng, type } = scenario.carPark;
  await backend.call(scenario.admin, 'saveCarPark', {
    carParkId,
    name,
    lat,
    lng,
    type,
    active: false,
    reason: 'Resurfacing',
  });

  await expect(backend.call(scenario.customer, 'placeOrder', input)).rejects.toMatchObject({
    code: 'carParkUnavailable',
  });
});

test('refuses an order id that another customer used', async () => {
  const scenario = await createScenario(backend);
  const input = await buildOrderInput(scenario);
  await backend.call(scenario.customer, 'placeOrder', input);

  await expect(backend.call(await createUser(backend), 'placeOrder', input)).rejects.toMatchObject({
    code: 'alreadyExists',
  });
});
