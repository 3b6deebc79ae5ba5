import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

import { planRoutes } from '@/functions/src/dispatch/planner/planRoutes';
import type { Plan, Problem } from '@/functions/src/dispatch/planner/problem';

import { simulateRoute } from './simulateRoute';

const TOLERANCE = 1e-6;
const POINT_COUNT = 6;
const GRADE_COUNT = 3;

function createRangeArbitrary(maxStart: number, maxLength: number) {
  return fc
    .tuple(fc.integer({ min: -30, max: maxStart }), fc.nat(maxLength))
    .map(([start, length]) => [start, start + length]);
}

function createLitresArbitrary(litres: fc.Arbitrary<number>) {
  return fc.array(litres, { minLength: GRADE_COUNT, maxLength: GRADE_COUNT });
}

const truckArbitrary = fc.record({
  capacity: createLitresArbitrary(fc.nat(3000).map((tenths) => tenths / 10)),
  shift: createRangeArbitrary(60, 500),
  startPoint: fc.nat(POINT_COUNT - 1),
});
const jobArbitrary = fc.record({
  point: fc.nat(POINT_COUNT - 1),
  window: createRangeArbitrary(240, 120),
  serviceMinutes: fc.nat(15),
  load: createLitresArbitrary(fc.oneof(fc.constant(0), fc.nat(70))),
  role: fc.constantFrom('new', 'new', 'tentative', 'pinned'),
  truckIndex: fc.nat(3),
});
const problemArbitrary = fc
  .record({
    points: fc.array(fc.tuple(fc.nat(30), fc.nat(30)), { minLength: POINT_COUNT, maxLength: POINT_COUNT }),
    setupMinutes: fc.nat(8),
    trucks: fc.array(truckArbitrary, { maxLength: 4 }),
    jobs: fc.array(jobArbitrary, { maxLength: 25, size: 'max' }),
  })
  .map((problem) => {
    const listJobIndexes = (roles, truckIndex) =>
      problem.jobs.flatMap((job, jobIndex) =>
        roles.includes(job.role) && job.truckIndex === truckIndex ? [jobIndex] : [],
      );
    const trucks = problem.trucks.map((truck, truckIndex) => ({
      ...truck,
      pinnedJobs: listJobIndexes(['pinned'], truckIndex),
      previousRoute: listJobIndexes(['pinned', 'tentative'], truckIndex),
    }));
    return { ...problem, trucks };
  });

function assertForAllPlans(assertPlan: (problem: Problem, plan: Plan) => void) {
  const property = fc.property(problemArbitrary, fc.integer(), (problem, seed) => {
    assertPlan(problem, planRoutes(problem, { iterations: 60 }, seed));
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
}

function listPlannedJobs(problem: Problem, plan: Plan) {
  return plan.routes.flatMap((route, truckIndex) => {
    const { latenessByJob, spareLitres } = simulateRoute(problem, truckIndex, route);
    return route.map((jobIndex) => ({
      jobIndex,
      truckIndex,
      isPinned: problem.trucks[truckIndex].pinnedJobs.includes(jobIndex),
      lateness: latenessByJob.get(jobIndex),
      isOverCapacity: problem.jobs[jobIndex].load.some(
        (litres, gradeIndex) => litres > 0 && spareLitres[gradeIndex] < -TOLERANCE,
      ),
    }));
  });
}

test('each job is planned once or reported as unplanned', () => {
  assertForAllPlans((problem, plan) => {
    const jobIndexes = [...plan.routes.flat(), ...plan.unplanned.map(({ jobIndex }) => jobIndex)];
    expect(sortBy(jobIndexes)).toEqual(range(problem.jobs.length));
  });
});

test('an unpinned job meets its window and leaves time to reach the depot within the shift', () => {
  assertForAllPlans((problem, plan) => {
    expect(listPlannedJobs(problem, plan).filter((job) => !job.isPinned && job.lateness > TOLERANCE)).toEqual(
      [],
    );
  });
});

test('an unpinned job never uses a grade that its truck runs out of', () => {
  assertForAllPlans((problem, plan) => {
    expect(listPlannedJobs(problem, plan).filter((job) => !job.isPinned && job.isOverCapacity)).toEqual([]);
  });
});

test('a pinned job stays on its truck', () => {
  assertForAllPlans((problem, plan) => {
    expect(plan.routes).toEqual(problem.trucks.map(({ pinnedJobs }) => expect.arrayContaining(pinnedJobs)));
  });
});

test('a pinned job is never later than in the order given', () => {
  assertForAllPlans((problem, plan) => {
    for (const { jobIndex, truckIndex, lateness } of listPlannedJobs(problem, plan).filter(
      (job) => job.isPinned,
    )) {
      const { latenessByJob } = simulateRoute(problem, truckIndex, problem.trucks[truckIndex].pinnedJobs);
      expect(lateness).toBeLessThanOrEqual(latenessByJob.get(jobIndex) + TOLERANCE);
    }
  });
});

test('totalMinutes is the travel and setup time of the routes', () => {
  assertForAllPlans((problem, plan) => {
    const expectedMinutes = sum(
      plan.routes.map((route, truckIndex) => simulateRoute(problem, truckIndex, route).minutes),
    );
    expect(plan.totalMinutes).toBeCloseTo(expectedMinutes, 6);
  });
});

test('replanning an unchanged problem from its routes keeps every planned job', () => {
  const property = fc.property(problemArbitrary, (problem) => {
    const trucks = problem.trucks.map((truck) => ({ ...truck, pinnedJobs: [] }));
    const { routes } = planRoutes({ ...problem, trucks }, { iterations: 60 }, 1);
    const warmTrucks = trucks.map((truck, truckIndex) => ({ ...truck, previousRoute: routes[truckIndex] }));

    const newPlan = planRoutes({ ...problem, trucks: warmTrucks }, { iterations: 0 }, 1);

    expect(newPlan.routes).toEqual(routes.map((route) => expect.arrayContaining(route)));
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});

test('the same seed and iteration budget give the same plan', () => {
  const property = fc.property(problemArbitrary, (problem) => {
    expect(planRoutes(problem, { iterations: 60 }, 7)).toEqual(planRoutes(problem, { iterations: 60 }, 7));
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});
