import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query, type QueryOptions } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import noop from 'lodash/noop';

import type { Role } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';
import { getUserStorageKey } from '@/lib/userStorage';

/** Increment when a cached document or result changes shape. Caches of other versions are discarded. */
const CACHE_FORMAT_VERSION = 1;
/** Leaves room for the envelope within 1 MB. */
const MAX_QUERY_BYTES = 950_000;
const SAVE_INTERVAL_MS = 250;
const MAX_RETRY_COUNT = 2;

export interface UserCache {
  client: QueryClient;
  /** Stops saving. The stored copy is left in place. */
  close(): void;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) => !(error instanceof Refusal) && failureCount < MAX_RETRY_COUNT,
      },
      // An offline mutation fails immediately instead of running later without the user's knowledge.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Query options that include a query in the saved cache, or leave it out. */
export function getCacheOptions(persist: boolean): Pick<QueryOptions, 'meta' | 'gcTime'> {
  // Garbage collection would also remove the query from the saved cache.
  return persist ? { meta: { persist }, gcTime: Infinity } : {};
}

function shouldPersistQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist === true;
}

/** Keeps the most recently updated queries that fit within MAX_QUERY_BYTES, without their errors. */
function serializeCache(cache: PersistedClient): string {
  const newestFirst = [...cache.clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries: typeof newestFirst = [];
  let remainingBytes = MAX_QUERY_BYTES;

  for (const query of newestFirst) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    });
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Restores the user's cache and saves each later change. A cache saved under another role is discarded. */
export async function openUserCache(userId: string, role: Role): Promise<UserCache> {
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: getUserStorageKey(userId, 'cache'),
    throttleTime: SAVE_INTERVAL_MS,
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled save can run after sign-out has cleared the storage.
      setItem: (key, value) => (isOpen ? AsyncStorage.setItem(key, value) : undefined),
    },
  });
  const client = createQueryClient();
  const options = { queryClient: client, persister, buster: `${CACHE_FORMAT_VERSION}:${role}` };

  // A damaged cache is removed by the restore call, and the listeners rebuild it.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(noop);
  // Saved timestamps are in the future if the device clock has moved back, and would look fresh.
  await client.invalidateQueries();
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });

  return {
    client,
    close(): void {
      isOpen = false;
      unsubscribe();
    },
  };
}
