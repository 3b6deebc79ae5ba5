import type { Order, OrderPayment } from '@/domain/model/order';
import type {
  DeclineReason,
  PaymentAttempt,
  PaymentInstruction,
  PaymentResult,
} from '@/domain/model/paymentAttempt';

import { DECLINE_MESSAGES } from './declineMessages';
import { patchPayment } from './planPayment';

function getSuccessPatch(
  payment: OrderPayment,
  attempt: PaymentInstruction,
  paymentId: string,
): Partial<OrderPayment> {
  const collected = [...payment.collected, { paymentId, amountCents: attempt.amountCents, refundedCents: 0 }];
  switch (attempt.type) {
    case 'hold':
      return { holdStatus: 'held', attemptCount: 1 };
    case 'capture':
      return { holdStatus: 'closed', collected };
    case 'charge':
      return { collected };
    case 'release':
      return { holdStatus: 'closed' };
    case 'refund':
      return {
        collected: payment.collected.map((source) =>
          source.paymentId === attempt.targetId
            ? { ...source, refundedCents: source.refundedCents + attempt.amountCents }
            : source,
        ),
      };
  }
}

function getDeclinePatch(
  payment: OrderPayment,
  attempt: PaymentInstruction,
  reason: DeclineReason,
): Partial<OrderPayment> {
  const declineMessage = DECLINE_MESSAGES[reason];
  switch (attempt.type) {
    case 'capture':
      // An expired hold is not the card's fault, so a fresh charge follows.
      return reason === 'holdExpired'
        ? { holdStatus: 'closed' }
        : { holdStatus: 'uncapturable', declineMessage };
    case 'charge':
      // A card that the customer chose while this attempt was pending has not been tried yet.
      return attempt.targetId === payment.cardId ? { declineMessage } : {};
    case 'hold':
    case 'release':
      return { holdStatus: 'closed' };
    case 'refund':
      return { failedRefundCents: attempt.amountCents };
  }
}

export function applyPaymentResult(order: Order, attempt: PaymentInstruction, result: PaymentResult): Order {
  const patch =
    result.status === 'succeeded'
      ? getSuccessPatch(order.payment, attempt, result.paymentId)
      : getDeclinePatch(order.payment, attempt, result.reason);
  return patchPayment(order, { ...patch, pendingAttemptId: null });
}

export function closeAttempt(attempt: PaymentAttempt, result: PaymentResult): PaymentAttempt {
  const declineReason = result.status === 'declined' ? result.reason : null;
  return { ...attempt, status: result.status, declineReason, draftOrder: null };
}
