import type { DriverStatus } from '../model/dispatch';
import { MINUTE_MS } from '../time';

const CONTACT_TIMEOUT_MS = 20 * MINUTE_MS;

export type DriverAvailability = 'available' | 'unreachable' | 'offShift';

export function isDriverReachable(status: DriverStatus | null, now: number): boolean {
  return status !== null && now - status.lastContactAt < CONTACT_TIMEOUT_MS;
}

/** Only an `available` driver gets jobs from the planner. */
export function getDriverAvailability(
  status: DriverStatus | null,
  serviceAreaId: string,
  now: number,
): DriverAvailability {
  if (status?.shift?.serviceAreaId !== serviceAreaId || status.shift.endsAt <= now) return 'offShift';
  return isDriverReachable(status, now) ? 'available' : 'unreachable';
}
