import sortBy from 'lodash/sortBy';

import type { Order } from '../model/order';

/** Equal for the orders of one window in one car park. */
export function getStopKey(order: Pick<Order, 'windowStart' | 'carParkId'>): string {
  return `${order.windowStart}:${order.carParkId}`;
}

/** A key that sorts "B2" before "b10", and "Level 3" with "3". */
function toNaturalSortKey(text: string): string {
  return text
    .toLowerCase()
    .replace(/^(level|bay)|\s/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}

export function sortBySpot<Item extends Pick<Order, 'id' | 'level' | 'bay'>>(items: Item[]): Item[] {
  return sortBy(items, [(item) => toNaturalSortKey(item.level), (item) => toNaturalSortKey(item.bay), 'id']);
}
