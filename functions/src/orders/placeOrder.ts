import type { OperationInput } from '@/domain/api';
import type { PaymentAttempt } from '@/domain/model/paymentAttempt';
import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';

import { createSignInRefusal } from '../accounts/profile';
import { getReference, readDocuments } from '../core/firestore';
import type { Services } from '../core/services';
import { closeAttempt } from '../payments/applyPaymentResult';
import { DECLINE_MESSAGES } from '../payments/declineMessages';
import { buildAttempt, getAttemptId } from '../payments/planPayment';
import { requirePayments } from '../payments/providerCalls';
import { settleAttempt } from '../payments/settle';
import { buildDraftOrder } from './draftOrder';
import { reserveCarAndCredit } from './reservation';
import { validateOrderRequest } from './validateOrderRequest';

type PlaceOrderInput = OperationInput<'placeOrder'>;

/** A replay finds its hold attempt before any rule is checked, so it succeeds even after the quote expires. */
function findOrCreateHoldAttempt(
  services: Services,
  input: PlaceOrderInput,
  userId: string,
): Promise<{ attempt: PaymentAttempt; isRetry: boolean }> {
  const { db, clock } = services;
  const attemptReference = getReference(db, 'paymentAttempts', getAttemptId(input.orderId, 0));
  return db.runTransaction(async (transaction) => {
    const [existingAttempt, customer, car, quote] = await readDocuments(transaction, [
      attemptReference,
      getReference(db, 'users', userId),
      getReference(db, 'cars', input.carId),
      getReference(db, 'quotes', input.quoteId),
    ]);
    if (existingAttempt?.userId === userId) return { attempt: existingAttempt, isRetry: true };
    if (existingAttempt) throw new Refusal('alreadyExists', 'That order can’t be placed. Start a new order.');
    if (!customer) throw createSignInRefusal();

    const request = await validateOrderRequest(services, { input, customer, car, quote });
    const order = buildDraftOrder(request, clock.now());
    const attempt = buildAttempt(
      order,
      { type: 'hold', amountCents: order.preauthCents, targetId: request.card.id },
      clock.now(),
    );
    transaction.create(attemptReference, attempt);
    reserveCarAndCredit(services, transaction, order);
    return { attempt, isRetry: false };
  });
}

export async function placeOrder(services: Services, input: PlaceOrderInput, customer: User): Promise<void> {
  requirePayments(services);
  const { attempt, isRetry } = await findOrCreateHoldAttempt(services, input, customer.id);
  const result = attempt.status === 'pending' ? await settleAttempt(services, attempt, { isRetry }) : null;
  const { status, declineReason } = result ? closeAttempt(attempt, result) : attempt;
  if (declineReason) throw new Refusal('cardDeclined', DECLINE_MESSAGES[declineReason]);
  if (status === 'pending') {
    throw new Refusal(
      'paymentPending',
      'We’re still waiting for your bank. If it approves, your order will appear in a few minutes.',
    );
  }
}
