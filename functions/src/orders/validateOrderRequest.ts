import type { OperationInput } from '@/domain/api';
import { formatCents, formatLitres } from '@/domain/format';
import type { Car } from '@/domain/model/car';
import type { PriceQuote } from '@/domain/model/price';
import type { DeliveryWindow, ServiceArea } from '@/domain/model/serviceArea';
import type { Card, User } from '@/domain/model/user';
import { getMaxRequestLitres } from '@/domain/orders/amounts';
import { Refusal } from '@/domain/refusal';

import { requireOrderableCarPark, type OrderableCarPark } from '../carParks/orderableCarPark';
import { getReference, readDocuments } from '../core/firestore';
import type { Services } from '../core/services';
import { getServiceFee } from '../credits/fees';
import { findDefaultCard } from '../payments/planPayment';
import { isSoldOut, readBookingCounts, type BookingCounts } from '../serviceAreas/bookings';
import { listDeliveryWindows } from '../serviceAreas/windows';
import type { ValidOrderRequest } from './draftOrder';

const QUOTE_EXPIRED_MESSAGE = 'That price has expired. Check the new price and confirm.';

interface OrderRequest {
  input: OperationInput<'placeOrder'>;
  customer: User;
  car: Car | null;
  quote: PriceQuote | null;
}

function validateCar({ input, customer, car }: OrderRequest): Car {
  if (!car || car.userId !== customer.id || car.deletedAt !== null) {
    throw new Refusal('notFound', 'We couldn’t find that car.');
  }
  if (car.openOrderId !== null)
    throw new Refusal('carHasOpenOrder', `${car.plate} already has an open order.`);
  const maxLitres = getMaxRequestLitres(car);
  if (input.requestedLitres !== null && input.requestedLitres > maxLitres) {
    throw new Refusal('invalidInput', `This car’s tank holds ${formatLitres(maxLitres)}.`, 'requestedLitres');
  }
  return car;
}

function validatePayment({ input, customer }: OrderRequest): Card {
  if (customer.owingCents > 0) {
    throw new Refusal(
      'paymentOwing',
      `${formatCents(customer.owingCents)} is owing. Update your card to order again.`,
    );
  }
  const card = findDefaultCard(customer);
  if (!card) throw new Refusal('invalidState', 'Add a card before you order.');
  if (input.serviceFeeCents !== getServiceFee(customer).serviceFeeCents) {
    throw new Refusal('feeChanged', 'Your service fee has changed. Check the new total and confirm.');
  }
  return card;
}

function validateQuote({ customer, quote }: OrderRequest, car: Car, now: number): PriceQuote {
  if (!quote || quote.userId !== customer.id || quote.fuelGrade !== car.fuelGrade || now > quote.expiresAt) {
    throw new Refusal('quoteExpired', QUOTE_EXPIRED_MESSAGE);
  }
  return quote;
}

async function validateCarPark({ db }: Services, quote: PriceQuote): Promise<OrderableCarPark> {
  const [carPark, area] = await readDocuments(db, [
    getReference(db, 'carParks', quote.carParkId),
    getReference(db, 'serviceAreas', quote.serviceAreaId),
  ]);
  // The quote used the list price of the area that the car park was in at the time.
  if (carPark && carPark.serviceAreaId !== quote.serviceAreaId) {
    throw new Refusal('quoteExpired', QUOTE_EXPIRED_MESSAGE);
  }
  return requireOrderableCarPark(carPark, area);
}

function validateWindow(
  area: ServiceArea,
  windowStart: number,
  bookingCounts: BookingCounts,
  now: number,
): DeliveryWindow {
  const window = listDeliveryWindows(area, now).find((option) => option.windowStart === windowStart);
  if (!window) throw new Refusal('windowUnavailable', 'That time is no longer available. Choose another.');
  if (isSoldOut(area, window, bookingCounts)) {
    throw new Refusal('windowUnavailable', 'That time has sold out. Choose another.');
  }
  return window;
}

/** Applies every delivery rule. Documents that customers share are read without a transaction's locks. */
export async function validateOrderRequest(
  services: Services,
  request: OrderRequest,
): Promise<ValidOrderRequest> {
  const { input, customer } = request;
  const car = validateCar(request);
  const card = validatePayment(request);
  const quote = validateQuote(request, car, services.clock.now());
  const [{ carPark, area }, bookingCounts] = await Promise.all([
    validateCarPark(services, quote),
    readBookingCounts(services.db, quote.serviceAreaId, [input.windowStart]),
  ]);
  if (carPark.type === 'workplace' && !input.isStaffConfirmed) {
    throw new Refusal(
      'invalidInput',
      `Confirm that you work at ${carPark.companyName ?? carPark.name}.`,
      'isStaffConfirmed',
    );
  }
  const window = validateWindow(area, input.windowStart, bookingCounts, services.clock.now());
  return { input, customer, card, car, quote, carPark, area, window };
}
