import sumBy from 'lodash/sumBy';

import { LIMITS } from '../limits';
import type { Order, OrderPayment } from '../model/order';
import type { PriceEvidence } from '../model/price';
import { calculateFuelCents } from '../money';

const DEFAULT_FILL_LITRES = 70;

interface FuelRequest {
  requestedLitres: number | null;
  car: { tankLitres: number | null };
}

/** The litres that the hold covers, and that a truck should carry for the order. */
export function getEstimatedLitres({ requestedLitres, car }: FuelRequest): number {
  return requestedLitres ?? car.tankLitres ?? DEFAULT_FILL_LITRES;
}

/** The most litres that are charged without an admin's approval. */
export function getLimitLitres({ requestedLitres, car }: FuelRequest): number {
  return requestedLitres ?? car.tankLitres ?? LIMITS.maxOrderLitres;
}

export function getMaxRequestLitres(car: FuelRequest['car']): number {
  return Math.min(car.tankLitres ?? Infinity, LIMITS.maxOrderLitres);
}

export function calculateHoldCents(
  request: FuelRequest,
  centsPerLitre: number,
  serviceFeeCents: number,
): number {
  return calculateFuelCents(getEstimatedLitres(request), centsPerLitre) + serviceFeeCents;
}

/** The cost of `litres` at the area average less their cost at the charged price. */
export function calculateSavingCents(litres: number, price: PriceEvidence): number {
  const averageCents = calculateFuelCents(litres, price.avgCentsPerLitre ?? price.centsPerLitre);
  return averageCents - calculateFuelCents(litres, price.centsPerLitre);
}

/** The order's total with its adjustments. */
export function getBilledCents(order: Order): number {
  return (order.totalCents ?? 0) + sumBy(order.adjustments, 'amountCents');
}

/** What the order costs the customer: the billed amount less waivers. */
export function getPayableCents(order: Order): number {
  return getBilledCents(order) - order.payment.waivedCents;
}

export function getCapturedCents(payment: OrderPayment): number {
  return sumBy(payment.collected, 'amountCents');
}

export function getRefundedCents(payment: OrderPayment): number {
  return sumBy(payment.collected, 'refundedCents') + payment.manualRefundCents;
}

function getPaidCents(payment: OrderPayment): number {
  return getCapturedCents(payment) - getRefundedCents(payment);
}

/** The amount still to collect, owing included. Negative when a refund is due. */
export function getBalanceCents(order: Order): number {
  return getPayableCents(order) - order.payment.awaitingApprovalCents - getPaidCents(order.payment);
}

/** What was paid, less refunds that are decided but not yet made. Zero until the order is paid in full. */
export function getRefundableCents(order: Order): number {
  const isPaidInFull = getBalanceCents(order) <= 0 && order.payment.awaitingApprovalCents === 0;
  return isPaidInFull ? getPayableCents(order) : 0;
}
