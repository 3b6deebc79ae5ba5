import { mapGrades } from '@/domain/model/fuel';
import { HOUR_MS } from '@/domain/time';
import { setUpBackend } from '@/test/support/backend';
import {
  createDispatchScenario,
  createSecondDriver,
  getPositionNorth,
  parseLocalTime,
  placeNewCarOrder,
  runDispatchAt,
  sendHeartbeat,
  startShift,
} from '@/test/support/dispatchFixtures';
import {
  completeOrder,
  createArrivedOrder,
  createScenario,
  deliverOrder,
  placeOrder,
} from '@/test/support/fixtures';

const backend = setUpBackend();

async function readLitresOnBoard(scenario) {
  await sendHeartbeat(scenario);
  return (await backend.readDocument('routes', scenario.driver.id)).litresOnBoard;
}

describe('suggestions', () => {
  test('cover today’s orders with a margin, and at least 100 L of each grade', async () => {
    const scenario = await createDispatchScenario(backend);
    await placeNewCarOrder(scenario, { requestedLitres: 120 });
    await placeNewCarOrder(scenario, { requestedLitres: 80 });
    await placeNewCarOrder(scenario, { windowStart: parseLocalTime('10:00') + 24 * HOUR_MS });
    await backend.runSchedule('dispatch');

    const [suggestion] = await backend.call(scenario.driver, 'getShiftSuggestions');

    expect(suggestion.litres).toEqual({ premium95: 100, premium98: 220, premiumDiesel: 100 });
  });

  test('share the orders with a driver who is already on shift', async () => {
    const scenario = await createDispatchScenario(backend);
    await placeNewCarOrder(scenario, { requestedLitres: 120 });
    await placeNewCarOrder(scenario, { requestedLitres: 80 });
    await startShift(scenario);
    await backend.runSchedule('dispatch');

    const [suggestion] = await backend.call(await createSecondDriver(scenario), 'getShiftSuggestions');

    expect(suggestion.litres.premium98).toBe(110);
  });

  test('count an order once when the last plan assigned it to the driver', async () => {
    const scenario = await createDispatchScenario(backend);
    await placeNewCarOrder(scenario, { requestedLitres: 100 });
    await startShift(scenario);
    await runDispatchAt(scenario, '09:00');

    const [suggestion] = await backend.call(scenario.driver, 'getShiftSuggestions');

    expect(suggestion.litres.premium98).toBe(110);
  });

  test('cover later orders when automatic dispatch is off', async () => {
    const scenario = await createDispatchScenario(backend, { automatic: false });
    await placeNewCarOrder(scenario, { requestedLitres: 100 });
    await backend.runSchedule('dispatch');

    const [suggestion] = await backend.call(scenario.driver, 'getShiftSuggestions');

    expect(suggestion.litres.premium98).toBe(110);
  });

  test('end on the hour in a zone with a half-hour offset', async () => {
    const { driver } = await createScenario(backend, { area: { timezone: 'Australia/Adelaide' } });

    const [{ endOptions }] = await backend.call(driver, 'getShiftSuggestions');

    expect(endOptions[0]).toEqual({ endsAt: Date.parse('2027-03-01T08:00:00+10:30'), label: '8:00 am' });
  });
});

test.each(['07:00', '23:01'])('a shift that starts at 07:00 cannot end at %s', async (time) => {
  const scenario = await createDispatchScenario(backend);
  await expect(startShift(scenario, { endsAt: parseLocalTime(time) })).rejects.toMatchObject({
    code: 'invalidInput',
    field: 'endsAt',
  });
});

test('a driver cannot start a shift in another area', async () => {
  const scenario = await createDispatchScenario(backend);
  await expect(startShift({ ...scenario, area: { id: 'perth' } })).rejects.toMatchObject({
    message: 'You don’t work in that area.',
  });
});

test('a reload without a shift is refused', async () => {
  const { driver } = await createDispatchScenario(backend);
  await expect(backend.call(driver, 'reloadTruck', { litres: mapGrades(() => 300) })).rejects.toMatchObject({
    code: 'invalidState',
  });
});

test('a delivery reduces the stock of its grade', async () => {
  const scenario = await createDispatchScenario(backend);
  await startShift(scenario, { litres: 500 });

  await deliverOrder(scenario, { deliveredLitres: 38.5 });

  expect(await readLitresOnBoard(scenario)).toEqual({ premium95: 500, premium98: 461.5, premiumDiesel: 500 });
});

test('an offline completion from before a reload does not reduce the new stock', async () => {
  const scenario = await createDispatchScenario(backend);
  await startShift(scenario);
  const order = await createArrivedOrder(scenario);
  backend.clock.set(parseLocalTime('11:00'));
  await backend.call(scenario.driver, 'reloadTruck', { litres: mapGrades(() => 300) });

  await completeOrder(scenario, order, { occurredAt: parseLocalTime('10:30') });

  expect((await readLitresOnBoard(scenario)).premium98).toBe(300);
});

test('ending a shift removes the position and the tentative route', async () => {
  const scenario = await createDispatchScenario(backend);
  await placeOrder(scenario);
  await startShift(scenario);
  await sendHeartbeat(scenario, { position: getPositionNorth(3) });
  await backend.runSchedule('dispatch');

  await backend.call(scenario.driver, 'endShift');

  expect(await backend.listDocuments('driverStatuses')).toMatchObject([{ shift: null, lastPosition: null }]);
  expect(await backend.listDocuments('routes')).toEqual([]);
});

test('a heartbeat without a shift records the contact but not the position', async () => {
  const scenario = await createDispatchScenario(backend);

  await sendHeartbeat(scenario, { position: getPositionNorth(3) });

  expect(await backend.listDocuments('driverStatuses')).toMatchObject([
    { lastContactAt: parseLocalTime('07:00'), lastPosition: null },
  ]);
});

test('a heartbeat returns the server’s time', async () => {
  expect(await sendHeartbeat(await createDispatchScenario(backend))).toEqual({
    serverTime: parseLocalTime('07:00'),
  });
});

test('an expired shift with no jobs left is ended', async () => {
  const scenario = await createDispatchScenario(backend);
  await startShift(scenario, { endsAt: parseLocalTime('09:00') });

  await runDispatchAt(scenario, '09:00');

  expect(await backend.listDocuments('driverStatuses')).toMatchObject([{ shift: null }]);
});
