import type { Order } from '@/domain/model/order';
import type { User } from '@/domain/model/user';

import { recordStaffAction } from '../core/auditLog';
import type { Services } from '../core/services';
import { updateOrder } from '../orders/updateOrder';

/** Returns the changed order with a summary for the audit log, or null when the call is a repeat. */
type AdminMutation = (order: Order, customer: User | null) => { order: Order; summary: string } | null;

export async function updateOrderAsAdmin(
  services: Services,
  { orderId, reason }: { orderId: string; reason: string },
  admin: User,
  mutate: AdminMutation,
): Promise<void> {
  await updateOrder(services, orderId, ({ order, customer, transaction }) => {
    const change = mutate(order, customer);
    if (!change) return order;
    recordStaffAction(services, transaction, {
      actor: admin,
      summary: change.summary,
      reason,
      orderId,
      subjectUserId: order.userId,
    });
    return change.order;
  });
}
