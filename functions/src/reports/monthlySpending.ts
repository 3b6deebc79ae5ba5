import type { Transaction } from 'firebase-admin/firestore';

import { getReference } from '../core/firestore';
import type { Services } from '../core/services';
import type { OrderChange } from '../orders/orderChange';
import { calculateSpendingTotals } from './orderTotals';
import { subtractTotals, toIncrements } from './totalsDelta';

export function recordSpendingChange(
  { db }: Services,
  transaction: Transaction,
  { before, after, customer }: OrderChange,
): void {
  const delta = subtractTotals(calculateSpendingTotals(after), calculateSpendingTotals(before));
  if (!delta || !customer) return;
  const month = after.serviceDate.slice(0, 'YYYY-MM'.length);
  const id = `${customer.id}_${month}`;
  transaction.set(
    getReference(db, 'monthlySpending', id),
    { id, userId: customer.id, month, ...toIncrements(delta) },
    { merge: true },
  );
}
