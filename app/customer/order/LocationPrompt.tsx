import type { ReactElement } from 'react';

import { Banner, Button } from '@/components/ui/primitives';
import type { usePosition } from '@/hooks/usePosition';

interface LocationPromptProps {
  status: ReturnType<typeof usePosition>['status'];
  onRequest: () => void;
}

export function LocationPrompt({ status, onRequest }: LocationPromptProps): ReactElement | null {
  switch (status) {
    case 'granted':
      return null;
    case 'denied':
      return <Banner tone="neutral" message="Location is off, so search for your car park by name." />;
    case 'unavailable':
      return (
        <Banner
          tone="neutral"
          message="We couldn’t find your location. You can search by name."
          action={{ label: 'Try again', onPress: onRequest }}
        />
      );
    default:
      return (
        <Button
          label="Show nearest first"
          icon="locate"
          variant="secondary"
          size="small"
          isLoading={status === 'locating'}
          onPress={onRequest}
        />
      );
  }
}
