import type { QuoteOffer } from '@/domain/api/prices';
import type { Car } from '@/domain/model/car';
import type { CarParkSummary } from '@/domain/model/carPark';
import type { Order } from '@/domain/model/order';
import type { PriceQuote } from '@/domain/model/price';
import type { WindowOption } from '@/domain/model/serviceArea';
import type { Card, Notification, User } from '@/domain/model/user';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildNewUser } from '@/functions/src/accounts/profile';
import { buildDraftOrder } from '@/functions/src/orders/draftOrder';

/** 10 am in Sydney. */
const PLACED_AT = Date.parse('2027-01-11T10:00:00+11:00');
const UTC_OFFSET_MINUTES = 660;

export const CARD: Card = { id: 'card-1', brand: 'Visa', last4: '4242', expiryMonth: 12, expiryYear: 2040 };

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...buildNewUser({ id: 'user-1', email: 'mia@example.test', emailVerified: true }, Date.UTC(2027, 0, 1)),
    name: 'Mia Chen',
    mobile: '+61412345678',
    ...overrides,
  };
}

export function buildCarPark(overrides: Partial<CarParkSummary> = {}): CarParkSummary {
  return {
    id: 'car-park-1',
    serviceAreaId: 'sydney',
    name: 'Kent Street Secure',
    address: '100 Kent Street, Sydney',
    type: 'secure',
    lat: -33.8688,
    lng: 151.2093,
    companyName: null,
    clearanceMetres: null,
    accessNotes: '',
    ...overrides,
  };
}

export function buildCar(overrides: Partial<Car> = {}): Car {
  return {
    id: 'car-1',
    userId: 'user-1',
    make: 'Mazda',
    model: 'CX-5',
    year: 2021,
    colour: 'Red',
    plate: 'BRM123',
    fuelGrade: 'premium98',
    tankLitres: null,
    openOrderId: null,
    lastSpot: { carPark: buildCarPark(), level: 'B2', bay: '14', notes: '' },
    createdAt: PLACED_AT,
    deletedAt: null,
    ...overrides,
  };
}

/** Today, 2–4 pm. */
export function buildWindow(overrides: Partial<WindowOption> = {}): WindowOption {
  return {
    windowStart: PLACED_AT + 4 * HOUR_MS,
    windowEnd: PLACED_AT + 6 * HOUR_MS,
    windowLabel: '2–4 pm',
    serviceDate: '2027-01-11',
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    dayLabel: 'Today',
    soldOut: false,
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<PriceQuote> = {}): PriceQuote {
  const stations = [204, 208, 212].map((centsPerLitre, index) => ({
    id: `station-${index + 1}`,
    name: `Harbour Fuel ${index + 1}`,
    distanceKm: index + 1,
    centsPerLitre,
  }));
  return {
    id: 'quote-1',
    userId: 'user-1',
    carParkId: 'car-park-1',
    serviceAreaId: 'sydney',
    fuelGrade: 'premium98',
    stations,
    stationIds: stations.map((station) => station.id),
    listCentsPerLitre: 210,
    avgCentsPerLitre: 208,
    centsPerLitre: 208,
    computedAt: PLACED_AT,
    expiresAt: PLACED_AT + 30 * MINUTE_MS,
    ...overrides,
  };
}

export function buildQuoteOffer(overrides: Partial<QuoteOffer> = {}): QuoteOffer {
  return {
    quote: buildQuote(),
    windows: [buildWindow()],
    serviceFeeCents: 699,
    feeFromCredit: false,
    ...overrides,
  };
}

type OrderOverrides = Partial<Omit<Order, 'payment'>> & { payment?: Partial<Order['payment']> };

/** A scheduled order for 40 L at 208.0 c/L, with $90.19 on hold. */
export function buildOrder({ payment, ...overrides }: OrderOverrides = {}): Order {
  const draft = buildDraftOrder(
    {
      input: {
        orderId: 'order-1',
        level: 'B2',
        bay: '14',
        notes: '',
        amountType: 'litres',
        requestedLitres: 40,
      },
      customer: buildUser(),
      card: CARD,
      car: buildCar(),
      quote: buildQuote(),
      carPark: buildCarPark(),
      area: { id: 'sydney', timezone: 'Australia/Sydney' },
      window: buildWindow(),
    },
    PLACED_AT,
  );
  return {
    ...draft,
    reference: '7K3QX-9M2TD',
    paymentIntentId: 'hold-1',
    payment: { ...draft.payment, holdStatus: 'held', attemptCount: 1, ...payment },
    ...overrides,
  };
}

/** 38.5 L delivered at 205.0 c/L, with $85.92 paid. */
export function buildDeliveredOrder({ payment, ...overrides }: OrderOverrides = {}): Order {
  return buildOrder({
    status: 'delivered',
    driverId: 'driver-1',
    driverFirstName: 'Sam',
    deliveredLitres: 38.5,
    deliveryPrice: buildQuote({ centsPerLitre: 205 }),
    fuelCents: 7893,
    totalCents: 8592,
    isSettled: true,
    payment: {
      holdStatus: 'closed',
      collected: [{ paymentId: 'capture-1', amountCents: 8592, refundedCents: 0 }],
      ...payment,
    },
    ...overrides,
  });
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    userId: 'user-1',
    title: 'Sam is on the way',
    body: 'Please leave the fuel flap unlocked.',
    orderId: null,
    read: false,
    createdAt: PLACED_AT,
    ...overrides,
  };
}
