import type { Firestore } from 'firebase-admin/firestore';
import map from 'lodash/map';
import range from 'lodash/range';

import {
  WINDOW_HOURS,
  type DeliveryWindow,
  type ServiceArea,
  type WindowOption,
} from '@/domain/model/serviceArea';
import { formatHourRange } from '@/domain/openingHours';
import { DAY_MS, HOUR_MS, MINUTE_MS, toLocalDate } from '@/domain/time';

import { getUtcOffsetMinutes } from '../core/timeZone';
import { isSoldOut, readBookingCounts } from './bookings';

const WINDOW_MS = WINDOW_HOURS * HOUR_MS;
const LEAD_TIME_MS = 2 * HOUR_MS;
/** Every supported zone's UTC offset is a multiple of this. */
const STEP_MS = 30 * MINUTE_MS;

type OpeningHours = Pick<ServiceArea, 'timezone' | 'openingHour' | 'closingHour'>;

/** The area's window that starts at `windowStart`, or null if none does. */
function getWindowStartingAt(area: OpeningHours, windowStart: number): DeliveryWindow | null {
  const utcOffsetMinutes = getUtcOffsetMinutes(area.timezone, windowStart);
  const hour = ((windowStart + utcOffsetMinutes * MINUTE_MS) % DAY_MS) / HOUR_MS;
  if (hour % WINDOW_HOURS !== 0 || hour < area.openingHour || hour + WINDOW_HOURS > area.closingHour)
    return null;

  const windowEnd = windowStart + WINDOW_MS;
  // A window that spans a daylight-saving change would not match its label.
  if (getUtcOffsetMinutes(area.timezone, windowEnd - 1) !== utcOffsetMinutes) return null;

  const serviceDate = toLocalDate(windowStart, utcOffsetMinutes);
  return {
    windowStart,
    windowEnd,
    windowLabel: formatHourRange(hour, hour + WINDOW_HOURS),
    serviceDate,
    utcOffsetMinutes,
  };
}

/** Today's and tomorrow's windows, in the area's time zone, that start at least two hours after `now`. */
export function listDeliveryWindows(area: OpeningHours, now: number): DeliveryWindow[] {
  const tomorrow = toLocalDate(now + DAY_MS, getUtcOffsetMinutes(area.timezone, now));
  const earliestStart = Math.ceil((now + LEAD_TIME_MS) / STEP_MS) * STEP_MS;
  return range(earliestStart, earliestStart + 2 * DAY_MS, STEP_MS)
    .flatMap((windowStart) => getWindowStartingAt(area, windowStart) ?? [])
    .filter((window) => window.serviceDate <= tomorrow);
}

export async function readWindowOptions(
  db: Firestore,
  area: ServiceArea,
  now: number,
): Promise<WindowOption[]> {
  const today = toLocalDate(now, getUtcOffsetMinutes(area.timezone, now));
  const windows = listDeliveryWindows(area, now);
  const bookingCounts = await readBookingCounts(db, area.id, map(windows, 'windowStart'));
  return windows.map((window) => ({
    ...window,
    dayLabel: window.serviceDate === today ? 'Today' : 'Tomorrow',
    soldOut: isSoldOut(area, window, bookingCounts),
  }));
}
