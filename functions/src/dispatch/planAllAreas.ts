import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import type { Order } from '@/domain/model/order';

import { runForEach } from '../core/concurrency';
import { describeError } from '../core/logger';
import type { Services } from '../core/services';
import { readServiceAreas } from '../serviceAreas/readAreas';
import { commitRoutes } from './commitRoutes';
import { writeAreaDemand } from './demand';
import { raiseUnacknowledgedItems, syncUnplannableItems } from './dispatchAttention';
import { isDueForAssignment, type DispatchContext } from './horizon';
import { planArea, type AreaPlan } from './planArea';
import { readAreaRoutes, readScheduledOrders, readShiftStatuses } from './queries';
import { updateRoute } from './updateRoute';

const MANUAL_DISPATCH_REASON = 'No driver yet, and automatic dispatch is off.';

/** The plan of an area without automatic dispatch: no routes, and every due order unplanned. */
function buildManualPlan(context: DispatchContext, scheduledOrders: Order[]): AreaPlan {
  const dueOrders = scheduledOrders.filter((order) => isDueForAssignment(context, order));
  return {
    drivers: [],
    unplanned: dueOrders.map((order) => ({ order, reason: MANUAL_DISPATCH_REASON })),
    travelMinutes: 0,
  };
}

async function updateUnplannedRoutes(
  services: Services,
  { area }: DispatchContext,
  plan: AreaPlan,
): Promise<void> {
  const [statuses, routes] = await Promise.all([
    readShiftStatuses(services.db, area.id),
    readAreaRoutes(services.db, area.id),
  ]);
  const driverIds = uniq([...statuses, ...routes].map(({ id }) => id));
  const plannedDriverIds = plan.drivers.map(({ driverId }) => driverId);
  await runForEach(difference(driverIds, plannedDriverIds), (driverId) => updateRoute(services, driverId));
}

async function dispatchArea(services: Services, context: DispatchContext): Promise<void> {
  const scheduledOrders = await readScheduledOrders(services.db, context);
  const plan = context.area.dispatch.automatic
    ? await planArea(services.db, context, scheduledOrders)
    : buildManualPlan(context, scheduledOrders);
  await commitRoutes(services, context, plan.drivers, { assignsAll: false, staffAction: null });
  await writeAreaDemand(services.db, context, scheduledOrders, plan.drivers);
  await syncUnplannableItems(services, context, plan.unplanned);
  await raiseUnacknowledgedItems(services, context);
  await updateUnplannedRoutes(services, context, plan);
}

/** Includes inactive areas, whose open orders are still delivered. One area's failure does not stop the others. */
export async function planAllAreas(services: Services): Promise<void> {
  const failedAreaIds: string[] = [];
  // Sequential, because the planner blocks the event loop and would stall another area's transactions.
  for (const area of await readServiceAreas(services.db)) {
    try {
      await dispatchArea(services, { area, now: services.clock.now() });
    } catch (error) {
      services.logger.error('Dispatch failed', { serviceAreaId: area.id, ...describeError(error) });
      failedAreaIds.push(area.id);
    }
  }
  if (failedAreaIds.length > 0)
    throw new Error(`Dispatch failed for service areas: ${failedAreaIds.join(', ')}`);
}
