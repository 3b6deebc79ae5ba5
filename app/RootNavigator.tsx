import { useContext, useEffect, type ReactElement } from 'react';

import { showToast } from '@/components/ui/primitives';
import { usePushMessages, usePushRevocation } from '@/hooks/usePush';
import { SessionContext, useSession } from '@/hooks/useSession';
import { setPendingLink } from '@/store/pendingLink';
import { useIsUpdateRequired } from '@/store/updateRequired';

import { AdminNavigator } from './admin/AdminNavigator';
import { AuthNavigator } from './auth/AuthNavigator';
import { OnboardingGate } from './auth/onboarding/OnboardingGate';
import { CustomerNavigator } from './customer/CustomerNavigator';
import { DriverNavigator } from './driver/DriverNavigator';
import { ProfileProvider } from './ProfileProvider';
import { UpdateRequiredScreen } from './UpdateRequiredScreen';

function RoleNavigator(): ReactElement {
  const { role } = useSession();
  usePushMessages(({ title }) => showToast(title, 'info'));

  // The navigator reads the pending link on its first render, and follows later links itself.
  useEffect(() => {
    setPendingLink(null);
    return () => setPendingLink(null);
  }, []);

  // Metro inlines imports, so a switch evaluates one role's modules where a lookup table would evaluate all.
  switch (role) {
    case 'customer':
      return <CustomerNavigator />;
    case 'driver':
      return <DriverNavigator />;
    case 'admin':
      return <AdminNavigator />;
  }
}

export function RootNavigator(): ReactElement {
  const session = useContext(SessionContext);
  const isUpdateRequired = useIsUpdateRequired();
  usePushRevocation(session?.userId ?? null);

  if (isUpdateRequired) return <UpdateRequiredScreen />;
  if (!session) return <AuthNavigator />;
  return (
    <ProfileProvider>
      <OnboardingGate>
        <RoleNavigator />
      </OnboardingGate>
    </ProfileProvider>
  );
}
