import type { PaymentAttempt, PaymentResult } from '@/domain/model/paymentAttempt';

import { runForEach } from '../core/concurrency';
import { getCollection, getReference, readQuery } from '../core/firestore';
import type { Services } from '../core/services';
import { runOrderTransaction } from '../orders/orderTransaction';
import { resolveReservation } from '../orders/reservation';
import { applyPaymentResult, closeAttempt } from './applyPaymentResult';
import { fetchAttemptResult } from './providerCalls';

/** Returns the attempt that the result makes necessary, if any. */
async function recordResult(
  services: Services,
  attempt: PaymentAttempt,
  result: PaymentResult,
): Promise<PaymentAttempt | null> {
  if (attempt.type === 'hold') {
    await resolveReservation(services, attempt, result);
    return null;
  }
  const { newAttempt } = await runOrderTransaction(services, attempt, ({ order, transaction }) => {
    if (order.payment.pendingAttemptId !== attempt.id) return order;
    transaction.set(getReference(services.db, 'paymentAttempts', attempt.id), closeAttempt(attempt, result));
    return applyPaymentResult(order, attempt, result);
  });
  return newAttempt;
}

/**
 * Gets a pending attempt's result from the provider, records it, and settles the attempts that follow.
 * Returns null while the outcome is unknown. Safe to run concurrently for the same attempt.
 */
export async function settleAttempt(
  services: Services,
  attempt: PaymentAttempt,
  options: { isRetry: boolean },
): Promise<PaymentResult | null> {
  const result = await fetchAttemptResult(services, attempt, options);
  if (!result) return null;
  const nextAttempt = await recordResult(services, attempt, result);
  const { id: attemptId, orderId, type, amountCents } = attempt;
  services.logger.info('Payment attempt settled', {
    orderId,
    attemptId,
    type,
    amountCents,
    status: result.status,
  });
  if (nextAttempt) await settleAttempt(services, nextAttempt, { isRetry: false });
  return result;
}

/** Finishes the attempts that a crash or a provider timeout left pending. */
export async function settlePendingAttempts(services: Services): Promise<void> {
  const attempts = await readQuery(
    getCollection(services.db, 'paymentAttempts').where('status', '==', 'pending'),
  );
  await runForEach(attempts, (attempt) => settleAttempt(services, attempt, { isRetry: true }));
}
