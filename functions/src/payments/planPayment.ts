import { formatCard } from '@/domain/format';
import type { Order, OrderPayment } from '@/domain/model/order';
import type { PaymentAttempt, PaymentInstruction } from '@/domain/model/paymentAttempt';
import type { Card, User } from '@/domain/model/user';
import { MINIMUM_CHARGE_CENTS } from '@/domain/money';
import { getBalanceCents } from '@/domain/orders/amounts';
import { isOpenStatus } from '@/domain/orders/status';

const NO_CARD_MESSAGE = 'There’s no card on your account. Add one to pay.';

export function patchPayment(order: Order, patch: Partial<OrderPayment>): Order {
  return { ...order, payment: { ...order.payment, ...patch } };
}

export function findDefaultCard(customer: User | null): Card | null {
  return customer?.cards.find((card) => card.id === customer.defaultPaymentMethodId) ?? null;
}

/** Makes the order's next collection use `card`, even after a decline. */
export function selectCard(order: Order, card: Card): Order {
  return patchPayment(order, { cardId: card.id, cardLabel: formatCard(card), declineMessage: null });
}

/** Index 0 is the hold. */
export function getAttemptId(orderId: string, attemptIndex: number): string {
  return `${orderId}_${attemptIndex}`;
}

export function buildAttempt(order: Order, instruction: PaymentInstruction, now: number): PaymentAttempt {
  return {
    ...instruction,
    id: getAttemptId(order.id, order.payment.attemptCount),
    orderId: order.id,
    userId: order.userId,
    status: 'pending',
    declineReason: null,
    draftOrder: instruction.type === 'hold' ? order : null,
    createdAt: now,
  };
}

function isHoldCapturable(order: Order): boolean {
  return order.payment.holdStatus === 'held' && !isOpenStatus(order.status);
}

/** Waives a balance, or a remainder above the hold, that is too small to collect. */
function waiveSmallBalance(order: Order): Order {
  const balanceCents = getBalanceCents(order);
  const exceedsHold = isHoldCapturable(order) && balanceCents > order.preauthCents;
  const remainderCents = exceedsHold ? balanceCents - order.preauthCents : balanceCents;
  if (remainderCents <= 0 || remainderCents >= MINIMUM_CHARGE_CENTS) return order;
  return patchPayment(order, { waivedCents: order.payment.waivedCents + remainderCents });
}

/** An admin can add a charge after the customer has removed the order's card. */
function replaceRemovedCard(order: Order, customer: User | null): Order {
  const isCollectionDue = getBalanceCents(order) > 0 && order.payment.declineMessage === null;
  if (!isCollectionDue || customer?.cards.some((card) => card.id === order.payment.cardId)) return order;
  const defaultCard = findDefaultCard(customer);
  return defaultCard
    ? selectCard(order, defaultCard)
    : patchPayment(order, { declineMessage: NO_CARD_MESSAGE });
}

function updateFailedAmounts(order: Order): Order {
  const { declineMessage, owingCents, failedRefundCents } = order.payment;
  const collectionDueCents = Math.max(getBalanceCents(order), 0);
  const refundDueCents = Math.max(-getBalanceCents(order), 0);
  return patchPayment(order, {
    // A debt stays owing during a retry, so that only a successful collection unblocks ordering.
    owingCents: declineMessage === null ? Math.min(owingCents, collectionDueCents) : collectionDueCents,
    declineMessage: collectionDueCents > 0 ? declineMessage : null,
    failedRefundCents: failedRefundCents > 0 ? refundDueCents : 0,
  });
}

function chooseRefund(order: Order, refundDueCents: number): PaymentInstruction {
  const source = order.payment.collected.findLast((payment) => payment.refundedCents < payment.amountCents);
  if (!source)
    throw new Error(`Order ${order.id} has refundDueCents=${refundDueCents} and no refundable payment`);
  const amountCents = Math.min(refundDueCents, source.amountCents - source.refundedCents);
  return { type: 'refund', amountCents, targetId: source.paymentId };
}

function chooseInstruction(order: Order): PaymentInstruction | null {
  const { payment, preauthCents, paymentIntentId } = order;
  const balanceCents = getBalanceCents(order);
  if (isHoldCapturable(order) && balanceCents > 0) {
    return { type: 'capture', amountCents: Math.min(balanceCents, preauthCents), targetId: paymentIntentId };
  }
  if (payment.holdStatus !== 'closed' && !isOpenStatus(order.status)) {
    return { type: 'release', amountCents: preauthCents, targetId: paymentIntentId };
  }
  if (balanceCents > 0 && payment.declineMessage === null) {
    return { type: 'charge', amountCents: balanceCents, targetId: payment.cardId };
  }
  if (balanceCents < 0 && payment.failedRefundCents === 0) return chooseRefund(order, -balanceCents);
  return null;
}

/**
 * Decides the one provider call that brings what was paid closer to what the order costs.
 * An order has at most one pending attempt, so an unknown outcome is always resolved before the next.
 */
export function planPayment(
  changedOrder: Order,
  customer: User | null,
  now: number,
): { order: Order; attempt: PaymentAttempt | null } {
  if (changedOrder.payment.pendingAttemptId !== null) return { order: changedOrder, attempt: null };

  const order = updateFailedAmounts(replaceRemovedCard(waiveSmallBalance(changedOrder), customer));
  const instruction = chooseInstruction(order);
  if (!instruction) return { order, attempt: null };

  const attempt = buildAttempt(order, instruction, now);
  const attemptCount = order.payment.attemptCount + 1;
  return { order: patchPayment(order, { pendingAttemptId: attempt.id, attemptCount }), attempt };
}
