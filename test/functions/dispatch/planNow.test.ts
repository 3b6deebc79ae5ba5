import { MINUTE_MS } from '@/domain/time';
import { setUpBackend } from '@/test/support/backend';
import {
  createDispatchScenario,
  parseLocalTime,
  placeNewCarOrder,
  startShift,
} from '@/test/support/dispatchFixtures';

const backend = setUpBackend();
let scenario, dueOrder, laterOrder, preview;

beforeEach(async () => {
  scenario = await createDispatchScenario(backend, { automatic: false });
  dueOrder = await placeNewCarOrder(scenario);
  laterOrder = await placeNewCarOrder(scenario, { windowStart: parseLocalTime('14:00') });
  await placeNewCarOrder(scenario, { requestedLitres: 120 });
  backend.clock.set(parseLocalTime('09:00'));
  await startShift(scenario, { litres: 100 });
  preview = await backend.call(scenario.admin, 'previewPlan', { serviceAreaId: scenario.area.id });
});

function applyPreview({ assignsAll = false } = {}) {
  const routes = preview.routes.map(({ id, orderIds }) => ({ driverId: id, orderIds }));
  return backend.call(scenario.admin, 'applyPlan', {
    serviceAreaId: scenario.area.id,
    plannedAt: preview.plannedAt,
    routes,
    assignsAll,
  });
}

test('a preview shows the routes and the unplanned orders, and assigns nothing', async () => {
  expect(preview).toMatchObject({
    routes: [{ id: scenario.driver.id, orderIds: [dueOrder.id, laterOrder.id] }],
    dueCount: 1,
    unplanned: [{ reason: 'Not enough Premium 98 on any truck.', orderCount: 1 }],
  });
  expect(await backend.listDocuments('jobs')).toEqual([]);
});

test('applying assigns the due orders in the admin’s name', async () => {
  expect(await applyPreview()).toEqual({ assignedCount: 1 });

  expect(await backend.listDocuments('jobs')).toMatchObject([{ id: dueOrder.id }]);
  expect(await backend.listDocuments('auditLog', { orderId: dueOrder.id })).toMatchObject([
    { actorId: scenario.admin.id },
  ]);
});

test('applying with assignsAll also assigns the later orders', async () => {
  expect(await applyPreview({ assignsAll: true })).toEqual({ assignedCount: 2 });
});

test('an order cancelled after the preview is skipped', async () => {
  await backend.call(scenario.customer, 'cancelOrder', { orderId: dueOrder.id });

  await applyPreview({ assignsAll: true });

  expect(await backend.listDocuments('jobs')).toMatchObject([{ id: laterOrder.id }]);
});

test('a preview older than ten minutes is refused', async () => {
  backend.clock.advance(11 * MINUTE_MS);

  await expect(applyPreview()).rejects.toMatchObject({ code: 'invalidState' });
});
