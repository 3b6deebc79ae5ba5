import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, render, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { AppState } from 'react-native';

import { AppProviders } from '@/app/AppProviders';
import { ProfileProvider } from '@/app/ProfileProvider';
import { RootNavigator } from '@/app/RootNavigator';
import { deviceServices } from '@/lib/device';
import type { AppServices } from '@/lib/services';
import { recordServerTime } from '@/store/clockOffset';
import { usePasswordOffer } from '@/store/passwordOffer';
import { setPendingLink } from '@/store/pendingLink';
import { useIsUpdateRequired } from '@/store/updateRequired';

import { buildUser } from './documentBuilders';
import { createFakeBackend, type FakeBackendOptions } from './fakeBackend';

afterEach(async () => {
  cleanup();
  jest.mocked(AppState.addEventListener).mockClear();
  recordServerTime(Date.now(), Date.now());
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  useIsUpdateRequired.setState(false);
  usePasswordOffer.setState(null);
  setPendingLink(null);
});

export function setLaunchPath(path: string | undefined) {
  jest.mocked(getLinkingURL).mockReturnValue(path ? `brimful://${path}` : null);
}

interface RenderAppOptions extends FakeBackendOptions {
  /** The path of the link that launches the app, such as "orders/abc". */
  path?: string;
  /** Replace the production defaults: the phone's own device services, and no providers. */
  services?: Partial<AppServices>;
  isReachable?: boolean;
  /** Rendered instead of the navigators. */
  element?: ReactElement;
}

/** Launches the app over an in-memory backend. AsyncStorage persists between launches within one test. */
export async function renderApp({
  user = buildUser(),
  path,
  services,
  isReachable = true,
  element,
  ...backendOptions
}: RenderAppOptions = {}) {
  const backend = createFakeBackend({ user, ...backendOptions });
  backend.setReachable(isReachable);
  setLaunchPath(path);

  const view = render(
    <AppProviders
      services={{ ...deviceServices, backend, billing: null, push: null, cardEntry: null, ...services }}
    >
      {element ? <ProfileProvider>{element}</ProfileProvider> : <RootNavigator />}
    </AppProviders>,
  );
  await waitFor(() => expect(view.toJSON()).not.toBeNull());
  return { backend, unmount: view.unmount };
}
