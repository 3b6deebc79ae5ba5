import { parseISO } from 'date-fns/parseISO';
import truncate from 'lodash/truncate';

import { LIMITS } from '../limits';
import { FUEL_GRADES, type FuelGrade } from '../model/fuel';
import type { FeedRecord, RejectionCause } from '../model/price';
import { toTenthsOfCent } from '../money';
import { parseDecimal } from '../schemas/fields';
import { MINUTE_MS } from '../time';
import { MAX_CENTS_PER_LITRE, MIN_CENTS_PER_LITRE } from './priceCap';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export const REJECTION_LABELS: Record<RejectionCause, string> = {
  malformedRecord: 'Not a record with a grade',
  noStationId: 'No usable station id',
  noPrice: 'No price',
  priceOutOfRange: `Price outside ${MIN_CENTS_PER_LITRE}–${MAX_CENTS_PER_LITRE} c/L`,
  badCoordinates: 'Bad coordinates',
  badTime: 'Missing or unreadable time',
  timeWithoutZone: 'Time with no zone',
  futureTime: 'Time over 5 minutes ahead',
};

const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[+-][01]\d(?::?\d\d)?)?$/;

/** Parses an ISO 8601 time that names its zone, to epoch milliseconds. */
export function parseZonedTime(text: string): number | 'badTime' | 'timeWithoutZone' {
  const [isoTime, zone] = ISO_TIME_PATTERN.exec(text.toUpperCase()) ?? [];
  if (!isoTime) return 'badTime';
  if (!zone) return 'timeWithoutZone';
  const timestamp = parseISO(isoTime).getTime();
  return Number.isNaN(timestamp) ? 'badTime' : timestamp;
}

function toText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function toNumber(value: unknown): number {
  return typeof value === 'number' ? value : parseDecimal(toText(value));
}

function findGrade(text: string): FuelGrade | undefined {
  const key = text.toLowerCase().replace(/[\s_-]/g, '');
  return FUEL_GRADES.find((grade) => grade.toLowerCase() === key);
}

/** Feeds use zero for an unknown coordinate. */
function isValidCoordinate(degrees: number, maxDegrees: number): boolean {
  return degrees !== 0 && Math.abs(degrees) <= maxDegrees;
}

/** Works on any element of the feed, valid or not. */
export function getStationIdentity(value: unknown): Pick<FeedRecord, 'stationId' | 'name'> {
  const fields: Record<string, unknown> = Object(value);
  const stationId = toText(fields.stationId);
  const name = toText(fields.name) || `Station ${stationId || 'with no id'}`;
  return { stationId, name: truncate(name, { length: LIMITS.textLength }) };
}

/** Returns the record, the cause of its rejection, or null for a grade that is not sold. */
export function parseFeedRecord(value: unknown, now: number): FeedRecord | RejectionCause | null {
  const fields: Record<string, unknown> = Object(value);
  const gradeText = toText(fields.grade);
  if (gradeText === '') return 'malformedRecord';
  const grade = findGrade(gradeText);
  if (!grade) return null;

  const { stationId, name } = getStationIdentity(value);
  if (stationId === '' || stationId.length > LIMITS.textLength) return 'noStationId';

  const price = toNumber(fields.centsPerLitre);
  if (Number.isNaN(price)) return 'noPrice';
  if (price < MIN_CENTS_PER_LITRE || price > MAX_CENTS_PER_LITRE) return 'priceOutOfRange';

  const lat = toNumber(fields.lat);
  const lng = toNumber(fields.lng);
  if (!isValidCoordinate(lat, 90) || !isValidCoordinate(lng, 180)) return 'badCoordinates';

  const observedAt = parseZonedTime(toText(fields.observedAt));
  if (typeof observedAt === 'string') return observedAt;
  if (observedAt > now + MAX_CLOCK_SKEW_MS) return 'futureTime';

  return {
    stationId,
    name,
    lat,
    lng,
    grade,
    centsPerLitre: toTenthsOfCent(price) / 10,
    observedAt,
  };
}
