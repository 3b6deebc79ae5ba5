import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { DriverJob } from '@/domain/jobs/driverJob';
import { filterCurrentNotices, findNewNotices, updateJobLog, type JobNotice } from '@/domain/jobs/jobLog';

import { useDriverStores } from './useDriverStores';
import { useJobs } from './useJobs';

interface JobNotices {
  notices: JobNotice[];
  dismissNotices: () => void;
}

/** Records each change to `serverJobs` in the job log, and passes the resulting notices to `onNotices`. */
export function useJobLogSync(
  serverJobs: DriverJob[] | undefined,
  onNotices: (notices: JobNotice[]) => void,
): void {
  const { jobLog, outbox } = useDriverStores();
  const handleNotices = useEffectEvent(onNotices);

  useEffect(() => {
    if (!serverJobs) return;
    const log = jobLog.getState();
    const newNotices = findNewNotices(log, serverJobs, outbox.store.getState().entries);
    const nextLog = updateJobLog(log, serverJobs, newNotices);
    // `serverJobs` is derived from the log, so an unconditional write would run this effect again.
    if (!isEqual(nextLog, log)) jobLog.setState(nextLog);
    if (newNotices.length > 0) handleNotices(newNotices);
  }, [serverJobs, jobLog, outbox]);
}

export function useJobNotices(): JobNotices {
  const { jobLog } = useDriverStores();
  const notices = useStore(jobLog, (log) => log.notices);
  return {
    notices: filterCurrentNotices(notices, useJobs().data ?? []),
    dismissNotices: () => jobLog.setState({ notices: [] }),
  };
}
