import { useState, type ReactElement } from 'react';

import { CityChoices } from '@/components/ui/account/CityChoices';
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  QueryView,
  Screen,
  Sheet,
  SkeletonList,
  Stack,
} from '@/components/ui/primitives';
import { useSetWaitlistCity, useWaitlistEntry } from '@/hooks/useWaitlist';

/** With `onContinue`, this is the last step of onboarding. */
export function WaitlistScreen({ onContinue }: { onContinue?: () => void }): ReactElement {
  const entryQuery = useWaitlistEntry();
  const { mutate: setCity, variables: requestedCity, isPending, error } = useSetWaitlistCity();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const entry = entryQuery.data;

  function chooseCity(city: string): void {
    setIsChoosingCity(false);
    setCity(city);
  }

  return (
    <Screen
      title="Waitlist"
      footer={
        onContinue && (
          <Button
            label="Continue anyway"
            detail="Order whenever you park where we deliver"
            onPress={onContinue}
          />
        )
      }
    >
      <EmptyState
        icon="map-outline"
        title="Not available here yet"
        message="We’re opening one city at a time, and the waitlist helps us choose the next."
      />
      <QueryView query={entryQuery} skeleton={<SkeletonList rowCount={1} />}>
        {({ city, email }) => (
          <Banner
            tone="success"
            title={`You’re on the ${city} waitlist`}
            message={`We’ll email ${email} when we open there.`}
          />
        )}
      </QueryView>
      {entry === null && <Banner tone="neutral" message="You’re not on the waitlist." />}
      <ErrorBanner error={error} />
      {entry !== undefined && (
        <Stack gap="sm">
          <Button
            label={entry ? 'Change city' : 'Join the waitlist'}
            variant="outline"
            isLoading={isPending && requestedCity !== null}
            onPress={() => setIsChoosingCity(true)}
          />
          {entry && (
            <Button
              label="Leave the waitlist"
              variant="dangerGhost"
              isLoading={isPending && requestedCity === null}
              onPress={() => setCity(null)}
            />
          )}
        </Stack>
      )}
      <Sheet isOpen={isChoosingCity} title="Choose your city" onClose={() => setIsChoosingCity(false)}>
        <CityChoices value={entry?.city ?? null} onChange={chooseCity} />
      </Sheet>
    </Screen>
  );
}
