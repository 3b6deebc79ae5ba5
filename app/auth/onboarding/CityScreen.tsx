import { useState, type ReactElement } from 'react';

import { CityChoices } from '@/components/ui/account/CityChoices';
import { ErrorBanner } from '@/components/ui/account/ErrorBanner';
import { Button, Screen, Text } from '@/components/ui/primitives';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSingleFlightMutation } from '@/hooks/useSingleFlightMutation';
import { getErrorMessage } from '@/lib/errors';

interface CityScreenProps {
  onSubmit: (city: string) => Promise<void>;
  onBack: () => void;
}

export function CityScreen({ onSubmit, onBack }: CityScreenProps): ReactElement {
  const [city, setCity] = useState('');
  const { mutate: submitCity, isPending, error } = useSingleFlightMutation({ mutationFn: onSubmit });
  useHardwareBack(onBack);

  return (
    <Screen
      title="Where do you park?"
      onBack={onBack}
      footer={
        <>
          <ErrorBanner message={error && getErrorMessage(error)} />
          <Button
            label="Continue"
            detail={city || 'Choose your city'}
            isDisabled={!city}
            isLoading={isPending}
            onPress={() => submitCity(city)}
          />
        </>
      }
    >
      <Text color="muted">We don’t have your location, so pick the nearest city.</Text>
      <CityChoices value={city} onChange={setCity} />
    </Screen>
  );
}
