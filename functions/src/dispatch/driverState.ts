import type { Firestore } from 'firebase-admin/firestore';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { calculateDistanceKm } from '@/domain/geo';
import { toDriverJob } from '@/domain/jobs/driverJob';
import { calculateLitresOnBoard } from '@/domain/jobs/totals';
import type { DriverStatus } from '@/domain/model/dispatch';
import type { ByGrade } from '@/domain/model/fuel';
import type { Job } from '@/domain/model/job';
import type { Order } from '@/domain/model/order';
import { isOpenStatus } from '@/domain/orders/status';
import { HOUR_MS } from '@/domain/time';

import { getPlanningHorizon, type DispatchContext } from './horizon';
import { readFinishedJobs, readOpenJobs, readOrders } from './queries';
import type { Location } from './travel';

/** A position this close to the last job's car park counts as still inside it. */
const CAR_PARK_RADIUS_KM = 0.2;

export interface DriverState {
  driverId: string;
  status: DriverStatus | null;
  /** Where the driver last was. */
  origin: Location;
  /** Null without a shift. */
  litresOnBoard: ByGrade<number> | null;
  openJobs: Job[];
  /** The driver's open orders and the still unassigned ones of `orderIds`, within the planning horizon. */
  orders: Order[];
}

interface DriverQuery extends Pick<DriverState, 'driverId' | 'status'> {
  /** The planned visiting order. It may lack new jobs, and name orders that are no longer eligible. */
  orderIds: string[];
}

function getOrigin({ area }: DispatchContext, status: DriverStatus | null, finishedJobs: Job[]): Location {
  const position = status?.lastPosition;
  const lastJob = finishedJobs.find((job) => job.status !== 'cancelled');
  if (!position) return lastJob?.carPark ?? area.dispatch.depot;
  const isAtLastJob =
    lastJob &&
    ((lastJob.finishedAt ?? 0) >= position.observedAt ||
      calculateDistanceKm(position, lastJob.carPark) < CAR_PARK_RADIUS_KM);
  return isAtLastJob ? lastJob.carPark : pick(position, 'lat', 'lng');
}

/** Jobs that finished before this time affect neither the driver's position nor their stock. */
function getFinishedSince({ now }: DispatchContext, { status }: DriverQuery): number {
  return status?.shift?.startedAt ?? now - HOUR_MS;
}

/** The open and recently finished jobs of every driver in `queries`. */
export async function readDriverJobs(
  db: Firestore,
  context: DispatchContext,
  queries: DriverQuery[],
): Promise<Job[]> {
  const driverIds = queries.map(({ driverId }) => driverId);
  const since = Math.min(context.now, ...queries.map((query) => getFinishedSince(context, query)));
  const results = await Promise.all([readOpenJobs(db, driverIds), readFinishedJobs(db, driverIds, since)]);
  return results.flat();
}

/** `jobs` is a result of `readDriverJobs` that covers `query`. */
export async function readDriverState(
  db: Firestore,
  context: DispatchContext,
  query: DriverQuery,
  jobs: Job[],
): Promise<DriverState> {
  const { driverId, status, orderIds } = query;
  const shift = status?.shift;
  const since = getFinishedSince(context, query);
  const ownJobs = jobs.filter((job) => job.driverId === driverId);
  const openJobs = ownJobs.filter((job) => isOpenStatus(job.status));
  const finishedJobs = ownJobs.filter(({ finishedAt }) => finishedAt !== null && finishedAt >= since);
  const horizon = getPlanningHorizon(context);
  const orders = (
    await readOrders(
      db,
      union(
        orderIds,
        openJobs.map(({ id }) => id),
      ),
    )
  ).filter(
    (order) =>
      order.serviceAreaId === context.area.id &&
      order.windowStart <= horizon &&
      (order.status === 'scheduled' || (order.driverId === driverId && isOpenStatus(order.status))),
  );
  return {
    driverId,
    status,
    origin: getOrigin(context, status, finishedJobs),
    litresOnBoard: shift ? calculateLitresOnBoard(shift, finishedJobs.map(toDriverJob)) : null,
    openJobs,
    // The sort is stable, so a job that is not in `orderIds` goes last in its window.
    orders: sortBy(orders, 'windowStart'),
  };
}
