import type { PaymentAttempt, PaymentResult } from '@/domain/model/paymentAttempt';
import { Refusal } from '@/domain/refusal';

import { describeError } from '../core/logger';
import type { Services } from '../core/services';
import type { Payments } from '../providers/payments';

export function requirePayments({ payments }: Services): Payments {
  if (!payments) throw new Refusal('providerMissing', 'Card payments aren’t available yet.');
  return payments;
}

function sendAttempt(payments: Payments, attempt: PaymentAttempt): Promise<PaymentResult> {
  const { id: reference, userId: customerId, targetId, amountCents } = attempt;
  switch (attempt.type) {
    case 'hold':
      return payments.placeHold({ reference, customerId, cardId: targetId, amountCents });
    case 'capture':
      return payments.captureHold({ reference, holdId: targetId, amountCents });
    case 'charge':
      return payments.chargeCard({ reference, customerId, cardId: targetId, amountCents });
    case 'release':
      return payments.releaseHold({ reference, holdId: targetId });
    case 'refund':
      return payments.refundPayment({ reference, paymentId: targetId, amountCents });
  }
}

/** Returns null while the outcome is unknown. An attempt that may have been sent before is looked up first. */
export async function fetchAttemptResult(
  services: Services,
  attempt: PaymentAttempt,
  { isRetry }: { isRetry: boolean },
): Promise<PaymentResult | null> {
  const payments = requirePayments(services);
  try {
    const earlierResult = isRetry ? await payments.findResult(attempt.id) : null;
    return earlierResult ?? (await sendAttempt(payments, attempt));
  } catch (error) {
    services.logger.warn('Payment outcome unknown', {
      orderId: attempt.orderId,
      attemptId: attempt.id,
      ...describeError(error),
    });
    return payments.findResult(attempt.id).catch(() => null);
  }
}
