import { tzOffset } from '@date-fns/tz';

export function getUtcOffsetMinutes(timezone: string, timestamp: number): number {
  return tzOffset(timezone, new Date(timestamp));
}
