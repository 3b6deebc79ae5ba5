import {
  hashKey,
  skipToken,
  type QueryClient,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { Observer, Unsubscribe } from '@/lib/backend/types';

const ERROR_RETRY_INTERVAL_MS = 10_000;

type Subscribe<Data> = (observer: Observer<Data>) => Unsubscribe;

/** The stop function of each running listener, by client and query hash. */
const listenersByClient = new WeakMap<QueryClient, Map<string, Unsubscribe>>();

function getListeners(client: QueryClient): Map<string, Unsubscribe> {
  const listeners = listenersByClient.get(client) ?? new Map<string, Unsubscribe>();
  listenersByClient.set(client, listeners);
  return listeners;
}

/**
 * A query function that resolves with the first snapshot and writes later ones to the cache.
 * The listener is shared by all observers of the query, and stops when the last one unmounts.
 */
function startListener<Data>(
  { client, queryKey, signal }: QueryFunctionContext,
  subscribe: Subscribe<Data>,
): Promise<Data> {
  const listeners = getListeners(client);
  const queryHash = hashKey(queryKey);
  listeners.get(queryHash)?.();

  return new Promise((resolve, reject) => {
    let hasResolved = false;

    const unsubscribeFromSource = subscribe({
      onData(data: Data): void {
        if (hasResolved) client.setQueryData(queryKey, data);
        hasResolved = true;
        resolve(data);
      },
      onError(error: Error): void {
        stopListener();
        // A refetch restarts the listener under the query's retry policy, and surfaces a lasting error.
        if (hasResolved) void client.invalidateQueries({ queryKey, exact: true });
        reject(error);
      },
    });

    const unsubscribeFromCache = client.getQueryCache().subscribe(({ type, query }) => {
      if (query.queryHash !== queryHash) return;
      if (type === 'removed' || (type === 'observerRemoved' && query.getObserversCount() === 0)) {
        stopListener();
        // Stale from now on, even if the device clock moves back.
        query.invalidate();
      }
    });

    function stopListener(): void {
      signal.removeEventListener('abort', stopListener);
      unsubscribeFromSource();
      unsubscribeFromCache();
      listeners.delete(queryHash);
    }

    signal.addEventListener('abort', stopListener);
    listeners.set(queryHash, stopListener);
  });
}

/** Options for a query that is fed by the listener that `subscribe` starts. A null `subscribe` disables it. */
export function getLiveQueryOptions<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  subscribe: Subscribe<Data> | null,
): UseQueryOptions<Data> {
  return {
    queryKey,
    queryFn: subscribe ? (context) => startListener(context, subscribe) : skipToken,
    // Data is fresh exactly while its listener runs, so a new observer starts one only if there is none.
    staleTime: ({ queryHash }) => (getListeners(client).has(queryHash) ? Infinity : 0),
    refetchInterval: ({ state }) => (state.status === 'error' ? ERROR_RETRY_INTERVAL_MS : false),
  };
}
