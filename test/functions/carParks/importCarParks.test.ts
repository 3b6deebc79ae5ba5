import range from 'lodash/range';

import { setUpBackend } from '@/test/support/backend';
import {
  CAR_PARK_POSITION,
  createArrivedOrder,
  createCarPark,
  createScenario,
  type Scenario,
} from '@/test/support/fixtures';
import { ADELAIDE_CENTRE, moveNorth } from '@/test/support/priceBuilders';

const NEW_ROW = { name: 'Miller Street', ...moveNorth(3) };
const EXISTING_ROW = { name: 'Kent Street Secure', ...CAR_PARK_POSITION };

const backend = setUpBackend();
let scenario: Scenario;

const importRows = (rows) => backend.call(scenario.admin, 'importCarParks', { rows, reason: 'March list' });
const readExistingCarPark = () => backend.readDocument('carParks', scenario.carPark.id);

beforeEach(async () => {
  scenario = await createScenario(backend);
});

test('adds a row as an active secure car park in the area that contains it', async () => {
  await importRows([NEW_ROW]);
  expect(await backend.listDocuments('carParks', { name: NEW_ROW.name })).toMatchObject([
    { serviceAreaId: 'sydney', type: 'secure', active: true, companyName: null },
  ]);
});

test('counts each outcome', async () => {
  const rows = [
    NEW_ROW,
    NEW_ROW,
    { ...EXISTING_ROW, clearanceMetres: 1.9 },
    { name: 'Elsewhere', ...ADELAIDE_CENTRE },
  ];
  expect(await importRows(rows)).toEqual({
    addedCount: 1,
    unchangedCount: 1,
    updatedCount: 1,
    outsideCount: 1,
  });
});

test('a second import with rounded coordinates and another letter case adds nothing', async () => {
  await importRows([NEW_ROW]);
  expect(await importRows([{ name: 'MILLER STREET', lat: -33.842, lng: 151.209 }])).toMatchObject({
    addedCount: 0,
    unchangedCount: 1,
  });
});

test('two simultaneous imports add a row once', async () => {
  await Promise.all([importRows([NEW_ROW]), importRows([NEW_ROW])]);
  expect(await backend.listDocuments('carParks', { name: NEW_ROW.name })).toHaveLength(1);
});

test('a car park renamed in the app is not added again', async () => {
  await importRows([NEW_ROW]);
  const [{ id }] = await backend.listDocuments('carParks', { name: NEW_ROW.name });
  await createCarPark(backend, scenario.admin, { ...NEW_ROW, carParkId: id, name: 'North Tower' });
  expect((await importRows([NEW_ROW])).addedCount).toBe(0);
});

test('blank cells erase nothing', async () => {
  await importRows([{ ...EXISTING_ROW, clearanceMetres: 1.9 }]);
  expect(await readExistingCarPark()).toEqual({ ...scenario.carPark, clearanceMetres: 1.9 });
});

test('an inactive car park stays inactive', async () => {
  await createCarPark(backend, scenario.admin, { carParkId: scenario.carPark.id, active: false });
  await importRows([{ ...EXISTING_ROW, clearanceMetres: 1.9 }]);
  expect((await readExistingCarPark()).active).toBe(false);
});

test('imported driver notes reach an open job', async () => {
  const order = await createArrivedOrder(scenario);
  await importRows([{ ...EXISTING_ROW, driverNotes: 'Gate code 1111' }]);
  expect((await backend.readDocument('jobs', order.id)).driverNotes).toBe('Gate code 1111');
});

test('records the import in the audit log', async () => {
  await importRows([NEW_ROW]);
  expect(await backend.listDocuments('auditLog', { reason: 'March list' })).toMatchObject([
    { actorId: scenario.admin.id, summary: 'Imported 1 car park' },
  ]);
});

test('imports 5,000 rows with the longest text, and finds the last', async () => {
  // Each of these characters takes three bytes in UTF-8.
  const rows = range(5000).map((index) => ({
    name: `No${index} `.padEnd(120, '駐'),
    address: '街'.repeat(120),
    type: 'workplace',
    accessNotes: 'a'.repeat(500),
    driverNotes: 'b'.repeat(500),
    ...moveNorth(index / 1000),
  }));
  expect((await importRows(rows)).addedCount).toBe(5000);
  expect(await backend.call(scenario.customer, 'searchCarParks', { query: 'No4999' })).toHaveLength(1);
});

test('refuses 5,001 rows', async () => {
  await expect(importRows(Array(5001).fill(NEW_ROW))).rejects.toThrow('up to 5,000 rows');
});
