import type { ReactElement } from 'react';

import { FormTextField } from '@/components/ui/forms';

import { StaffActionButton } from './StaffActionButton';

export function GoodwillButton({ userId }: { userId: string }): ReactElement {
  return (
    <StaffActionButton
      label="Give credits"
      icon="gift-outline"
      operation="grantGoodwillCredits"
      initialValues={{ userId, credits: '1' }}
      title="Give fee credits"
      message="Each credit covers the service fee of one fill."
      confirmLabel="Add credits"
      successMessage="Credits added"
      reasonField={{ suggestions: ['Late delivery', 'Missed delivery'] }}
    >
      <FormTextField name="credits" label="Number of credits" inputMode="numeric" />
    </StaffActionButton>
  );
}

export function ResolveStoreRefundButton({ purchaseId }: { purchaseId: string }): ReactElement {
  return (
    <StaffActionButton
      label="Mark reviewed"
      variant="secondary"
      operation="resolveStoreRefund"
      initialValues={{ purchaseId }}
      title="Finished with this refund?"
      message="Unspent credits were already taken back. The customer isn’t charged for the ones they used."
      confirmLabel="Mark as reviewed"
      successMessage="Marked as reviewed"
      reasonField={{ suggestions: ['Written off', 'Spoke to the customer'] }}
    />
  );
}
