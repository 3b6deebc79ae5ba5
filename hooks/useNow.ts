import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 30_000;

/** The current time in epoch milliseconds, refreshed periodically and when the app changes state. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const refreshNow = (): void => setNow(Date.now());
    const timer = setInterval(refreshNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return now;
}
