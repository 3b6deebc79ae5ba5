import type { Firestore, Query } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import pick from 'lodash/pick';

import type { DriverRoute, DriverStatus } from '@/domain/model/dispatch';
import type { Job } from '@/domain/model/job';
import { OPEN_STATUSES, type Order } from '@/domain/model/order';
import type { DeliveryWindow } from '@/domain/model/serviceArea';

import { getCollection, getReference, readDocuments, readQuery } from '../core/firestore';
import { getPlanningHorizon, type DispatchContext } from './horizon';

/** Firestore's limit on the combinations of a query's `in` filters. */
const MAX_DISJUNCTION_COUNT = 30;
const DRIVERS_PER_QUERY = Math.floor(MAX_DISJUNCTION_COUNT / OPEN_STATUSES.length);

/** The area's unassigned orders, up to the planning horizon, whose window has not ended. */
export async function readScheduledOrders(db: Firestore, context: DispatchContext): Promise<Order[]> {
  const orders = await readQuery(
    getCollection(db, 'orders')
      .where('serviceAreaId', '==', context.area.id)
      .where('status', '==', 'scheduled')
      .where('windowStart', '<=', getPlanningHorizon(context)),
  );
  return orders.filter((order) => order.windowEnd > context.now);
}

/** Keeps the order of `orderIds`, and leaves out unknown ids. */
export async function readOrders(db: Firestore, orderIds: string[]): Promise<Order[]> {
  const orders = await readDocuments(
    db,
    orderIds.map((id) => getReference(db, 'orders', id)),
  );
  return orders.filter((order) => order !== null);
}

/** The statuses of the drivers with a shift in the area, expired shifts included. */
export function readShiftStatuses(db: Firestore, serviceAreaId: string): Promise<DriverStatus[]> {
  return readQuery(getCollection(db, 'driverStatuses').where('shift.serviceAreaId', '==', serviceAreaId));
}

export function readAreaRoutes(db: Firestore, serviceAreaId: string): Promise<DriverRoute[]> {
  return readQuery(getCollection(db, 'routes').where('serviceAreaId', '==', serviceAreaId));
}

async function readJobsOfDrivers(query: Query<Job>, driverIds: string[]): Promise<Job[]> {
  const results = await Promise.all(
    chunk(driverIds, DRIVERS_PER_QUERY).map((ids) => readQuery(query.where('driverId', 'in', ids))),
  );
  return results.flat();
}

export function readOpenJobs(db: Firestore, driverIds: string[]): Promise<Job[]> {
  return readJobsOfDrivers(getCollection(db, 'jobs').where('status', 'in', OPEN_STATUSES), driverIds);
}

/** Each driver's jobs are newest first. */
export function readFinishedJobs(db: Firestore, driverIds: string[], since: number): Promise<Job[]> {
  const query = getCollection(db, 'jobs').where('finishedAt', '>=', since).orderBy('finishedAt', 'desc');
  return readJobsOfDrivers(query, driverIds);
}

export function readUnacknowledgedJobs(db: Firestore, serviceAreaId: string): Promise<Job[]> {
  return readQuery(
    getCollection(db, 'jobs')
      .where('serviceAreaId', '==', serviceAreaId)
      .where('status', '==', 'assigned')
      .where('acknowledgedAt', '==', null),
  );
}

/** The windows in which the area has open orders, earliest first. Reads one order per window. */
export async function readOpenWindows(
  db: Firestore,
  serviceAreaId: string,
  after = 0,
): Promise<DeliveryWindow[]> {
  const [order] = await readQuery(
    getCollection(db, 'orders')
      .where('serviceAreaId', '==', serviceAreaId)
      .where('status', 'in', OPEN_STATUSES)
      .where('windowStart', '>', after)
      .orderBy('windowStart')
      .limit(1),
  );
  if (!order) return [];
  const window = pick(order, 'windowStart', 'windowEnd', 'windowLabel', 'serviceDate', 'utcOffsetMinutes');
  return [window, ...(await readOpenWindows(db, serviceAreaId, order.windowStart))];
}
