import type { orderAdminOperations } from '@/domain/api/orderAdmin';
import { Refusal } from '@/domain/refusal';

import type { Handlers } from '../core/handler';
import { cancelOrder, setOrderFlag } from '../orders/transition';
import { assignOrders } from './assignOrders';
import { paymentHandlers } from './paymentHandlers';
import { resolveConflict } from './resolveConflict';
import { updateOrderAsAdmin } from './updateOrderAsAdmin';

const FLAG_SUMMARIES = {
  noPhoto: 'Reviewed the missing photo',
  zeroLitres: 'Reviewed the zero-litre fill',
  clockSkew: 'Reviewed the completion time',
};

export const orderAdminHandlers: Handlers<keyof typeof orderAdminOperations> = {
  ...paymentHandlers,
  assignOrders,
  resolveConflict,

  cancelOrderAsAdmin: (services, input, admin) =>
    updateOrderAsAdmin(services, input, admin, (order) => {
      if (order.status === 'cancelled') return null;
      return {
        order: cancelOrder(order, input.reason, { at: services.clock.now() }),
        summary: 'Cancelled the order',
      };
    }),

  clearOrderFlag: (services, { flag, ...input }, admin) =>
    updateOrderAsAdmin(services, input, admin, (order) =>
      order.flags.includes(flag)
        ? { order: setOrderFlag(order, flag, false), summary: FLAG_SUMMARIES[flag] }
        : null,
    ),

  resolveProblem: (services, { orderId, resolution }, admin) =>
    updateOrderAsAdmin(services, { orderId, reason: resolution }, admin, (order) => {
      if (order.problem?.resolution === resolution) return null;
      if (order.problem?.resolution !== null)
        throw new Refusal('invalidState', 'This order has no open problem report.');
      return {
        order: { ...order, problem: { ...order.problem, resolution } },
        summary: 'Replied to a problem report',
      };
    }),
};
