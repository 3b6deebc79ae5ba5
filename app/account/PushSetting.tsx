import type { ReactElement } from 'react';

import { OPEN_SETTINGS_ACTION } from '@/components/ui/openSettingsAction';
import { Banner, ErrorBanner, ListGroup, SwitchRow } from '@/components/ui/primitives';
import { usePushStatus, useSetPushEnabled } from '@/hooks/usePush';

export function PushSetting(): ReactElement {
  const status = usePushStatus();
  const { mutate: setPushEnabled, variables: wasRequested, data: wasEnabled, error } = useSetPushEnabled();

  if (status === 'unavailable') {
    return (
      <Banner
        tone="neutral"
        message="Push notifications aren’t available yet. Updates show here in the app."
      />
    );
  }
  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Push notifications"
          subtitle={
            status === 'enabled' ? 'Updates are sent to this phone.' : 'Updates show in the app only.'
          }
          value={status === 'enabled'}
          onChange={(isEnabled) => setPushEnabled(isEnabled)}
        />
      </ListGroup>
      {wasRequested && wasEnabled === false && (
        <Banner
          tone="warning"
          message="Notifications are blocked. Allow them for Brimful in your phone’s settings."
          action={OPEN_SETTINGS_ACTION}
        />
      )}
      <ErrorBanner error={error} />
    </>
  );
}
