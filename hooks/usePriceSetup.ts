import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { LIMITS } from '@/domain/limits';
import { FEED_STATUS_ID } from '@/domain/model/collections';
import type { FeedStatus } from '@/domain/model/price';
import { MINUTE_MS } from '@/domain/time';

import { useLiveDocument } from './useLiveQuery';
import {
  useOperationMutation,
  useOperationQuery,
  type OperationMutation,
  type OperationQuery,
} from './useOperation';

/** For a call that polls the feed, so that the server's own timeout and its cause arrive first. */
const POLL_CALL_TIMEOUT_MS = 2 * LIMITS.feedTimeoutMs;

export function useFeedStatus(): UseQueryResult<FeedStatus | null> {
  return useLiveDocument('feedStatus', FEED_STATUS_ID);
}

export function usePollFeed(): OperationMutation<'pollFeedNow'> {
  return useOperationMutation('pollFeedNow', { timeoutMs: POLL_CALL_TIMEOUT_MS });
}

/** Saving a new boundary also polls the feed. */
export function useSaveServiceArea(): OperationMutation<'saveServiceArea'> {
  return useOperationMutation('saveServiceArea', { timeoutMs: POLL_CALL_TIMEOUT_MS });
}

/** Refetches each time its screen gains focus. A null `serviceAreaId` disables the query. */
export function usePriceCoverage(serviceAreaId: string | null): OperationQuery<'getPriceCoverage'> {
  return useOperationQuery('getPriceCoverage', serviceAreaId === null ? null : { serviceAreaId }, {
    enabled: useIsFocused(),
    refetchInterval: 5 * MINUTE_MS,
  });
}
