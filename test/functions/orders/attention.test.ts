import { DAY_MS } from '@/domain/time';
import { setUpBackend } from '@/test/support/backend';
import {
  addCard,
  completeOrder,
  createArrivedOrder,
  createScenario,
  deliverOrder,
  JPEG_BASE64,
} from '@/test/support/fixtures';

const backend = setUpBackend();

async function expectResolution(kind, resolveItem) {
  expect(await backend.listDocuments('attention')).toMatchObject([{ kind }]);
  await resolveItem();
  expect(await backend.listDocuments('attention')).toEqual([]);
}

test.each([
  {
    kind: 'noPhoto',
    completion: { hasPhoto: false },
    operation: 'clearOrderFlag',
    input: { flag: 'noPhoto' },
  },
  {
    kind: 'zeroLitres',
    completion: { deliveredLitres: 0 },
    operation: 'clearOrderFlag',
    input: { flag: 'zeroLitres' },
  },
  {
    kind: 'zeroLitres',
    completion: { deliveredLitres: 0 },
    operation: 'correctLitres',
    input: { deliveredLitres: 30 },
  },
  {
    kind: 'clockSkew',
    completion: { occurredAt: 0 },
    operation: 'clearOrderFlag',
    input: { flag: 'clockSkew' },
  },
  {
    kind: 'excessLitres',
    completion: { deliveredLitres: 50 },
    operation: 'resolveExcessLitres',
    input: { decision: 'approve' },
  },
  { kind: 'owing', cardBehaviour: 'declinesAfterHold', operation: 'waiveOwing' },
])('$kind is resolved by $operation', async ({ kind, cardBehaviour, completion, operation, input }) => {
  const scenario = await createScenario(backend, { cardBehaviour });
  const order = await deliverOrder(scenario, completion);

  await expectResolution(kind, () =>
    backend.call(scenario.admin, operation, { orderId: order.id, reason: 'Reviewed', ...input }),
  );
});

test('owing is resolved when the customer adds a working card', async () => {
  const scenario = await createScenario(backend, { cardBehaviour: 'declinesAfterHold' });
  await deliverOrder(scenario);

  await expectResolution('owing', () => addCard(backend, scenario.customer));
});

test('overdue is resolved when the completion arrives', async () => {
  const scenario = await createScenario(backend);
  const order = await createArrivedOrder(scenario);
  backend.clock.set(order.windowEnd);
  await backend.runSchedule('sweep');

  await expectResolution('overdue', () => completeOrder(scenario, order));
});

test('noPhoto, raised for a photo that is a day late, is resolved by its upload', async () => {
  const scenario = await createScenario(backend);
  const order = await deliverOrder(scenario);
  backend.clock.advance(DAY_MS);
  await backend.runSchedule('sweep');
  const upload = { orderId: order.id, actionId: order.timeline.at(-1).actionId, jpegBase64: JPEG_BASE64 };

  await expectResolution('noPhoto', () => backend.call(scenario.driver, 'uploadJobPhoto', upload));
});

test('problemReport is resolved by a reply', async () => {
  const scenario = await createScenario(backend);
  const { id: orderId } = await deliverOrder(scenario);
  await backend.call(scenario.customer, 'reportProblem', { orderId, description: 'The cap was loose' });

  await expectResolution('problemReport', () =>
    backend.call(scenario.admin, 'resolveProblem', { orderId, resolution: 'Sorry about that' }),
  );
});

test('refundFailed is resolved by a retry that succeeds', async () => {
  const scenario = await createScenario(backend);
  const action = { orderId: (await deliverOrder(scenario)).id, reason: 'Late' };
  const { payments } = backend.services;
  backend.services.payments = {
    ...payments,
    refundPayment: async () => ({ status: 'declined', reason: 'declined' }),
  };
  await backend.call(scenario.admin, 'refundOrder', { ...action, requestId: 'refund-1', amountCents: 699 });
  backend.services.payments = payments;

  await expectResolution('refundFailed', () => backend.call(scenario.admin, 'retryPayment', action));
});

test('refundFailed is resolved by recording a refund paid another way', async () => {
  const scenario = await createScenario(backend, { cardBehaviour: 'declinesRefund' });
  const action = { orderId: (await deliverOrder(scenario)).id, reason: 'Late' };
  await backend.call(scenario.admin, 'refundOrder', { ...action, requestId: 'refund-1', amountCents: 699 });

  await expectResolution('refundFailed', () => backend.call(scenario.admin, 'recordManualRefund', action));
});
