import { Timestamp } from 'firebase-admin/firestore';
import { readFileSync } from 'node:fs';

import { renderInvoiceHtml } from '@/domain/invoices/renderInvoiceHtml';
import { setUpBackend } from '@/test/support/backend';
import { restoreDatabase } from '@/test/support/databaseDump';
import { completeOrder } from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';

const backend = setUpBackend();

/** Restores the values that JSON cannot hold. */
function reviveValue(_key, value) {
  if (value?.$timestamp) return Timestamp.fromMillis(value.$timestamp);
  if (value?.$bytes) return Buffer.from(value.$bytes, 'base64');
  if (value?.$number) return Number(value.$number);
  return value;
}

async function findUser(role) {
  const [user] = await backend.listDocuments('users', { role });
  return user;
}

// Never regenerate this fixture: it stands for data that is already stored.
describe('a database written in format version 1', () => {
  beforeEach(() => {
    const json = readFileSync(require.resolve('../fixtures/firestore.v1.json'), 'utf8');
    return restoreDatabase(backend.db, JSON.parse(json, reviveValue));
  });

  test('finds and quotes its car park', async () => {
    const customer = await findUser('customer');
    const [{ carPark }] = await backend.call(customer, 'searchCarParks', { query: 'Kent' });

    const { quote } = await backend.call(customer, 'getQuote', {
      carParkId: carPark.id,
      fuelGrade: 'premium98',
    });

    expect(quote).toMatchObject({ centsPerLitre: 208, listCentsPerLitre: 210 });
  });

  test('completes an arrived order and adds it to the stored totals', async () => {
    await completeOrder({ backend, driver: await findUser('driver') }, { id: 'arrived' });
    await backend.runSchedule('sweep');

    expect(await backend.listDocuments('dailyTotals')).toMatchObject([
      { deliveredCount: 2, capturedCents: 17_414 },
    ]);
  });

  test('returns the credit of a scheduled order that is cancelled', async () => {
    await backend.call(await findUser('customer'), 'cancelOrder', { orderId: 'scheduled' });

    expect(await findUser('customer')).toMatchObject({ feeCredits: 5 });
  });

  test('assigns a scheduled order to the driver on shift', async () => {
    const driver = await findUser('driver');
    backend.clock.set((await backend.readDocument('orders', 'scheduled')).windowStart);
    await backend.call(driver, 'sendHeartbeat', { acknowledgedOrderIds: [] });

    await backend.runSchedule('dispatch');

    expect(await backend.readDocument('orders', 'scheduled')).toMatchObject({ driverId: driver.id });
  });

  test('settles a pending payment attempt', async () => {
    await backend.runSchedule('sweep');

    expect(await backend.readDocument('orders', 'conflicted')).toMatchObject({
      payment: { holdStatus: 'closed' },
    });
  });

  test('refunds a delivered order', async () => {
    await backend.call(await findUser('admin'), 'refundOrder', {
      orderId: 'delivered',
      requestId: 'refund',
      amountCents: 8707,
      reason: 'Late',
    });

    expect((await readProcessorAmounts(backend)).refunds).toEqual([8707]);
  });

  test('renders a stored invoice', async () => {
    expect(renderInvoiceHtml(await backend.readDocument('invoices', 'delivered_1'))).toContain('$87.07');
  });

  test('sends queued mail', async () => {
    await backend.runSchedule('mail');

    expect(backend.mailServer.messages).toMatchObject([{ subject: expect.stringMatching(/tax invoice/i) }]);
  });
});
