import type { Order } from '@/domain/model/order';

import type { Services } from '../core/services';
import { settleAttempt } from '../payments/settle';
import { runOrderTransaction, type OrderMutation } from './orderTransaction';

/** Changes an order, then moves any money that the change calls for. Returns the order as it was committed. */
export async function updateOrder(
  services: Services,
  orderId: string,
  mutate: OrderMutation,
): Promise<Order> {
  const { order, newAttempt } = await runOrderTransaction(services, { orderId }, mutate);
  if (newAttempt) await settleAttempt(services, newAttempt, { isRetry: false });
  return order;
}
