import type { OperationInput } from '../api';
import { parkingSpotSchema } from '../api/orders';
import type { QuoteOffer } from '../api/prices';
import type { Car } from '../model/car';
import type { AmountType, Order } from '../model/order';
import type { WindowOption } from '../model/serviceArea';
import { booleanField } from '../schemas/fields';
import { getMaxRequestLitres } from './amounts';

export type CarParkSpot = NonNullable<Car['lastSpot']>;

/** The customer's explicit choices. `resolveDraft` and `resolveWindow` supply defaults for null fields. */
export interface OrderDraft {
  /** Set on submission and kept until the outcome is known, so that a retry places the same order. */
  orderId: string | null;
  carId: string | null;
  spot: CarParkSpot | null;
  isStaffConfirmed: boolean;
  windowStart: number | null;
  /** The time of day to default to, when repeating an order. */
  preferredWindowLabel: string | null;
  amountType: AmountType;
  litres: number;
}

export const EMPTY_DRAFT: OrderDraft = {
  orderId: null,
  carId: null,
  spot: null,
  isStaffConfirmed: false,
  windowStart: null,
  preferredWindowLabel: null,
  amountType: 'fill',
  litres: 40,
};

export const draftSpotSchema = parkingSpotSchema.shape({
  isStaffConfirmed: booleanField.isTrue('We deliver here only to people who work here.'),
});

export interface ResolvedDraft {
  car: Car;
  spot: CarParkSpot | null;
  isStaffConfirmed: boolean;
  requestedLitres: number | null;
}

/** Copies the choices of `order`. Its price is not copied, because every order needs a new quote. */
export function createReorderDraft(order: Order): OrderDraft {
  const { carId, carPark, level, bay, notes, amountType } = order;
  return {
    ...EMPTY_DRAFT,
    carId,
    spot: { carPark, level, bay, notes },
    isStaffConfirmed: true,
    preferredWindowLabel: order.windowLabel,
    amountType,
    litres: order.requestedLitres ?? EMPTY_DRAFT.litres,
  };
}

/** A car that is locked by the draft's own submission still counts as available to it. */
export function isCarAvailable(car: Car, draft: OrderDraft): boolean {
  return car.openOrderId === null || car.openOrderId === draft.orderId;
}

/** Returns null when none of `cars` can take an order. */
export function resolveDraft(draft: OrderDraft, cars: Car[]): ResolvedDraft | null {
  const availableCars = cars.filter((car) => isCarAvailable(car, draft));
  const car = availableCars.find(({ id }) => id === draft.carId) ?? availableCars[0];
  if (!car) return null;

  const spot = (car.id === draft.carId ? draft.spot : null) ?? car.lastSpot;
  const hasOrderedHere = spot !== null && spot.carPark.id === car.lastSpot?.carPark.id;
  return {
    car,
    spot,
    isStaffConfirmed: draft.isStaffConfirmed || hasOrderedHere,
    requestedLitres: draft.amountType === 'litres' ? Math.min(draft.litres, getMaxRequestLitres(car)) : null,
  };
}

/** Returns null, rather than a different time, when the chosen window is no longer on offer. */
export function resolveWindow(draft: OrderDraft, windows: WindowOption[]): WindowOption | null {
  const openWindows = windows.filter((window) => !window.soldOut);
  if (draft.windowStart !== null) {
    return openWindows.find((window) => window.windowStart === draft.windowStart) ?? null;
  }
  return (
    openWindows.find((window) => window.windowLabel === draft.preferredWindowLabel) ?? openWindows[0] ?? null
  );
}

export type OrderRequest = Omit<OperationInput<'placeOrder'>, 'orderId'>;

export function buildOrderRequest(
  { car, spot, isStaffConfirmed, requestedLitres }: ResolvedDraft & { spot: CarParkSpot },
  offer: QuoteOffer,
  window: WindowOption,
): OrderRequest {
  return {
    carId: car.id,
    level: spot.level,
    bay: spot.bay,
    notes: spot.notes,
    isStaffConfirmed,
    windowStart: window.windowStart,
    amountType: requestedLitres === null ? 'fill' : 'litres',
    requestedLitres,
    quoteId: offer.quote.id,
    serviceFeeCents: offer.serviceFeeCents,
  };
}
