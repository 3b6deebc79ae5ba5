import sortBy from 'lodash/sortBy';
import pick from 'lodash/pick';

import { getStopKey, sortBySpot } from '@/domain/dispatch/stopOrder';
import type { DriverRoute, RouteVisit } from '@/domain/model/dispatch';
import type { Order } from '@/domain/model/order';
import { MINUTE_MS } from '@/domain/time';

import { getUtcOffsetMinutes } from '../core/timeZone';
import type { DriverState } from './driverState';
import type { DispatchContext } from './horizon';
import { calculateLegMinutes, type Location } from './travel';

export interface ScheduledFill {
  order: Order;
  startAt: number;
  endAt: number;
}

export function isStarted({ status }: Order): boolean {
  return status === 'en_route' || status === 'arrived';
}

export function isFillLate({ order, startAt }: ScheduledFill): boolean {
  return startAt > order.windowEnd;
}

/** Splits `items` into runs of consecutive items with an equal key. */
function groupConsecutive<Item>(items: Item[], getKey: (item: Item) => string): [Item, ...Item[]][] {
  const runs: [Item, ...Item[]][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && getKey(run[0]) === getKey(item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** Puts started jobs first, and the jobs of one visit by level and bay, as the driver's list does. */
function sortForDriver(orders: Order[]): Order[] {
  return sortBy(
    groupConsecutive(orders, getStopKey).flatMap((run) => sortBySpot(run)),
    [(order) => order.status !== 'arrived', (order) => !isStarted(order)],
  );
}

/** Times each of `orders` for a driver who leaves `origin` now. */
export function scheduleFills(
  { area, now }: DispatchContext,
  origin: Location,
  orders: Order[],
): ScheduledFill[] {
  const fills: ScheduledFill[] = [];
  for (const order of sortForDriver(orders)) {
    const previous = fills.at(-1);
    const legMinutes =
      order.status === 'arrived'
        ? 0
        : calculateLegMinutes(area.dispatch, previous?.order.carPark ?? origin, order.carPark);
    const arrivalAt = (previous?.endAt ?? now) + Math.round(legMinutes * MINUTE_MS);
    const startAt = isStarted(order) ? arrivalAt : Math.max(arrivalAt, order.windowStart);
    fills.push({ order, startAt, endAt: startAt + area.dispatch.minutesPerFill * MINUTE_MS });
  }
  return fills;
}

function listVisits(fills: ScheduledFill[]): RouteVisit[] {
  return groupConsecutive(fills, ({ order }) => getStopKey(order)).map((run) => ({
    carPark: pick(run[0].order.carPark, 'id', 'name', 'lat', 'lng'),
    startAt: run[0].startAt,
    endAt: Math.max(...run.map(({ endAt }) => endAt)),
    jobCount: run.length,
    tentativeJobCount: run.filter(({ order }) => order.status === 'scheduled').length,
    isLate: run.some(isFillLate),
  }));
}

export function buildRoute(
  { area, now }: DispatchContext,
  driver: DriverState,
  fills: ScheduledFill[],
): DriverRoute {
  return {
    id: driver.driverId,
    serviceAreaId: area.id,
    updatedAt: now,
    utcOffsetMinutes: getUtcOffsetMinutes(area.timezone, now),
    origin: pick(driver.origin, 'lat', 'lng'),
    orderIds: fills.map(({ order }) => order.id),
    visits: listVisits(fills),
    openJobCount: driver.openJobs.length,
    litresOnBoard: driver.litresOnBoard,
  };
}
