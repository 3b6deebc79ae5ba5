import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { WaitlistScreen } from '@/app/account/WaitlistScreen';
import { FIRST_CAR_PATH } from '@/app/customer/routes';
import { useNavigationTheme } from '@/components/ui/navigation';
import type { OperationInput } from '@/domain/api';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { usePasswordOffer } from '@/store/passwordOffer';
import { setPendingLink } from '@/store/pendingLink';

import { NewPasswordScreen } from '../NewPasswordScreen';

import { CityScreen } from './CityScreen';
import { ContactScreen } from './ContactScreen';
import type { OnboardingStackParamList } from './routes';

type Stage = 'details' | 'waitlist' | 'finished';

const Stack = createNativeStackNavigator<OnboardingStackParamList>();

/** Shows the steps that can follow a sign-in, and then `children`. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const { call } = useServices().backend;
  const { name, role } = useProfile();
  const theme = useNavigationTheme();
  const passwordOffer = usePasswordOffer();
  // Held in state, because onboarding continues after the name has been saved.
  const [stage, setStage] = useState<Stage>(name === '' ? 'details' : 'finished');

  function finishOnboarding(): void {
    if (role === 'customer') setPendingLink(FIRST_CAR_PATH);
    setStage('finished');
  }

  async function saveDetails(input: OperationInput<'completeOnboarding'>): Promise<void> {
    const { waitlistCity } = await call('completeOnboarding', input);
    if (waitlistCity === null) finishOnboarding();
    else setStage('waitlist');
  }

  function renderScreens(): ReactNode {
    if (passwordOffer) {
      return (
        <Stack.Screen name="NewPassword">
          {() => (
            <NewPasswordScreen reason={passwordOffer} onFinish={() => usePasswordOffer.setState(null)} />
          )}
        </Stack.Screen>
      );
    }
    if (stage === 'waitlist') {
      return (
        <Stack.Screen name="Waitlist">{() => <WaitlistScreen onContinue={finishOnboarding} />}</Stack.Screen>
      );
    }
    return (
      <>
        <Stack.Screen name="Contact">
          {(props) => <ContactScreen {...props} onComplete={saveDetails} />}
        </Stack.Screen>
        <Stack.Screen name="City">
          {(props) => <CityScreen {...props} onComplete={saveDetails} />}
        </Stack.Screen>
      </>
    );
  }

  if (stage === 'finished' && !passwordOffer) return children;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{renderScreens()}</Stack.Navigator>
    </NavigationContainer>
  );
}
