import groupBy from 'lodash/groupBy';

import type { Conflict, Job } from '../model/job';
import type { OrderStatus } from '../model/order';
import { isOpenStatus } from '../orders/status';
import { getConflictStatus, isPending, type OutboxEntry } from './outboxEntry';

/** A job as the driver sees it: the server's document with the outbox applied. */
export interface DriverJob extends Job {
  /** The job was given to another driver. Its `status` is then `cancelled`, unless litres were recorded. */
  isWithdrawn: boolean;
  /** Whether the server has received the action that set `status`. */
  syncState: 'synced' | 'pending';
  /** Set if the server stored the delivery as a conflict instead of applying it. */
  conflictStatus: Conflict['status'] | null;
}

export function toDriverJob(job: Job): DriverJob {
  return { ...job, isWithdrawn: false, syncState: 'synced', conflictStatus: null };
}

export function toWithdrawnJob(job: Job): DriverJob {
  return { ...toDriverJob(job), isWithdrawn: true, status: 'cancelled', customer: null, driverNotes: '' };
}

export function isOpenJob(job: { status: OrderStatus }): boolean {
  return isOpenStatus(job.status);
}

/** The fields that `entry` changes, or null if `job` already reflects it or can no longer take it. */
function getJobChanges(job: Job, entry: OutboxEntry): Partial<Job> | null {
  const { action, assignedAt, occurredAt } = entry;
  // A new assignment resets the job, so only an entry that the server has yet to answer can still apply.
  if (assignedAt !== job.assignedAt && !isPending(entry)) return null;
  const finishedAt = Math.max(occurredAt, assignedAt);
  switch (action.type) {
    case 'start':
      return job.status === 'assigned' ? { status: 'en_route' } : null;
    case 'arrive':
      return job.status === 'assigned' || job.status === 'en_route' ? { status: 'arrived' } : null;
    case 'complete':
      // Also applies to a cancelled or withdrawn job, because the fuel has left the truck.
      if (job.status === 'delivered') return null;
      return { status: 'delivered', finishedAt, deliveredLitres: action.deliveredLitres };
    case 'fail':
      if (!isOpenJob(job)) return null;
      return { status: 'failed', finishedAt, failureType: action.failureType, failReason: action.reason };
    case 'cancel':
      return isOpenJob(job) ? { status: 'cancelled', finishedAt, failReason: action.reason } : null;
    case 'photo':
      return null;
  }
}

function applyEntry(job: DriverJob, entry: OutboxEntry, conflicts: Conflict[]): DriverJob {
  if (entry.state === 'refused') return job;
  const changes = getJobChanges(job, entry);
  if (!changes) return job;
  return {
    ...job,
    ...changes,
    syncState: isPending(entry) ? 'pending' : 'synced',
    conflictStatus: getConflictStatus(entry, conflicts),
  };
}

/** `entries` must be in sequence order. */
export function applyOutbox(
  serverJobs: DriverJob[],
  entries: OutboxEntry[],
  conflicts: Conflict[] = [],
): DriverJob[] {
  const entriesByJobId = groupBy(entries, 'jobId');
  return serverJobs.map((job) =>
    (entriesByJobId[job.id] ?? []).reduce((result, entry) => applyEntry(result, entry, conflicts), job),
  );
}

/** The entries that the server has answered and that no longer affect what the driver sees. */
export function findSettledEntries(serverJobs: DriverJob[], entries: OutboxEntry[]): OutboxEntry[] {
  return entries.filter((entry) => {
    if (entry.state !== 'sent' && entry.state !== 'conflictSeen') return false;
    const job = serverJobs.find(({ id }) => id === entry.jobId);
    return job === undefined || getJobChanges(job, entry) === null;
  });
}
