import type { ReactElement } from 'react';

import { formatCents, formatLitres } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import { getLimitLitres } from '@/domain/orders/amounts';

import { StaffActionButton } from './StaffActionButton';

export function OwingButtons({ order }: { order: Order }): ReactElement {
  const owingAmount = formatCents(order.payment.owingCents);
  return (
    <>
      <StaffActionButton
        label="Retry card"
        variant="secondary"
        operation="retryPayment"
        initialValues={{ orderId: order.id }}
        title={`Try for ${owingAmount} again?`}
        message="This charges the customer’s default card. They can order again once nothing is owing."
        confirmLabel={`Charge ${owingAmount}`}
        successMessage="Charge sent to the bank"
        reasonField={{ suggestions: ['Customer asked us to retry'] }}
      />
      <StaffActionButton
        label="Waive"
        operation="waiveOwing"
        initialValues={{ orderId: order.id }}
        title={`Waive ${owingAmount}?`}
        message="The customer won’t have to pay it, and gets an adjusted invoice. This can’t be undone."
        confirmLabel={`Waive ${owingAmount}`}
        successMessage="Amount waived"
        isDestructive
        reasonField={{ suggestions: ['Can’t be recovered', 'Our mistake'] }}
      />
    </>
  );
}

export function FailedRefundButtons({ order }: { order: Order }): ReactElement {
  const refundAmount = formatCents(order.payment.failedRefundCents);
  return (
    <>
      <StaffActionButton
        label="Retry refund"
        variant="secondary"
        operation="retryPayment"
        initialValues={{ orderId: order.id }}
        title="Send the refund again?"
        message="It goes back to the card that paid."
        confirmLabel={`Refund ${refundAmount}`}
        successMessage="Refund sent to the bank"
        reasonField={{ suggestions: ['Checked with the payment provider'] }}
      />
      <StaffActionButton
        label="Paid another way"
        operation="recordManualRefund"
        initialValues={{ orderId: order.id }}
        title={`Have you paid back ${refundAmount}?`}
        message="This records the refund as made. Brimful sends no money."
        confirmLabel="Record refund"
        successMessage="Refund recorded"
        reasonField={{ suggestions: ['Paid by bank transfer'] }}
      />
    </>
  );
}

export function ExcessLitresButtons({ order }: { order: Order }): ReactElement {
  const excessAmount = formatCents(order.payment.awaitingApprovalCents);
  const comparison = `${formatLitres(order.deliveredLitres ?? 0)} was pumped against a limit of ${formatLitres(getLimitLitres(order))}.`;
  return (
    <>
      <StaffActionButton
        label="Approve"
        variant="secondary"
        operation="resolveExcessLitres"
        initialValues={{ orderId: order.id, decision: 'approve' }}
        title="Charge for the extra litres?"
        message={`${comparison} The rest goes on the customer’s card.`}
        confirmLabel={`Charge ${excessAmount}`}
        successMessage="Extra litres approved"
        reasonField={{ suggestions: ['Matches the meter', 'Customer agreed'] }}
      />
      <StaffActionButton
        label="Waive"
        operation="resolveExcessLitres"
        initialValues={{ orderId: order.id, decision: 'waive' }}
        title="Waive the extra litres?"
        message={`${comparison} The customer pays nothing more. This can’t be undone.`}
        confirmLabel={`Waive ${excessAmount}`}
        successMessage="Extra litres waived"
        isDestructive
        reasonField={{ suggestions: ['Driver overfilled'] }}
      />
    </>
  );
}
