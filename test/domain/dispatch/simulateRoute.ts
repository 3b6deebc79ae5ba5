import sumBy from 'lodash/sumBy';

import type { Problem } from '@/functions/src/dispatch/planner/problem';

/** Follows one truck's route without using any of the planner's code. */
export function simulateRoute(problem: Problem, truckIndex: number, jobIndexes: readonly number[]) {
  const { points, setupMinutes, jobs } = problem;
  const { shift, capacity, startPoint = 0 } = problem.trucks[truckIndex];
  const getDistance = (from, to) =>
    Math.hypot(points[from][0] - points[to][0], points[from][1] - points[to][1]);

  let currentPoint = startPoint;
  let time = shift[0];
  let minutes = 0;
  const latenessByJob = new Map<number, number>();
  for (const jobIndex of jobIndexes) {
    const { point, window, serviceMinutes } = jobs[jobIndex];
    const legMinutes =
      getDistance(currentPoint, point) + (point === currentPoint || point === 0 ? 0 : setupMinutes);
    const startTime = Math.max(time + legMinutes, window[0]);
    time = startTime + serviceMinutes;
    latenessByJob.set(jobIndex, Math.max(0, startTime - window[1], time + getDistance(point, 0) - shift[1]));
    minutes += legMinutes;
    currentPoint = point;
  }
  const spareLitres = capacity.map(
    (litres, gradeIndex) => litres - sumBy(jobIndexes, (jobIndex) => jobs[jobIndex].load[gradeIndex]),
  );
  return { latenessByJob, spareLitres, minutes: minutes + getDistance(currentPoint, 0) };
}
