import type { AttentionItem } from '@/domain/model/admin';
import { buildFeedAttentionItem } from '@/domain/prices/feedHealth';

import { usePagedLiveList, type PagedList } from './useLiveQuery';
import { useNow } from './useNow';
import { useFeedStatus } from './usePriceSetup';

const PAGE_SIZE = 50;

/** A feed problem first, then newest first, so that an item about today's deliveries is on the first page. */
export function useAttentionItems(): PagedList<AttentionItem> {
  const storedItems = usePagedLiveList(
    { collection: 'attention', orderBy: [['createdAt', 'desc']] },
    PAGE_SIZE,
  );
  const feedStatus = useFeedStatus().data;
  const now = useNow();

  // Only a poll updates the stored feed item, so it is missing or outdated when the schedules have stopped.
  const feedItem = feedStatus && buildFeedAttentionItem(feedStatus, now);
  if (!feedItem || !storedItems.data) return storedItems;
  return { ...storedItems, data: [feedItem, ...storedItems.data.filter(({ kind }) => kind !== 'feed')] };
}
