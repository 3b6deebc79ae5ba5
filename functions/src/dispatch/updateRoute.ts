import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getDriverAvailability, isDriverReachable } from '@/domain/dispatch/availability';
import type { DriverRoute, DriverStatus } from '@/domain/model/dispatch';

import { runForEach } from '../core/concurrency';
import { getCollection, getReference, readDocuments, readQuery } from '../core/firestore';
import { describeError } from '../core/logger';
import type { Services } from '../core/services';
import { readServiceArea } from '../serviceAreas/readAreas';
import { readDriverJobs, readDriverState, type DriverState } from './driverState';
import { clearExpiredEstimates, updateEstimates } from './estimates';
import type { DispatchContext } from './horizon';
import { readOpenJobs } from './queries';
import { buildRoute, scheduleFills, type ScheduledFill } from './schedule';

async function findDriverAreaId(
  db: Firestore,
  driverId: string,
  status: DriverStatus | null,
): Promise<string | null> {
  return status?.shift?.serviceAreaId ?? (await readOpenJobs(db, [driverId]))[0]?.serviceAreaId ?? null;
}

/** Keeps the shift's tentative job count current, and ends an expired shift once its route is empty. */
function updateShift(
  db: Firestore,
  transaction: Transaction,
  { status, orders }: DriverState,
  route: DriverRoute,
): void {
  if (!status?.shift) return;
  const reference = getReference(db, 'driverStatuses', status.id);
  const tentativeJobCount = orders.filter((order) => order.status === 'scheduled').length;
  if (status.shift.endsAt <= route.updatedAt && orders.length === 0) {
    transaction.update(reference, { shift: null, lastPosition: null });
  } else if (tentativeJobCount !== status.shift.tentativeJobCount) {
    transaction.update(reference, { shift: { ...status.shift, tentativeJobCount } });
  }
}

function removeIneligibleOrders({ area, now }: DispatchContext, driver: DriverState): DriverState {
  if (getDriverAvailability(driver.status, area.id, now) === 'available') return driver;
  return { ...driver, orders: driver.orders.filter((order) => order.status !== 'scheduled') };
}

/** Renumbers the jobs only if their order changed, so finishing one job does not rewrite the rest. */
async function updateRouteIndexes(
  db: Firestore,
  { openJobs }: DriverState,
  fills: ScheduledFill[],
): Promise<void> {
  const jobs = fills.flatMap(({ order }) => openJobs.find(({ id }) => id === order.id) ?? []);
  const isAscending = jobs.every(
    ({ routeIndex }, index) => routeIndex !== null && routeIndex > (jobs[index - 1]?.routeIndex ?? -1),
  );
  if (isAscending) return;
  const batch = db.batch();
  jobs.forEach((job, routeIndex) => {
    if (job.routeIndex !== routeIndex) batch.update(getReference(db, 'jobs', job.id), { routeIndex });
  });
  await batch.commit();
}

/**
 * Recomputes the driver's route, job order and arrival estimates from where the driver last was. Follows
 * `plannedOrderIds` if given, and the stored visiting order otherwise.
 */
export async function updateRoute(
  services: Services,
  driverId: string,
  plannedOrderIds?: string[],
): Promise<void> {
  const { db, clock } = services;
  const routeReference = getReference(db, 'routes', driverId);
  // Only the route and the status are locked. Locking the orders would delay the driver's actions.
  const result = await db.runTransaction(async (transaction) => {
    const [storedRoute, status] = await readDocuments(transaction, [
      routeReference,
      getReference(db, 'driverStatuses', driverId),
    ]);
    const serviceAreaId = await findDriverAreaId(db, driverId, status);
    if (!serviceAreaId) {
      if (storedRoute) transaction.delete(routeReference);
      return null;
    }

    const context = { area: await readServiceArea(db, serviceAreaId), now: clock.now() };
    const query = { driverId, status, orderIds: plannedOrderIds ?? storedRoute?.orderIds ?? [] };
    const jobs = await readDriverJobs(db, context, [query]);
    const driver = removeIneligibleOrders(context, await readDriverState(db, context, query, jobs));
    const fills = scheduleFills(context, driver.origin, driver.orders);
    const route = buildRoute(context, driver, fills);
    transaction.set(routeReference, route);
    updateShift(db, transaction, driver, route);
    return { driver, fills };
  });
  if (!result) return;

  const { driver, fills } = result;
  await updateRouteIndexes(db, driver, fills);
  // An unreachable driver may be on schedule underground, so their customers are not told of a delay.
  if (isDriverReachable(driver.status, clock.now())) await updateEstimates(services, fills);
  else await clearExpiredEstimates(services, driver.orders);
}

/** Updates the route of `driverId` and every route that held one of `orderIds`. Never rejects. */
export async function updateReassignedRoutes(
  services: Services,
  driverId: string,
  orderIds: string[],
): Promise<void> {
  try {
    const routes = await readQuery(getCollection(services.db, 'routes'));
    const previousRoutes = routes.filter(
      (route) => route.id !== driverId && route.orderIds.some((id) => orderIds.includes(id)),
    );
    await runForEach([driverId, ...previousRoutes.map(({ id }) => id)], (id) => updateRoute(services, id));
  } catch (error) {
    // The assignment is already committed, and the next planning run updates every route.
    services.logger.warn('Route update failed', { driverId, ...describeError(error) });
  }
}
