import type { DispatchSettings } from './dispatch';
import type { ByGrade } from './fuel';

export const TIME_ZONES = [
  'Australia/Sydney',
  'Australia/Melbourne',
  'Australia/Brisbane',
  'Australia/Adelaide',
  'Australia/Perth',
  'Australia/Darwin',
  'Australia/Hobart',
] as const;

export const WINDOW_HOURS = 2;

export const DEFAULT_AREA_SETTINGS = { openingHour: 6, closingHour: 20, jobsPerWindow: 20 };

export const DEFAULT_DISPATCH_SETTINGS: Omit<DispatchSettings, 'depot'> = {
  automatic: true,
  roadFactor: 1.35,
  speedKmh: 30,
  minutesPerFill: 8,
  entryMinutes: 5,
  assignLeadMinutes: 60,
};

export interface ServiceArea {
  id: string;
  city: string;
  /** A GeoJSON MultiPolygon as a string, because Firestore has no nested arrays. */
  polygon: string;
  active: boolean;
  /** IANA time zone. */
  timezone: string;
  openingHour: number;
  closingHour: number;
  jobsPerWindow: number;
  /** Current list prices in cents per litre. */
  listPrices: ByGrade<number | null>;
  dispatch: DispatchSettings;
}

/** Computed on the server, so that the phone needs no time zone database. */
export interface DeliveryWindow {
  windowStart: number;
  windowEnd: number;
  /** For example "2–4 pm". */
  windowLabel: string;
  /** The window's date in the area's time zone, as YYYY-MM-DD. */
  serviceDate: string;
  utcOffsetMinutes: number;
}

export interface WindowOption extends DeliveryWindow {
  dayLabel: 'Today' | 'Tomorrow';
  soldOut: boolean;
}

export function hasListPrices(area: ServiceArea): boolean {
  return Object.values(area.listPrices).some((price) => price !== null);
}
