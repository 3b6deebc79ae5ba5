import { DEFAULT_BUSINESS_SETTINGS } from '@/domain/model/admin';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { getBusinessSettingsReference } from '@/functions/src/core/businessSettings';

import { setUpBackend } from '../support/backend';
import { completeOrder, createArrivedOrder, createScenario, deliverOrder } from '../support/fixtures';
import { startMailOutage } from './mail/mailOutage';

const backend = setUpBackend();

async function receiveLatestMessage() {
  await backend.runSchedule('mail');
  return backend.mailServer.messages.at(-1);
}

async function expectInvoiceMail(expectedTexts: string[]) {
  const { text, html } = await receiveLatestMessage();
  for (const expectedText of expectedTexts) {
    expect(text).toContain(expectedText);
    expect(html).toContain(expectedText);
  }
}

function refundOrder({ admin }, order) {
  return backend.call(admin, 'refundOrder', {
    orderId: order.id,
    requestId: 'refund',
    amountCents: 1100,
    reason: 'Late',
  });
}

test('a delivery emails a tax invoice with every required detail', async () => {
  const seller = { sellerName: 'Brimful Pty Ltd', sellerAbn: '51 824 753 556' };
  await getBusinessSettingsReference(backend.db).set({ ...DEFAULT_BUSINESS_SETTINGS, ...seller });
  const order = await deliverOrder(await createScenario(backend));
  await expectInvoiceMail([
    'Tax invoice',
    `INV-${order.reference}`,
    'Brimful Pty Ltd',
    'ABN 51 824 753 556',
    '1 Mar 2027',
    'Mia Tran',
    'BRM123',
    'Premium 98',
    '38.5 L at 208.0 c/L',
    '$80.08',
    '$6.99',
    '$87.07',
    'GST included',
    '$7.92',
    'Harbour Fuel 1',
    'Harbour Fuel 8',
  ]);
});

test('a fee paid with a credit is shown as such', async () => {
  await deliverOrder(await createScenario(backend, { feeCredits: 1 }));
  await expectInvoiceMail(['Paid with a fee credit', '$0.00', '$7.28']);
});

test('a waived remainder is shown and left out of the total', async () => {
  await deliverOrder(await createScenario(backend), { deliveredLitres: 40.1 });
  await expectInvoiceMail(['Waived', '−$0.21', '$90.19']);
});

test('an amount that awaits approval is explained', async () => {
  await deliverOrder(await createScenario(backend), { deliveredLitres: 50 });
  await expectInvoiceMail(['$20.80 of the total is for extra litres']);
});

test('a price with no area average is explained', async () => {
  const scenario = await createScenario(backend);
  const order = await createArrivedOrder(scenario);
  backend.clock.advance(DAY_MS);
  await completeOrder(scenario, order);
  await expectInvoiceMail(['No area average was available']);
});

test('a completion that arrives a day late is invoiced on its own date', async () => {
  const scenario = await createScenario(backend);
  const order = await createArrivedOrder(scenario);
  const occurredAt = backend.clock.now();
  backend.clock.advance(DAY_MS);
  await completeOrder(scenario, order, { occurredAt });
  await expectInvoiceMail(['1 Mar 2027']);
});

test('a refund issues a newly dated revision that names the invoice it replaces', async () => {
  const scenario = await createScenario(backend);
  const order = await deliverOrder(scenario);
  await receiveLatestMessage();
  backend.clock.advance(DAY_MS);
  await refundOrder(scenario, order);
  await expectInvoiceMail([
    `INV-${order.reference}-2`,
    `replaces INV-${order.reference}.`,
    '2 Mar 2027',
    '−$11.00',
    '$76.07',
    '$6.92',
  ]);
});

test('a revision for a deleted account is stored without a name and is not emailed', async () => {
  const scenario = await createScenario(backend);
  const order = await deliverOrder(scenario);
  await backend.call(scenario.customer, 'deleteAccount');
  await refundOrder(scenario, order);
  expect(await backend.listDocuments('invoices', { revision: 2 })).toMatchObject([
    { customerName: '', plate: '' },
  ]);
  expect(await receiveLatestMessage()).toBeUndefined();
});

test('a mail outage fails no order, and the invoice goes out later', async () => {
  const endMailOutage = await startMailOutage(backend);
  const order = await deliverOrder(await createScenario(backend));
  expect(order).toMatchObject({ status: 'delivered', isSettled: true });
  expect(await receiveLatestMessage()).toBeUndefined();

  endMailOutage();
  backend.clock.advance(MINUTE_MS);
  await expectInvoiceMail([`INV-${order.reference}`]);
});
