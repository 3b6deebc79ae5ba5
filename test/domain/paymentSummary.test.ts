import { describePayment } from '@/domain/orders/paymentSummary';
import { buildDeliveredOrder, buildOrder } from '@/test/support/documentBuilders';

const adjustments = [
  { id: 'refund-1', type: 'refund', amountCents: -1000, litres: 0, description: 'Refund' },
];
const refundedPayment = { collected: [{ paymentId: 'capture-1', amountCents: 8592, refundedCents: 1000 }] };

test.each([
  ['Held on Visa •••• 4242.', buildOrder()],
  ['Paid with Visa •••• 4242.', buildDeliveredOrder()],
  ['A payment of $85.92 is going through.', buildDeliveredOrder({ payment: { collected: [] } })],
  ['$85.92 is still owing.', buildDeliveredOrder({ payment: { collected: [], owingCents: 8592 } })],
  ['A refund of $10.00 is on its way.', buildDeliveredOrder({ adjustments })],
  ['$10.00 was refunded.', buildDeliveredOrder({ adjustments, payment: refundedPayment })],
  [
    '$4.08 for extra litres',
    buildDeliveredOrder({ totalCents: 9000, payment: { awaitingApprovalCents: 408 } }),
  ],
  ['the $90.19 hold is being released.', buildOrder({ status: 'cancelled' })],
  ['the $90.19 hold has been released.', buildOrder({ status: 'failed', payment: { holdStatus: 'closed' } })],
  ['The fee credit was returned.', buildOrder({ status: 'cancelled', feeFromCredit: true })],
])('describePayment says "%s"', (expectedText, order) => {
  expect(describePayment(order)).toContain(expectedText);
});
