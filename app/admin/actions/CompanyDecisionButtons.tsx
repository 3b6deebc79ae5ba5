import type { ReactElement } from 'react';

import { StaffActionButton } from './StaffActionButton';

export function CompanyDecisionButtons({ companyId }: { companyId: string }): ReactElement {
  return (
    <>
      <StaffActionButton
        label="Approve"
        variant="secondary"
        operation="approveCompany"
        initialValues={{ companyId }}
        title="Approve this workplace?"
        message="Its car park opens for orders at the pin, and the contact gets an invitation to share with staff."
        confirmLabel="Approve workplace"
        successMessage="Workplace approved"
        reasonField={{ suggestions: ['Access confirmed', 'Site visited'] }}
      />
      <StaffActionButton
        label="Reject"
        operation="rejectCompany"
        initialValues={{ companyId }}
        title="Reject this workplace?"
        message="No car park is added. The contact can register again."
        confirmLabel="Reject workplace"
        successMessage="Workplace rejected"
        isDestructive
        reasonField={{
          hint: 'The contact sees this.',
          suggestions: ['It’s outside our service area.', 'Our trucks can’t get in.'],
        }}
      />
    </>
  );
}
