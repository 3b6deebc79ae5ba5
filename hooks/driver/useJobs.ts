import unionBy from 'lodash/unionBy';
import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { applyOutbox, toDriverJob, type DriverJob } from '@/domain/jobs/driverJob';
import { mergeServerJobs } from '@/domain/jobs/jobLog';
import { getFinishDate, listWorkDays, type WorkDay } from '@/domain/jobs/totals';
import type { Job } from '@/domain/model/job';
import { useLiveDocument, useLiveList, usePagedLiveList, type PagedList } from '@/hooks/useLiveQuery';
import { useSession } from '@/hooks/useSession';
import type { ListQuery } from '@/lib/backend/types';
import { useClockOffsetMs } from '@/store/clockOffset';

import { useConflicts } from './useConflicts';
import { useDriverStores } from './useDriverStores';
import { useOutboxContents } from './useOutbox';

/** About two days of work, so that today's totals and the stock on board need no second page. */
const FINISHED_PAGE_SIZE = 80;

export interface JobsQuery {
  /** Open, recently finished and withdrawn jobs, with the outbox applied. */
  data: DriverJob[] | undefined;
  /** The same jobs without the outbox. */
  serverJobs: DriverJob[] | undefined;
  error: Error | null;
  refetch: () => void;
}

interface JobQuery extends Pick<JobsQuery, 'error' | 'refetch'> {
  data: DriverJob | null | undefined;
}

interface WorkDaysQuery extends Omit<PagedList<Job>, 'data'> {
  data: WorkDay[] | undefined;
}

export const JobsContext = createContext<JobsQuery | null>(null);

// Neither query contains a date, so the saved results stay valid past midnight and with a wrong device clock.
function getOpenJobsQuery(driverId: string): ListQuery<'jobs'> {
  return {
    collection: 'jobs',
    where: [
      ['driverId', '==', driverId],
      ['status', 'in', ['assigned', 'en_route', 'arrived']],
    ],
  };
}

function getFinishedJobsQuery(driverId: string): ListQuery<'jobs'> {
  return {
    collection: 'jobs',
    where: [
      ['driverId', '==', driverId],
      ['finishedAt', '>', 0],
    ],
    orderBy: [['finishedAt', 'desc']],
  };
}

/** The value for JobsContext. */
export function useJobsState(): JobsQuery {
  const { userId } = useSession();
  const open = useLiveList(getOpenJobsQuery(userId));
  const finished = useLiveList({ ...getFinishedJobsQuery(userId), limit: FINISHED_PAGE_SIZE });
  const log = useStore(useDriverStores().jobLog);
  const conflicts = useConflicts();
  const offsetMs = useClockOffsetMs();
  // For display only, so that an unsent fill counts towards the right day. The outbox sends the device's time.
  const entries = useOutboxContents().entries.map((entry) => ({
    ...entry,
    occurredAt: entry.occurredAt + offsetMs,
  }));
  const serverJobs = useMemo(
    () => open.data && finished.data && mergeServerJobs(open.data, finished.data, log),
    [open.data, finished.data, log],
  );

  return {
    data: serverJobs && applyOutbox(serverJobs, entries, conflicts),
    serverJobs,
    error: open.error ?? finished.error,
    refetch: () => void Promise.all([open.refetch(), finished.refetch()]),
  };
}

export function useJobs(): JobsQuery {
  const jobs = useContext(JobsContext);
  if (!jobs) throw new Error('useJobs was called outside JobsContext');
  return jobs;
}

/** `data` is null if the job is not the driver's. */
export function useJob(jobId: string): JobQuery {
  const jobs = useJobs();
  const recentJob = jobs.data?.find(({ id }) => id === jobId);
  const olderJob = useLiveDocument('jobs', jobs.data && !recentJob ? jobId : null, {
    persist: false,
    treatDeniedAsMissing: true,
  });
  if (!jobs.data || recentJob) return { ...jobs, data: recentJob };
  return {
    data: olderJob.data && toDriverJob(olderJob.data),
    error: olderJob.error,
    refetch: olderJob.refetch,
  };
}

/** Newest first. A day that is only partly loaded is left out, because its totals would be wrong. */
export function useWorkDays(): WorkDaysQuery {
  const recentJobs = useJobs().data;
  const pages = usePagedLiveList(getFinishedJobsQuery(useSession().userId), FINISHED_PAGE_SIZE);
  if (!recentJobs || !pages.data) return { ...pages, data: undefined };

  const pagedJobs = pages.data.map(toDriverJob);
  const oldestJob = pagedJobs.at(-1);
  const days = listWorkDays(unionBy(recentJobs, pagedJobs, 'id'));
  if (!pages.hasMore || !oldestJob) return { ...pages, data: days };
  return { ...pages, data: days.filter(({ date }) => date > getFinishDate(oldestJob)) };
}
