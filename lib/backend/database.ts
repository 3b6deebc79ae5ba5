import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  query,
  updateDoc,
  where,
  type DocumentData,
  type Firestore,
  type FirestoreError,
  type Query,
  type QueryDocumentSnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';

import type { CollectionName, Collections } from '@/domain/model/collections';
import { PermissionDeniedError, UnreachableError } from '@/lib/errors';
import { rejectAfterTimeout, TimeoutError } from '@/lib/timeout';

import type { Database, ListQuery, Observer, Unsubscribe } from './types';

const LISTEN_OPTIONS = { includeMetadataChanges: true };
const WRITE_TIMEOUT_MS = 15_000;

function buildQuery<Name extends CollectionName>(firestore: Firestore, list: ListQuery<Name>): Query {
  return query(
    collection(firestore, list.collection),
    ...(list.where ?? []).map(([field, operator, value]) => where(field, operator, value)),
    ...(list.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
    ...(list.limit === undefined ? [] : [limit(list.limit)]),
  );
}

function readDocument<Name extends CollectionName>(snapshot: QueryDocumentSnapshot): Collections[Name] {
  return snapshot.data() as Collections[Name];
}

function convertListenerError(error: FirestoreError): Error {
  return error.code === 'permission-denied' ? new PermissionDeniedError(error) : error;
}

export function createDatabase(firestore: Firestore): Database {
  const disconnectListeners = new Set<() => void>();
  let isConnected = true;

  /**
   * Returns a snapshot handler that skips from-cache snapshots. Firestore's cache is in memory only, so they
   * can be empty or partial, and must not replace the data that the app has saved.
   */
  function skipCachedSnapshots<Snapshot extends { metadata: SnapshotMetadata }>(
    handleSnapshot: (snapshot: Snapshot) => void,
  ): (snapshot: Snapshot) => void {
    let hasSynced = false;
    return (snapshot) => {
      const { fromCache } = snapshot.metadata;
      if (fromCache && hasSynced && isConnected) disconnectListeners.forEach((listener) => listener());
      isConnected = !fromCache;
      if (fromCache) return;
      hasSynced = true;
      handleSnapshot(snapshot);
    };
  }

  return {
    watchDocument<Name extends CollectionName>(
      collectionName: Name,
      id: string,
      { onData, onError }: Observer<Collections[Name] | null>,
    ): Unsubscribe {
      return onSnapshot(
        // An id from a link can contain "/", which would address another path.
        doc(firestore, collectionName, id.replaceAll('/', '%2F')),
        LISTEN_OPTIONS,
        skipCachedSnapshots((snapshot) => onData(snapshot.exists() ? readDocument<Name>(snapshot) : null)),
        (error) => onError(convertListenerError(error)),
      );
    },

    watchList<Name extends CollectionName>(
      list: ListQuery<Name>,
      { onData, onError }: Observer<Collections[Name][]>,
    ): Unsubscribe {
      return onSnapshot(
        buildQuery(firestore, list),
        LISTEN_OPTIONS,
        skipCachedSnapshots((snapshot) => onData(snapshot.docs.map(readDocument<Name>))),
        (error) => onError(convertListenerError(error)),
      );
    },

    async updateDocument(collectionName: string, id: string, fields: DocumentData): Promise<void> {
      try {
        await rejectAfterTimeout(updateDoc(doc(firestore, collectionName, id), fields), WRITE_TIMEOUT_MS);
      } catch (error) {
        throw error instanceof TimeoutError ? new UnreachableError(error) : error;
      }
    },

    onDisconnect(listener: () => void): Unsubscribe {
      disconnectListeners.add(listener);
      return () => disconnectListeners.delete(listener);
    },

    reconnect({ force }: { force: boolean }): void {
      if (force || !isConnected) void disableNetwork(firestore).then(() => enableNetwork(firestore));
    },
  };
}
