import type { Transaction } from 'firebase-admin/firestore';

import type { Order } from '@/domain/model/order';
import type { PaymentAttempt, PaymentResult } from '@/domain/model/paymentAttempt';

import { getReference, readDocument } from '../core/firestore';
import type { Services } from '../core/services';
import { recordCreditMovement } from '../credits/ledger';
import { applyPaymentResult, closeAttempt } from '../payments/applyPaymentResult';
import { addBooking } from '../serviceAreas/bookings';

/** Takes the car lock and the fee credit for `order`. */
export function reserveCarAndCredit(services: Services, transaction: Transaction, order: Order): void {
  const { id: orderId, userId } = order;
  transaction.update(getReference(services.db, 'cars', order.carId), { openOrderId: orderId });
  if (order.feeFromCredit) {
    recordCreditMovement(services, transaction, {
      id: `order_${orderId}`,
      userId,
      orderId,
      delta: -1,
      reason: 'order',
    });
  }
}

/** Frees the car, and returns the fee credit unless `order` was delivered. */
export function releaseCarAndCredit(services: Services, transaction: Transaction, order: Order): void {
  const { id: orderId, userId } = order;
  transaction.update(getReference(services.db, 'cars', order.carId), { openOrderId: null });
  if (order.feeFromCredit && order.status !== 'delivered') {
    recordCreditMovement(services, transaction, {
      id: `orderRefund_${orderId}`,
      userId,
      orderId,
      delta: 1,
      reason: 'orderRefund',
    });
  }
}

/** Records a hold's result: success creates the order, and a decline undoes the reservation. */
export async function resolveReservation(
  services: Services,
  holdAttempt: PaymentAttempt,
  result: PaymentResult,
): Promise<void> {
  const { db } = services;
  const attemptReference = getReference(db, 'paymentAttempts', holdAttempt.id);
  await db.runTransaction(async (transaction) => {
    const draftOrder = (await readDocument(attemptReference, transaction))?.draftOrder;
    if (!draftOrder) return;
    transaction.set(attemptReference, closeAttempt(holdAttempt, result));
    if (result.status === 'declined') {
      releaseCarAndCredit(services, transaction, draftOrder);
      return;
    }
    const order = {
      ...applyPaymentResult(draftOrder, holdAttempt, result),
      paymentIntentId: result.paymentId,
    };
    const { carPark, level, bay, notes } = order;
    transaction.create(getReference(db, 'orders', order.id), order);
    addBooking(services, transaction, order);
    transaction.update(getReference(db, 'cars', order.carId), { lastSpot: { carPark, level, bay, notes } });
  });
}
