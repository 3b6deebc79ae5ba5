import { sampleInteger, type Random } from './random';
import type { Route, Stop } from './route';
import type { Solution } from './solution';
import { exchangeTails, type Cut } from './tailExchange';

const MEAN_REMOVED_COUNT = 12;
const MAX_STRING_LENGTH = 10;
/** An occasional longer string lets a whole cluster of stops change routes. */
const LONG_STRING_PROBABILITY = 0.05;
const LONG_STRING_FACTOR = 3;
const SPLIT_PROBABILITY = 0.5;
const SPLIT_GROWTH_PROBABILITY = 0.9;
/** Swaps the rest of two trucks' days, which no string is long enough to do. */
const TAIL_EXCHANGE_PROBABILITY = 0.3;

/**
 * Removes one string of consecutive stops from each of a few routes that serve `neighbours`, and returns the
 * removed stops. This is the ruin step of Christiaens and Vanden Berghe's "Slack Induction by String Removals".
 */
export function removeStrings(solution: Solution, neighbours: readonly Stop[], random: Random): Stop[] {
  const maxLength = Math.min(MAX_STRING_LENGTH, getMeanRouteLength(solution));
  const maxRouteCount = (4 * MEAN_REMOVED_COUNT) / (1 + maxLength) - 1;
  const routeCount = Math.floor(1 + random() * maxRouteCount);
  const cuts: Cut[] = [];
  const removed: Stop[] = [];
  for (const stop of neighbours) {
    if (cuts.length === routeCount) break;
    const { route } = stop;
    if (!route || cuts.some((cut) => cut.route === route)) continue;
    const lengthLimit = random() < LONG_STRING_PROBABILITY ? LONG_STRING_FACTOR * maxLength : maxLength;
    const length = Math.floor(1 + random() * Math.min(route.stops.length, lengthLimit));
    const removal = removeString(solution, route, route.stops.indexOf(stop), length, random);
    removed.push(...removal.stops);
    cuts.push({ route, index: removal.startIndex });
  }
  const [firstCut, secondCut] = cuts;
  if (firstCut && secondCut && random() < TAIL_EXCHANGE_PROBABILITY)
    exchangeTails(solution, firstCut, secondCut);
  return removed;
}

/** Removes `length` stops from a span around `index`. A split string keeps some stops in its middle. */
function removeString(
  solution: Solution,
  route: Route,
  index: number,
  length: number,
  random: Random,
): { stops: Stop[]; startIndex: number } {
  const keptCount = length > 1 ? sampleKeptCount(route.stops.length - length, random) : 0;
  const span = length + keptCount;
  const start = sampleInteger(
    random,
    Math.max(0, index - span + 1),
    Math.min(index, route.stops.length - span),
  );
  if (keptCount === 0) return { stops: solution.splice(route, start, length), startIndex: start };

  const headLength = sampleInteger(random, 1, length - 1);
  const head = solution.splice(route, start, headLength);
  return {
    stops: head.concat(solution.splice(route, start + keptCount, length - headLength)),
    startIndex: start,
  };
}

function sampleKeptCount(maxCount: number, random: Random): number {
  if (maxCount === 0 || random() >= SPLIT_PROBABILITY) return 0;
  let count = 1;
  while (count < maxCount && random() < SPLIT_GROWTH_PROBABILITY) count++;
  return count;
}

function getMeanRouteLength(solution: Solution): number {
  const usedRouteCount = solution.routes.filter((route) => route.stops.length > 0).length;
  return (solution.stops.length - solution.countUnplanned()) / Math.max(1, usedRouteCount);
}
