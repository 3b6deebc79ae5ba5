import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { CreditEntry } from '@/domain/model/credit';

import { getReference } from '../core/firestore';
import type { Services } from '../core/services';

/**
 * The only writer of `feeCredits`. `entry.id` is derived from the movement's cause, so a second
 * movement for the same cause fails the transaction.
 */
export function recordCreditMovement(
  { db, clock }: Services,
  transaction: Transaction,
  entry: Omit<CreditEntry, 'createdAt'>,
): void {
  transaction.create(getReference(db, 'creditLedger', entry.id), { ...entry, createdAt: clock.now() });
  transaction.update(getReference(db, 'users', entry.userId), {
    feeCredits: FieldValue.increment(entry.delta),
  });
}
