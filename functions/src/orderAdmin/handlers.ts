import type { orderAdminOperations } from '@/domain/api/orderAdmin';
import { formatCents, formatLitres } from '@/domain/format';
import type { Adjustment, Order } from '@/domain/model/order';
import type { User } from '@/domain/model/user';
import { getRefundableCents } from '@/domain/orders/amounts';
import { Refusal } from '@/domain/refusal';

import { recordStaffAction } from '../core/auditLog';
import { getReference, readDocument } from '../core/firestore';
import type { Handlers } from '../core/handler';
import type { Services } from '../core/services';
import { applyLitresCorrection } from '../orders/billing';
import { cancelOrder, setOrderFlag } from '../orders/transition';
import { updateOrder } from '../orders/updateOrder';
import { findDefaultCard, patchPayment, selectCard } from '../payments/planPayment';
import { assignOrders } from './assignOrders';
import { resolveConflict } from './resolveConflict';

const FLAG_SUMMARIES = {
  noPhoto: 'Reviewed the missing photo',
  zeroLitres: 'Reviewed the zero-litre fill',
  clockSkew: 'Reviewed the completion time',
};

/** Returns the changed order with a summary for the audit log, or null when the call is a repeat. */
type AdminMutation = (order: Order, customer: User | null) => { order: Order; summary: string } | null;

async function updateOrderAsAdmin(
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

export const orderAdminHandlers: Handlers<keyof typeof orderAdminOperations> = {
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

  correctLitres: (services, input, admin) =>
    updateOrderAsAdmin(services, input, admin, (order) => {
      if (order.deliveredLitres === input.deliveredLitres && order.payment.awaitingApprovalCents === 0)
        return null;
      return {
        order: applyLitresCorrection(order, input.deliveredLitres),
        summary: `Corrected ${formatLitres(order.deliveredLitres ?? 0)} to ${formatLitres(input.deliveredLitres)}`,
      };
    }),

  refundOrder: (services, { requestId, amountCents, ...input }, admin) =>
    updateOrderAsAdmin(services, input, admin, (order) => {
      const earlierRefund = order.adjustments.find(({ id }) => id === requestId);
      if (earlierRefund?.amountCents === -amountCents) return null;
      if (earlierRefund) {
        const earlierAmount = formatCents(-earlierRefund.amountCents);
        throw new Refusal(
          'alreadyExists',
          `A refund of ${earlierAmount} was already made. Reopen the order to make another.`,
        );
      }
      const refundableCents = getRefundableCents(order);
      if (order.payment.owingCents + order.payment.awaitingApprovalCents > 0) {
        throw new Refusal(
          'invalidState',
          'Collect or waive what is outstanding on this order before refunding it.',
        );
      }
      if (amountCents > refundableCents) {
        throw new Refusal(
          'limitExceeded',
          `At most ${formatCents(refundableCents)} can be refunded.`,
          'amountCents',
        );
      }
      const refund: Adjustment = {
        id: requestId,
        type: 'refund',
        amountCents: -amountCents,
        litres: 0,
        description: 'Refund',
      };
      return {
        order: { ...order, adjustments: [...order.adjustments, refund] },
        summary: `Refunded ${formatCents(amountCents)}`,
      };
    }),

  resolveExcessLitres: (services, input, admin) =>
    updateOrderAsAdmin(services, input, admin, (order) => {
      const { awaitingApprovalCents, waivedCents } = order.payment;
      if (awaitingApprovalCents === 0)
        throw new Refusal('invalidState', 'Nothing on this order is waiting for approval.');
      const isWaived = input.decision === 'waive';
      return {
        order: patchPayment(order, {
          awaitingApprovalCents: 0,
          waivedCents: waivedCents + (isWaived ? awaitingApprovalCents : 0),
        }),
        summary: `${isWaived ? 'Waived' : 'Approved'} ${formatCents(awaitingApprovalCents)} for excess litres`,
      };
    }),

  async retryPayment(services, input, admin) {
    await updateOrderAsAdmin(services, input, admin, (order, customer) => {
      const { owingCents, failedRefundCents } = order.payment;
      if (failedRefundCents > 0) {
        return {
          order: patchPayment(order, { failedRefundCents: 0 }),
          summary: `Retried a refund of ${formatCents(failedRefundCents)}`,
        };
      }
      if (owingCents === 0) throw new Refusal('invalidState', 'This order has no payment to retry.');
      const card = findDefaultCard(customer);
      if (!card) throw new Refusal('invalidState', 'This customer has no card to charge.');
      return { order: selectCard(order, card), summary: `Retried a charge of ${formatCents(owingCents)}` };
    });
    const payment = (await readDocument(getReference(services.db, 'orders', input.orderId)))?.payment;
    if (payment?.declineMessage || payment?.failedRefundCents)
      throw new Refusal('cardDeclined', 'It was declined again.');
  },

  waiveOwing: (services, input, admin) =>
    updateOrderAsAdmin(services, input, admin, (order) => {
      const { owingCents, waivedCents, pendingAttemptId } = order.payment;
      if (owingCents === 0) throw new Refusal('invalidState', 'Nothing is owing on this order.');
      if (pendingAttemptId)
        throw new Refusal('paymentPending', 'A payment is in progress. Try again in a few minutes.');
      return {
        order: patchPayment(order, { waivedCents: waivedCents + owingCents }),
        summary: `Waived ${formatCents(owingCents)} owing`,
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
