import sumBy from 'lodash/sumBy';

import { refundLocalPurchase } from '@/dev/functions/localStoreReceipts';
import { encodeLocalReceipt } from '@/dev/localReceipt';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { setUpBackend } from '../../support/backend';
import { createScenario, createUser, deliverOrder } from '../../support/fixtures';

const TRANSACTION_ID = 'store-1';

const backend = setUpBackend();

function redeemReceipt(caller, overrides = {}) {
  const purchase = {
    transactionId: TRANSACTION_ID,
    bundleId: 'fills_10',
    userId: caller.id,
    pendingUntil: 0,
  };
  return backend.call(caller, 'redeemReceipt', {
    receipt: encodeLocalReceipt({ ...purchase, ...overrides }),
  });
}

function refundPurchase() {
  return refundLocalPurchase(backend.db, { transactionId: TRANSACTION_ID, refundedAt: backend.clock.now() });
}

async function expectCredits(user, expectedCredits) {
  const { feeCredits } = await backend.readDocument('users', user.id);
  const ledgerSum = sumBy(await backend.listDocuments('creditLedger', { userId: user.id }), 'delta');
  expect({ feeCredits, ledgerSum }).toEqual({ feeCredits: expectedCredits, ledgerSum: expectedCredits });
}

describe('a receipt', () => {
  let customer;
  beforeEach(async () => {
    customer = await createUser(backend);
  });

  test.each([
    ['fills_5', 5, 2995],
    ['fills_10', 10, 5490],
    ['fills_20', 20, 9980],
  ])('for %s adds %i credits and records %i c', async (bundleId, creditsAdded, priceCents) => {
    expect(await redeemReceipt(customer, { bundleId })).toEqual({ status: 'granted', creditsAdded });
    expect(await backend.listDocuments('feePurchases')).toMatchObject([
      { userId: customer.id, creditsAdded, priceCents },
    ]);
    await expectCredits(customer, creditsAdded);
  });

  test('grants once when replayed', async () => {
    await redeemReceipt(customer);
    expect(await redeemReceipt(customer)).toEqual({ status: 'alreadyGranted', creditsAdded: 0 });
    await expectCredits(customer, 10);
  });

  test('grants once when sent twice at the same time', async () => {
    const results = await Promise.all([redeemReceipt(customer), redeemReceipt(customer)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['alreadyGranted', 'granted']);
    await expectCredits(customer, 10);
  });

  test('sent from another account grants only to its buyer', async () => {
    const stranger = await createUser(backend);
    await expect(redeemReceipt(stranger, { userId: customer.id })).rejects.toThrow('another account');
    await redeemReceipt(customer);
    await expectCredits(stranger, 0);
    await expectCredits(customer, 10);
  });

  test('grants nothing until a pending purchase is paid', async () => {
    const pendingUntil = backend.clock.now() + HOUR_MS;
    expect(await redeemReceipt(customer, { pendingUntil })).toMatchObject({ status: 'pending' });
    await expectCredits(customer, 0);
    backend.clock.set(pendingUntil);
    expect(await redeemReceipt(customer, { pendingUntil })).toMatchObject({ status: 'granted' });
  });

  test('is refused when the store does not recognise it', async () => {
    await expect(backend.call(customer, 'redeemReceipt', { receipt: 'forged' })).rejects.toMatchObject({
      code: 'invalidReceipt',
    });
  });

  test('is refused for an unknown product', async () => {
    await expect(redeemReceipt(customer, { bundleId: 'fills_1000' })).rejects.toMatchObject({
      code: 'invalidReceipt',
    });
  });

  test('is refused after a refund', async () => {
    await refundPurchase();
    await expect(redeemReceipt(customer)).rejects.toThrow('refunded');
  });

  test('can be sent again after a store outage', async () => {
    jest.spyOn(backend.services.storeReceipts, 'verifyReceipt').mockRejectedValueOnce(new Error('Timeout'));
    await expect(redeemReceipt(customer)).rejects.toMatchObject({ code: 'providerUnavailable' });
    expect(await redeemReceipt(customer)).toMatchObject({ status: 'granted' });
  });

  test('grants nothing when no receipt check is configured', async () => {
    backend.services.storeReceipts = null;
    await expect(redeemReceipt(customer)).rejects.toMatchObject({ code: 'providerMissing' });
    await expectCredits(customer, 0);
  });
});

describe('a store refund', () => {
  async function refundPartlySpentPurchase() {
    const scenario = await createScenario(backend);
    await redeemReceipt(scenario.customer);
    await deliverOrder(scenario);
    await refundPurchase();
    await backend.runSchedule('storeRefunds');
    return scenario;
  }

  test('takes back that purchase’s credits once, even after missed runs', async () => {
    const customer = await createUser(backend);
    await redeemReceipt(customer);
    await redeemReceipt(customer, { transactionId: 'store-2', bundleId: 'fills_20' });
    await refundPurchase();
    backend.clock.advance(3 * DAY_MS);
    await backend.runSchedule('storeRefunds');
    await backend.runSchedule('storeRefunds');
    await expectCredits(customer, 20);
    expect(await backend.listDocuments('attention')).toEqual([]);
  });

  test('flags the credits that were already spent', async () => {
    const { customer } = await refundPartlySpentPurchase();
    await expectCredits(customer, 0);
    expect(await backend.listDocuments('attention')).toMatchObject([
      { kind: 'storeRefund', userId: customer.id, detail: expect.stringContaining('1 of its 10 credits') },
    ]);
  });

  test('is resolved by an admin, with an audit entry', async () => {
    const { admin, customer } = await refundPartlySpentPurchase();
    const [item] = await backend.listDocuments('attention');
    await backend.call(admin, 'resolveStoreRefund', { purchaseId: item.subjectId, reason: 'One fill only.' });
    expect(await backend.listDocuments('attention')).toEqual([]);
    expect(await backend.listDocuments('auditLog', { reason: 'One fill only.' })).toMatchObject([
      { actorId: admin.id, subjectUserId: customer.id },
    ]);
  });
});

describe('goodwill credits', () => {
  let admin;
  let customer;
  beforeEach(async () => {
    [admin, customer] = await Promise.all([createUser(backend, { role: 'admin' }), createUser(backend)]);
  });

  function grantCredits(credits) {
    return backend.call(admin, 'grantGoodwillCredits', {
      requestId: 'request',
      userId: customer.id,
      credits,
      reason: 'Late fill',
    });
  }

  test('are granted and audited once per request', async () => {
    await grantCredits(20);
    await grantCredits(20);
    await expectCredits(customer, 20);
    expect(await backend.listDocuments('auditLog')).toMatchObject([
      { summary: 'Gave 20 goodwill credits', reason: 'Late fill' },
    ]);
  });

  test.each([0, 21, 1.5])('cannot number %d', async (credits) => {
    await expect(grantCredits(credits)).rejects.toMatchObject({ code: 'invalidInput', field: 'credits' });
  });
});
