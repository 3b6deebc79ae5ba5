import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Conflict, Job } from '../model/job';
import type { FailureType } from '../model/order';

export interface PumpReading {
  deliveredLitres: number;
  meterReading: number;
}

export type JobAction =
  | { type: 'start' }
  | { type: 'arrive' }
  | ({ type: 'complete'; photoFileName: string | null } & PumpReading)
  | { type: 'fail'; failureType: FailureType; reason: string }
  | { type: 'cancel'; reason: string };

/** Queued after its completion, so that a slow upload never delays the charge. */
export interface PhotoUpload {
  type: 'photo';
  completionId: string;
  fileName: string;
}

export interface ActionRequest {
  job: Pick<Job, 'id' | 'car' | 'assignedAt' | 'utcOffsetMinutes'>;
  action: JobAction;
}

/**
 * `sent`: applied by the server, and kept until the job listeners reflect it.
 * `conflict`: a completion that the server stored without applying. `conflictSeen` once the driver has read why.
 */
export const OUTBOX_STATES = ['pending', 'sent', 'refused', 'conflict', 'conflictSeen'] as const;

/** Outlives sign-out, so it holds no gate codes or contact details. */
export interface OutboxEntry {
  /** Sent as `actionId`, the server's idempotency key. */
  id: string;
  /** Orders the entries. `occurredAt` cannot, because the device clock may move backwards. */
  sequence: number;
  occurredAt: number;
  jobId: string;
  /** Identifies the assignment, as a job can be withdrawn and later assigned to the same driver again. */
  assignedAt: number;
  plate: string;
  utcOffsetMinutes: number;
  action: JobAction | PhotoUpload;
  state: (typeof OUTBOX_STATES)[number];
  /** The reason for a refusal or a conflict, in words for the driver. */
  message: string | null;
}

/** The refusals and unread conflicts of one job. */
export interface OutboxProblem {
  /** The entry whose reason is shown: the completion if there is one, else the earliest. */
  mainEntry: OutboxEntry;
  entries: OutboxEntry[];
}

export function isPending(entry: OutboxEntry): boolean {
  return entry.state === 'pending';
}

export function isPhotoUpload(entry: OutboxEntry): boolean {
  return entry.action.type === 'photo';
}

export function isConflict(entry: OutboxEntry): boolean {
  return entry.state === 'conflict' || entry.state === 'conflictSeen';
}

/** Null unless `entry` is a conflict. One that is not among `conflicts` yet counts as open. */
export function getConflictStatus(entry: OutboxEntry, conflicts: Conflict[]): Conflict['status'] | null {
  if (!isConflict(entry)) return null;
  return conflicts.find(({ actionId }) => actionId === entry.id)?.status ?? 'open';
}

function needsAttention(entry: OutboxEntry): boolean {
  return entry.state === 'refused' || entry.state === 'conflict';
}

/** Problems with a completion come first, because they involve money. */
export function listOutboxProblems(entries: OutboxEntry[]): OutboxProblem[] {
  const problemEntries = entries.filter(needsAttention);
  const completionsFirst = sortBy(problemEntries, ({ action }) => action.type !== 'complete');
  return uniqBy(completionsFirst, 'jobId').map((mainEntry) => ({
    mainEntry,
    entries: problemEntries.filter(({ jobId }) => jobId === mainEntry.jobId),
  }));
}
