import type { creditOperations } from '@/domain/api/credits';
import { formatCount } from '@/domain/format';
import { Refusal } from '@/domain/refusal';

import { getAttentionReference } from '../core/attention';
import { recordStaffAction } from '../core/auditLog';
import { getReference, readDocument, readDocuments } from '../core/firestore';
import type { Handlers } from '../core/handler';
import { FEE_BUNDLES, STANDARD_FEE_CENTS } from './fees';
import { recordCreditMovement } from './ledger';
import { redeemReceipt } from './redeemReceipt';

export const creditHandlers: Handlers<keyof typeof creditOperations> = {
  getFeeSchedule: async () => ({ standardFeeCents: STANDARD_FEE_CENTS, bundles: FEE_BUNDLES }),

  redeemReceipt: (services, { receipt }, caller) => redeemReceipt(services, caller.id, receipt),

  async grantGoodwillCredits(services, { requestId, userId, credits, reason }, admin) {
    const { db } = services;
    const entryId = `goodwill_${userId}_${requestId}`;
    await db.runTransaction(async (transaction) => {
      const [user, entry] = await readDocuments(transaction, [
        getReference(db, 'users', userId),
        getReference(db, 'creditLedger', entryId),
      ]);
      if (user?.role !== 'customer') throw new Refusal('notFound', 'We couldn’t find that customer.');
      if (entry) return;
      recordCreditMovement(services, transaction, {
        id: entryId,
        userId,
        delta: credits,
        reason: 'goodwill',
        orderId: null,
      });
      recordStaffAction(services, transaction, {
        actor: admin,
        summary: `Gave ${formatCount(credits, 'goodwill credit')}`,
        reason,
        subjectUserId: userId,
      });
    });
  },

  async resolveStoreRefund(services, { purchaseId, reason }, admin) {
    const reference = getAttentionReference(services.db, { kind: 'storeRefund', subjectId: purchaseId });
    await services.db.runTransaction(async (transaction) => {
      const item = await readDocument(reference, transaction);
      if (!item) throw new Refusal('notFound', 'That refund has already been dealt with.');
      transaction.delete(reference);
      recordStaffAction(services, transaction, {
        actor: admin,
        summary: 'Wrote off the spent credits of a refunded bundle',
        reason,
        subjectUserId: item.userId ?? undefined,
      });
    });
  },
};
