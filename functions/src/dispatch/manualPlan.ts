import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';

import type { OperationInput, OperationResult } from '@/domain/api';
import type { PlanPreview } from '@/domain/api/dispatch';
import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/time';

import { mapInBatches } from '../core/concurrency';
import type { Services } from '../core/services';
import { readServiceArea } from '../serviceAreas/readAreas';
import { commitRoutes } from './commitRoutes';
import { isDueForAssignment } from './horizon';
import { planArea } from './planArea';
import { readOrders, readScheduledOrders } from './queries';
import { buildRoute, scheduleFills } from './schedule';

const PREVIEW_LIFETIME_MS = 10 * MINUTE_MS;

export async function previewPlan(
  { db, clock }: Services,
  input: OperationInput<'previewPlan'>,
): Promise<PlanPreview> {
  const context = { area: await readServiceArea(db, input.serviceAreaId), now: clock.now() };
  const scheduledOrders = await readScheduledOrders(db, context);
  const { drivers, unplanned, travelMinutes } = await planArea(db, context, scheduledOrders);
  const dueOrders = drivers
    .flatMap(({ orders }) => orders)
    .filter((order) => order.status === 'scheduled' && isDueForAssignment(context, order));
  return {
    plannedAt: context.now,
    routes: drivers.map((driver) =>
      buildRoute(context, driver, scheduleFills(context, driver.origin, driver.orders)),
    ),
    dueCount: dueOrders.length,
    travelMinutes: Math.round(travelMinutes),
    unplanned: Object.entries(countBy(unplanned, 'reason')).map(([reason, orderCount]) => ({
      reason,
      orderCount,
    })),
  };
}

export async function applyPlan(
  services: Services,
  input: OperationInput<'applyPlan'>,
  admin: User,
): Promise<OperationResult<'applyPlan'>> {
  const { db, clock } = services;
  const context = { area: await readServiceArea(db, input.serviceAreaId), now: clock.now() };
  if (context.now - input.plannedAt > PREVIEW_LIFETIME_MS) {
    throw new Refusal('invalidState', 'This plan is out of date. Plan again to see a fresh one.');
  }
  const routes = await mapInBatches(input.routes, async ({ driverId, orderIds }) => {
    const orders = await readOrders(db, uniq(orderIds));
    return { driverId, orders: orders.filter((order) => order.serviceAreaId === input.serviceAreaId) };
  });
  const staffAction = { actor: admin, reason: 'Applied a plan.' };
  return {
    assignedCount: await commitRoutes(services, context, routes, {
      assignsAll: input.assignsAll,
      staffAction,
    }),
  };
}
