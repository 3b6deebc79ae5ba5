import { FUEL_GRADES } from '@/domain/model/fuel';
import type { Order } from '@/domain/model/order';
import { MINUTE_MS } from '@/domain/time';

import { sumGradeLitres } from './demand';
import type { DriverState } from './driverState';
import type { DispatchContext } from './horizon';
import type { Job, Point, Problem, Truck } from './planner/problem';
import { isStarted, scheduleFills } from './schedule';
import { projectLocation, type Location } from './travel';

export interface PlanningInput {
  drivers: DriverState[];
  /** The problem's jobs, in the order of their indexes. Must not include started orders. */
  orders: Order[];
  /** Whether one of a driver's `orders` must stay with that driver. */
  isPinned: (order: Order) => boolean;
}

/** Times are minutes after `context.now`. A truck starts where and when its driver's started jobs end. */
export function buildProblem(
  context: DispatchContext,
  { drivers, orders, isPinned }: PlanningInput,
): Problem {
  const settings = context.area.dispatch;
  const points: Point[] = [];
  const pointIndexes = new Map<string, number>();
  const jobIndexes = new Map(orders.map(({ id }, index) => [id, index]));

  function toMinutes(timestamp: number): number {
    return (timestamp - context.now) / MINUTE_MS;
  }

  function registerPoint(location: Location): number {
    const key = location.id ?? `${location.lat},${location.lng}`;
    const index = pointIndexes.get(key) ?? points.length;
    if (index === points.length) points.push(projectLocation(settings, location));
    pointIndexes.set(key, index);
    return index;
  }

  function listJobIndexes(routeOrders: Order[]): number[] {
    return routeOrders.flatMap(({ id }) => jobIndexes.get(id) ?? []);
  }

  function buildJob(order: Order): Job {
    return {
      point: registerPoint(order.carPark),
      window: [toMinutes(order.windowStart), toMinutes(order.windowEnd) - settings.minutesPerFill],
      serviceMinutes: settings.minutesPerFill,
      load: FUEL_GRADES.map((grade) => sumGradeLitres([order], grade)),
    };
  }

  function buildTruck(driver: DriverState): Truck {
    const startedOrders = driver.orders.filter(isStarted);
    const lastFill = scheduleFills(context, driver.origin, startedOrders).at(-1);
    return {
      capacity: FUEL_GRADES.map(
        (grade) => (driver.litresOnBoard?.[grade] ?? 0) - sumGradeLitres(startedOrders, grade),
      ),
      shift: [
        toMinutes(lastFill?.endAt ?? context.now),
        toMinutes(driver.status?.shift?.endsAt ?? context.now),
      ],
      startPoint: registerPoint(lastFill?.order.carPark ?? driver.origin),
      pinnedJobs: listJobIndexes(driver.orders.filter(isPinned)),
      previousRoute: listJobIndexes(driver.orders),
    };
  }

  registerPoint(settings.depot);
  return {
    points,
    setupMinutes: settings.entryMinutes,
    trucks: drivers.map(buildTruck),
    jobs: orders.map(buildJob),
  };
}
