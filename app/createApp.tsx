import type { ComponentType, ReactElement } from 'react';

import type { AppServices } from '@/lib/services';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './RootNavigator';

export function createApp(services: AppServices): ComponentType {
  return function App(): ReactElement {
    return (
      <AppProviders services={services}>
        <RootNavigator />
      </AppProviders>
    );
  };
}
