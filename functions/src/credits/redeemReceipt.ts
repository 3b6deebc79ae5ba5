import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { OperationResult } from '@/domain/api';
import type { FeePurchase } from '@/domain/model/credit';
import { Refusal } from '@/domain/refusal';

import { lockProfile } from '../accounts/profile';
import { getReference, readDocument } from '../core/firestore';
import { hashText } from '../core/hash';
import { describeError } from '../core/logger';
import type { Services } from '../core/services';
import type { StorePurchase } from '../providers/storeReceipts';
import { FEE_BUNDLES } from './fees';
import { recordCreditMovement } from './ledger';

/** Keyed by the store's transaction id, because one purchase can have several receipts. */
export function getPurchaseReference(db: Firestore, transactionId: string): DocumentReference<FeePurchase> {
  return getReference(db, 'feePurchases', hashText(transactionId));
}

async function verifyReceipt(
  { storeReceipts, logger }: Services,
  receipt: string,
): Promise<StorePurchase | null> {
  if (!storeReceipts) throw new Refusal('providerMissing', 'Fee bundles aren’t available yet.');
  try {
    return await storeReceipts.verifyReceipt(receipt);
  } catch (error) {
    logger.warn('Receipt verification failed', describeError(error));
    throw new Refusal(
      'providerUnavailable',
      'We couldn’t reach the store. Your purchase is safe: restore it in a moment.',
    );
  }
}

export async function redeemReceipt(
  services: Services,
  userId: string,
  receipt: string,
): Promise<OperationResult<'redeemReceipt'>> {
  const { db, clock } = services;
  const purchase = await verifyReceipt(services, receipt);
  const bundle = FEE_BUNDLES.find(({ id }) => id === purchase?.bundleId);
  if (!purchase || !bundle) throw new Refusal('invalidReceipt', 'The store didn’t recognise that purchase.');
  if (purchase.userId !== userId)
    throw new Refusal('invalidReceipt', 'That purchase belongs to another account.');
  if (purchase.status === 'refunded') throw new Refusal('invalidReceipt', 'That purchase was refunded.');
  if (purchase.status === 'pending') return { status: 'pending', creditsAdded: 0 };

  const reference = getPurchaseReference(db, purchase.transactionId);
  return db.runTransaction(async (transaction) => {
    await lockProfile(db, transaction, userId);
    if (await readDocument(reference, transaction)) return { status: 'alreadyGranted', creditsAdded: 0 };
    transaction.create(reference, {
      id: reference.id,
      userId,
      bundleId: bundle.id,
      creditsAdded: bundle.fills,
      priceCents: bundle.priceCents,
      paymentIntentId: purchase.transactionId,
      refundedAt: null,
      createdAt: clock.now(),
    });
    recordCreditMovement(services, transaction, {
      id: `purchase_${reference.id}`,
      userId,
      delta: bundle.fills,
      reason: 'purchase',
      orderId: null,
    });
    return { status: 'granted', creditsAdded: bundle.fills };
  });
}
