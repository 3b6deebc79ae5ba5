import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import differenceBy from 'lodash/differenceBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { mapGrades, type ByGrade, type FuelGrade } from '@/domain/model/fuel';
import type { Order } from '@/domain/model/order';
import { getEstimatedLitres } from '@/domain/orders/amounts';
import { MINUTE_MS } from '@/domain/time';

import { getPrivateCollection, readDocument } from '../core/firestore';
import type { DriverState } from './driverState';
import { isDueForAssignment, type DispatchContext } from './horizon';

/** An area's unassigned orders as of the last planning run, so that a shift suggestion need not read them. */
export interface AreaDemand {
  litres: ByGrade<number>;
  /** The fraction of the orders that one driver has time for in their windows. */
  workableFraction: number;
  /** One per available driver: the part of `litres` that is planned for them. */
  routes: { driverId: string; litres: ByGrade<number> }[];
}

const NO_DEMAND: AreaDemand = { litres: mapGrades(() => 0), workableFraction: 1, routes: [] };

function getDemandReference(db: Firestore, serviceAreaId: string): DocumentReference<AreaDemand> {
  return getPrivateCollection<AreaDemand>(db, 'areaDemand').doc(serviceAreaId);
}

/** The litres of `grade` that a truck should carry for `orders`. */
export function sumGradeLitres(orders: Pick<Order, 'car' | 'requestedLitres'>[], grade: FuelGrade): number {
  return sumBy(
    orders.filter((order) => order.car.fuelGrade === grade),
    getEstimatedLitres,
  );
}

function sumLitresByGrade(orders: Order[]): ByGrade<number> {
  return mapGrades((grade) => sumGradeLitres(orders, grade));
}

function calculateWorkableFraction({ area, now }: DispatchContext, orders: Order[]): number {
  const windowMs = sumBy(
    uniqBy(orders, 'windowStart'),
    (order) => order.windowEnd - Math.max(now, order.windowStart),
  );
  const fillCount = Math.ceil(
    windowMs / MINUTE_MS / (area.dispatch.minutesPerFill + area.dispatch.entryMinutes),
  );
  return orders.length > fillCount ? fillCount / orders.length : 1;
}

/** Call it once the due orders of `plannedDrivers` are assigned. `scheduledOrders` is from before that. */
export async function writeAreaDemand(
  db: Firestore,
  context: DispatchContext,
  scheduledOrders: Order[],
  plannedDrivers: DriverState[],
): Promise<void> {
  const assignedOrders = plannedDrivers
    .flatMap(({ orders }) => orders)
    .filter((order) => order.status !== 'scheduled' || isDueForAssignment(context, order));
  const unassignedOrders = differenceBy(scheduledOrders, assignedOrders, 'id');
  await getDemandReference(db, context.area.id).set({
    litres: sumLitresByGrade(unassignedOrders),
    workableFraction: calculateWorkableFraction(context, unassignedOrders),
    routes: plannedDrivers.map(({ driverId, orders }) => ({
      driverId,
      litres: sumLitresByGrade(differenceBy(orders, assignedOrders, 'id')),
    })),
  });
}

export async function readAreaDemand(db: Firestore, serviceAreaId: string): Promise<AreaDemand> {
  return (await readDocument(getDemandReference(db, serviceAreaId))) ?? NO_DEMAND;
}
