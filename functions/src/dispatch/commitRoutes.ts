import sum from 'lodash/sum';

import { getDriverAvailability } from '@/domain/dispatch/availability';
import type { Order } from '@/domain/model/order';
import { Refusal } from '@/domain/refusal';

import type { StaffAction } from '../core/auditLog';
import { mapInBatches } from '../core/concurrency';
import { getReference, readDocument } from '../core/firestore';
import { describeError } from '../core/logger';
import type { Services } from '../core/services';
import { assignOrder } from '../orders/assignOrder';
import { isDueForAssignment, type DispatchContext } from './horizon';
import { updateRoute } from './updateRoute';

interface PlannedRoute {
  driverId: string;
  orders: Order[];
}

interface CommitOptions {
  /** Also assigns the orders that are not due yet. */
  assignsAll: boolean;
  /** Null for automatic dispatch. */
  staffAction: Pick<StaffAction, 'actor' | 'reason'> | null;
}

/** Returns false if the order stays as it was. An unassigned order is planned again in the next run. */
async function tryAssignOrder(
  services: Services,
  orderId: string,
  driverId: string,
  { staffAction }: CommitOptions,
): Promise<boolean> {
  try {
    await assignOrder(services, { orderId, driverId, staffAction, canReassign: false });
    return true;
  } catch (error) {
    // A refusal means that an admin's assignment or a cancellation won the race.
    if (!(error instanceof Refusal))
      services.logger.error('Assignment failed', { orderId, driverId, ...describeError(error) });
    return false;
  }
}

async function commitRoute(
  services: Services,
  context: DispatchContext,
  route: PlannedRoute,
  options: CommitOptions,
): Promise<number> {
  const { driverId, orders } = route;
  // The shift may have ended while the planner ran.
  const status = await readDocument(getReference(services.db, 'driverStatuses', driverId));
  const isAvailable = getDriverAvailability(status, context.area.id, services.clock.now()) === 'available';
  const dueOrders = orders.filter(
    (order) =>
      isAvailable &&
      order.status === 'scheduled' &&
      (options.assignsAll || isDueForAssignment(context, order)),
  );
  const outcomes = await mapInBatches(dueOrders, ({ id }) => tryAssignOrder(services, id, driverId, options));
  await updateRoute(
    services,
    driverId,
    orders.map(({ id }) => id),
  );
  return outcomes.filter(Boolean).length;
}

/** Assigns the routes' due orders and stores the rest as tentative. Returns the number of orders assigned. */
export async function commitRoutes(
  services: Services,
  context: DispatchContext,
  routes: PlannedRoute[],
  options: CommitOptions,
): Promise<number> {
  return sum(await mapInBatches(routes, (route) => commitRoute(services, context, route, options)));
}
