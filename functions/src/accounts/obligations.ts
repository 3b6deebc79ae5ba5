import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { OPEN_STATUSES, type Order } from '@/domain/model/order';
import type { User } from '@/domain/model/user';
import { isOpenStatus } from '@/domain/orders/status';

import { queryActiveCars } from '../cars/queries';
import { getCollection, readQuery } from '../core/firestore';

/** What stops an account from being deleted or leaving its role. */
export type Obligation = 'lastAdmin' | 'openJobs' | 'openOrder' | 'owing' | 'unsettledOrder';

export function queryAdmins(db: Firestore): Query<User> {
  return getCollection(db, 'users').where('role', '==', 'admin');
}

export function queryUnsettledOrders(db: Firestore, userId: string): Query<Order> {
  return getCollection(db, 'orders').where('userId', '==', userId).where('isSettled', '==', false);
}

export async function findObligation(
  db: Firestore,
  user: User,
  transaction?: Transaction,
): Promise<Obligation | null> {
  if (user.role === 'admin') {
    const admins = await readQuery(queryAdmins(db).limit(2), transaction);
    if (admins.length < 2) return 'lastAdmin';
  }
  if (user.role === 'driver') {
    const openJobs = await readQuery(
      getCollection(db, 'jobs')
        .where('driverId', '==', user.id)
        .where('status', 'in', OPEN_STATUSES)
        .limit(1),
      transaction,
    );
    if (openJobs.length > 0) return 'openJobs';
  }
  if (user.owingCents > 0) return 'owing';

  const [unsettledOrder] = await readQuery(queryUnsettledOrders(db, user.id).limit(1), transaction);
  if (unsettledOrder) return isOpenStatus(unsettledOrder.status) ? 'openOrder' : 'unsettledOrder';

  // While its hold is pending, an order exists only as a car lock.
  const cars = await readQuery(queryActiveCars(db, user.id), transaction);
  return cars.some((car) => car.openOrderId !== null) ? 'openOrder' : null;
}
