import type { QuoteOffer } from '@/domain/api/prices';
import type { Car, CarDetails } from '@/domain/model/car';
import type { CarParkSummary } from '@/domain/model/carPark';
import type { Order } from '@/domain/model/order';
import type { PriceQuote } from '@/domain/model/price';
import type { WindowOption } from '@/domain/model/serviceArea';
import type { Card, Notification } from '@/domain/model/user';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

/** 10 am in Sydney. */
const PLACED_AT = Date.parse('2027-01-11T10:00:00+11:00');
const UTC_OFFSET_MINUTES = 660;

const CAR_DETAILS: CarDetails = {
  make: 'Mazda',
  model: 'CX-5',
  year: 2021,
  colour: 'Red',
  plate: 'BRM123',
  fuelGrade: 'premium98',
  tankLitres: null,
};

export const CARD: Card = { id: 'card-1', brand: 'Visa', last4: '4242', expiryMonth: 12, expiryYear: 2040 };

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
    ...CAR_DETAILS,
    id: 'car-1',
    userId: 'user-1',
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
  return {
    ...buildWindow(),
    id: 'order-1',
    reference: '7K3QX-9M2TD',
    userId: 'user-1',
    carId: 'car-1',
    car: CAR_DETAILS,
    carParkId: 'car-park-1',
    carPark: buildCarPark(),
    serviceAreaId: 'sydney',
    timezone: 'Australia/Sydney',
    driverId: null,
    driverFirstName: null,
    level: 'B2',
    bay: '14',
    notes: '',
    amountType: 'litres',
    requestedLitres: 40,
    quoteId: 'quote-1',
    quotedPrice: buildQuote(),
    deliveryPrice: null,
    serviceFeeCents: 699,
    feeFromCredit: false,
    preauthCents: 9019,
    paymentIntentId: 'hold-1',
    payment: {
      cardId: CARD.id,
      cardLabel: 'Visa •••• 4242',
      holdStatus: 'held',
      collected: [],
      owingCents: 0,
      waivedCents: 0,
      awaitingApprovalCents: 0,
      failedRefundCents: 0,
      manualRefundCents: 0,
      declineMessage: null,
      attemptCount: 1,
      pendingAttemptId: null,
      ...payment,
    },
    adjustments: [],
    invoiceRevision: 0,
    status: 'scheduled',
    timeline: [
      {
        status: 'scheduled',
        at: PLACED_AT,
        utcOffsetMinutes: UTC_OFFSET_MINUTES,
        driverId: null,
        actionId: null,
      },
    ],
    estimate: null,
    deliveredLitres: null,
    meterReading: null,
    photoUrl: null,
    photoDueAt: null,
    failureType: null,
    failReason: null,
    flags: [],
    openConflictCount: 0,
    problem: null,
    isSettled: false,
    fuelCents: null,
    totalCents: null,
    createdAt: PLACED_AT,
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
