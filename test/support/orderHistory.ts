import { Query } from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy';

import type { Order } from '@/domain/model/order';
import { DAY_MS, toLocalDate } from '@/domain/time';
import { getCollection } from '@/functions/src/core/firestore';
import { createOrderReference } from '@/functions/src/orders/orderReference';

import type { BackendClient } from './backendClient';

/** Stores one copy of `order` on each of the `dayCount` days before it. */
export async function addPastOrders(backend: BackendClient, order: Order, dayCount: number) {
  const batch = backend.db.batch();
  for (let daysAgo = 1; daysAgo <= dayCount; daysAgo++) {
    const reference = getCollection(backend.db, 'orders').doc();
    batch.set(reference, {
      ...order,
      id: reference.id,
      reference: createOrderReference(reference.id),
      serviceDate: toLocalDate(order.windowStart - daysAgo * DAY_MS, order.utcOffsetMinutes),
      windowStart: order.windowStart - daysAgo * DAY_MS,
      createdAt: order.createdAt - daysAgo * DAY_MS,
    });
  }
  await batch.commit();
}

/** The number of documents that Firestore queries return while `action` runs. */
export async function countQueryReads(action: () => Promise<unknown>) {
  const getSpy = jest.spyOn(Query.prototype, 'get');
  await action();
  const snapshots = await Promise.all(getSpy.mock.results.map((result) => result.value));
  getSpy.mockRestore();
  return sumBy(snapshots, 'size');
}
