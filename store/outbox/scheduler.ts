import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { isPending, isPhotoUpload, type OutboxEntry } from '@/domain/jobs/outboxEntry';

const MAX_PARALLEL_ACTIONS = 8;
const MAX_PARALLEL_PHOTOS = 2;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SchedulerOptions {
  isOnline: () => boolean;
  getRetryDelayMs: (failureCount: number) => number;
  getEntries: () => OutboxEntry[];
  /** Resolves to false if the entry is still pending. Never rejects. */
  attemptEntry: (entry: OutboxEntry) => Promise<boolean>;
}

export interface Scheduler {
  /** Returns a stop function. Nothing is sent before this call or after the stop. */
  startSending(): () => void;
  /** Sends the pending entries that are not in back-off. */
  sendPending(): void;
  /** Sends the pending entries without waiting for their back-off. */
  skipBackoff(): void;
}

/** Exponential and capped. The jitter spreads out the retries of entries that failed together. */
export function calculateBackoffMs(failureCount: number): number {
  const upperBoundMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return upperBoundMs * (0.5 + Math.random() / 2);
}

/** Sends each job's actions in sequence and different jobs in parallel. A photo follows its job's actions. */
export function createScheduler(options: SchedulerOptions): Scheduler {
  const inFlightIds = new Set<string>();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isRunning = false;

  function scheduleRetry(id: string): void {
    const failureCount = (failureCounts.get(id) ?? 0) + 1;
    failureCounts.set(id, failureCount);
    const timer = setTimeout(() => {
      retryTimers.delete(id);
      sendPending();
    }, options.getRetryDelayMs(failureCount));
    retryTimers.set(id, timer);
  }

  function clearBackoff(): void {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
    failureCounts.clear();
  }

  async function runAttempt(entry: OutboxEntry): Promise<void> {
    inFlightIds.add(entry.id);
    const isAnswered = await options.attemptEntry(entry);
    inFlightIds.delete(entry.id);
    if (isAnswered) failureCounts.delete(entry.id);
    else if (isRunning) scheduleRetry(entry.id);
    sendPending();
  }

  /** Starts attempts until `maxParallel` of `entries` are in flight. */
  function startAttempts(entries: OutboxEntry[], maxParallel: number): void {
    const [inFlightEntries, idleEntries] = partition(entries, ({ id }) => inFlightIds.has(id));
    const readyEntries = idleEntries.filter(({ id }) => !retryTimers.has(id));
    for (const entry of readyEntries.slice(0, maxParallel - inFlightEntries.length)) void runAttempt(entry);
  }

  function sendPending(): void {
    if (!isRunning || !options.isOnline()) return;
    const [photos, actions] = partition(options.getEntries().filter(isPending), isPhotoUpload);
    startAttempts(uniqBy(actions, 'jobId'), MAX_PARALLEL_ACTIONS);

    // On a weak signal, an upload would compete with the actions for bandwidth.
    if (actions.some(({ id }) => inFlightIds.has(id))) return;
    const unblockedPhotos = photos.filter((photo) => !actions.some(({ jobId }) => jobId === photo.jobId));
    startAttempts(unblockedPhotos, MAX_PARALLEL_PHOTOS);
  }

  return {
    sendPending,

    startSending(): () => void {
      isRunning = true;
      sendPending();
      return () => {
        isRunning = false;
        clearBackoff();
      };
    },

    skipBackoff(): void {
      clearBackoff();
      sendPending();
    },
  };
}
