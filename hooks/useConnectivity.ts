import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { isOnline, subscribeToConnectivity, subscribeToReconnect } from '@/lib/connectivity';

/** False while the device has no network or the server is unreachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, isOnline);
}

/** Calls `onReconnect` when the connection returns, and when the app returns to the foreground while online. */
export function useOnReconnect(onReconnect: () => void): void {
  const handleReconnect = useEffectEvent(onReconnect);
  useEffect(() => subscribeToReconnect(() => handleReconnect()), []);
}
