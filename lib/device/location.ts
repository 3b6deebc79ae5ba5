import * as Location from 'expo-location';

import type { LocationResult, LocationService } from '@/lib/services/device';
import { rejectAfterTimeout } from '@/lib/timeout';

const MAX_POSITION_AGE_MS = 5 * 60_000;
// A position request can stay pending indefinitely underground.
const POSITION_TIMEOUT_MS = 8_000;

async function getRecentPosition(): Promise<Location.LocationObject> {
  const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return lastKnown ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
}

export const deviceLocation: LocationService = {
  async requestPosition(): Promise<LocationResult> {
    try {
      const permission = await Location.requestForegroundPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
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
