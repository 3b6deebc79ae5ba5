import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';

import { OPEN_STATUSES } from '@/domain/model/order';
import { getCollection, readQuery } from '@/functions/src/core/firestore';
import type { Backend } from '@/test/support/backend';

function listBookingViolations(bookingShards, openOrders, now: number) {
  const expectedCounts = countBy(openOrders, 'windowStart');
  const shardCounts = bookingShards.map((shard) => shard.countsByWindowStart);
  return union(Object.keys(expectedCounts), shardCounts.flatMap(Object.keys))
    .filter((windowStart) => Number(windowStart) > now)
    .flatMap((windowStart) => {
      const bookingCount = sumBy(shardCounts, (counts) => counts[windowStart] ?? 0);
      const expectedCount = expectedCounts[windowStart] ?? 0;
      return bookingCount === expectedCount
        ? []
        : `Window ${windowStart} has ${bookingCount} bookings and ${expectedCount} open orders`;
    });
}

/** Checked after every round, because a later round could hide these violations. */
export async function checkRoundInvariants(backend: Backend): Promise<string[]> {
  const [openOrders, deletedCars, users, bookingShards] = await Promise.all([
    readQuery(getCollection(backend.db, 'orders').where('status', 'in', OPEN_STATUSES)),
    backend.listDocuments('cars', (car) => car.deletedAt !== null),
    backend.listDocuments('users'),
    backend.listDocuments('bookings'),
  ]);
  const openOrderCounts = countBy(openOrders, 'carId');
  return [
    ...Object.entries(openOrderCounts)
      .filter(([, count]) => count > 1)
      .map(([carId, count]) => `Car ${carId} has ${count} open orders`),
    ...deletedCars
      .filter((car) => car.id in openOrderCounts)
      .map((car) => `Deleted car ${car.id} has an open order`),
    ...users
      .filter((user) => user.feeCredits < 0)
      .map((user) => `User ${user.id} has feeCredits=${user.feeCredits}`),
    ...listBookingViolations(bookingShards, openOrders, backend.clock.now()),
  ];
}
