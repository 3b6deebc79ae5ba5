import { insertStop } from './insertion';
import { sampleItem, type Random } from './random';
import type { Stop } from './route';
import { isBetterScore, type Score, type Solution } from './solution';

/** Greedy insertion alone rarely starts an idle truck, as its first stop pays for the whole round trip. */
const RANDOM_ROUTE_PROBABILITY = 0.05;

type SortKey = (stop: Stop, random: Random) => number;

const WEIGHTED_SORT_KEYS: readonly { weight: number; getKey: SortKey }[] = [
  { weight: 4, getKey: (_stop, random) => random() },
  { weight: 3, getKey: (stop) => -stop.totalLitres },
  { weight: 1, getKey: (stop) => stop.totalLitres },
  { weight: 3, getKey: (stop) => -stop.site.depotMinutes },
  { weight: 1, getKey: (stop) => stop.site.depotMinutes },
  { weight: 1, getKey: (stop) => stop.windowEnd - stop.windowStart },
  { weight: 1, getKey: (stop) => stop.windowStart },
  { weight: 1, getKey: (stop) => -stop.windowEnd },
];
const SORT_KEYS = WEIGHTED_SORT_KEYS.flatMap(({ weight, getKey }) => Array<SortKey>(weight).fill(getKey));

/**
 * Inserts `stops` greedily, in a randomly chosen order. Returns false, leaving `solution` incomplete, as soon
 * as a pinned stop does not fit or the result cannot be better than `threshold`.
 */
export function reinsertStops(
  solution: Solution,
  stops: readonly Stop[],
  threshold: Score,
  random: Random,
): boolean {
  const queue = sortByRandomKey(stops, random);
  let unplannedCount = solution.countUnplanned() - stops.length;
  for (const stop of queue) {
    const routes = stop.pinnedRoute ? [stop.pinnedRoute] : solution.routes;
    if (stop === queue[0] && random() < RANDOM_ROUTE_PROBABILITY) {
      insertStop(solution, stop, [sampleItem(random, routes)], random);
    }
    if (!stop.route && !insertStop(solution, stop, routes, random)) {
      if (stop.pinnedRoute) return false;
      unplannedCount++;
    }
    // An insertion never saves minutes, so this score is a lower bound on the final one.
    if (!isBetterScore({ unplannedCount, minutes: solution.getTotalMinutes() }, threshold)) return false;
  }
  return true;
}

function sortByRandomKey(stops: readonly Stop[], random: Random): Stop[] {
  const getKey = sampleItem(random, SORT_KEYS);
  return stops
    .map((stop) => ({ stop, key: getKey(stop, random) }))
    .sort((left, right) => left.key - right.key)
    .map(({ stop }) => stop);
}
