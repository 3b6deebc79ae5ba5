import { formatDateTime } from '@/domain/time';

/** For a record that belongs to no service area, and so has no time zone of its own. */
export function formatDeviceDateTime(timestamp: number, now: number): string {
  return formatDateTime(timestamp, -new Date(timestamp).getTimezoneOffset(), now);
}
