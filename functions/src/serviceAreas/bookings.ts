import { randomInt } from 'node:crypto';

import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { Order } from '@/domain/model/order';
import type { DeliveryWindow, ServiceArea } from '@/domain/model/serviceArea';
import { DAY_MS } from '@/domain/time';

import { addTimeToLive, getPrivateCollection, readDocuments } from '../core/firestore';
import type { Services } from '../core/services';

/** Spreads the writes of simultaneous orders. No transaction reads a shard, so none holds its lock for long. */
const SHARD_COUNT = 4;
const WEEK_MS = 7 * DAY_MS;

/** Open orders by window start. */
export type BookingCounts = Record<string, number>;

/** Part of one area's bookings for one week. Only the sum over the week's shards is meaningful. */
interface BookingShard {
  countsByWindowStart: BookingCounts;
}

/** Counted from the epoch, so that finding a window's shards needs no time zone. */
function getWeekIndex(windowStart: number): number {
  return Math.floor(windowStart / WEEK_MS);
}

function getShard(
  db: Firestore,
  serviceAreaId: string,
  weekIndex: number,
  shardIndex: number,
): DocumentReference<BookingShard> {
  return getPrivateCollection<BookingShard>(db, 'bookings').doc(
    `${serviceAreaId}_${weekIndex}_${shardIndex}`,
  );
}

function incrementBookingCount(db: Firestore, transaction: Transaction, order: Order, delta: number): void {
  const weekIndex = getWeekIndex(order.windowStart);
  const shard = getShard(db, order.serviceAreaId, weekIndex, randomInt(SHARD_COUNT));
  const countsByWindowStart = { [order.windowStart]: FieldValue.increment(delta) };
  const weekEnd = (weekIndex + 1) * WEEK_MS;
  transaction.set(shard, addTimeToLive({ countsByWindowStart }, weekEnd), { merge: true });
}

/** Call it in the transaction that creates `order`. */
export function addBooking({ db }: Services, transaction: Transaction, order: Order): void {
  incrementBookingCount(db, transaction, order, 1);
}

/** Call it in the transaction that makes `order` final. The count of a started window is never read again. */
export function removeBooking({ db, clock }: Services, transaction: Transaction, order: Order): void {
  if (clock.now() < order.windowStart) incrementBookingCount(db, transaction, order, -1);
}

/** Reads outside any transaction, so simultaneous orders may overshoot a capacity slightly. */
export async function readBookingCounts(
  db: Firestore,
  serviceAreaId: string,
  windowStarts: number[],
): Promise<BookingCounts> {
  const references = uniq(windowStarts.map(getWeekIndex)).flatMap((weekIndex) =>
    range(SHARD_COUNT).map((shardIndex) => getShard(db, serviceAreaId, weekIndex, shardIndex)),
  );
  const shards = await readDocuments(db, references);
  return Object.fromEntries(
    windowStarts.map((start) => [start, sumBy(shards, (shard) => shard?.countsByWindowStart[start] ?? 0)]),
  );
}

export function isSoldOut(area: ServiceArea, window: DeliveryWindow, counts: BookingCounts): boolean {
  return (counts[window.windowStart] ?? 0) >= area.jobsPerWindow;
}
