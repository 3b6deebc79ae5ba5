import { calculateDistanceKm } from '@/domain/geo';
import type { Coordinates } from '@/domain/model/carPark';
import type { DispatchSettings } from '@/domain/model/dispatch';

import type { Point } from './planner/problem';

/** A car park has an `id`. The depot and a position on the road have none. */
export type Location = Coordinates & { id?: string };

/** Projects onto a plane centred on the depot, on which distances are travel minutes. */
export function projectLocation(
  { depot, roadFactor, speedKmh }: DispatchSettings,
  { lat, lng }: Coordinates,
): Point {
  const minutesPerKm = (roadFactor / speedKmh) * 60;
  const eastKm = Math.sign(lng - depot.lng) * calculateDistanceKm(depot, { lat: depot.lat, lng });
  const northKm = Math.sign(lat - depot.lat) * calculateDistanceKm(depot, { lat, lng: depot.lng });
  return [eastKm * minutesPerKm, northKm * minutesPerKm];
}

/** The minutes to drive to the car park `to` and enter it, as the planner counts them. */
export function calculateLegMinutes(
  settings: DispatchSettings,
  from: Location,
  to: Required<Location>,
): number {
  if (from.id === to.id) return 0;
  const [fromX, fromY] = projectLocation(settings, from);
  const [toX, toY] = projectLocation(settings, to);
  return Math.hypot(toX - fromX, toY - fromY) + settings.entryMinutes;
}
