import sumBy from 'lodash/sumBy';

// These share no arithmetic with the server, so that an error there cannot cancel out here.

export function calculateExpectedTotalCents(order) {
  const adjustmentCents = sumBy(order.adjustments, 'amountCents');
  if (order.status !== 'delivered') return adjustmentCents;
  const centilitres = BigInt(Math.round(order.deliveredLitres * 100));
  const tenthsOfCent = BigInt(Math.round(order.deliveryPrice.centsPerLitre * 10));
  const fuelCents = Number((centilitres * tenthsOfCent + 500n) / 1000n);
  return fuelCents + (order.feeFromCredit ? 0 : 699) + adjustmentCents;
}

/** What the processor has taken for `order`, less its refunds and those paid another way. */
export function sumPaidCents(order, processorSources) {
  const paymentIds = order.payment.collected.map((payment) => payment.paymentId);
  const payments = processorSources.filter((source) => paymentIds.includes(source.id));
  return sumBy(payments, 'availableCents') - order.payment.manualRefundCents;
}
