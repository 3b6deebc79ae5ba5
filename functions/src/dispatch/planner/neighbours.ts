import type { Stop } from './route';

const NEIGHBOUR_COUNT = 100;
/** Travel minutes that one minute between two stops' windows counts as. */
const WINDOW_GAP_WEIGHT = 0.2;

type NeighbourLookup = (stop: Stop) => readonly Stop[];

/** Returns a memoised lookup of the stops nearest to a stop in space and time, itself first. */
export function createNeighbourLookup(stops: readonly Stop[]): NeighbourLookup {
  const cache = new Map<Stop, Stop[]>();
  return (stop) => {
    const neighbours = cache.get(stop) ?? findNeighbours(stop, stops);
    cache.set(stop, neighbours);
    return neighbours;
  };
}

function findNeighbours(origin: Stop, stops: readonly Stop[]): Stop[] {
  // A typed array sorts without a comparator, so only the nearest stops need the slower sort.
  const distances = new Float64Array(stops.map((stop) => getDistance(origin, stop))).sort();
  const maxDistance = distances[NEIGHBOUR_COUNT] ?? Infinity;
  const nearest = stops.filter((stop) => stop !== origin && getDistance(origin, stop) <= maxDistance);
  return [origin, ...nearest.sort((left, right) => getDistance(origin, left) - getDistance(origin, right))];
}

function getDistance(from: Stop, to: Stop): number {
  const windowGap = Math.max(0, from.windowStart - to.windowEnd, to.windowStart - from.windowEnd);
  return from.site.getTravelMinutes(to.site) + WINDOW_GAP_WEIGHT * windowGap;
}
