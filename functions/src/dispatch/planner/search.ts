import type { ProgressMeter } from './budget';
import { createNeighbourLookup } from './neighbours';
import { sampleItem, type Random } from './random';
import { reinsertStops } from './recreate';
import type { Stop } from './route';
import { removeStrings } from './ruin';
import { isBetterScore, type Solution } from './solution';

// Temperatures are multiples of the mean leg, so that they suit a problem of any scale.
const START_TEMPERATURE = 2;
const END_TEMPERATURE = 0.03;
/** Retrying only a few unplanned stops keeps an iteration fast on an overbooked day. */
const RETRIED_STOP_COUNT = 5;
const RUIN_NEAR_UNPLANNED_PROBABILITY = 0.5;

/** Ruins and recreates `stops` under simulated annealing, and leaves `solution` at the best state found. */
export function improveSolution(
  solution: Solution,
  stops: readonly Stop[],
  getProgress: ProgressMeter,
  random: Random,
): void {
  if (stops.length === 0) return;
  solution.commit();
  const getNeighbours = createNeighbourLookup(stops);
  const startTemperature = START_TEMPERATURE * getMeanLegMinutes(solution);
  let current = solution.getScore();
  let best = { score: current, snapshot: solution.takeSnapshot() };
  let unplanned = stops.filter(isUnplanned);

  let iterationCount = 0;
  for (let progress = getProgress(0); progress < 1; progress = getProgress(++iterationCount)) {
    const temperature = startTemperature * (END_TEMPERATURE / START_TEMPERATURE) ** progress;
    const threshold = {
      unplannedCount: current.unplannedCount,
      minutes: current.minutes - temperature * Math.log(1 - random()),
    };
    const retried = sampleRetriedStops(unplanned, random);
    const isNearUnplanned = retried.length > 0 && random() < RUIN_NEAR_UNPLANNED_PROBABILITY;
    const neighbours = getNeighbours(sampleItem(random, isNearUnplanned ? retried : stops));
    const removed = removeStrings(solution, neighbours, random);
    if (!reinsertStops(solution, removed.concat(retried), threshold, random)) {
      solution.rollBack();
      continue;
    }

    solution.commit();
    current = solution.getScore();
    if (unplanned.length > 0) unplanned = stops.filter(isUnplanned);
    if (isBetterScore(current, best.score)) best = { score: current, snapshot: solution.takeSnapshot() };
  }
  solution.restoreSnapshot(best.snapshot);
}

function isUnplanned(stop: Stop): boolean {
  return stop.route === null;
}

function sampleRetriedStops(unplanned: readonly Stop[], random: Random): readonly Stop[] {
  if (unplanned.length <= RETRIED_STOP_COUNT) return unplanned;
  return [...new Set(Array.from({ length: RETRIED_STOP_COUNT }, () => sampleItem(random, unplanned)))];
}

function getMeanLegMinutes(solution: Solution): number {
  const legCount = solution.stops.filter((stop) => stop.route && stop.legMinutes > 0).length;
  return solution.getTotalMinutes() / Math.max(1, legCount);
}
