import clamp from 'lodash/clamp';
import * as yup from 'yup';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { MINUTE_MS } from '@/domain/time';

import { createJsonStorage } from './jsonStorage';

interface ClockOffsetState {
  /** The server's time less the device's. Absent until it has been measured or restored. */
  offsetMs?: number;
}

const savedStateSchema = yup.object({ offsetMs: yup.number().required() }).required();

/** Saved, so that it also applies after an offline launch. */
const useClockOffsetStore = create<ClockOffsetState>()(
  persist(() => ({}), {
    name: 'clockOffset',
    storage: createJsonStorage<ClockOffsetState>((state) =>
      savedStateSchema.isValidSync(state, { strict: true }),
    ),
    // A measurement can arrive before the saved value has loaded, and is more recent.
    merge: (savedState, state) => Object.assign({}, savedState, state),
  }),
);

export function useClockOffsetMs(): number {
  return useClockOffsetStore((state) => state.offsetMs ?? 0);
}

/** The server's current time in epoch milliseconds, to about a minute. */
export function getServerTime(): number {
  return Date.now() + (useClockOffsetStore.getState().offsetMs ?? 0);
}

/**
 * `serverTime` is from the response to a request sent at device time `sentAt`. Only its distance outside the
 * round trip counts, so that a slow response is not mistaken for a wrong clock.
 */
export function recordServerTime(serverTime: number, sentAt: number): void {
  const offsetMs = serverTime - clamp(serverTime, sentAt, Date.now());
  // Rounded, so that jitter does not re-render every screen.
  useClockOffsetStore.setState({ offsetMs: Math.round(offsetMs / MINUTE_MS) * MINUTE_MS });
}
