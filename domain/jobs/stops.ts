import groupBy from 'lodash/groupBy';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { getStopKey, sortBySpot } from '../dispatch/stopOrder';
import type { CarParkSummary } from '../model/carPark';
import type { DeliveryWindow } from '../model/serviceArea';
import { toLocalDate } from '../time';
import { isOpenJob, type DriverJob } from './driverJob';

/** The open jobs of one window in one car park. */
export interface Stop {
  key: string;
  window: DeliveryWindow;
  carPark: CarParkSummary;
  /** Null if the planner has not ordered any of the jobs. */
  routeIndex: number | null;
  /** The driver is on the way or has arrived. */
  isStarted: boolean;
  /** By level, then bay. */
  jobs: DriverJob[];
}

/** The open jobs in the same window and car park as `job`. */
export function listStopJobs(jobs: DriverJob[], job: DriverJob): DriverJob[] {
  return sortBySpot(jobs.filter((other) => isOpenJob(other) && getStopKey(other) === getStopKey(job)));
}

function groupIntoStops(jobs: DriverJob[]): Stop[] {
  return uniqBy(jobs.filter(isOpenJob), getStopKey).map((job) => {
    const stopJobs = listStopJobs(jobs, job);
    const routeIndex = min(stopJobs.map((stopJob) => stopJob.routeIndex)) ?? null;
    const isStarted = stopJobs.some(({ status }) => status !== 'assigned');
    return { key: getStopKey(job), window: job, carPark: job.carPark, routeIndex, isStarted, jobs: stopJobs };
  });
}

/** Started stops first. Then in route order if every stop is planned, and otherwise by window and car park. */
function sortStops(stops: Stop[]): Stop[] {
  const isPlanned = stops.every((stop) => stop.routeIndex !== null);
  const sortKeys = isPlanned ? ['routeIndex'] : ['window.windowStart', 'routeIndex', 'carPark.name'];
  return sortBy(stops, [(stop) => !stop.isStarted, ...sortKeys]);
}

/** Each day is sorted on its own, because tomorrow's jobs are not planned yet. */
export function listStops(jobs: DriverJob[]): Stop[] {
  const stops = sortBy(groupIntoStops(jobs), 'window.serviceDate');
  return Object.values(groupBy(stops, 'window.serviceDate')).flatMap(sortStops);
}

/** True for today's windows and for earlier ones. */
export function isDue(window: DeliveryWindow, now: number): boolean {
  return window.serviceDate <= toLocalDate(now, window.utcOffsetMinutes);
}

/** The rest of the stop comes first, then the route. Never a job of a later day than `finishedJob` and `now`. */
export function findNextJob(jobs: DriverJob[], finishedJob: DriverJob, now: number): DriverJob | undefined {
  const candidates = jobs.filter(
    (job) => job.id !== finishedJob.id && (isDue(job, now) || job.serviceDate <= finishedJob.serviceDate),
  );
  return listStopJobs(candidates, finishedJob)[0] ?? listStops(candidates)[0]?.jobs[0];
}
