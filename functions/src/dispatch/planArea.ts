import type { Firestore } from 'firebase-admin/firestore';

import { getDriverAvailability } from '@/domain/dispatch/availability';
import { FUEL_GRADE_LABELS } from '@/domain/model/fuel';
import type { Order } from '@/domain/model/order';

import { mapInBatches } from '../core/concurrency';
import { buildProblem, type PlanningInput } from './buildProblem';
import { readDriverJobs, readDriverState, type DriverState } from './driverState';
import { isDueForAssignment, type DispatchContext } from './horizon';
import { planRoutes } from './planner/planRoutes';
import type { Budget, UnplannedReason } from './planner/problem';
import { getItem } from './planner/solution';
import { readAreaRoutes, readShiftStatuses } from './queries';
import { isStarted } from './schedule';

const ITERATIONS_PER_JOB = 500;
const LARGE_PROBLEM_JOB_COUNT = 100;
const LARGE_PROBLEM_BUDGET_MS = 5000;

export interface UnplannedOrder {
  order: Order;
  /** A sentence for an admin. */
  reason: string;
}

export interface AreaPlan {
  /** The available drivers, each with the planned `orders` in visiting order. */
  drivers: DriverState[];
  unplanned: UnplannedOrder[];
  travelMinutes: number;
}

function describeUnplannedReason(reason: UnplannedReason, order: Order): string {
  switch (reason) {
    case 'noDriver':
      return 'No driver is on shift and in contact for this window.';
    case 'noStock':
      return `Not enough ${FUEL_GRADE_LABELS[order.car.fuelGrade]} on any truck.`;
    case 'noTime':
      return 'No time: no truck with the fuel can fit it into the window and the shift.';
  }
}

function getBudget(jobCount: number): Budget {
  return jobCount > LARGE_PROBLEM_JOB_COUNT
    ? { milliseconds: LARGE_PROBLEM_BUDGET_MS }
    : { iterations: ITERATIONS_PER_JOB * jobCount };
}

function runPlanner(context: DispatchContext, input: PlanningInput): AreaPlan {
  const { drivers, orders } = input;
  const plan = planRoutes(buildProblem(context, input), getBudget(orders.length), context.now);
  return {
    drivers: drivers.map((driver, index) => ({
      ...driver,
      orders: [
        ...driver.orders.filter(isStarted),
        ...getItem(plan.routes, index).map((jobIndex) => getItem(orders, jobIndex)),
      ],
    })),
    unplanned: plan.unplanned.map(({ jobIndex, reason }) => {
      const order = getItem(orders, jobIndex);
      return { order, reason: describeUnplannedReason(reason, order) };
    }),
    travelMinutes: plan.totalMinutes,
  };
}

function isAssigned(order: Order): boolean {
  return order.status === 'assigned';
}

/** A due order is never left out in favour of later ones, which a reload or a later shift can still serve. */
function planDueOrdersFirst(
  context: DispatchContext,
  drivers: DriverState[],
  scheduledOrders: Order[],
): AreaPlan {
  const isUrgent = (order: Order): boolean => isAssigned(order) || isDueForAssignment(context, order);
  const orders = [...drivers.flatMap((driver) => driver.orders.filter(isAssigned)), ...scheduledOrders];
  const dayPlan = runPlanner(context, { drivers, orders, isPinned: isAssigned });
  const unplannedDueCount = dayPlan.unplanned.filter(({ order }) => isUrgent(order)).length;
  if (unplannedDueCount === 0 || orders.every(isUrgent)) return dayPlan;

  const duePlan = runPlanner(context, {
    drivers: dayPlan.drivers,
    orders: orders.filter(isUrgent),
    isPinned: isAssigned,
  });
  if (duePlan.unplanned.length >= unplannedDueCount) return dayPlan;
  return runPlanner(context, { drivers: duePlan.drivers, orders, isPinned: isUrgent });
}

/** Gives each order to one list at most: one that changed between two reads would otherwise be planned twice. */
function removeDuplicateOrders(drivers: DriverState[], scheduledOrders: Order[]): [DriverState[], Order[]] {
  const assignedOrders = new Map(
    drivers
      .flatMap(({ orders }) => orders.filter(({ driverId }) => driverId !== null))
      .map((order) => [order.id, order]),
  );
  const isCurrent = (order: Order): boolean => (assignedOrders.get(order.id) ?? order) === order;
  return [
    drivers.map((driver) => ({ ...driver, orders: driver.orders.filter(isCurrent) })),
    scheduledOrders.filter(isCurrent),
  ];
}

/** Plans the rest of the area's day. Writes nothing. */
export async function planArea(
  db: Firestore,
  context: DispatchContext,
  scheduledOrders: Order[],
): Promise<AreaPlan> {
  const { area, now } = context;
  const [statuses, routes] = await Promise.all([readShiftStatuses(db, area.id), readAreaRoutes(db, area.id)]);
  const queries = statuses
    .filter((status) => getDriverAvailability(status, area.id, now) === 'available')
    .map((status) => ({
      driverId: status.id,
      status,
      orderIds: routes.find(({ id }) => id === status.id)?.orderIds ?? [],
    }));
  const jobs = await readDriverJobs(db, context, queries);
  const drivers = await mapInBatches(queries, (query) => readDriverState(db, context, query, jobs));
  return planDueOrdersFirst(context, ...removeDuplicateOrders(drivers, scheduledOrders));
}
