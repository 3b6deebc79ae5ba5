import { useState, type ReactElement } from 'react';

import { Banner, Button, ConfirmSheet } from '@/components/ui/primitives';
import { useSignOut } from '@/hooks/useSignOut';

export function SignOutButton({ warning }: { warning?: string | null }): ReactElement {
  const { mutate: signOut, isPending, error } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Sign out of Brimful?"
        message="You’ll need a connection to sign in again."
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        isDestructive
        isLoading={isPending}
        error={error}
        onConfirm={() => signOut()}
        onClose={() => setIsConfirming(false)}
      >
        {warning ? <Banner tone="warning" message={warning} /> : null}
      </ConfirmSheet>
    </>
  );
}
