import { mapGrades } from '@/domain/model/fuel';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { consumeRateLimit } from '@/functions/src/core/rateLimit';
import { readLocalPrices } from '@/functions/src/prices/localPrices';
import { setUpBackend, START_TIME } from '@/test/support/backend';
import {
  addCard,
  createCar,
  createCarPark,
  createScenario,
  createUser,
  placeOrder,
  setStationPrices,
} from '@/test/support/fixtures';
import { buildAreaInput, buildSquare, SYDNEY_CENTRE } from '@/test/support/priceBuilders';

const backend = setUpBackend();

function getQuote({ customer, carPark }) {
  return backend.call(customer, 'getQuote', { carParkId: carPark.id, fuelGrade: 'premium98' });
}

function setListPrice({ admin, area }, centsPerLitre, reason = 'Following the market') {
  return backend.call(admin, 'setListPrices', {
    serviceAreaId: area.id,
    ...area.listPrices,
    premium98: centsPerLitre,
    reason,
  });
}

test('stores a quote with its evidence, valid for 30 minutes', async () => {
  const { quote } = await getQuote(await createScenario(backend, { stationPrices: [206, 208, 210] }));
  expect(await backend.readDocument('quotes', quote.id)).toMatchObject({
    centsPerLitre: 208,
    avgCentsPerLitre: 208,
    listCentsPerLitre: 210,
    expiresAt: START_TIME + 30 * MINUTE_MS,
    stations: [
      { name: 'Harbour Fuel 1', distanceKm: 0.33, centsPerLitre: 206 },
      { name: 'Harbour Fuel 2', distanceKm: 0.67, centsPerLitre: 208 },
      { name: 'Harbour Fuel 3', distanceKm: 1, centsPerLitre: 210 },
    ],
  });
});

test('refuses a quote with two stations', async () => {
  const scenario = await createScenario(backend, { stationPrices: [200, 202] });
  await expect(getQuote(scenario)).rejects.toThrow('Price unavailable for this area, try later');
});

test('refuses a quote for a grade with no list price', async () => {
  const scenario = await createScenario(backend);
  await setListPrice(scenario, null);
  await expect(getQuote(scenario)).rejects.toMatchObject({ code: 'priceUnavailable' });
});

test('counts stations outside the area’s boundary', async () => {
  const polygon = JSON.stringify(buildSquare(SYDNEY_CENTRE, 0.001));
  const { quote } = await getQuote(await createScenario(backend, { area: { polygon } }));
  expect(quote.stations).toHaveLength(8);
});

test('allows 120 quotes an hour and refuses the next', async () => {
  const scenario = await createScenario(backend);
  for (let count = 0; count < 119; count++) {
    await consumeRateLimit(backend.services, { key: `quote:${scenario.customer.id}`, maxPerHour: Infinity });
  }
  await getQuote(scenario);
  await expect(getQuote(scenario)).rejects.toMatchObject({ code: 'rateLimited' });
});

