import type { DriverJob } from '@/domain/jobs/driverJob';
import { findNextJob } from '@/domain/jobs/stops';
import { useJobs } from '@/hooks/driver/useJobs';
import { getServerTime } from '@/store/clockOffset';

import { useDriverNavigation } from '../routes';

/** Returns a function that leaves `job` for the next one, or for the list if none is due. */
export function useOpenNextJob(job: DriverJob): () => void {
  const navigation = useDriverNavigation();
  const jobs = useJobs().data ?? [];

  return function openNextJob(): void {
    const nextJob = findNextJob(jobs, job, getServerTime());
    const currentCarParkId = job.status === 'arrived' ? job.carParkId : undefined;
    if (nextJob) navigation.popTo('Job', { jobId: nextJob.id, currentCarParkId });
    else navigation.popTo('Tabs', { screen: 'Jobs' });
  };
}
