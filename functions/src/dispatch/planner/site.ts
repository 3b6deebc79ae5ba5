import type { Point } from './problem';

/**
 * One of the problem's points. Stops at the same point share the instance. Numeric fields have initialisers here
 * and in `Route`, because fields that start as `undefined` make the search a quarter slower in V8.
 */
export class Site {
  /** Travel minutes to the depot. */
  readonly depotMinutes: number = 0;
  private readonly x: number = 0;
  private readonly y: number = 0;
  private readonly setupMinutes: number = 0;

  constructor([x, y]: Point, [depotX, depotY]: Point, setupMinutes: number) {
    this.depotMinutes = Math.hypot(x - depotX, y - depotY);
    this.x = x;
    this.y = y;
    this.setupMinutes = setupMinutes;
  }

  getTravelMinutes(destination: Site): number {
    const deltaX = this.x - destination.x;
    const deltaY = this.y - destination.y;
    // Math.hypot is several times slower, and this is the innermost call of the search.
    return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  }

  /** Returns the travel minutes plus the destination's setup minutes. */
  getLegMinutes(destination: Site): number {
    return destination === this ? 0 : this.getTravelMinutes(destination) + destination.setupMinutes;
  }
}
