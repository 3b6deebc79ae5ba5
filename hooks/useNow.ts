import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useClockOffsetMs } from '@/store/clockOffset';

const TICK_INTERVAL_MS = 30_000;

/** The server's time in epoch milliseconds, refreshed periodically and when the app changes state. */
export function useNow(): number {
  const offsetMs = useClockOffsetMs();
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const refreshTime = (): void => setDeviceTime(Date.now());
    const timer = setInterval(refreshTime, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return deviceTime + offsetMs;
}
