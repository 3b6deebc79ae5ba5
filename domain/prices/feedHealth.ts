import { formatCount } from '../format';
import type { FeedStatus } from '../model/price';
import { HOUR_MS } from '../time';

/** Half of a price's lifetime, so that an admin can act before ordering stops. */
const STALE_AFTER_HOURS = 12;

interface FeedProblem {
  title: string;
  detail: string;
}

/** Null when the feed is healthy. */
export function getFeedProblem(status: FeedStatus, now: number): FeedProblem | null {
  if (status.error !== null) return { title: 'The price feed is failing', detail: status.error };
  const ageHours = Math.floor((now - (status.newestObservedAt ?? now)) / HOUR_MS);
  if (ageHours < STALE_AFTER_HOURS) return null;
  return {
    title: 'The price feed is stale',
    detail: `Its newest price is ${formatCount(ageHours, 'hour')} old. Customers can’t order on prices older than 24 hours.`,
  };
}
