import type { AttentionItem } from '@/domain/model/admin';

import { usePagedLiveList, type PagedList } from './useLiveQuery';

const PAGE_SIZE = 50;

/** Newest first, so that an item about today's deliveries is on the first page. */
export function useAttentionItems(): PagedList<AttentionItem> {
  return usePagedLiveList({ collection: 'attention', orderBy: [['createdAt', 'desc']] }, PAGE_SIZE);
}
