import assert from 'node:assert/strict';

import { isOpenStatus } from '@/domain/orders/status';
import { DAY_MS } from '@/domain/time';

import { calculateExpectedTotalCents, sumPaidCents } from './expectedAmounts';

function findPriceCap(priceHistory, timestamp) {
  const { listPrice, averagePrice, observedAt } = priceHistory.findLast(({ from }) => from <= timestamp);
  return timestamp - observedAt < DAY_MS ? Math.min(listPrice, averagePrice) : listPrice;
}

export const ORDER_INVARIANTS = {
  'paid + owing + waived + awaiting approval equals the total'(order, { processorSources }) {
    const { owingCents, waivedCents, awaitingApprovalCents, failedRefundCents } = order.payment;
    const paidCents = sumPaidCents(order, processorSources) - failedRefundCents;
    assert.equal(
      paidCents + owingCents + waivedCents + awaitingApprovalCents,
      calculateExpectedTotalCents(order),
    );
    assert.ok(
      Math.min(paidCents, owingCents, waivedCents, awaitingApprovalCents) >= 0,
      'An amount is negative',
    );
  },

  'the latest invoice shows the total less waivers'(order, { invoices }) {
    if (order.status !== 'delivered' && order.adjustments.length === 0) return;
    const invoice = invoices.find(
      ({ orderId, revision }) => orderId === order.id && revision === order.invoiceRevision,
    );
    assert.equal(invoice?.totalCents, calculateExpectedTotalCents(order) - order.payment.waivedCents);
  },

  'the price is the lowest of the quote, the list price and the average'(order, _state, { priceHistory }) {
    const { quotedPrice, deliveryPrice } = order;
    assert.equal(quotedPrice.centsPerLitre, findPriceCap(priceHistory, quotedPrice.computedAt));
    if (!deliveryPrice) return;
    assert.equal(
      deliveryPrice.centsPerLitre,
      Math.min(quotedPrice.centsPerLitre, findPriceCap(priceHistory, deliveryPrice.computedAt)),
    );
  },

  'a final status never changes'(order, _state, { finalStatuses }) {
    assert.equal(order.status, finalStatuses.get(order.id) ?? order.timeline.at(-1).status);
    assert.ok(
      order.timeline.slice(0, -1).every((event) => isOpenStatus(event.status)),
      'An event follows a final status',
    );
  },
};
