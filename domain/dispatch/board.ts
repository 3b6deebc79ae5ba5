import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import type { CarParkSummary } from '../model/carPark';
import type { Order } from '../model/order';
import type { DeliveryWindow } from '../model/serviceArea';
import { formatRelativeDate, formatWindow, toLocalDate } from '../time';
import { getStopKey } from './stopOrder';

/** The orders of one window in one car park. */
export interface OrderGroup {
  key: string;
  window: DeliveryWindow;
  isFirstInWindow: boolean;
  carPark: CarParkSummary;
  orders: Order[];
}

/** An inclusive range of `windowStart`. */
export interface WindowRange {
  id: string;
  label: string;
  from: number;
  to: number;
}

export const ALL_WINDOWS: WindowRange = {
  id: 'all',
  label: 'Today and tomorrow',
  from: 0,
  to: Number.MAX_SAFE_INTEGER,
};

/** `orders` must be sorted by `windowStart`. */
export function groupOrders(orders: Order[]): OrderGroup[] {
  const ordersByKey = groupBy(orders, getStopKey);
  return uniqBy(orders, getStopKey).map((order, index, firstOrders) => ({
    key: getStopKey(order),
    window: order,
    isFirstInWindow: order.windowStart !== firstOrders[index - 1]?.windowStart,
    carPark: order.carPark,
    orders: ordersByKey[getStopKey(order)] ?? [],
  }));
}

/** Lists `ALL_WINDOWS`, then each day followed by its windows. `windows` must be sorted. */
export function listWindowRanges(windows: DeliveryWindow[], now: number): WindowRange[] {
  const ranges = uniqBy(windows, 'serviceDate').flatMap(({ serviceDate, utcOffsetMinutes, windowStart }) => {
    const windowRanges = windows
      .filter((window) => window.serviceDate === serviceDate)
      .map((window) => ({
        id: String(window.windowStart),
        label: formatWindow(window, now),
        from: window.windowStart,
        to: window.windowStart,
      }));
    const label = formatRelativeDate(serviceDate, toLocalDate(now, utcOffsetMinutes));
    return [
      { id: serviceDate, label, from: windowStart, to: Math.max(...windowRanges.map(({ to }) => to)) },
      ...windowRanges,
    ];
  });
  return [ALL_WINDOWS, ...ranges];
}
