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
const RETENTION_MS = 2 * DAY_MS;

/** Part of one area's bookings for one day. Only the sum over the day's shards is meaningful. */
interface BookingShard {
  countsByWindowStart: Record<string, number>;
}

function getShard(
  db: Firestore,
  serviceAreaId: string,
  serviceDate: string,
  shardIndex: number,
): DocumentReference<BookingShard> {
  return getPrivateCollection<BookingShard>(db, 'bookings').doc(
    `${serviceAreaId}_${serviceDate}_${shardIndex}`,
  );
}

function incrementBookingCount(db: Firestore, transaction: Transaction, order: Order, delta: number): void {
  const shard = getShard(db, order.serviceAreaId, order.serviceDate, randomInt(SHARD_COUNT));
  const countsByWindowStart = { [order.windowStart]: FieldValue.increment(delta) };
  transaction.set(shard, addTimeToLive({ countsByWindowStart }, order.windowStart + RETENTION_MS), {
    merge: true,
  });
}

/** Call it in the transaction that creates `order`. */
export function addBooking({ db }: Services, transaction: Transaction, order: Order): void {
  incrementBookingCount(db, transaction, order, 1);
}

/** Call it in the transaction that makes `order` final. The count of a started window is never read again. */
export function removeBooking({ db, clock }: Services, transaction: Transaction, order: Order): void {
  if (clock.now() < order.windowStart) incrementBookingCount(db, transaction, order, -1);
}

/** Reads outside any transaction, so simultaneous orders may overshoot the capacity slightly. */
export async function findSoldOutWindows(
  db: Firestore,
  area: Pick<ServiceArea, 'id' | 'jobsPerWindow'>,
  windows: DeliveryWindow[],
): Promise<DeliveryWindow[]> {
  const serviceDates = uniq(windows.map((window) => window.serviceDate));
  const shards = await readDocuments(
    db,
    serviceDates.flatMap((date) => range(SHARD_COUNT).map((index) => getShard(db, area.id, date, index))),
  );
  return windows.filter(
    ({ windowStart }) =>
      sumBy(shards, (shard) => shard?.countsByWindowStart[windowStart] ?? 0) >= area.jobsPerWindow,
  );
}