describe('a window at its capacity', () => {
  const listSoldOutStarts = async (scenario) =>
    (await getQuote(scenario)).windows.filter((window) => window.soldOut).map((window) => window.windowStart);

  test('is the only one sold out', async () => {
    const scenario = await createScenario(backend, { area: { jobsPerWindow: 1 } });
    const order = await placeOrder(scenario);
    expect(await listSoldOutStarts(scenario)).toEqual([order.windowStart]);
  });

  test('reopens when its order is cancelled', async () => {
    const scenario = await createScenario(backend, { area: { jobsPerWindow: 1 } });
    const order = await placeOrder(scenario);
    await backend.call(scenario.customer, 'cancelOrder', { orderId: order.id });
    expect(await listSoldOutStarts(scenario)).toEqual([]);
  });

  test('does not count an order whose hold was declined', async () => {
    const scenario = await createScenario(backend, { area: { jobsPerWindow: 1 }, cardBehaviour: 'declines' });
    await expect(placeOrder(scenario)).rejects.toMatchObject({ code: 'cardDeclined' });
    expect(await listSoldOutStarts(scenario)).toEqual([]);
  });

  test('counts a replayed order once', async () => {
    const scenario = await createScenario(backend, { area: { jobsPerWindow: 2 } });
    const order = await placeOrder(scenario);
    await placeOrder(scenario, { orderId: order.id });
    expect(await listSoldOutStarts(scenario)).toEqual([]);
  });

  test('counts every one of several simultaneous orders', async () => {
    const orderCount = 8;
    const scenario = await createScenario(backend, { area: { jobsPerWindow: orderCount } });
    const customerScenarios = [];
    // Sequential, because the emulator locks the whole collection for the query that saves a car.
    for (let count = 0; count < orderCount; count++) {
      const customer = await createUser(backend);
      await addCard(backend, customer);
      customerScenarios.push({ ...scenario, customer, car: await createCar(backend, customer) });
    }
    const [order] = await Promise.all(
      customerScenarios.map((customerScenario) => placeOrder(customerScenario)),
    );
    expect(await listSoldOutStarts(scenario)).toEqual([order.windowStart]);
  });
});

describe('readLocalPrices', () => {
  const readPricesAt = ({ carPark }, at) => readLocalPrices(backend.db, carPark, 'premium98', at);

  test('returns the prices in force at each time', async () => {
    const scenario = await createScenario(backend);
    backend.clock.advance(HOUR_MS);
    await setListPrice(scenario, 199.9);
    await setStationPrices(backend, Array(8).fill(220));

    const times = [START_TIME - 1, START_TIME + HOUR_MS - 1, START_TIME + HOUR_MS];
    expect(await Promise.all(times.map((at) => readPricesAt(scenario, at)))).toMatchObject([
      { listCentsPerLitre: null, avgCentsPerLitre: null },
      { listCentsPerLitre: 210, avgCentsPerLitre: 208 },
      { listCentsPerLitre: 199.9, avgCentsPerLitre: 220 },
    ]);
  });

  test('returns the later of two polls in one millisecond', async () => {
    const scenario = await createScenario(backend);
    await setStationPrices(backend, Array(8).fill(230));
    expect((await readPricesAt(scenario, START_TIME)).avgCentsPerLitre).toBe(230);
  });

  test('follows the feed after the area has closed', async () => {
    const scenario = await createScenario(backend);
    await backend.call(scenario.admin, 'saveServiceArea', buildAreaInput({ active: false }));
    await setStationPrices(backend, Array(8).fill(190));
    expect(await readPricesAt(scenario, START_TIME)).toMatchObject({
      listCentsPerLitre: 210,
      avgCentsPerLitre: 190,
    });
  });
});

describe('setListPrices', () => {
  test.each([2.09, 79.9, 600.1, 209.95])('refuses %d', async (centsPerLitre) => {
    await expect(setListPrice(await createScenario(backend), centsPerLitre)).rejects.toMatchObject({
      code: 'invalidInput',
      field: 'premium98',
    });
  });

  test('records who changed the price, when and why', async () => {
    const scenario = await createScenario(backend);
    await setListPrice(scenario, 205.9, 'Wholesale fell');
    expect(await backend.listDocuments('auditLog', { reason: 'Wholesale fell' })).toMatchObject([
      {
        actorId: scenario.admin.id,
        createdAt: START_TIME,
        summary: 'Set list prices in Sydney: Premium 98 205.9 c/L',
      },
    ]);
  });
});

test('getPriceCoverage counts the stations of each car park', async () => {
  const { admin, area, carPark } = await createScenario(backend);
  const remoteCarPark = await createCarPark(backend, admin, { name: 'Far West', lng: 150.8 });
  const { stationCounts } = await backend.call(admin, 'getPriceCoverage', { serviceAreaId: area.id });
  expect(stationCounts).toEqual({ [carPark.id]: mapGrades(() => 8), [remoteCarPark.id]: mapGrades(() => 0) });
});
