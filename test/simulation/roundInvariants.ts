import countBy from 'lodash/countBy';

import { OPEN_STATUSES } from '@/domain/model/order';
import { getCollection, readQuery } from '@/functions/src/core/firestore';
import type { Backend } from '@/test/support/backend';

/** Checked after every round, because a later round could hide these violations. */
export async function checkRoundInvariants(backend: Backend): Promise<string[]> {
  const [openOrders, deletedCars, users] = await Promise.all([
    readQuery(getCollection(backend.db, 'orders').where('status', 'in', OPEN_STATUSES)),
    backend.listDocuments('cars', (car) => car.deletedAt !== null),
    backend.listDocuments('users'),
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
  ];
}
