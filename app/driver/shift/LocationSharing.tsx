import type { ReactElement } from 'react';

import { OPEN_SETTINGS_ACTION } from '@/components/ui/openSettingsAction';
import { Banner } from '@/components/ui/primitives';
import { usePosition } from '@/hooks/usePosition';

export function LocationSharing(): ReactElement {
  const { status, requestPosition } = usePosition();
  if (status === 'granted' || status === 'unavailable') {
    return (
      <Banner
        tone="neutral"
        icon="navigate-outline"
        title="Location is on"
        message="Dispatch sees where you are only during your shift, while Brimful is open."
      />
    );
  }
  if (status === 'denied') {
    return (
      <Banner
        tone="neutral"
        icon="navigate-outline"
        title="Location is off"
        message="That’s fine. Your route is planned from your last job."
        action={OPEN_SETTINGS_ACTION}
      />
    );
  }
  return (
    <Banner
      icon="navigate-outline"
      title="Get jobs closer to you"
      message="Share your location during your shift. It’s optional."
      action={{ label: 'Share location', isLoading: status === 'locating', onPress: requestPosition }}
    />
  );
}
