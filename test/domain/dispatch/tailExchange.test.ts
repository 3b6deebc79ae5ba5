import { Solution } from '@/functions/src/dispatch/planner/solution';
import { exchangeTails } from '@/functions/src/dispatch/planner/tailExchange';

const JOB = { point: 0, window: [0, 600], serviceMinutes: 10, load: [40] };
const TRUCK = { capacity: [100], shift: [0, 600] };

/** Two routes of two jobs each: [0, 1] and [2, 3]. */
function buildSolution({ firstTruck = {}, lastJob = {} } = {}) {
  const solution = new Solution({
    points: [[0, 0]],
    setupMinutes: 0,
    trucks: [{ ...TRUCK, ...firstTruck }, TRUCK],
    jobs: [JOB, JOB, JOB, { ...JOB, ...lastJob }],
  });
  solution.restoreSnapshot([solution.stops.slice(0, 2), solution.stops.slice(2)]);
  return solution;
}

function exchangeLastJobs(solution) {
  const [firstRoute, secondRoute] = solution.routes;
  exchangeTails(solution, { route: firstRoute, index: 1 }, { route: secondRoute, index: 1 });
  return solution.routes.flatMap((route) => route.stops.map((stop) => stop.jobIndex));
}

test('two routes swap the jobs after their cuts', () => {
  expect(exchangeLastJobs(buildSolution())).toEqual([0, 3, 2, 1]);
});

test.each([
  ['stock', { firstTruck: { capacity: [80] }, lastJob: { load: [41] } }],
  ['shift', { firstTruck: { shift: [0, 20] }, lastJob: { serviceMinutes: 11 } }],
])('a swap that exceeds a truck’s %s is undone', (_constraint, fields) => {
  expect(exchangeLastJobs(buildSolution(fields))).toEqual([0, 1, 2, 3]);
});

test('a swap that moves a pinned job is undone', () => {
  const solution = buildSolution();
  solution.stops[1].pinnedRoute = solution.routes[0];
  expect(exchangeLastJobs(solution)).toEqual([0, 1, 2, 3]);
});
