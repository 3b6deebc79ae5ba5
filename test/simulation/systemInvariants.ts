import filter from 'lodash/filter';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import assert from 'node:assert/strict';

import { isOpenStatus } from '@/domain/orders/status';

import { calculateExpectedTotalCents, sumPaidCents } from './expectedAmounts';

function assertSameIds(actualIds, expectedIds) {
  assert.equal(xor(actualIds, expectedIds).join(', '), '');
  assert.equal(actualIds.length, expectedIds.length);
}

function sumCentilitres(orders) {
  return sumBy(orders, (order) =>
    Math.round((order.deliveredLitres + sumBy(order.adjustments, 'litres')) * 100),
  );
}

export const SYSTEM_INVARIANTS = {
  'no payment attempt is left pending'({ paymentAttempts }) {
    assertSameIds(map(filter(paymentAttempts, { status: 'pending' }), 'id'), []);
  },

  'every open order has a hold, and no other hold remains'({ orders, processorSources }, { backend }) {
    const liveHolds = filter(processorSources, { type: 'hold' }).filter(
      (hold) => hold.availableCents > 0 && hold.expiresAt > backend.clock.now(),
    );
    const openOrders = orders.filter((order) => isOpenStatus(order.status));
    assertSameIds(map(liveHolds, 'id'), map(openOrders, 'paymentIntentId'));
  },

  'nothing is held or charged twice'({ orders, processorSources }) {
    const recordedPaymentIds = orders.flatMap((order) => map(order.payment.collected, 'paymentId'));
    assertSameIds(map(filter(processorSources, { type: 'payment' }), 'id'), recordedPaymentIds);
    assertSameIds(map(filter(processorSources, { type: 'hold' }), 'id'), map(orders, 'paymentIntentId'));
  },

  'each receipt grants once'({ feePurchases }, { redeemedTransactionIds }) {
    assertSameIds(map(feePurchases, 'paymentIntentId'), redeemedTransactionIds);
  },

  'credits equal the ledger, and purchases less the orders that spent one'({
    users,
    creditLedger,
    feePurchases,
    orders,
  }) {
    for (const { id: userId, feeCredits } of users) {
      const creditOrders = filter(orders, { userId, feeFromCredit: true });
      const spentCount = creditOrders.filter(
        ({ status }) => status !== 'cancelled' && status !== 'failed',
      ).length;
      assert.equal(feeCredits, sumBy(filter(creditLedger, { userId }), 'delta'));
      assert.equal(feeCredits, sumBy(filter(feePurchases, { userId }), 'creditsAdded') - spentCount);
    }
  },

  'each account’s debt and spending equal its orders'({ users, orders, monthlySpending }) {
    for (const { id: userId, owingCents } of users) {
      const userOrders = filter(orders, { userId });
      const expectedCostCents =
        sumBy(userOrders, calculateExpectedTotalCents) - sumBy(userOrders, 'payment.waivedCents');
      assert.equal(owingCents, sumBy(userOrders, 'payment.owingCents'));
      assert.equal(sumBy(filter(monthlySpending, { userId }), 'costCents'), expectedCostCents);
    }
  },

  'every completion is applied or kept as a conflict, once'({ orders, conflicts }, { sentCompletions }) {
    const appliedIds = filter(orders, { status: 'delivered' }).map((order) => order.timeline.at(-1).actionId);
    const conflictIds = conflicts
      .filter(({ status }) => status !== 'accepted')
      .map((conflict) => conflict.actionId);
    assertSameIds([...appliedIds, ...conflictIds], map(sentCompletions, 'actionId'));
  },

  'report totals equal the orders behind them'({ orders, dailyTotals, processorSources }) {
    for (const [serviceDate, dayOrders] of Object.entries(groupBy(orders, 'serviceDate'))) {
      const getTotal = (field) => sumBy(filter(dailyTotals, { serviceDate }), field);
      for (const status of ['delivered', 'failed', 'cancelled']) {
        assert.equal(getTotal(`${status}Count`), filter(dayOrders, { status }).length);
      }
      for (const field of ['owingCents', 'waivedCents', 'awaitingApprovalCents']) {
        assert.equal(getTotal(field), sumBy(dayOrders, `payment.${field}`));
      }
      assert.equal(getTotal('centilitres'), sumCentilitres(dayOrders));
      assert.equal(getTotal('billedCents'), sumBy(dayOrders, calculateExpectedTotalCents));
      assert.equal(
        getTotal('capturedCents') - getTotal('refundedCents'),
        sumBy(dayOrders, (order) => sumPaidCents(order, processorSources)),
      );
    }
  },
};
