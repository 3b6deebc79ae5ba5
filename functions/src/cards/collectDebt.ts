import type { Firestore } from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy';

import type { DebtStatus } from '@/domain/api/cards';
import type { Order } from '@/domain/model/order';
import type { User } from '@/domain/model/user';

import { queryUnsettledOrders } from '../accounts/obligations';
import { readQuery } from '../core/firestore';
import type { Services } from '../core/services';
import { updateOrder } from '../orders/updateOrder';
import { findDefaultCard, selectCard } from '../payments/planPayment';

async function readOwingOrders(db: Firestore, userId: string): Promise<Order[]> {
  const orders = await readQuery(queryUnsettledOrders(db, userId));
  return orders.filter((order) => order.payment.owingCents > 0);
}

/** Tries every owing order on the default card. Concurrent calls share one attempt per order. */
export async function collectDebt(services: Services, customer: User): Promise<DebtStatus> {
  if (customer.owingCents === 0) return { owingCents: 0, declineMessage: null };
  for (const { id } of await readOwingOrders(services.db, customer.id)) {
    await updateOrder(services, id, ({ order, customer }) => {
      const card = findDefaultCard(customer);
      return card && order.payment.owingCents > 0 ? selectCard(order, card) : order;
    });
  }
  const owingOrders = await readOwingOrders(services.db, customer.id);
  return {
    owingCents: sumBy(owingOrders, (order) => order.payment.owingCents),
    declineMessage: owingOrders[0]?.payment.declineMessage ?? null,
  };
}
