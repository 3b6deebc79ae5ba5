import type { Firestore } from 'firebase-admin/firestore';

import { toCentilitres } from '@/domain/money';
import type { DateRange } from '@/domain/reports/dateRange';
import { DAY_MS } from '@/domain/time';

import { getCollection, readQuery } from '../core/firestore';

/** An order exists from the day before its service date, in a zone ahead of UTC. */
const MAX_CONFLICT_LEAD_MS = 2 * DAY_MS;
/** Bounds the reads for an old range, while allowing for a phone that stayed offline for weeks. */
const MAX_CONFLICT_DELAY_MS = 90 * DAY_MS;

/** Fuel that was pumped but not billed, by order id. May include orders outside the date range. */
export async function readWrittenOffCentilitres(
  db: Firestore,
  { startDate, endDate }: DateRange,
): Promise<Map<string, number>> {
  const conflicts = await readQuery(
    getCollection(db, 'conflicts')
      .where('createdAt', '>=', Date.parse(startDate) - MAX_CONFLICT_LEAD_MS)
      .where('createdAt', '<', Date.parse(endDate) + MAX_CONFLICT_DELAY_MS),
  );
  const centilitresByOrderId = new Map<string, number>();
  for (const { orderId, deliveredLitres } of conflicts.filter(({ status }) => status === 'writtenOff')) {
    centilitresByOrderId.set(
      orderId,
      (centilitresByOrderId.get(orderId) ?? 0) + toCentilitres(deliveredLitres),
    );
  }
  return centilitresByOrderId;
}
