import { randomUUID } from 'node:crypto';

import { setUpBackend } from '@/test/support/backend';
import { createScenario, deliverOrder } from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';

const backend = setUpBackend();
let scenario;

beforeEach(async () => {
  scenario = await createScenario(backend);
});

function callAsAdmin(operation, order, input) {
  return backend.call(scenario.admin, operation, {
    orderId: order.id,
    reason: 'Checked the pump log',
    ...input,
  });
}

function refundOrder(order, amountCents, requestId = randomUUID()) {
  return callAsAdmin('refundOrder', order, { amountCents, requestId });
}

describe('a refund', () => {
  test('issues an adjusted invoice', async () => {
    await refundOrder(await deliverOrder(scenario), 699);

    expect(await backend.listDocuments('invoices')).toMatchObject([
      { revision: 1, totalCents: 8707 },
      { revision: 2, totalCents: 8008 },
    ]);
  });

  test('records who, when and why', async () => {
    await refundOrder(await deliverOrder(scenario), 699);

    expect(await backend.listDocuments('auditLog', { summary: 'Refunded $6.99' })).toMatchObject([
      { actorId: scenario.admin.id, createdAt: backend.clock.now(), reason: 'Checked the pump log' },
    ]);
  });

  test('cannot exceed what was paid', async () => {
    await expect(refundOrder(await deliverOrder(scenario), 8708)).rejects.toThrow('At most $87.07');
  });

  test('sent twice at once is paid once', async () => {
    const order = await deliverOrder(scenario);
    const requestId = randomUUID();

    await Promise.all([refundOrder(order, 1000, requestId), refundOrder(order, 1000, requestId)]);

    expect((await readProcessorAmounts(backend)).refunds).toEqual([1000]);
  });

  test('sent again with another amount is refused', async () => {
    const order = await deliverOrder(scenario);
    await refundOrder(order, 1000, 'refund-1');

    await expect(refundOrder(order, 2000, 'refund-1')).rejects.toThrow('$10.00 was already made');
  });

  test('in full by two admins at once is paid once', async () => {
    const order = await deliverOrder(scenario);

    await Promise.allSettled([refundOrder(order, 8707), refundOrder(order, 8707)]);

    expect((await readProcessorAmounts(backend)).refunds).toEqual([8707]);
  });

  test('is split across the extra charge and the capture', async () => {
    await refundOrder(await deliverOrder(scenario, { deliveredLitres: 110 }, { amountType: 'fill' }), 23_579);

    expect((await readProcessorAmounts(backend)).refunds).toEqual([8320, 15_259]);
  });
});

describe('correcting litres', () => {
  test.each([
    ['downwards refunds the difference', 38.5, 28.5, { refunds: [2080], charges: [] }],
    ['upwards charges the difference', 3.85, 38.5, { refunds: [], charges: [7207] }],
    ['beyond the limit refunds what the hold overpaid', 185, 18.5, { refunds: [4472], charges: [] }],
    ['below a waived remainder refunds only what was paid', 40.2, 30, { refunds: [2080], charges: [] }],
  ])('%s', async (_name, typedLitres, deliveredLitres, expectedAmounts) => {
    const order = await deliverOrder(scenario, { deliveredLitres: typedLitres });

    await callAsAdmin('correctLitres', order, { deliveredLitres });

    expect(await readProcessorAmounts(backend)).toMatchObject(expectedAmounts);
    expect(await backend.readDocument('orders', order.id)).toMatchObject({
      deliveredLitres,
      isSettled: true,
      invoiceRevision: 2,
    });
  });

  test('updates the day’s totals and the customer’s spending', async () => {
    await callAsAdmin('correctLitres', await deliverOrder(scenario), { deliveredLitres: 30 });

    await backend.runSchedule('sweep');

    expect(await backend.listDocuments('dailyTotals')).toMatchObject([
      {
        serviceDate: '2027-03-01',
        deliveredCount: 1,
        centilitres: 3000,
        billedCents: 6939,
        capturedCents: 8707,
        refundedCents: 1768,
        inProgressCents: 0,
      },
    ]);
    expect(await backend.listDocuments('monthlySpending')).toMatchObject([
      { month: '2027-03', fillCount: 1, centilitres: 3000, costCents: 6939 },
    ]);
  });
});

test.each([
  ['approve', [2080], 0],
  ['waive', [], 2080],
])('the decision to %s excess litres settles the order', async (decision, charges, waivedCents) => {
  const order = await deliverOrder(scenario, { deliveredLitres: 50 });

  await callAsAdmin('resolveExcessLitres', order, { decision });

  expect(await readProcessorAmounts(backend)).toMatchObject({ captures: [9019], charges });
  expect(await backend.readDocument('orders', order.id)).toMatchObject({
    isSettled: true,
    payment: { waivedCents },
  });
});
