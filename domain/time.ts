import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DeliveryWindow } from './model/serviceArea';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** A Date whose UTC fields read as the wall clock at `utcOffsetMinutes`, whatever the device's zone. */
function toWallClock(timestamp: number, utcOffsetMinutes: number): Date {
  return new Date(timestamp + utcOffsetMinutes * MINUTE_MS);
}

/** YYYY-MM-DD. */
export function toLocalDate(timestamp: number, utcOffsetMinutes: number): string {
  return toWallClock(timestamp, utcOffsetMinutes).toISOString().slice(0, 10);
}

/** "2:05 pm". */
export function formatTime(timestamp: number, utcOffsetMinutes: number): string {
  const wallClock = toWallClock(timestamp, utcOffsetMinutes);
  const hour = wallClock.getUTCHours();
  const minute = String(wallClock.getUTCMinutes()).padStart(2, '0');
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "8 Jan 2027" for `localDate` 2027-01-08, unless another date-fns `pattern` is given. */
export function formatDate(localDate: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(localDate), pattern);
}

/** "Today", "Tomorrow", "Yesterday", "Mon 11 Jan", or "30 Dec 2026" in another year than `today`. */
export function formatRelativeDate(localDate: string, today: string): string {
  const dayOffset = differenceInCalendarDays(parseISO(localDate), parseISO(today));
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return RELATIVE_DAY_LABELS[dayOffset] ?? formatDate(localDate, isSameYear ? 'EEE d MMM' : undefined);
}

/** "Today, 2:05 pm". */
export function formatDateTime(timestamp: number, utcOffsetMinutes: number, now: number): string {
  const day = formatRelativeDate(
    toLocalDate(timestamp, utcOffsetMinutes),
    toLocalDate(now, utcOffsetMinutes),
  );
  return `${day}, ${formatTime(timestamp, utcOffsetMinutes)}`;
}

/** "Today, 2–4 pm". */
export function formatWindow(window: DeliveryWindow, now: number): string {
  const day = formatRelativeDate(window.serviceDate, toLocalDate(now, window.utcOffsetMinutes));
  return `${day}, ${window.windowLabel}`;
}
