import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { Shift } from '../model/dispatch';
import { mapGrades, type ByGrade } from '../model/fuel';
import { toCentilitres } from '../money';
import { getEstimatedLitres } from '../orders/amounts';
import { toLocalDate } from '../time';
import { isOpenJob, type DriverJob } from './driverJob';
import { isDue } from './stops';

export interface WorkDay {
  /** YYYY-MM-DD. */
  date: string;
  utcOffsetMinutes: number;
  /** Newest first. */
  jobs: DriverJob[];
  fillCount: number;
  litres: ByGrade<number>;
}

export interface DayProgress {
  doneCount: number;
  jobCount: number;
  /** The estimate for the jobs that are still open. */
  litresToLoad: ByGrade<number>;
}

function sumLitresByGrade(jobs: DriverJob[], getLitres: (job: DriverJob) => number): ByGrade<number> {
  const jobsByGrade = groupBy(jobs, (job) => job.car.fuelGrade);
  return mapGrades((grade) => sumBy(jobsByGrade[grade], (job) => toCentilitres(getLitres(job))) / 100);
}

function sumDeliveredLitres(jobs: DriverJob[]): ByGrade<number> {
  return sumLitresByGrade(jobs, (job) => job.deliveredLitres ?? 0);
}

/** A withdrawn job has no `finishedAt`. */
function getFinishTime(job: DriverJob): number {
  return job.finishedAt ?? job.assignedAt;
}

export function getFinishDate(job: DriverJob): string {
  return toLocalDate(getFinishTime(job), job.utcOffsetMinutes);
}

/** Counts overdue jobs, and leaves out cancelled and withdrawn ones. */
export function calculateDayProgress(jobs: DriverJob[], now: number): DayProgress {
  const remainingJobs = jobs.filter((job) => isOpenJob(job) && isDue(job, now));
  const doneJobs = jobs.filter(
    (job) =>
      (job.status === 'delivered' || job.status === 'failed') &&
      getFinishDate(job) >= toLocalDate(now, job.utcOffsetMinutes),
  );
  return {
    doneCount: doneJobs.length,
    jobCount: doneJobs.length + remainingJobs.length,
    litresToLoad: sumLitresByGrade(remainingJobs, getEstimatedLitres),
  };
}

/** Newest first. */
export function listWorkDays(jobs: DriverJob[]): WorkDay[] {
  const finishedJobs = orderBy(
    jobs.filter((job) => !isOpenJob(job)),
    getFinishTime,
    'desc',
  );
  return uniqBy(finishedJobs, getFinishDate).map((newestJob) => {
    const date = getFinishDate(newestJob);
    const dayJobs = finishedJobs.filter((job) => getFinishDate(job) === date);
    return {
      date,
      utcOffsetMinutes: newestJob.utcOffsetMinutes,
      jobs: dayJobs,
      fillCount: dayJobs.filter((job) => job.status === 'delivered').length,
      litres: sumDeliveredLitres(dayJobs),
    };
  });
}

/** An unsent delivery always counts, as its time comes from the device clock and `loadedAt` from the server's. */
export function calculateLitresOnBoard(shift: Shift, jobs: DriverJob[]): ByGrade<number> {
  const deliveredLitres = sumDeliveredLitres(
    jobs.filter((job) => job.syncState === 'pending' || getFinishTime(job) >= shift.loadedAt),
  );
  return mapGrades((grade) => Math.max(0, shift.loadedLitres[grade] - deliveredLitres[grade]));
}
