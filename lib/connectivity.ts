import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { AppState } from 'react-native';

import type { Backend } from '@/lib/backend/types';

const MIN_PROBE_DELAY_MS = 250;
const MAX_PROBE_DELAY_MS = 3_000;
const PROBE_TIMEOUT_MS = 10_000;

/** False while the device has no network or the server is unreachable. */
export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

/** Calls `listener` when the connection returns, and when the app returns to the foreground while online. */
export function subscribeToReconnect(listener: () => void): () => void {
  const notifyIfOnline = (isActive: boolean): void => {
    if (isActive && isOnline()) listener();
  };
  const subscriptions = [onlineManager.subscribe(notifyIfOnline), focusManager.subscribe(notifyIfOnline)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Keeps the online state current, probing the server with back-off while offline. Returns a stop function. */
export function monitorConnectivity(backend: Backend): () => void {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  // Every call updates the online state (see trackCallOutcomes), so the result is not needed here.
  const probeServer = (): void => void backend.call('ping', {}, { timeoutMs: PROBE_TIMEOUT_MS }).catch(noop);

  const scheduleProbe = (delayMs: number): void => {
    probeTimer = setTimeout(() => {
      probeServer();
      scheduleProbe(Math.min(delayMs * 2, MAX_PROBE_DELAY_MS));
    }, delayMs);
  };

  // Reachability is measured against our own server instead of NetInfo's default third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state !== 'active') return;
    probeServer();
    backend.database.reconnect();
  });

  const subscriptions = [
    () => appStateSubscription.remove(),
    backend.database.onDisconnect(probeServer),
    onlineManager.subscribe((hasConnection) => {
      clearTimeout(probeTimer);
      if (hasConnection) backend.database.reconnect();
      else scheduleProbe(MIN_PROBE_DELAY_MS);
    }),
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) onlineManager.setOnline(false);
      else if (!isOnline()) probeServer();
    }),
  ];
  probeServer();

  return () => {
    clearTimeout(probeTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
