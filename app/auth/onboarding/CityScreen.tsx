import { useState, type ReactElement } from 'react';

import { CityChoices } from '@/components/ui/account/CityChoices';
import { Button, ErrorBanner, Screen, Text } from '@/components/ui/primitives';
import { useSingleFlightMutation } from '@/hooks/useSingleFlightMutation';

import type { OnboardingScreenProps } from './routes';

export function CityScreen({ route, onComplete }: OnboardingScreenProps<'City'>): ReactElement {
  const [city, setCity] = useState('');
  const {
    mutate: submitCity,
    isPending,
    error,
  } = useSingleFlightMutation({ mutationFn: () => onComplete({ ...route.params, position: null, city }) });

  return (
    <Screen
      title="Where do you park?"
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label="Continue"
            detail={city || 'Choose your city'}
            isDisabled={!city}
            isLoading={isPending}
            onPress={() => submitCity()}
          />
        </>
      }
    >
      <Text color="muted">We don’t have your location, so pick the nearest city.</Text>
      <CityChoices value={city} onChange={setCity} />
    </Screen>
  );
}
