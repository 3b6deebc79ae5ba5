import type { orderOperations } from '@/domain/api/orders';
import type { User } from '@/domain/model/user';
import { canCustomerCancel, canEditSpot, isOpenStatus } from '@/domain/orders/status';
import { Refusal } from '@/domain/refusal';

import { getReference } from '../core/firestore';
import type { Handlers } from '../core/handler';
import type { Services } from '../core/services';
import { ORDER_NOT_FOUND_MESSAGE, type OrderMutation } from './orderTransaction';
import { placeOrder } from './placeOrder';
import { cancelOrder } from './transition';
import { updateOrder } from './updateOrder';

async function updateOwnOrder(
  services: Services,
  orderId: string,
  customer: User,
  mutate: OrderMutation,
): Promise<void> {
  await updateOrder(services, orderId, (context) => {
    if (context.order.userId !== customer.id) throw new Refusal('notFound', ORDER_NOT_FOUND_MESSAGE);
    return mutate(context);
  });
}

export const orderHandlers: Handlers<keyof typeof orderOperations> = {
  placeOrder,

  cancelOrder: (services, { orderId }, customer) =>
    updateOwnOrder(services, orderId, customer, ({ order }) => {
      if (order.status === 'cancelled') return order;
      if (isOpenStatus(order.status) && !canCustomerCancel(order.status)) {
        throw new Refusal('invalidState', 'A driver already has this order. Contact us to cancel it.');
      }
      return cancelOrder(order, 'Cancelled at your request', { at: services.clock.now() });
    }),

  updateOrderSpot: (services, { orderId, ...spot }, customer) =>
    updateOwnOrder(services, orderId, customer, ({ order, transaction }) => {
      if (!canEditSpot(order.status))
        throw new Refusal('invalidState', 'It’s too late to change where the car is parked.');
      transaction.update(getReference(services.db, 'cars', order.carId), {
        lastSpot: { ...spot, carPark: order.carPark },
      });
      return { ...order, ...spot };
    }),

  reportProblem: (services, { orderId, description }, customer) =>
    updateOwnOrder(services, orderId, customer, ({ order }) => {
      if (order.problem?.description === description) return order;
      if (order.problem && order.problem.resolution === null) {
        throw new Refusal('invalidState', 'We’re still looking into your last report on this order.');
      }
      return { ...order, problem: { description, reportedAt: services.clock.now(), resolution: null } };
    }),
};
