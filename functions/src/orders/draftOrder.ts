import type { OperationInput } from '@/domain/api';
import { formatCard } from '@/domain/format';
import type { Car } from '@/domain/model/car';
import { toCarParkSummary, type CarPark } from '@/domain/model/carPark';
import type { Order } from '@/domain/model/order';
import type { PriceQuote } from '@/domain/model/price';
import type { DeliveryWindow, ServiceArea } from '@/domain/model/serviceArea';
import type { Card, User } from '@/domain/model/user';
import { calculateHoldCents } from '@/domain/orders/amounts';

import { getServiceFee } from '../credits/fees';
import { createOrderReference } from './orderReference';
import { buildTimelineEvent } from './transition';

export interface ValidOrderRequest {
  input: OperationInput<'placeOrder'>;
  customer: User;
  card: Card;
  car: Car;
  quote: PriceQuote;
  carPark: CarPark;
  area: ServiceArea;
  window: DeliveryWindow;
}

/** The order as it stands before its hold succeeds. */
export function buildDraftOrder(request: ValidOrderRequest, now: number): Order {
  const { input, customer, card, car, quote, carPark, area, window } = request;
  const { make, model, year, colour, plate, fuelGrade, tankLitres } = car;
  const { centsPerLitre, listCentsPerLitre, avgCentsPerLitre, stations, computedAt } = quote;
  const { level, bay, notes, amountType, requestedLitres } = input;
  const fee = getServiceFee(customer);
  return {
    ...window,
    ...fee,
    id: input.orderId,
    reference: createOrderReference(input.orderId),
    userId: customer.id,
    carId: car.id,
    car: { make, model, year, colour, plate, fuelGrade, tankLitres },
    carParkId: carPark.id,
    carPark: toCarParkSummary(carPark),
    serviceAreaId: area.id,
    timezone: area.timezone,
    driverId: null,
    driverFirstName: null,
    level,
    bay,
    notes,
    amountType,
    requestedLitres,
    quoteId: quote.id,
    quotedPrice: { centsPerLitre, listCentsPerLitre, avgCentsPerLitre, stations, computedAt },
    deliveryPrice: null,
    preauthCents: calculateHoldCents({ requestedLitres, car }, centsPerLitre, fee.serviceFeeCents),
    paymentIntentId: '',
    payment: {
      cardId: card.id,
      cardLabel: formatCard(card),
      holdStatus: 'closed',
      collected: [],
      owingCents: 0,
      waivedCents: 0,
      awaitingApprovalCents: 0,
      failedRefundCents: 0,
      manualRefundCents: 0,
      declineMessage: null,
      attemptCount: 0,
      pendingAttemptId: null,
    },
    adjustments: [],
    invoiceRevision: 0,
    status: 'scheduled',
    timeline: [
      buildTimelineEvent({ timezone: area.timezone, driverId: null }, { status: 'scheduled', at: now }),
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
    createdAt: now,
  };
}
