import uniqBy from 'lodash/uniqBy';

import type { DriverJob } from './driverJob';
import type { ActionRequest } from './outboxEntry';
import { listStopJobs } from './stops';

export interface NextStep {
  type: 'start' | 'arrive' | 'complete';
  /** What to record: for `start` and `arrive`, on every job of the stop that has yet to take the step. */
  requests: ActionRequest[];
  /** The number of jobs in `requests`. */
  jobCount: number;
}

function createStartRequests(job: DriverJob): ActionRequest[] {
  return job.status === 'assigned' ? [{ job, action: { type: 'start' } }] : [];
}

/** The actions that bring `job` to `arrived`. None if it has arrived or is finished. */
export function createArrivalRequests(job: DriverJob): ActionRequest[] {
  if (job.status !== 'assigned' && job.status !== 'en_route') return [];
  return [...createStartRequests(job), { job, action: { type: 'arrive' } }];
}

function createStep(type: NextStep['type'], requests: ActionRequest[]): NextStep {
  return { type, requests, jobCount: uniqBy(requests, 'job.id').length };
}

/** With `isOnSite` the driver is already in the car park, so Start and Arrived are recorded implicitly. */
export function getNextStep(jobs: DriverJob[], job: DriverJob, isOnSite: boolean): NextStep {
  if (isOnSite || job.status === 'arrived') return createStep('complete', createArrivalRequests(job));
  const stopJobs = listStopJobs(jobs, job);
  if (job.status === 'assigned') return createStep('start', stopJobs.flatMap(createStartRequests));
  return createStep('arrive', stopJobs.flatMap(createArrivalRequests));
}
