import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { getPrivateCollection, readDocument, readQuery } from '@/functions/src/core/firestore';
import { hashText } from '@/functions/src/core/hash';
import type { Services } from '@/functions/src/core/services';
import type { StoreReceipts } from '@/functions/src/providers/storeReceipts';

import { decodeLocalReceipt } from '../localReceipt';

interface LocalRefund {
  transactionId: string;
  refundedAt: number;
}

function getRefunds(db: Firestore): CollectionReference<LocalRefund> {
  return getPrivateCollection<LocalRefund>(db, 'localStoreRefunds');
}

/** Acts as the store granting a customer's refund request. */
export async function refundLocalPurchase(db: Firestore, refund: LocalRefund): Promise<void> {
  await getRefunds(db).doc(hashText(refund.transactionId)).set(refund);
}

export function createLocalStoreReceipts(db: Firestore, clock: Services['clock']): StoreReceipts {
  return {
    async verifyReceipt(receipt) {
      const decoded = decodeLocalReceipt(receipt);
      if (!decoded) return null;
      const { pendingUntil, ...purchase } = decoded;
      const refund = await readDocument(getRefunds(db).doc(hashText(purchase.transactionId)));
      if (refund) return { ...purchase, status: 'refunded' };
      return { ...purchase, status: clock.now() < pendingUntil ? 'pending' : 'purchased' };
    },

    async listRefundedTransactionIds(refundedSince) {
      const refunds = await readQuery(getRefunds(db).where('refundedAt', '>=', refundedSince));
      return refunds.map(({ transactionId }) => transactionId);
    },
  };
}
