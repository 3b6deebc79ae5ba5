import { mapGrades } from '@/domain/model/fuel';
import { setUpBackend, START_TIME } from '@/test/support/backend';
import { createCarPark, createScenario, type Scenario } from '@/test/support/fixtures';
import {
  ADELAIDE_AREA_INPUT,
  ADELAIDE_CENTRE,
  buildAreaInput,
  buildFeedBody,
} from '@/test/support/priceBuilders';

const backend = setUpBackend();
let scenario: Scenario;

const saveArea = (input) => backend.call(scenario.admin, 'saveServiceArea', input);

beforeEach(async () => {
  scenario = await createScenario(backend, { cardBehaviour: null });
});

test('a new area has default hours, no list prices and a depot at its centre', async () => {
  await saveArea(ADELAIDE_AREA_INPUT);
  expect(await backend.readDocument('serviceAreas', 'adelaide')).toMatchObject({
    openingHour: 6,
    closingHour: 20,
    listPrices: mapGrades(() => null),
    dispatch: {
      depot: { lat: expect.closeTo(ADELAIDE_CENTRE.lat), lng: expect.closeTo(ADELAIDE_CENTRE.lng) },
    },
  });
});

test('a new area can be quoted before the next scheduled poll', async () => {
  backend.feedServer.setReply({ body: buildFeedBody([190, 191, 192], START_TIME, ADELAIDE_CENTRE) });
  await saveArea(ADELAIDE_AREA_INPUT);
  await backend.call(scenario.admin, 'setListPrices', {
    serviceAreaId: 'adelaide',
    ...mapGrades(() => 210),
    reason: 'First prices',
  });
  const carPark = await createCarPark(backend, scenario.admin, ADELAIDE_CENTRE);

  const { quote } = await backend.call(scenario.customer, 'getQuote', {
    carParkId: carPark.id,
    fuelGrade: 'premium95',
  });
  expect(quote).toMatchObject({ serviceAreaId: 'adelaide', centsPerLitre: 191 });
});

test('an edit keeps the list prices', async () => {
  await saveArea(buildAreaInput({ jobsPerWindow: 5 }));
  expect(await backend.readDocument('serviceAreas', 'sydney')).toMatchObject({
    jobsPerWindow: 5,
    listPrices: scenario.area.listPrices,
  });
});

test('a repeated save has one audit entry', async () => {
  const input = buildAreaInput({ active: false, reason: 'Flooding' });
  await saveArea(input);
  await saveArea(input);
  expect(await backend.listDocuments('auditLog', { reason: 'Flooding' })).toMatchObject([
    { actorId: scenario.admin.id, createdAt: START_TIME, summary: 'Closed the Sydney service area' },
  ]);
});

test.each([
  ['city', { city: ' sydney ' }],
  ['polygon', { polygon: '{"type":"Point"}' }],
  ['timezone', { timezone: 'ACST' }],
  ['openingHour', { openingHour: 7 }],
  ['closingHour', { openingHour: 10, closingHour: 10 }],
  ['jobsPerWindow', { jobsPerWindow: 0 }],
  ['dispatch.speedKmh', { dispatch: { speedKmh: 0 } }],
])('refuses an invalid %s and stores nothing', async (field, overrides) => {
  await expect(saveArea({ ...ADELAIDE_AREA_INPUT, ...overrides })).rejects.toMatchObject({ field });
  expect(await backend.readDocument('serviceAreas', 'adelaide')).toBeNull();
});
