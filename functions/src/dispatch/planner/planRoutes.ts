import { startBudget, type ProgressMeter } from './budget';
import { insertStop } from './insertion';
import type { Budget, Plan, Problem, UnplannedReason } from './problem';
import { createRandom, type Random } from './random';
import { isOnTime, Route, type Stop } from './route';
import { improveSolution } from './search';
import { getItem, Solution } from './solution';

const ITERATIONS_PER_PINNED_STOP = 20;

/**
 * Plans as many jobs as possible, then minimises travel and setup minutes. Every job but a pinned one meets its
 * window, its truck's capacity and its truck's shift.
 */
export function planRoutes(problem: Problem, budget: Budget, seed: number): Plan {
  const getProgress = startBudget(budget);
  const random = createRandom(seed);
  const solution = new Solution(problem);

  insertPinnedStops(solution, problem);
  minimisePinnedLateness(solution, getProgress, random);
  restorePreviousRoutes(solution, problem);
  insertUnplannedStops(solution);
  improveSolution(solution, getSearchableStops(solution, problem), getProgress, random);
  insertUnplannedStops(solution);

  return {
    routes: solution.routes.map((route) => route.stops.map((stop) => stop.jobIndex)),
    unplanned: solution
      .getUnplannedStops()
      .map((stop) => ({ jobIndex: stop.jobIndex, reason: getUnplannedReason(solution, stop) })),
    totalMinutes: solution.getTotalMinutes(),
  };
}

function insertPinnedStops(solution: Solution, problem: Problem): void {
  problem.trucks.forEach(({ pinnedJobs = [] }, truckIndex) => {
    const route = getItem(solution.routes, truckIndex);
    const stops = pinnedJobs.map((jobIndex) => getItem(solution.stops, jobIndex));
    for (const stop of stops) stop.pinnedRoute = route;
    route.splice(0, 0, stops);
    route.acceptCurrentLateness();
  });
}

/** Reorders late routes before other jobs join them, so that the minutes saved go to the pinned jobs. */
function minimisePinnedLateness(solution: Solution, getProgress: ProgressMeter, random: Random): void {
  const lateRoutes = solution.routes.filter((route) => route.stops.some((stop) => stop.allowedLateness > 0));
  const stops = lateRoutes.flatMap((route) => route.stops);
  const iterations = ITERATIONS_PER_PINNED_STOP * stops.length;
  improveSolution(solution, stops, (count) => Math.max(count / iterations, getProgress(0)), random);
  for (const route of lateRoutes) route.acceptCurrentLateness();
}

/** Puts each stop of a truck's previous route after its predecessor, if that is still feasible. */
function restorePreviousRoutes(solution: Solution, problem: Problem): void {
  problem.trucks.forEach(({ previousRoute = [] }, truckIndex) => {
    const route = getItem(solution.routes, truckIndex);
    let index = 0;
    for (const jobIndex of previousRoute) {
      const stop = getItem(solution.stops, jobIndex);
      if (!stop.route && route.hasStockFor(stop)) {
        route.splice(index, 0, [stop]);
        if (!isOnTime(stop)) route.splice(index, 1, []);
      }
      index = Math.max(index, route.stops.indexOf(stop) + 1);
    }
  });
}

/** Inserts the farthest stops first: nearer ones then fit on the way, which a large day needs. */
function insertUnplannedStops(solution: Solution): void {
  const stops = solution
    .getUnplannedStops()
    .sort((left, right) => right.site.depotMinutes - left.site.depotMinutes);
  for (const stop of stops) insertStop(solution, stop, solution.routes);
}

/** Leaves out the stops that not even an empty truck can serve, so that the search wastes no time on them. */
function getSearchableStops(solution: Solution, problem: Problem): Stop[] {
  const emptyRoutes = solution.routes.map(
    (route, index) => new Route(getItem(problem.trucks, index), route.origin),
  );
  return solution.stops.filter(
    (stop) =>
      stop.route || emptyRoutes.some((route) => route.hasStockFor(stop) && route.canReachDirectly(stop)),
  );
}

function getUnplannedReason(solution: Solution, stop: Stop): UnplannedReason {
  const routesOnShift = solution.routes.filter((route) => route.shiftEnd > stop.windowStart);
  if (routesOnShift.length === 0) return 'noDriver';
  return routesOnShift.some((route) => route.hasStockFor(stop)) ? 'noTime' : 'noStock';
}
