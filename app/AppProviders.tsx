import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OfflineContext, ToastHost } from '@/components/ui/primitives';
import { fontAssets } from '@/constants/fonts';
import { useTheme } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useConnectivity';
import { ServicesContext } from '@/hooks/useServices';
import { SessionContext, useSessionState } from '@/hooks/useSession';
import { trackCallOutcomes } from '@/lib/backend/callOutcomes';
import { monitorConnectivity } from '@/lib/connectivity';
import { recordIncomingLinks } from '@/lib/links';
import { createQueryClient } from '@/lib/queryClient';
import type { AppServices } from '@/lib/services';
import { useAppearanceStore } from '@/store/appearance';
import { setPendingLink } from '@/store/pendingLink';

import { ErrorBoundary } from './ErrorBoundary';

void SplashScreen.preventAutoHideAsync();

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Keeps the splash screen until the fonts and the saved session have loaded. Neither needs the network. */
export function AppProviders({ services: baseServices, children }: AppProvidersProps): ReactElement | null {
  const [services] = useState(() => ({ ...baseServices, backend: trackCallOutcomes(baseServices.backend) }));
  const [signedOutClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const session = useSessionState(services);
  const isOnline = useIsOnline();
  const { isDark } = useTheme();
  const appearance = useAppearanceStore((state) => state.appearance);
  const isReady = session !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => monitorConnectivity(services.backend), [services]);
  useEffect(() => recordIncomingLinks(), []);
  useEffect(() => {
    services.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [services, appearance]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  function resetAfterError(): void {
    setPendingLink(null);
    // Offline, the cache is the only copy of a driver's jobs.
    if (isOnline) session?.cache.client.clear();
  }

  if (!isReady) return null;

  // Remounting on each change of user or role discards all screen state of the previous one.
  const sessionKey = session ? `${session.userId}:${session.role}` : 'signedOut';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <ServicesContext value={services}>
          <SessionContext value={session}>
            <OfflineContext value={!isOnline}>
              <QueryClientProvider key={sessionKey} client={session?.cache.client ?? signedOutClient}>
                <ErrorBoundary onReset={resetAfterError}>{children}</ErrorBoundary>
              </QueryClientProvider>
            </OfflineContext>
          </SessionContext>
        </ServicesContext>
        {services.ProviderOverlay && <services.ProviderOverlay />}
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
