import type { Route } from './route';
import type { Solution } from './solution';

/** A position between two stops of a route. */
export interface Cut {
  route: Route;
  index: number;
}

function swapTails(solution: Solution, first: Cut, second: Cut): void {
  const secondTail = second.route.stops.slice(second.index);
  const firstTail = solution.splice(first.route, first.index, Infinity, secondTail);
  solution.splice(second.route, second.index, Infinity, firstTail);
}

/** The 2-opt* move: two routes swap the stops after their cuts, unless that breaks a constraint. */
export function exchangeTails(solution: Solution, first: Cut, second: Cut): void {
  swapTails(solution, first, second);
  if (!first.route.isFeasible() || !second.route.isFeasible()) swapTails(solution, first, second);
}
