import { formatCents, formatLitres } from '@/domain/format';
import type { Adjustment } from '@/domain/model/order';
import { getRefundableCents } from '@/domain/orders/amounts';
import { Refusal } from '@/domain/refusal';

import { getReference, readDocument } from '../core/firestore';
import type { Handlers } from '../core/handler';
import { applyLitresCorrection } from '../orders/billing';
import { findDefaultCard, patchPayment, selectCard } from '../payments/planPayment';
import { updateOrderAsAdmin } from './updateOrderAsAdmin';

export const paymentHandlers = {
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

  recordManualRefund: (services, input, admin) =>
    updateOrderAsAdmin(services, input, admin, (order) => {
      const { failedRefundCents, manualRefundCents } = order.payment;
      if (failedRefundCents === 0) throw new Refusal('invalidState', 'This order has no declined refund.');
      return {
        order: patchPayment(order, { manualRefundCents: manualRefundCents + failedRefundCents }),
        summary: `Refunded ${formatCents(failedRefundCents)} another way`,
      };
    }),
} satisfies Partial<Handlers>;
