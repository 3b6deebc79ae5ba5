import { formatCents } from '../format';
import type { Order } from '../model/order';
import { getBalanceCents, getCapturedCents, getRefundedCents } from './amounts';
import { isOpenStatus } from './status';

function describeSettlement(order: Order): string {
  const { payment } = order;
  const balanceCents = getBalanceCents(order);
  const refundedCents = getRefundedCents(payment);
  if (payment.owingCents > 0) return `${formatCents(payment.owingCents)} is still owing.`;
  if (balanceCents > 0) return `A payment of ${formatCents(balanceCents)} is going through.`;
  if (balanceCents < 0) return `A refund of ${formatCents(-balanceCents)} is on its way.`;
  if (refundedCents > 0) return `${formatCents(refundedCents)} was refunded.`;
  if (getCapturedCents(payment) > 0) return `Paid with ${payment.cardLabel}. Includes GST.`;
  const releaseState = payment.holdStatus === 'closed' ? 'has been' : 'is being';
  return `Nothing was charged, and the ${formatCents(order.preauthCents)} hold ${releaseState} released.`;
}

/** The state of an order's payment, in sentences for the receipt. */
export function describePayment(order: Order): string {
  const { payment, status } = order;
  if (isOpenStatus(status)) {
    return `Held on ${payment.cardLabel}. Only the litres delivered are charged, at this price or lower.`;
  }
  const sentences = [describeSettlement(order)];
  if (payment.awaitingApprovalCents > 0) {
    sentences.push(
      `${formatCents(payment.awaitingApprovalCents)} for extra litres won’t be charged until we’ve checked it.`,
    );
  }
  if (order.feeFromCredit && status !== 'delivered') sentences.push('The fee credit was returned.');
  return sentences.join(' ');
}
