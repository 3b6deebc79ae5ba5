import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy';

import type { OrderTotals } from '@/domain/model/report';

import { getPrivateCollection, getReference, readDocuments } from '../core/firestore';
import type { Services } from '../core/services';
import type { OrderChange } from '../orders/orderChange';
import { calculateOrderTotals } from './orderTotals';
import { addTotals, subtractTotals, toIncrements } from './totalsDelta';

const FOLD_BATCH_SIZE = 200;

interface TotalsChange {
  serviceAreaId: string;
  serviceDate: string;
  delta: OrderTotals;
}

function getTotalsChanges(db: Firestore): CollectionReference<TotalsChange> {
  return getPrivateCollection(db, 'totalsChanges');
}

/** Queues the change for `foldDailyTotals`, so that orders never contend for the day's document. */
export function recordTotalsChange(
  { db }: Services,
  transaction: Transaction,
  { before, after }: OrderChange,
): void {
  const delta = subtractTotals(calculateOrderTotals(after), calculateOrderTotals(before));
  if (!delta) return;
  transaction.create(getTotalsChanges(db).doc(), {
    serviceAreaId: after.serviceAreaId,
    serviceDate: after.serviceDate,
    delta,
  });
}

/** Returns the number of queued changes found. */
async function foldBatch(db: Firestore): Promise<number> {
  // Listed outside the transaction, where the query would lock the queue against new changes.
  const references = (await getTotalsChanges(db).select().limit(FOLD_BATCH_SIZE).get()).docs.map(({ id }) =>
    getTotalsChanges(db).doc(id),
  );
  if (references.length === 0) return 0;

  await db.runTransaction(async (transaction) => {
    const changes = (await readDocuments(transaction, references)).filter((change) => change !== null);
    const changesByDay = groupBy(changes, (change) => `${change.serviceAreaId}_${change.serviceDate}`);
    for (const [id, dayChanges] of Object.entries(changesByDay)) {
      const { delta, ...day } = dayChanges.reduce((sum, change) => ({
        ...sum,
        delta: addTotals(sum.delta, change.delta),
      }));
      transaction.set(
        getReference(db, 'dailyTotals', id),
        { id, ...day, ...toIncrements(delta) },
        { merge: true },
      );
    }
    references.forEach((reference) => transaction.delete(reference));
  });
  return references.length;
}

export async function foldDailyTotals({ db }: Services): Promise<void> {
  let foldedCount: number;
  do {
    foldedCount = await foldBatch(db);
  } while (foldedCount === FOLD_BATCH_SIZE);
}
