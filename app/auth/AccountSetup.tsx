import { useState, type ReactNode } from 'react';

import { FIRST_CAR_PATH } from '@/app/customer/routes';
import { useProfile } from '@/hooks/useProfile';
import { usePasswordOffer } from '@/store/passwordOffer';
import { setPendingLink } from '@/store/pendingLink';

import { NewPasswordScreen } from './NewPasswordScreen';
import { OnboardingFlow } from './onboarding/OnboardingFlow';

/** Shows the steps that can follow a sign-in, and then `children`. */
export function AccountSetup({ children }: { children: ReactNode }): ReactNode {
  const { name, role } = useProfile();
  const passwordOffer = usePasswordOffer();
  // Held in state, because onboarding continues after the name has been saved.
  const [isOnboarding, setIsOnboarding] = useState(name === '');

  function finishOnboarding(): void {
    if (role === 'customer') setPendingLink(FIRST_CAR_PATH);
    setIsOnboarding(false);
  }

  if (passwordOffer)
    return <NewPasswordScreen reason={passwordOffer} onFinish={() => usePasswordOffer.setState(null)} />;
  return isOnboarding ? <OnboardingFlow onFinish={finishOnboarding} /> : children;
}
