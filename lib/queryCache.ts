import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient, QueryOptions } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import noop from 'lodash/noop';
import throttle from 'lodash/throttle';

import type { Role } from '@/domain/model/user';
import { createQueryClient } from '@/lib/queryClient';
import { getUserStorageKey } from '@/lib/userStorage';

/** Increment when a cached document or result changes shape. Caches of other versions are discarded. */
const CACHE_FORMAT_VERSION = 1;
/** Leaves room for the envelope within 1 MB. */
const MAX_QUERY_BYTES = 950_000;
const SAVE_INTERVAL_MS = 250;

export interface UserCache {
  client: QueryClient;
  /** Stops saving. The stored copy is left in place. */
  close(): void;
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

/** React Query's own persister stops saving while the device clock is behind the time of its last save. */
function createPersister(key: string): Persister & { cancelPendingSave: () => void } {
  // After a failed write, the next change saves the whole cache again.
  const saveCache = throttle(
    (cache: PersistedClient) => AsyncStorage.setItem(key, serializeCache(cache)).catch(noop),
    SAVE_INTERVAL_MS,
  );

  return {
    persistClient: saveCache,
    cancelPendingSave: saveCache.cancel,
    removeClient: () => AsyncStorage.removeItem(key),
    async restoreClient(): Promise<PersistedClient | undefined> {
      const json = await AsyncStorage.getItem(key);
      return json === null ? undefined : JSON.parse(json);
    },
  };
}

/** Restores the user's cache and saves each later change. A cache saved under another role is discarded. */
export async function openUserCache(userId: string, role: Role): Promise<UserCache> {
  const persister = createPersister(getUserStorageKey(userId, 'cache'));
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
      unsubscribe();
      persister.cancelPendingSave();
    },
  };
}
