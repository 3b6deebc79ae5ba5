import { setUpBackend } from '@/test/support/backend';
import {
  buildJobAction,
  CAR_PARK_POSITION,
  createArrivedOrder,
  createScenario,
  deliverOrder,
  GATE_CODE,
} from '@/test/support/fixtures';

const backend = setUpBackend();
let scenario;

beforeEach(async () => {
  scenario = await createScenario(backend);
  await deliverOrder(scenario);
  const failure = { failureType: 'noAccess', reason: `Code ${GATE_CODE} didn’t work` };
  await backend.call(
    scenario.driver,
    'failJob',
    buildJobAction(scenario, await createArrivedOrder(scenario), failure),
  );
  await createArrivedOrder(scenario);
});

test('a gate code is stored only in collections that the rules keep from customers', async () => {
  const collectionsWithCode = [];
  for (const collection of await backend.db.listCollections()) {
    const documents = await backend.listDocuments(collection.id);
    if (JSON.stringify(documents).includes(GATE_CODE)) collectionsWithCode.push(collection.id);
  }

  expect(collectionsWithCode).toEqual(['auditLog', 'carParks', 'jobs']);
});

test('no reply about a car park gives a customer its gate code', async () => {
  const { customer, carPark, car } = scenario;

  const replies = JSON.stringify([
    await backend.call(customer, 'searchCarParks', { query: '', position: CAR_PARK_POSITION }),
    await backend.call(customer, 'getQuote', { carParkId: carPark.id, fuelGrade: car.fuelGrade }),
    await backend.call(customer, 'exportSpending', { carId: car.id, startYear: 2026 }),
  ]);

  expect(replies).toContain(carPark.accessNotes);
  expect(replies).not.toContain(GATE_CODE);
});

test('the invoice email holds no gate code', async () => {
  await backend.runSchedule('mail');

  expect(backend.mailServer.messages).toHaveLength(1);
  expect(JSON.stringify(backend.mailServer.messages)).not.toContain(GATE_CODE);
});
