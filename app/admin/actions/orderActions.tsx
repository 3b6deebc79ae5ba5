import type { ReactElement } from 'react';

import { CallButton } from '@/components/ui/admin/ContactButtons';
import type { Order, REVIEW_FLAGS } from '@/domain/model/order';
import { useAdminDocument } from '@/hooks/useAdminRecords';

import { StaffActionButton } from './StaffActionButton';

type ReviewFlag = (typeof REVIEW_FLAGS)[number];

const REVIEW_SUGGESTIONS: Record<ReviewFlag, string[]> = {
  noPhoto: ['Confirmed with the driver', 'Camera wasn’t working'],
  zeroLitres: ['Tank was already full'],
  clockSkew: ['Phone’s clock is fixed'],
};

export function CancelOrderButton({ order }: { order: Order }): ReactElement {
  return (
    <StaffActionButton
      label="Cancel order"
      operation="cancelOrderAsAdmin"
      initialValues={{ orderId: order.id }}
      title={`Cancel the order for ${order.car.plate}?`}
      message="The customer is told and pays nothing. Their hold is released and any fee credit is returned."
      confirmLabel="Cancel this order"
      successMessage="Order cancelled"
      isDestructive
      reasonField={{
        hint: 'The customer sees this.',
        suggestions: ['At your request', 'No driver available', 'Car park closed'],
      }}
    />
  );
}

export function ClearFlagButton({ order, flag }: { order: Order; flag: ReviewFlag }): ReactElement {
  return (
    <StaffActionButton
      label="Mark reviewed"
      variant="secondary"
      operation="clearOrderFlag"
      initialValues={{ orderId: order.id, flag }}
      title="Is this fill in order?"
      message="The charge stays as it is."
      confirmLabel="Mark as reviewed"
      successMessage="Marked as reviewed"
      reasonField={{ suggestions: REVIEW_SUGGESTIONS[flag] }}
    />
  );
}

export function ReplyButton({ order }: { order: Order }): ReactElement {
  return (
    <StaffActionButton
      label="Reply"
      variant="secondary"
      operation="resolveProblem"
      initialValues={{ orderId: order.id, resolution: '' }}
      title="Reply to the customer"
      message={`“${order.problem?.description ?? ''}”`}
      confirmLabel="Send and close report"
      successMessage="Reply sent"
      reasonField={{
        name: 'resolution',
        label: 'Your reply',
        hint: 'The customer sees this on their order.',
      }}
    />
  );
}

export function CallDriverButton({ order }: { order: Order }): ReactElement | null {
  const { data: driver } = useAdminDocument('users', order.driverId);
  return driver?.mobile ? <CallButton mobile={driver.mobile} label="Call driver" /> : null;
}
