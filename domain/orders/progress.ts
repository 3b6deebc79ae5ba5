import { formatCount, formatLitres } from '../format';
import { FUEL_GRADE_LABELS } from '../model/fuel';
import type { Order } from '../model/order';
import { formatTime } from '../time';

/** "38.5 L Premium 98", or "Full tank of Premium 98" until a fill is delivered. */
export function describeFuel(order: Order): string {
  const litres = order.deliveredLitres ?? order.requestedLitres;
  const grade = FUEL_GRADE_LABELS[order.car.fuelGrade];
  return litres === null ? `Full tank of ${grade}` : `${formatLitres(litres)} ${grade}`;
}

function isAwaitingDriver({ status }: Order): boolean {
  return status === 'scheduled' || status === 'assigned' || status === 'en_route';
}

/** "Arriving about 2:40 pm · 3 stops before yours", or null without a current estimate. */
export function describeArrival(order: Order): string | null {
  if (!order.estimate || !isAwaitingDriver(order)) return null;
  const { arrivalAt, stopsBefore } = order.estimate;
  const queuePosition =
    stopsBefore === 0 ? 'You’re next' : `${formatCount(stopsBefore, 'stop')} before yours`;
  return `Arriving about ${formatTime(arrivalAt, order.utcOffsetMinutes)} · ${queuePosition}`;
}

export function isRunningLate(order: Order): boolean {
  return isAwaitingDriver(order) && (order.estimate?.isLate === true || order.flags.includes('overdue'));
}
