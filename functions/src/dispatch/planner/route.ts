import type { Truck } from './problem';
import type { Site } from './site';

/** Absorbs floating-point error, so that a stop always fits back where it was removed from. */
const EPSILON = 1e-9;

interface Demand {
  gradeIndex: number;
  litres: number;
}

/** A job, with its position in the solution being searched. */
export interface Stop {
  readonly jobIndex: number;
  readonly site: Site;
  readonly serviceMinutes: number;
  readonly demands: readonly Demand[];
  readonly totalLitres: number;
  readonly windowStart: number;
  readonly windowEnd: number;
  pinnedRoute: Route | null;
  /** Minutes by which a pinned stop may miss its deadline, because it cannot meet it. */
  allowedLateness: number;
  route: Route | null;
  /** Travel and setup minutes from the previous stop. */
  legMinutes: number;
  departureTime: number;
  /** The latest start of service that keeps this stop and all later ones feasible. */
  latestStartTime: number;
}

/** Returns whether a planned stop starts in time for itself and all later stops of its route. */
export function isOnTime(stop: Stop): boolean {
  return stop.departureTime - stop.serviceMinutes <= stop.latestStartTime;
}

/** One truck's stops, with the stock and schedule figures that make a feasibility check constant-time. */
export class Route {
  readonly origin: Site;
  readonly shiftStart: number = 0;
  readonly shiftEnd: number = 0;
  readonly stops: Stop[] = [];
  /** Travel and setup minutes, the return to the depot included. */
  minutes: number = 0;
  /** Litres per grade that no stop uses. Negative when pinned stops exceed the capacity. */
  private readonly spareLitres: number[];

  constructor(truck: Truck, origin: Site) {
    this.origin = origin;
    [this.shiftStart, this.shiftEnd] = truck.shift;
    this.minutes = origin.depotMinutes;
    this.spareLitres = [...truck.capacity];
  }

  /** Returns the latest start of service that meets both the stop's window and the shift's end. */
  getDeadline(stop: Stop): number {
    return Math.min(stop.windowEnd, this.shiftEnd - stop.site.depotMinutes - stop.serviceMinutes) + EPSILON;
  }

  /** Returns whether the truck meets the stop's deadline when it drives there first. */
  canReachDirectly(stop: Stop): boolean {
    const arrivalTime = this.shiftStart + this.origin.getLegMinutes(stop.site);
    return Math.max(arrivalTime, stop.windowStart) <= this.getDeadline(stop);
  }

  hasSameOriginAndShift(other: Route): boolean {
    return (
      this.origin === other.origin && this.shiftStart === other.shiftStart && this.shiftEnd === other.shiftEnd
    );
  }

  hasStockFor(stop: Stop): boolean {
    for (const { gradeIndex, litres } of stop.demands) {
      if (litres > (this.spareLitres[gradeIndex] ?? 0) + EPSILON) return false;
    }
    return true;
  }

  isFeasible(): boolean {
    return (
      this.spareLitres.every((litres) => litres >= -EPSILON) &&
      this.stops.every((stop) => isOnTime(stop) && (stop.pinnedRoute ?? this) === this)
    );
  }

  /** Works like `Array.splice` on `stops`, and keeps the stock and schedule consistent. */
  splice(index: number, count: number, added: readonly Stop[]): Stop[] {
    const removed = this.stops.splice(index, count, ...added);
    for (const stop of removed) {
      this.adjustSpareLitres(stop, 1);
      if (stop.route === this) stop.route = null;
    }
    for (const stop of added) {
      this.adjustSpareLitres(stop, -1);
      stop.route = this;
    }
    this.updateDepartureTimes();
    this.updateLatestStartTimes();
    return removed;
  }

  /** Sets each stop's `allowedLateness` to its lateness in the current order, making that order feasible. */
  acceptCurrentLateness(): void {
    for (const stop of this.stops) {
      const lateness = stop.departureTime - stop.serviceMinutes - this.getDeadline(stop);
      stop.allowedLateness = lateness > 0 ? lateness + EPSILON : 0;
    }
    this.updateLatestStartTimes();
  }

  private adjustSpareLitres(stop: Stop, sign: 1 | -1): void {
    for (const { gradeIndex, litres } of stop.demands) {
      this.spareLitres[gradeIndex] = (this.spareLitres[gradeIndex] ?? 0) + sign * litres;
    }
  }

  private updateDepartureTimes(): void {
    let site = this.origin;
    let time = this.shiftStart;
    let minutes = 0;
    for (const stop of this.stops) {
      stop.legMinutes = site.getLegMinutes(stop.site);
      time = Math.max(time + stop.legMinutes, stop.windowStart) + stop.serviceMinutes;
      stop.departureTime = time;
      minutes += stop.legMinutes;
      site = stop.site;
    }
    this.minutes = minutes + site.depotMinutes;
  }

  private updateLatestStartTimes(): void {
    let latestDepartureTime = Infinity;
    for (let index = this.stops.length - 1; index >= 0; index--) {
      const stop = this.stops[index]!;
      const deadline = this.getDeadline(stop) + stop.allowedLateness;
      stop.latestStartTime = Math.min(deadline, latestDepartureTime - stop.serviceMinutes);
      latestDepartureTime = stop.latestStartTime - stop.legMinutes;
    }
  }
}
