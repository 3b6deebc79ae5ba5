import * as Location from 'expo-location';

import type { LocationResult, LocationService } from '@/lib/services/device';
import { rejectAfterTimeout } from '@/lib/timeout';

const MAX_POSITION_AGE_MS = 5 * 60_000;
// A position request can stay pending indefinitely underground.
const POSITION_TIMEOUT_MS = 8_000;

async function getRecentPosition(): Promise<Location.LocationObject> {
  const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  // Android's settings dialog would otherwise interrupt a driver at every heartbeat while location is off.
  const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
  return lastKnown ?? Location.getCurrentPositionAsync(options);
}

/** On Android, even a request that is already granted pauses the app, and resuming refetches its queries. */
async function ensurePermission(): Promise<boolean> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted || (await Location.requestForegroundPermissionsAsync()).granted;
}

export const deviceLocation: LocationService = {
  async requestPosition(): Promise<LocationResult> {
    try {
      if (!(await ensurePermission())) return { status: 'denied' };
      const { coords } = await rejectAfterTimeout(getRecentPosition(), POSITION_TIMEOUT_MS);
      return { status: 'granted', position: { lat: coords.latitude, lng: coords.longitude } };
    } catch {
      return { status: 'unavailable' };
    }
  },

  async hasPermission(): Promise<boolean> {
    try {
      return (await Location.getForegroundPermissionsAsync()).granted;
    } catch {
      return false;
    }
  },
};
