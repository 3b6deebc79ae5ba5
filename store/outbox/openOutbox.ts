import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ActionRequest, OutboxEntry, OutboxProblem } from '@/domain/jobs/outboxEntry';

import { createScheduler, type Scheduler, type SchedulerOptions } from './scheduler';
import { sendEntry, type Transport } from './sendEntry';
import type { OutboxContents, OutboxStorage } from './storage';

export interface OutboxOptions extends Transport, Pick<SchedulerOptions, 'isOnline' | 'getRetryDelayMs'> {
  storage: OutboxStorage;
  createId: () => string;
  getTime: () => number;
}

export interface Outbox extends Scheduler {
  store: StoreApi<OutboxContents>;
  /** Resolves once the actions are stored. If it rejects, none of them is shown or sent. */
  enqueueActions(requests: ActionRequest[]): Promise<void>;
  /** Returns the job's refused entries to the queue. */
  retryRefused(jobId: string): Promise<void>;
  /** Marks the conflict as seen, and removes the refused actions that preceded it. */
  dismissConflict(problem: OutboxProblem): Promise<void>;
  /** Removes readable and unreadable entries, and their photo files. */
  removeEntries(ids: string[]): Promise<void>;
}

/** Loads a driver's durable queue of job actions. */
export async function openOutbox(options: OutboxOptions): Promise<Outbox> {
  const { storage, photos, createId, getTime } = options;
  const storedContents = await storage.readEntries();
  const store = createStore<OutboxContents>(() => storedContents);
  const scheduler = createScheduler({ ...options, getEntries, attemptEntry });
  let lastSequence = storedContents.entries.at(-1)?.sequence ?? 0;

  function getEntries(): OutboxEntry[] {
    return store.getState().entries;
  }

  function createEntry(job: ActionRequest['job'], action: OutboxEntry['action']): OutboxEntry {
    lastSequence += 1;
    return {
      id: createId(),
      sequence: lastSequence,
      occurredAt: getTime(),
      jobId: job.id,
      assignedAt: job.assignedAt,
      plate: job.car.plate,
      utcOffsetMinutes: job.utcOffsetMinutes,
      action,
      state: 'pending',
      message: null,
    };
  }

  function createEntries({ job, action }: ActionRequest): OutboxEntry[] {
    const entry = createEntry(job, action);
    if (action.type !== 'complete' || action.photoFileName === null) return [entry];
    return [
      entry,
      createEntry(job, { type: 'photo', completionId: entry.id, fileName: action.photoFileName }),
    ];
  }

  async function updateEntry(updatedEntry: OutboxEntry): Promise<void> {
    // After a failed write the previous state returns at the next launch. That is safe: sends are idempotent.
    await storage.writeEntries([updatedEntry]).catch(noop);
    store.setState({
      entries: getEntries().map((entry) => (entry.id === updatedEntry.id ? updatedEntry : entry)),
    });
  }

  async function attemptEntry(entry: OutboxEntry): Promise<boolean> {
    const outcome = await sendEntry(options, entry);
    if (outcome) await updateEntry({ ...entry, ...outcome });
    return outcome !== null;
  }

  async function removeEntries(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await storage.removeEntries(ids);
    const { entries, unreadableEntries } = store.getState();
    store.setState({
      entries: entries.filter(({ id }) => !ids.includes(id)),
      unreadableEntries: unreadableEntries.filter(({ id }) => !ids.includes(id)),
    });
    for (const { id, action } of entries) {
      if (ids.includes(id) && action.type === 'photo') await photos.deletePhoto(action.fileName);
    }
  }

  return {
    ...scheduler,
    store,
    removeEntries,

    async enqueueActions(requests: ActionRequest[]): Promise<void> {
      if (requests.length === 0) return;
      const newEntries = requests.flatMap(createEntries);
      try {
        await storage.writeEntries(newEntries);
      } catch (error) {
        // A partial write would be sent at the next launch, in addition to the driver's second attempt.
        await storage.removeEntries(newEntries.map(({ id }) => id)).catch(noop);
        throw error;
      }
      store.setState({ entries: [...getEntries(), ...newEntries] });
      scheduler.sendPending();
    },

    async retryRefused(jobId: string): Promise<void> {
      const refusedEntries = getEntries().filter(
        (entry) => entry.jobId === jobId && entry.state === 'refused',
      );
      for (const entry of refusedEntries) await updateEntry({ ...entry, state: 'pending', message: null });
      scheduler.sendPending();
    },

    async dismissConflict({ mainEntry, entries }: OutboxProblem): Promise<void> {
      await updateEntry({ ...mainEntry, state: 'conflictSeen' });
      await removeEntries(entries.filter(({ action }) => action.type !== 'complete').map(({ id }) => id));
    },
  };
}
