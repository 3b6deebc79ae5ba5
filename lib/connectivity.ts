import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { probeServer } from '@/lib/backend/callOutcomes';
import type { Backend, Unsubscribe } from '@/lib/backend/types';

const MIN_PROBE_DELAY_MS = 250;
const MAX_PROBE_DELAY_MS = 2_000;
/** After an outage of this length, the database connection may be dead without having reported it. */
const LONG_OUTAGE_MS = 3_000;

function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** False while the device has no network or the server is unreachable. */
export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  return onlineManager.subscribe(listener);
}

/** Calls `listener` when the connection returns, and when the app returns to the foreground while online. */
export function subscribeToReconnect(listener: () => void): Unsubscribe {
  const notifyIfOnline = (isActive: boolean): void => {
    if (isActive && isOnline()) listener();
  };
  return combineSubscriptions(
    onlineManager.subscribe(notifyIfOnline),
    focusManager.subscribe(notifyIfOnline),
  );
}

/** Probes the server with back-off while offline, and reconnects the listeners once it answers. */
function recoverFromOutages({ call, database }: Backend): Unsubscribe {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let offlineSince = 0;

  function scheduleProbe(delayMs: number): void {
    probeTimer = setTimeout(() => {
      probeServer(call);
      scheduleProbe(Math.min(delayMs * 2, MAX_PROBE_DELAY_MS));
    }, delayMs);
  }

  const unsubscribe = onlineManager.subscribe((hasConnection) => {
    clearTimeout(probeTimer);
    if (hasConnection) {
      database.reconnect({ force: Date.now() - offlineSince > LONG_OUTAGE_MS });
    } else {
      offlineSince = Date.now();
      scheduleProbe(MIN_PROBE_DELAY_MS);
    }
  });
  return combineSubscriptions(unsubscribe, () => clearTimeout(probeTimer));
}

function watchAppState({ call, database }: Backend): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state !== 'active') return;
    probeServer(call);
    database.reconnect({ force: false });
  });
  return () => subscription.remove();
}

function watchNetwork({ call }: Backend): Unsubscribe {
  // Reachability is measured against our own server instead of NetInfo's default third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else if (!isOnline()) probeServer(call);
  });
}

/** Keeps the online state current. `backend` must come from `trackCallOutcomes`. */
export function monitorConnectivity(backend: Backend): Unsubscribe {
  probeServer(backend.call);
  return combineSubscriptions(
    recoverFromOutages(backend),
    watchAppState(backend),
    watchNetwork(backend),
    backend.database.onDisconnect(() => probeServer(backend.call)),
  );
}
