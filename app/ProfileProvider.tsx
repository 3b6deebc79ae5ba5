import type { ReactElement, ReactNode } from 'react';

import { Button, QueryView, Screen } from '@/components/ui/primitives';
import { ProfileContext } from '@/hooks/useProfile';
import { useProfileState } from '@/hooks/useProfileState';
import { useServices } from '@/hooks/useServices';

/** Mounts `children` once the user's document is available, from the saved cache or from the server. */
export function ProfileProvider({ children }: { children: ReactNode }): ReactElement {
  const { auth } = useServices().backend;
  const profile = useProfileState();
  if (profile.data) return <ProfileContext value={profile.data}>{children}</ProfileContext>;

  return (
    <Screen
      footer={
        profile.error && <Button label="Sign out" variant="outline" onPress={() => void auth.signOut()} />
      }
    >
      <QueryView query={profile} />
    </Screen>
  );
}
