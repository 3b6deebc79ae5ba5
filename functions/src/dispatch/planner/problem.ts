/** Planar coordinates, scaled so that the Euclidean distance between two points is their travel minutes. */
export type Point = readonly [x: number, y: number];

/** Inclusive bounds in minutes. All times in one problem share an arbitrary origin. */
export type TimeRange = readonly [start: number, end: number];

export const DEPOT_POINT_INDEX = 0;

export interface Job {
  /** Index into `Problem.points`. */
  point: number;
  /** Bounds on the start of service. */
  window: TimeRange;
  serviceMinutes: number;
  /** Litres per grade, in the order of `Truck.capacity`. */
  load: readonly number[];
}

export interface Truck {
  /** Litres on board per grade. */
  capacity: readonly number[];
  /** The truck leaves `startPoint` at the start, and is back at the depot by the end. */
  shift: TimeRange;
  /** Index into `Problem.points`. Defaults to the depot. */
  startPoint?: number;
  /**
   * Job indexes that stay on this truck, even when they exceed their window, its shift or its capacity. They may
   * be reordered, but none misses its deadline by more than it does in the order given.
   */
  pinnedJobs?: readonly number[];
  /** Job indexes in the visiting order of an earlier plan, pinned ones included. Warm-starts the search. */
  previousRoute?: readonly number[];
}

export interface Problem {
  /** The depot comes first. */
  points: readonly Point[];
  /** Spent on each arrival at a different point, the depot excepted. */
  setupMinutes: number;
  trucks: readonly Truck[];
  jobs: readonly Job[];
}

/** With `iterations`, the seed alone determines the result. */
export type Budget = { iterations: number } | { milliseconds: number };

export type UnplannedReason = 'noDriver' | 'noStock' | 'noTime';

export interface Plan {
  /** Job indexes in visiting order, one list per truck. */
  routes: number[][];
  unplanned: { jobIndex: number; reason: UnplannedReason }[];
  /** Travel and setup minutes over all routes. */
  totalMinutes: number;
}
