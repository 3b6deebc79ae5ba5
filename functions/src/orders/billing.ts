import { getFirstName } from '@/domain/format';
import type { Completion } from '@/domain/model/job';
import type { Order } from '@/domain/model/order';
import { calculateFuelCents, MINIMUM_CHARGE_CENTS } from '@/domain/money';
import { getBilledCents, getLimitLitres, getPayableCents } from '@/domain/orders/amounts';
import { Refusal } from '@/domain/refusal';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { patchPayment } from '../payments/planPayment';
import { setOrderFlag, transitionOrder } from './transition';

/** Healthy phone clocks differ from the server's by seconds, which must not flag every online completion. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;
const PHOTO_UPLOAD_DEADLINE_MS = DAY_MS;

function billLitres(order: Order, deliveredLitres: number, centsPerLitre: number): Order {
  const fuelCents = calculateFuelCents(deliveredLitres, centsPerLitre);
  const billedOrder = { ...order, deliveredLitres, fuelCents, totalCents: fuelCents + order.serviceFeeCents };
  return setOrderFlag(billedOrder, 'zeroLitres', deliveredLitres === 0);
}

/** With litres beyond the order's limit, whatever the hold does not cover waits for an admin. */
function deferExcessCharge(order: Order): Order {
  const remainderCents = (order.totalCents ?? 0) - order.preauthCents;
  const needsApproval =
    (order.deliveredLitres ?? 0) > getLimitLitres(order) && remainderCents >= MINIMUM_CHARGE_CENTS;
  return needsApproval ? patchPayment(order, { awaitingApprovalCents: remainderCents }) : order;
}

export function applyCompletion(
  order: Order,
  completion: Completion,
  options: { now: number; canSkipStatuses: boolean },
): Order {
  const { price, occurredAt, hasPhoto, photoUrl } = completion;
  const completedOrder: Order = {
    ...deferExcessCharge(billLitres(order, completion.deliveredLitres, price.centsPerLitre)),
    driverId: completion.driverId,
    driverFirstName: getFirstName(completion.driverName),
    deliveryPrice: price,
    meterReading: completion.meterReading,
    photoUrl,
    photoDueAt: hasPhoto && photoUrl === null ? options.now + PHOTO_UPLOAD_DEADLINE_MS : null,
  };
  const isClockSkewed = Math.abs(price.computedAt - occurredAt) > CLOCK_TOLERANCE_MS;
  const flaggedOrder = setOrderFlag(
    setOrderFlag(completedOrder, 'noPhoto', !hasPhoto),
    'clockSkew',
    isClockSkewed,
  );
  return transitionOrder(flaggedOrder, {
    status: 'delivered',
    at: occurredAt,
    actionId: completion.actionId,
    canSkipStatuses: options.canSkipStatuses,
  });
}

export function applyLitresCorrection(order: Order, deliveredLitres: number): Order {
  if (!order.deliveryPrice)
    throw new Refusal('invalidState', 'Only a delivered order’s litres can be corrected.');
  const { awaitingApprovalCents, waivedCents } = order.payment;
  const rebilledOrder = billLitres(order, deliveredLitres, order.deliveryPrice.centsPerLitre);
  // A lower total first cancels amounts that were never collected. Only the remainder is refunded.
  const decreaseCents = Math.max(
    getBilledCents(order) - awaitingApprovalCents - getBilledCents(rebilledOrder),
    0,
  );
  const correctedOrder = patchPayment(rebilledOrder, {
    awaitingApprovalCents: 0,
    waivedCents: Math.max(waivedCents - decreaseCents, 0),
  });
  if (getPayableCents(correctedOrder) < 0) {
    throw new Refusal('invalidState', 'More has already been refunded than those litres would cost.');
  }
  return correctedOrder;
}
