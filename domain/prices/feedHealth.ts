import { formatCount } from '../format';
import type { AttentionItem } from '../model/admin';
import { FEED_STATUS_ID } from '../model/collections';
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

/** Null when the feed is healthy. */
export function buildFeedAttentionItem(status: FeedStatus, now: number): AttentionItem | null {
  const problem = getFeedProblem(status, now);
  if (!problem) return null;
  return {
    ...problem,
    id: `feed_${FEED_STATUS_ID}`,
    kind: 'feed',
    subjectId: FEED_STATUS_ID,
    orderId: null,
    userId: null,
    createdAt: status.lastAttemptAt,
  };
}
