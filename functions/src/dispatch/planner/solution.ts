import { DEPOT_POINT_INDEX, type Job, type Problem } from './problem';
import { Route, type Stop } from './route';
import { Site } from './site';

export interface Score {
  unplannedCount: number;
  minutes: number;
}

export function isBetterScore(score: Score, other: Score): boolean {
  if (score.unplannedCount !== other.unplannedCount) return score.unplannedCount < other.unplannedCount;
  return score.minutes < other.minutes;
}

/** The search's mutable state. Edits form a transaction that ends with `commit` or `rollBack`. */
export class Solution {
  readonly stops: readonly Stop[];
  readonly routes: readonly Route[];
  private readonly undoLog = new Map<Route, Stop[]>();

  constructor(problem: Problem) {
    const sites = createSites(problem);
    this.stops = problem.jobs.map((job, jobIndex) => createStop(job, jobIndex, sites));
    this.routes = problem.trucks.map(
      (truck) => new Route(truck, getItem(sites, truck.startPoint ?? DEPOT_POINT_INDEX)),
    );
  }

  splice(route: Route, index: number, count: number, added: readonly Stop[] = []): Stop[] {
    if (!this.undoLog.has(route)) this.undoLog.set(route, route.stops.slice());
    return route.splice(index, count, added);
  }

  commit(): void {
    this.undoLog.clear();
  }

  rollBack(): void {
    for (const [route, stops] of this.undoLog) route.splice(0, route.stops.length, stops);
    this.undoLog.clear();
  }

  getUnplannedStops(): Stop[] {
    return this.stops.filter((stop) => stop.route === null);
  }

  countUnplanned(): number {
    return this.routes.reduce((count, route) => count - route.stops.length, this.stops.length);
  }

  getTotalMinutes(): number {
    return this.routes.reduce((minutes, route) => minutes + route.minutes, 0);
  }

  getScore(): Score {
    return { unplannedCount: this.countUnplanned(), minutes: this.getTotalMinutes() };
  }

  takeSnapshot(): Stop[][] {
    return this.routes.map((route) => route.stops.slice());
  }

  restoreSnapshot(snapshot: readonly Stop[][]): void {
    this.routes.forEach((route, index) => route.splice(0, route.stops.length, getItem(snapshot, index)));
  }
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  return item;
}

function createSites({ points, setupMinutes }: Problem): Site[] {
  const depot = getItem(points, DEPOT_POINT_INDEX);
  return points.map((point, index) => new Site(point, depot, index === DEPOT_POINT_INDEX ? 0 : setupMinutes));
}

function createStop(job: Job, jobIndex: number, sites: readonly Site[]): Stop {
  return {
    jobIndex,
    site: getItem(sites, job.point),
    serviceMinutes: job.serviceMinutes,
    demands: job.load.flatMap((litres, gradeIndex) => (litres > 0 ? [{ gradeIndex, litres }] : [])),
    totalLitres: job.load.reduce((total, litres) => total + litres, 0),
    windowStart: job.window[0],
    windowEnd: job.window[1],
    pinnedRoute: null,
    allowedLateness: 0,
    route: null,
    legMinutes: 0,
    departureTime: 0,
    latestStartTime: 0,
  };
}
