import sumBy from 'lodash/sumBy';

import type { Order } from '@/domain/model/order';
import type { OrderTotals, SpendingTotals } from '@/domain/model/report';
import { toCentilitres } from '@/domain/money';
import {
  calculateSavingCents,
  getBalanceCents,
  getBilledCents,
  getCapturedCents,
  getPayableCents,
  getRefundedCents,
} from '@/domain/orders/amounts';

function getBilledCentilitres(order: Order): number {
  return toCentilitres((order.deliveredLitres ?? 0) + sumBy(order.adjustments, 'litres'));
}

/** What one order contributes to its day's totals. */
export function calculateOrderTotals(order: Order): OrderTotals {
  const { status, payment, deliveryPrice } = order;
  return {
    deliveredCount: status === 'delivered' ? 1 : 0,
    onTimeCount: deliveryPrice && deliveryPrice.computedAt <= order.windowEnd ? 1 : 0,
    failedCount: status === 'failed' ? 1 : 0,
    cancelledCount: status === 'cancelled' ? 1 : 0,
    centilitres: getBilledCentilitres(order),
    billedCents: getBilledCents(order),
    capturedCents: getCapturedCents(payment),
    refundedCents: getRefundedCents(payment),
    owingCents: payment.owingCents,
    waivedCents: payment.waivedCents,
    awaitingApprovalCents: payment.awaitingApprovalCents,
    inProgressCents: getBalanceCents(order) - payment.owingCents,
  };
}

/** What one order contributes to its customer's spending. */
export function calculateSpendingTotals(order: Order): SpendingTotals {
  const { deliveredLitres, deliveryPrice } = order;
  return {
    fillCount: order.status === 'delivered' ? 1 : 0,
    centilitres: getBilledCentilitres(order),
    costCents: getPayableCents(order),
    savingCents: deliveryPrice ? calculateSavingCents(deliveredLitres ?? 0, deliveryPrice) : 0,
  };
}
