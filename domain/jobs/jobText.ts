import { formatCarName, formatCount, formatLitres } from '../format';
import type { Coordinates } from '../model/carPark';
import type { Shift } from '../model/dispatch';
import type { Job } from '../model/job';
import { getLimitLitres } from '../orders/amounts';
import { formatTime } from '../time';

/** "White Toyota HiLux". */
export function describeCar({ car }: Job): string {
  return `${car.colour} ${formatCarName(car)}`;
}

/** The litres delivered, else the litres ordered, else "Fill". */
export function formatAmount(job: Job): string {
  const litres = job.deliveredLitres ?? job.requestedLitres;
  return litres === null ? 'Fill' : formatLitres(litres);
}

/** "Stop at 40 L" or "Fill up, no more than 55 L". */
export function describeLimit(job: Job): string {
  const limit = formatLitres(getLimitLitres(job));
  return job.requestedLitres === null ? `Fill up, no more than ${limit}` : `Stop at ${limit}`;
}

/** What the driver should double-check before confirming `deliveredLitres`, if anything. */
export function getLitresWarning(job: Job, deliveredLitres: number): string | null {
  if (deliveredLitres === 0) {
    return 'The customer still pays the service fee for 0 L. If you couldn’t fill the car, use No access instead.';
  }
  const limitLitres = getLimitLitres(job);
  if (deliveredLitres <= limitLitres) return null;
  const excess = formatLitres(deliveredLitres - limitLitres);
  return `That’s ${excess} over this order’s ${formatLitres(limitLitres)} limit. Check the pump before you confirm.`;
}

export function describeShift(shift: Shift): { title: string; subtitle: string } {
  const jobCount =
    shift.tentativeJobCount === 0 ? 'No more jobs' : formatCount(shift.tentativeJobCount, 'more job');
  return {
    title: `On shift until ${formatTime(shift.endsAt, shift.utcOffsetMinutes)}`,
    subtitle: `${jobCount} pencilled in`,
  };
}

/** Opens Google Maps where it is installed, and the browser otherwise. */
export function getDirectionsUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
}
