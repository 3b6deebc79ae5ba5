import uniqBy from 'lodash/uniqBy';

import { formatCount, formatSpot } from '../format';
import type { Job } from '../model/job';
import { isOpenJob, toDriverJob, toWithdrawnJob, type DriverJob } from './driverJob';
import type { OutboxEntry } from './outboxEntry';

/** More than a full day's jobs, since a whole route can be reassigned at once. */
const MAX_WITHDRAWN_JOB_COUNT = 60;

export interface JobNotice {
  jobId: string;
  /** `removed` covers both a cancellation and a reassignment. */
  type: 'new' | 'changed' | 'removed';
  message: string;
}

/** What the phone last saw of the driver's jobs. A reassigned job is unreadable, so this is its only copy. */
export interface JobLog {
  /** Null until the first job list has arrived. */
  openJobs: Job[] | null;
  withdrawnJobs: Job[];
  /** Not yet dismissed by the driver. At most one per job. */
  notices: JobNotice[];
}

export const EMPTY_JOB_LOG: JobLog = { openJobs: null, withdrawnJobs: [], notices: [] };

/** Joins the results of the two job listeners. A logged job that is in neither has been withdrawn. */
export function mergeServerJobs(openJobs: Job[], finishedJobs: Job[], log: JobLog): DriverJob[] {
  const listedJobs = [...finishedJobs, ...openJobs].map(toDriverJob);
  const loggedJobs = [...(log.openJobs ?? []), ...log.withdrawnJobs].map(toWithdrawnJob);
  return uniqBy([...listedJobs, ...loggedJobs], 'id');
}

function describeChange(previous: Job | undefined, job: DriverJob): Omit<JobNotice, 'jobId'> | null {
  const { plate } = job.car;
  if (!previous) {
    const message = `New job: ${plate} at ${job.carPark.name}, ${job.windowLabel}.`;
    return isOpenJob(job) ? { type: 'new', message } : null;
  }
  if (job.status === 'cancelled') {
    return { type: 'removed', message: `${plate} was taken off your list. Don’t fill it.` };
  }
  if (!isOpenJob(job)) return null;
  if (formatSpot(job) !== formatSpot(previous)) {
    return { type: 'changed', message: `${plate} has moved to ${formatSpot(job) || 'another bay'}.` };
  }
  const hasNewNotes = job.notes !== previous.notes || job.driverNotes !== previous.driverNotes;
  return hasNewNotes ? { type: 'changed', message: `${plate} has new notes.` } : null;
}

/** The changes from `log` to `serverJobs`, except to jobs that the driver has finished in `entries`. */
export function findNewNotices(log: JobLog, serverJobs: DriverJob[], entries: OutboxEntry[]): JobNotice[] {
  const { openJobs } = log;
  if (openJobs === null) return [];
  const finishedJobIds = entries
    .filter(({ action }) => ['complete', 'fail', 'cancel'].includes(action.type))
    .map((entry) => entry.jobId);

  return serverJobs.flatMap((job) => {
    const previous = openJobs.find(({ id }) => id === job.id);
    const change = finishedJobIds.includes(job.id) ? null : describeChange(previous, job);
    return change ? [{ jobId: job.id, ...change }] : [];
  });
}

export function updateJobLog(log: JobLog, serverJobs: DriverJob[], newNotices: JobNotice[]): JobLog {
  return {
    openJobs: serverJobs.filter(isOpenJob),
    withdrawnJobs: serverJobs.filter((job) => job.isWithdrawn).slice(0, MAX_WITHDRAWN_JOB_COUNT),
    notices: filterCurrentNotices(uniqBy([...newNotices, ...log.notices], 'jobId'), serverJobs),
  };
}

/** A new or changed job is of interest while it is open, and a removed one until litres are recorded for it. */
export function filterCurrentNotices(notices: JobNotice[], jobs: DriverJob[]): JobNotice[] {
  return notices.filter(({ jobId, type }) => {
    const job = jobs.find(({ id }) => id === jobId);
    if (!job) return false;
    return type === 'removed' ? job.status === 'cancelled' : isOpenJob(job);
  });
}

/** One line per notice, except that several new jobs share a line. */
export function summarizeNotices(notices: JobNotice[]): string[] {
  const newJobCount = notices.filter(({ type }) => type === 'new').length;
  if (newJobCount <= 1) return notices.map(({ message }) => message);
  const otherMessages = notices.filter(({ type }) => type !== 'new').map(({ message }) => message);
  return [...otherMessages, `${formatCount(newJobCount, 'new job')}.`];
}
