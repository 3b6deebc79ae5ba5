import { formatCents, formatCount } from '@/domain/format';
import { DAY_MS } from '@/domain/time';

import { raiseAttention } from '../core/attention';
import { getReference, readDocument } from '../core/firestore';
import type { Services } from '../core/services';
import { recordCreditMovement } from './ledger';
import { getPurchaseReference } from './redeemReceipt';

/** Daily runs overlap by this much, so a missed run loses no refund. */
const LOOKBACK_MS = 28 * DAY_MS;

async function reclaimPurchase(services: Services, transactionId: string): Promise<void> {
  const { db, clock } = services;
  const reference = getPurchaseReference(db, transactionId);
  await db.runTransaction(async (transaction) => {
    const purchase = await readDocument(reference, transaction);
    if (!purchase || purchase.refundedAt !== null) return;
    const user = await readDocument(getReference(db, 'users', purchase.userId), transaction);
    transaction.update(reference, { refundedAt: clock.now() });
    if (!user) return;

    const unspentCredits = Math.min(user.feeCredits, purchase.creditsAdded);
    const spentCredits = purchase.creditsAdded - unspentCredits;
    if (unspentCredits > 0) {
      recordCreditMovement(services, transaction, {
        id: `storeRefund_${purchase.id}`,
        userId: user.id,
        delta: -unspentCredits,
        reason: 'storeRefund',
        orderId: null,
      });
    }
    if (spentCredits > 0) {
      raiseAttention(services, transaction, {
        kind: 'storeRefund',
        subjectId: purchase.id,
        orderId: null,
        userId: user.id,
        title: user.name || user.email,
        detail: `The store refunded a ${formatCents(purchase.priceCents)} bundle after ${spentCredits} of its ${formatCount(purchase.creditsAdded, 'credit')} had been spent.`,
      });
    }
  });
}

export async function reclaimRefundedPurchases(services: Services): Promise<void> {
  const { storeReceipts, clock } = services;
  if (!storeReceipts) return;
  const transactionIds = await storeReceipts.listRefundedTransactionIds(clock.now() - LOOKBACK_MS);
  for (const transactionId of transactionIds) await reclaimPurchase(services, transactionId);
}
