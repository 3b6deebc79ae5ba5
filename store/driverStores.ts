import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import isPlainObject from 'lodash/isPlainObject';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CompletionDraft } from '@/domain/jobs/completionDraft';
import { EMPTY_JOB_LOG, type JobLog } from '@/domain/jobs/jobLog';
import { isOnline } from '@/lib/connectivity';
import type { AppServices } from '@/lib/services';
import { getUserStorageKey } from '@/lib/userStorage';

import { createJsonStorage } from './jsonStorage';
import { openOutbox, type Outbox } from './outbox/openOutbox';
import { calculateBackoffMs } from './outbox/scheduler';
import { createOutboxStorage } from './outbox/storage';

/** Increment when JobLog or CompletionDraft changes shape. Stored values of other versions are discarded. */
const FORMAT_VERSION = 1;

/** Keyed by job id. */
export type CompletionDrafts = Record<string, CompletionDraft>;

export interface DriverStores {
  outbox: Outbox;
  jobLog: StoreApi<JobLog>;
  drafts: StoreApi<CompletionDrafts>;
}

async function openPersistedStore<State>(key: string, initialState: State): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: FORMAT_VERSION,
      storage: createJsonStorage<State>(isPlainObject),
      migrate: () => initialState,
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

/** Sign-out removes the job log, which holds gate codes. It keeps the outbox and the drafts. */
export async function openDriverStores(
  userId: string,
  { backend, photos }: AppServices,
): Promise<DriverStores> {
  const [outbox, jobLog, drafts] = await Promise.all([
    openOutbox({
      storage: createOutboxStorage(AsyncStorage, userId),
      call: backend.call,
      photos,
      isOnline,
      getRetryDelayMs: calculateBackoffMs,
      createId: randomUUID,
      getTime: () => Date.now(),
    }),
    openPersistedStore(getUserStorageKey(userId, 'jobLog'), EMPTY_JOB_LOG),
    openPersistedStore<CompletionDrafts>(`completionDrafts:${userId}`, {}),
  ]);
  return { outbox, jobLog, drafts };
}
