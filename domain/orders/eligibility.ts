import type { Car } from '../model/car';
import { isCarAvailable, type OrderDraft } from './draft';

interface OrderingState {
  isOnline: boolean;
  owingCents: number;
  cars: Car[] | undefined;
  draft: OrderDraft;
}

/** Why the customer cannot order at all, in their words, or null if they can. */
export function getOrderingRestriction({ isOnline, owingCents, cars, draft }: OrderingState): string | null {
  if (!isOnline) return 'Ordering needs a connection';
  if (owingCents > 0) return 'Pay what’s owing first';
  if (!cars) return 'Your cars haven’t loaded yet';
  if (cars.length === 0) return 'Add a car first';
  if (cars.some((car) => isCarAvailable(car, draft))) return null;
  return cars.length === 1 ? 'Your car already has an order' : 'All your cars already have an order';
}
