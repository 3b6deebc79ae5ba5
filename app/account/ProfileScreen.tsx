import type { ReactElement, ReactNode } from 'react';

import { Banner, Button, Screen } from '@/components/ui/primitives';
import { useServices } from '@/hooks/useServices';

interface ProfileScreenProps {
  /** Sections of the role's own. */
  children?: ReactNode;
  /** Shown in the sign-out confirmation, for example when actions are waiting to be sent. */
  signOutWarning?: string;
}

export function ProfileScreen({ children, signOutWarning }: ProfileScreenProps): ReactElement {
  const { auth } = useServices().backend;
  return (
    <Screen title="Profile">
      {children}
      {signOutWarning ? <Banner tone="warning" message={signOutWarning} /> : null}
      <Button label="Sign out" variant="outline" onPress={() => void auth.signOut()} />
    </Screen>
  );
}
