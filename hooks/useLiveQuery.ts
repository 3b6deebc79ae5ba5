import { hashKey, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { CollectionName, Collections } from '@/domain/model/collections';
import type { ListQuery } from '@/lib/backend/types';
import { findListedDocument, getDocumentKey, getListKey, updateCachedDocuments } from '@/lib/documentCache';
import { PermissionDeniedError } from '@/lib/errors';
import { getLiveQueryOptions } from '@/lib/liveQuery';
import { getCacheOptions } from '@/lib/queryCache';

import { useServices } from './useServices';

interface LiveQueryOptions {
  /** Pass `false` to keep the data out of the cache that is saved on the phone. */
  persist?: boolean;
}

interface LiveDocumentOptions extends LiveQueryOptions {
  /** For an id from a link: the security rules deny the read of another account's document. */
  treatDeniedAsMissing?: boolean;
}

export interface PagedList<Item> extends Pick<UseQueryResult<Item[]>, 'data' | 'error' | 'refetch'> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** `data` is null if the document does not exist. A null `id` disables the query. */
export function useLiveDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
  { persist = true, treatDeniedAsMissing = false }: LiveDocumentOptions = {},
): UseQueryResult<Collections[Name] | null> {
  const { database } = useServices().backend;
  const client = useQueryClient();
  return useQuery({
    ...getCacheOptions(persist),
    ...getLiveQueryOptions<Collections[Name] | null>(
      client,
      getDocumentKey(collection, id ?? null),
      id
        ? ({ onData, onError }) =>
            database.watchDocument(collection, id, {
              onData,
              onError: (error) =>
                treatDeniedAsMissing && error instanceof PermissionDeniedError
                  ? onData(null)
                  : onError(error),
            })
        : null,
    ),
    // A document opened from a list shows immediately, also offline.
    initialData: () => (id ? findListedDocument(client, collection, id) : undefined),
  });
}

/** A null `query` disables it. */
export function useLiveList<Name extends CollectionName>(
  query: ListQuery<Name> | null,
  { persist = true }: LiveQueryOptions = {},
): UseQueryResult<Collections[Name][]> {
  const { database } = useServices().backend;
  const client = useQueryClient();
  return useQuery({
    ...getCacheOptions(persist),
    ...getLiveQueryOptions<Collections[Name][]>(
      client,
      getListKey(query),
      query &&
        (({ onData, onError }) =>
          database.watchList(query, {
            onData: (documents) => {
              onData(documents);
              updateCachedDocuments(client, query.collection, documents);
            },
            onError,
          })),
    ),
  });
}

/** A live list that grows by `pageSize` on each `loadMore`. Only its first page is saved on the phone. */
export function usePagedLiveList<Name extends CollectionName>(
  query: Omit<ListQuery<Name>, 'limit'> | null,
  pageSize: number,
  { persist = true }: LiveQueryOptions = {},
): PagedList<Collections[Name]> {
  const queryHash = hashKey([query]);
  const [lastRequest, setLastRequest] = useState<{ queryHash: string; loadedItems: Collections[Name][] }>();
  const loadedItems = lastRequest?.queryHash === queryHash ? lastRequest.loadedItems : undefined;
  const limit = (loadedItems?.length ?? 0) + pageSize;

  const { data, error, isLoading, refetch } = useLiveList(query && { ...query, limit }, {
    persist: persist && !loadedItems,
  });
  const hasMore = data?.length === limit;

  return {
    data: data ?? loadedItems,
    error,
    refetch,
    hasMore,
    isLoadingMore: isLoading && loadedItems !== undefined,
    loadMore: () => {
      if (hasMore) setLastRequest({ queryHash, loadedItems: data });
    },
  };
}
