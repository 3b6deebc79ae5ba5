import { useState, type ReactElement } from 'react';

import {
  Banner,
  Button,
  ConfirmSheet,
  ListGroup,
  ListRow,
  Screen,
  showToast,
} from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';
import { useOperationMutation } from '@/hooks/useOperation';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';

export function DeleteAccountScreen(): ReactElement {
  const { auth } = useServices().backend;
  const { email, feeCredits } = useProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useOperationMutation('deleteAccount', {
    onSuccess: async () => {
      await auth.signOut();
      showToast('Your account has been deleted');
    },
  });

  return (
    <Screen
      title="Delete account"
      footer={<Button label="Delete my account" variant="danger" onPress={() => setIsConfirming(true)} />}
    >
      <ListGroup>
        <ListRow
          icon="trash-outline"
          tone="error"
          title="What we remove"
          subtitle="Your sign-in, profile, cars, cards and delivery photos."
        />
        <ListRow
          icon="receipt-outline"
          tone="neutral"
          title="What we keep"
          subtitle="Tax invoices, as the law requires, without your name, contact details or plate."
        />
        <ListRow
          icon="time-outline"
          tone="neutral"
          title="Before you go"
          subtitle="Open orders need to be finished or cancelled, and payments settled."
        />
      </ListGroup>
      {feeCredits > 0 && (
        <Banner tone="credit" message={`You’ll lose ${formatCount(feeCredits, 'unused fee credit')}.`} />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message={`This deletes ${email} for good. It can’t be undone.`}
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({})}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
