import type { ArrivalEstimate, Order } from '@/domain/model/order';
import type { PushMessage } from '@/domain/model/user';
import { formatTime, MINUTE_MS } from '@/domain/time';

import { runForEach } from '../core/concurrency';
import { getCollection, getReference, readDocument, readQuery } from '../core/firestore';
import type { Services } from '../core/services';
import { sendPush, writeNotification } from '../notifications/notify';
import { isFillLate, type ScheduledFill } from './schedule';

const NOTICEABLE_TIME_MS = 5 * MINUTE_MS;
const NOTICEABLE_STOP_COUNT = 3;
/** Up to this many stops ahead, the count is kept exact. */
const EXACT_STOP_COUNT = 5;
const LATE_TITLE = 'Your fill is running late';

function isNoticeableChange(before: ArrivalEstimate | null, after: ArrivalEstimate | null): boolean {
  if (!before || !after) return before !== after;
  const stopCountThreshold = after.stopsBefore <= EXACT_STOP_COUNT ? 1 : NOTICEABLE_STOP_COUNT;
  return (
    before.isLate !== after.isLate ||
    Math.abs(before.arrivalAt - after.arrivalAt) >= NOTICEABLE_TIME_MS ||
    Math.abs(before.stopsBefore - after.stopsBefore) >= stopCountThreshold
  );
}

async function hasLateNotification({ db }: Services, orderId: string): Promise<boolean> {
  const notifications = await readQuery(getCollection(db, 'notifications').where('orderId', '==', orderId));
  return notifications.some(({ title }) => title === LATE_TITLE);
}

function buildLateMessage(order: Order, { arrivalAt }: ArrivalEstimate): PushMessage {
  const time = formatTime(arrivalAt, order.utcOffsetMinutes);
  return {
    title: LATE_TITLE,
    body: `Sorry, we now expect to reach ${order.car.plate} about ${time}.`,
    orderId: order.id,
  };
}

/** Does nothing if the order's status or driver changed after `snapshot` was read. */
async function writeEstimate(
  services: Services,
  snapshot: Order,
  estimate: ArrivalEstimate | null,
): Promise<void> {
  if (!isNoticeableChange(snapshot.estimate, estimate)) return;
  const { db } = services;
  const reference = getReference(db, 'orders', snapshot.id);
  const push = await db.runTransaction(async (transaction) => {
    const order = await readDocument(reference, transaction);
    if (order?.status !== snapshot.status || order.driverId !== snapshot.driverId) return null;
    transaction.update(reference, { estimate });

    if (!estimate?.isLate || order.estimate?.isLate || (await hasLateNotification(services, order.id)))
      return null;
    const customer = await readDocument(getReference(db, 'users', order.userId));
    if (!customer) return null;
    const message = buildLateMessage(order, estimate);
    writeNotification(services, transaction, customer, message);
    return { customer, message };
  });
  if (push) await sendPush(services, push.customer, push.message);
}

/** A tentative order gets no estimate, because the next plan may move it anywhere in its window. */
export function updateEstimates(services: Services, fills: ScheduledFill[]): Promise<void> {
  const updates = fills
    .map((fill, index) => ({
      order: fill.order,
      estimate: { arrivalAt: fill.startAt, stopsBefore: index, isLate: isFillLate(fill) },
    }))
    .filter(({ order }) => order.status === 'assigned' || order.status === 'en_route');
  return runForEach(updates, ({ order, estimate }) => writeEstimate(services, order, estimate));
}

export function clearExpiredEstimates(services: Services, orders: Order[]): Promise<void> {
  const expiredOrders = orders.filter(
    ({ estimate }) => estimate && estimate.arrivalAt < services.clock.now(),
  );
  return runForEach(expiredOrders, (order) => writeEstimate(services, order, null));
}
