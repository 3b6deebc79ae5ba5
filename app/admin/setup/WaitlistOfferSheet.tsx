import type { ReactElement } from 'react';

import { ConfirmSheet, showToast } from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';
import { useOperationMutation } from '@/hooks/useOperation';
import { getErrorMessage } from '@/lib/errors';

interface WaitlistOfferSheetProps {
  isOpen: boolean;
  serviceAreaId: string;
  city: string;
  onClose: () => void;
}

export function WaitlistOfferSheet({
  isOpen,
  serviceAreaId,
  city,
  onClose,
}: WaitlistOfferSheetProps): ReactElement {
  const emailWaitlist = useOperationMutation('emailWaitlist', {
    onSuccess: ({ recipientCount }) => {
      showToast(
        recipientCount === 0
          ? 'Nobody is waiting to hear'
          : `Emailing ${formatCount(recipientCount, 'person', 'people')}`,
      );
    },
  });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={`Tell the ${city} waitlist?`}
      message={`${city} is open. Each person who is waiting gets one email, and never a second, so send it once car parks and prices are ready.`}
      confirmLabel="Send the email"
      isLoading={emailWaitlist.isPending}
      error={emailWaitlist.error && getErrorMessage(emailWaitlist.error)}
      onConfirm={() => emailWaitlist.mutate({ serviceAreaId }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
