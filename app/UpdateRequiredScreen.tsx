import type { ReactElement } from 'react';

import { Wordmark } from '@/components/ui/brand/Wordmark';
import { openExternalUrl } from '@/components/ui/openExternalUrl';
import { EmptyState, Screen, type Action } from '@/components/ui/primitives';
import { STORE_URL } from '@/lib/appInfo';

function createUpdateAction(storeUrl: string): Action {
  return { label: 'Update Brimful', onPress: () => openExternalUrl(storeUrl) };
}

export function UpdateRequiredScreen(): ReactElement {
  return (
    <Screen header={<Wordmark />}>
      <EmptyState
        icon="cloud-download-outline"
        title="Update required"
        message="Get the latest Brimful from your app store to carry on. Anything waiting to send is kept on this phone."
        action={STORE_URL ? createUpdateAction(STORE_URL) : undefined}
      />
    </Screen>
  );
}
