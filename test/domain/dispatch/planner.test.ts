import range from 'lodash/range';

import { planRoutes } from '@/functions/src/dispatch/planner/planRoutes';
import type { Job, Problem, Truck } from '@/functions/src/dispatch/planner/problem';

/** Point N is 10 × N minutes east of the depot. */
const POINTS = range(5).map((index) => [10 * index, 0]);

function buildJob(fields: Partial<Job> = {}): Job {
  return { point: 1, window: [0, 600], serviceMinutes: 5, load: [40], ...fields };
}

function buildTruck(fields: Partial<Truck> = {}): Truck {
  return { capacity: [1000], shift: [0, 1000], ...fields };
}

function planProblem(fields: Partial<Problem>, budget = { iterations: 300 }) {
  return planRoutes(
    { points: POINTS, setupMinutes: 0, trucks: [buildTruck()], jobs: [buildJob()], ...fields },
    budget,
    1,
  );
}

test('no jobs gives each truck an empty route', () => {
  expect(planProblem({ jobs: [], trucks: [buildTruck(), buildTruck()] })).toEqual({
    routes: [[], []],
    unplanned: [],
    totalMinutes: 0,
  });
});

test.each([
  ['there is no truck', 'noDriver', { trucks: [] }],
  ['every shift ends before the window', 'noDriver', { jobs: [buildJob({ window: [1100, 1200] })] }],
  ['no truck has enough of the grade', 'noStock', { trucks: [buildTruck({ capacity: [39] })] }],
  ['the window ends before a truck can arrive', 'noTime', { jobs: [buildJob({ window: [0, 9] })] }],
  ['the truck would return after its shift', 'noTime', { trucks: [buildTruck({ shift: [0, 24] })] }],
])('when %s, the reason is %s', (_condition, reason, fields) => {
  expect(planProblem(fields).unplanned).toEqual([{ jobIndex: 0, reason }]);
});

test('a job that exactly meets the window, the capacity and the shift is planned', () => {
  const plan = planProblem({
    jobs: [buildJob({ window: [0, 10] })],
    trucks: [buildTruck({ capacity: [40], shift: [0, 25] })],
  });
  expect(plan.routes).toEqual([[0]]);
});

test('two distant jobs are preferred to one near job that uses all the stock', () => {
  const jobs = [buildJob({ load: [80] }), buildJob({ point: 4 }), buildJob({ point: 4 })];
  const plan = planProblem({ jobs, trucks: [buildTruck({ capacity: [80], previousRoute: [0] })] });
  expect(plan.unplanned).toEqual([{ jobIndex: 0, reason: 'noStock' }]);
});

test('setup minutes are spent once for consecutive jobs at one point', () => {
  expect(planProblem({ setupMinutes: 4, jobs: [buildJob(), buildJob(), buildJob()] }).totalMinutes).toBe(24);
});

test('a job goes to the truck that starts near enough to meet its window', () => {
  const plan = planProblem({
    jobs: [buildJob({ point: 4, window: [0, 15] })],
    trucks: [buildTruck(), buildTruck({ startPoint: 3 })],
  });
  expect(plan.routes).toEqual([[], [0]]);
});

test('a late pinned job stays on its truck although another could be on time', () => {
  const trucks = [buildTruck({ pinnedJobs: [0] }), buildTruck({ startPoint: 3 })];
  expect(planProblem({ jobs: [buildJob({ point: 4, window: [0, 15] })], trucks }).routes).toEqual([[0], []]);
});

test('a truck with a late pinned job still takes later jobs', () => {
  const plan = planProblem({
    jobs: [buildJob({ window: [-60, -30] }), buildJob()],
    trucks: [buildTruck({ pinnedJobs: [0] })],
  });
  expect(plan.routes).toEqual([[0, 1]]);
});

test('the time saved by reordering late pinned jobs is not given to a new job', () => {
  const jobs = [4, 1, 3].map((point) => buildJob({ point, window: [0, 60] }));
  const newJob = buildJob({ point: 1, window: [0, 10], serviceMinutes: 40 });
  const plan = planProblem({ jobs: [...jobs, newJob], trucks: [buildTruck({ pinnedJobs: [0, 1, 2] })] });
  expect(plan.unplanned).toEqual([{ jobIndex: 3, reason: 'noTime' }]);
});

test('the search finds the shortest tour of an 8 × 8 grid', () => {
  const points = range(64).map((index) => [(index + 3) % 8, Math.floor(index / 8)]);
  const jobs = range(1, 64).map((point) => buildJob({ point, load: [1] }));
  expect(planProblem({ points, jobs }, { iterations: 0 }).totalMinutes).toBeGreaterThan(64);
  expect(planProblem({ points, jobs }, { iterations: 1000 }).totalMinutes).toBeCloseTo(64);
});

test('a time budget of zero still returns a complete plan', () => {
  expect(planProblem({}, { milliseconds: 0 }).routes).toEqual([[0]]);
});
