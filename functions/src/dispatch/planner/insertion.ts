import type { Random } from './random';
import type { Route, Stop } from './route';
import type { Solution } from './solution';

/** Skipping the best position now and then lets the search reach plans that greedy insertion cannot. */
const SKIP_PROBABILITY = 0.01;

interface Insertion {
  route: Route | null;
  index: number;
  addedMinutes: number;
}

/**
 * Inserts `stop` at its cheapest feasible position in `routes`, and returns false if it has none. With `random`,
 * a few positions are skipped.
 */
export function insertStop(
  solution: Solution,
  stop: Stop,
  routes: readonly Route[],
  random?: Random,
): boolean {
  const best: Insertion = { route: null, index: 0, addedMinutes: Infinity };
  // A random first route spreads ties, which are common among jobs in one car park.
  const offset = random ? Math.floor(random() * routes.length) : 0;
  // Empty routes with the same origin and shift offer the same position, so one stands for all.
  let emptyRoute: Route | undefined;
  for (let count = 0; count < routes.length && best.addedMinutes > 0; count++) {
    const route = routes[(offset + count) % routes.length]!;
    const isEmpty = route.stops.length === 0;
    if ((isEmpty && emptyRoute?.hasSameOriginAndShift(route)) || !route.hasStockFor(stop)) continue;
    if (isEmpty) emptyRoute = route;
    improveInsertion(best, route, stop, random);
  }
  if (best.route) solution.splice(best.route, best.index, 0, [stop]);
  return best.route !== null;
}

/** Overwrites `best` if `route` has a cheaper feasible position for `stop`. */
function improveInsertion(best: Insertion, route: Route, stop: Stop, random?: Random): void {
  const { stops } = route;
  const { site, windowStart, serviceMinutes } = stop;
  const deadline = route.getDeadline(stop) + stop.allowedLateness;
  const firstIndex = findFirstCandidateIndex(stops, stop);
  const previous = firstIndex > 0 ? stops[firstIndex - 1] : undefined;
  let previousSite = previous ? previous.site : route.origin;
  let departureTime = previous ? previous.departureTime : route.shiftStart;

  for (let index = firstIndex; ; index++) {
    const inboundMinutes = previousSite.getLegMinutes(site);
    const startTime = Math.max(departureTime + inboundMinutes, windowStart);
    if (startTime > deadline) return;

    const next = index < stops.length ? stops[index] : undefined;
    const outboundMinutes = next ? site.getLegMinutes(next.site) : site.depotMinutes;
    const addedMinutes =
      inboundMinutes + outboundMinutes - (next ? next.legMinutes : previousSite.depotMinutes);
    if (
      addedMinutes < best.addedMinutes &&
      (!next || startTime + serviceMinutes + outboundMinutes <= next.latestStartTime) &&
      (!random || random() >= SKIP_PROBABILITY)
    ) {
      best.route = route;
      best.index = index;
      best.addedMinutes = addedMinutes;
    }

    if (!next) return;
    previousSite = next.site;
    departureTime = next.departureTime;
  }
}

/** Binary search for the first of `stops` that can still start after `stop` is served. */
function findFirstCandidateIndex(stops: readonly Stop[], stop: Stop): number {
  const earliestDepartureTime = stop.windowStart + stop.serviceMinutes;
  let low = 0;
  let high = stops.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (stops[middle]!.latestStartTime < earliestDepartureTime) low = middle + 1;
    else high = middle;
  }
  return low;
}
