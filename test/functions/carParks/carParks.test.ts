import { setUpBackend, START_TIME } from '@/test/support/backend';
import {
  createArrivedOrder,
  createCarPark,
  createScenario,
  deliverOrder,
  GATE_CODE,
  type Scenario,
} from '@/test/support/fixtures';
import {
  ADELAIDE_AREA_INPUT,
  ADELAIDE_CENTRE,
  buildAreaInput,
  buildSquare,
  moveNorth,
} from '@/test/support/priceBuilders';

const backend = setUpBackend();
let scenario: Scenario;

const searchCarParks = (input = {}) => backend.call(scenario.customer, 'searchCarParks', input);
const searchNames = async (input) => (await searchCarParks(input)).map((match) => match.carPark.name);
const editCarPark = (fields) =>
  createCarPark(backend, scenario.admin, { carParkId: scenario.carPark.id, ...fields });
const editArea = (fields) => backend.call(scenario.admin, 'saveServiceArea', buildAreaInput(fields));
const shrinkArea = () => editArea({ polygon: JSON.stringify(buildSquare(moveNorth(10), 0.01)) });

beforeEach(async () => {
  scenario = await createScenario(backend);
});

describe('searchCarParks', () => {
  beforeEach(() =>
    createCarPark(backend, scenario.admin, { name: 'O’Brien Café', address: '5 Miller St', ...moveNorth(3) }),
  );

  test('sorts by name with no position', async () => {
    expect(await searchNames({})).toEqual(['Kent Street Secure', 'O’Brien Café']);
  });

  test('sorts by distance from a position', async () => {
    expect(await searchCarParks({ position: moveNorth(4) })).toMatchObject([
      { carPark: { name: 'O’Brien Café' }, distanceKm: expect.closeTo(1) },
      { carPark: { name: 'Kent Street Secure' }, distanceKm: expect.closeTo(4) },
    ]);
  });

  test('ignores case, accents, punctuation and word order', async () => {
    expect(await searchNames({ query: " MILLER, cafe  o'brien" })).toEqual(['O’Brien Café']);
  });

  test('has no driver notes in its results or its directory', async () => {
    const shards = await backend.db.collection('carParkDirectory').get();
    expect(JSON.stringify([await searchCarParks(), shards.docs.map((shard) => shard.data())])).not.toContain(
      GATE_CODE,
    );
  });
});

test.each([
  ['is inactive', () => editCarPark({ active: false })],
  ['is in an inactive area', () => editArea({ active: false })],
  ['is no longer inside its area', shrinkArea],
])('a car park that %s can be neither found nor quoted', async (_description, applyChange) => {
  await applyChange();
  expect(await searchCarParks()).toEqual([]);
  await expect(
    backend.call(scenario.customer, 'getQuote', { carParkId: scenario.carPark.id, fuelGrade: 'premium98' }),
  ).rejects.toMatchObject({ code: 'carParkUnavailable' });
});

describe('listCarParks', () => {
  const listCarParks = () => backend.call(scenario.admin, 'listCarParks', { serviceAreaId: 'sydney' });

  test('lists open and closed car parks by name, ignoring letter case', async () => {
    await createCarPark(backend, scenario.admin, { name: 'eastgate', active: false });
    expect(await listCarParks()).toMatchObject([
      { name: 'eastgate', active: false },
      { name: 'Kent Street Secure', active: true },
    ]);
  });

  test('omits the car parks of other areas', async () => {
    await editArea(ADELAIDE_AREA_INPUT);
    await createCarPark(backend, scenario.admin, ADELAIDE_CENTRE);
    expect(await listCarParks()).toMatchObject([{ id: scenario.carPark.id }]);
  });
});

describe('saveCarPark', () => {
  test('refuses a position outside every area', async () => {
    await expect(editCarPark(ADELAIDE_CENTRE)).rejects.toThrow('outside every service area');
  });

  test('still edits a car park that a smaller boundary excluded', async () => {
    await shrinkArea();
    await editCarPark({ active: false });
    expect((await backend.readDocument('carParks', scenario.carPark.id)).active).toBe(false);
  });

  test('a car park that moves to another area is listed once', async () => {
    await editArea(ADELAIDE_AREA_INPUT);
    await editCarPark(ADELAIDE_CENTRE);
    expect(await searchCarParks()).toMatchObject([{ carPark: { serviceAreaId: 'adelaide' } }]);
  });

  test('new driver notes reach an open job', async () => {
    const order = await createArrivedOrder(scenario);
    await editCarPark({ driverNotes: 'Gate code 1111' });
    expect((await backend.readDocument('jobs', order.id)).driverNotes).toBe('Gate code 1111');
  });

  test('new driver notes do not reach a finished job', async () => {
    const order = await deliverOrder(scenario);
    await editCarPark({ driverNotes: 'Gate code 1111' });
    expect((await backend.readDocument('jobs', order.id)).driverNotes).toBe('');
  });

  test.each([
    ['name', 120],
    ['accessNotes', 500],
    ['driverNotes', 500],
  ])('limits %s to %i characters', async (field, maxLength) => {
    await editCarPark({ [field]: 'a'.repeat(maxLength) });
    await expect(editCarPark({ [field]: 'a'.repeat(maxLength + 1) })).rejects.toMatchObject({ field });
  });

  test('records who made the change, when and why', async () => {
    await editCarPark({ active: false, reason: 'Resurfacing' });
    expect(await backend.listDocuments('auditLog', { reason: 'Resurfacing' })).toMatchObject([
      {
        actorId: scenario.admin.id,
        createdAt: START_TIME,
        summary: 'Closed the car park Kent Street Secure',
      },
    ]);
  });
});
