import type { Transaction } from 'firebase-admin/firestore';

import type { cardOperations } from '@/domain/api/cards';
import { LIMITS } from '@/domain/limits';
import type { Card, User } from '@/domain/model/user';
import { isOpenStatus } from '@/domain/orders/status';
import { Refusal } from '@/domain/refusal';

import { queryUnsettledOrders } from '../accounts/obligations';
import { lockProfile } from '../accounts/profile';
import { getCollection, getReference, readQuery } from '../core/firestore';
import type { Handlers } from '../core/handler';
import { describeError } from '../core/logger';
import { consumeRateLimit } from '../core/rateLimit';
import type { Services } from '../core/services';
import { DECLINE_MESSAGES } from '../payments/declineMessages';
import { requirePayments } from '../payments/providerCalls';
import { collectDebt } from './collectDebt';

type CardFields = Pick<User, 'cards' | 'defaultPaymentMethodId'>;

/** Returns the updated user. */
async function updateCards(
  { db }: Services,
  userId: string,
  mutate: (user: User, transaction: Transaction) => CardFields | Promise<CardFields>,
): Promise<User> {
  const reference = getReference(db, 'users', userId);
  return db.runTransaction(async (transaction) => {
    const user = await lockProfile(db, transaction, userId);
    const cardFields = await mutate(user, transaction);
    transaction.update(reference, cardFields);
    return { ...user, ...cardFields };
  });
}

function assertBelowCardLimit(cards: Card[]): void {
  if (cards.length >= LIMITS.cardsPerAccount) {
    throw new Refusal(
      'limitExceeded',
      `You can keep up to ${LIMITS.cardsPerAccount} cards. Remove one first.`,
    );
  }
}

function assertOwnsCard(user: User, cardId: string): void {
  if (!user.cards.some((card) => card.id === cardId))
    throw new Refusal('notFound', 'We couldn’t find that card.');
}

async function assertCardUnused(
  { db }: Services,
  transaction: Transaction,
  userId: string,
  cardId: string,
): Promise<void> {
  const [unsettledOrders, pendingAttempts] = await Promise.all([
    readQuery(queryUnsettledOrders(db, userId), transaction),
    readQuery(
      getCollection(db, 'paymentAttempts').where('userId', '==', userId).where('status', '==', 'pending'),
      transaction,
    ),
  ]);
  const orders = unsettledOrders.filter((order) => order.payment.cardId === cardId);
  if (orders.some((order) => isOpenStatus(order.status))) {
    throw new Refusal('cardInUse', 'This card is paying for an open order, so it can’t be removed yet.');
  }
  if (
    orders.some(({ payment }) => payment.pendingAttemptId !== null || payment.awaitingApprovalCents > 0) ||
    pendingAttempts.some((attempt) => attempt.targetId === cardId)
  ) {
    throw new Refusal('cardInUse', 'A payment on this card isn’t finished, so it can’t be removed yet.');
  }
}

async function saveCardWithProvider(services: Services, customer: User, token: string): Promise<Card> {
  const payments = requirePayments(services);
  assertBelowCardLimit(customer.cards);
  await consumeRateLimit(services, {
    key: `addCard:${customer.id}`,
    maxPerHour: LIMITS.cardAttemptsPerHour,
    message: `You can try ${LIMITS.cardAttemptsPerHour} cards an hour. Try again later.`,
  });
  const result = await payments.saveCard({ customerId: customer.id, token }).catch((error: unknown) => {
    services.logger.warn('Payments.saveCard failed', { userId: customer.id, ...describeError(error) });
    throw new Refusal('providerUnavailable', 'We couldn’t reach your bank. Try again in a moment.');
  });
  if (result.status === 'declined') throw new Refusal('cardDeclined', DECLINE_MESSAGES[result.reason]);
  return result.card;
}

export const cardHandlers: Handlers<keyof typeof cardOperations> = {
  async addCard(services, { token }, customer) {
    const card = await saveCardWithProvider(services, customer, token);
    const updatedCustomer = await updateCards(services, customer.id, (user) => {
      const otherCards = user.cards.filter(({ id }) => id !== card.id);
      assertBelowCardLimit(otherCards);
      return { cards: [...otherCards, card], defaultPaymentMethodId: card.id };
    });
    return collectDebt(services, updatedCustomer);
  },

  async setDefaultCard(services, { cardId }, customer) {
    const updatedCustomer = await updateCards(services, customer.id, (user) => {
      assertOwnsCard(user, cardId);
      return { cards: user.cards, defaultPaymentMethodId: cardId };
    });
    return collectDebt(services, updatedCustomer);
  },

  async removeCard(services, { cardId }, customer) {
    const payments = requirePayments(services);
    await updateCards(services, customer.id, async (user, transaction) => {
      assertOwnsCard(user, cardId);
      await assertCardUnused(services, transaction, user.id, cardId);
      const cards = user.cards.filter(({ id }) => id !== cardId);
      const wasDefault = user.defaultPaymentMethodId === cardId;
      return {
        cards,
        defaultPaymentMethodId: wasDefault ? (cards.at(-1)?.id ?? null) : user.defaultPaymentMethodId,
      };
    });
    // The card can no longer be charged, so the customer need not hear of a provider failure.
    await payments.removeCard({ customerId: customer.id, cardId }).catch((error: unknown) => {
      services.logger.error('Payments.removeCard failed', { userId: customer.id, ...describeError(error) });
    });
  },

  async payOwing(services, _input, customer) {
    if (customer.owingCents > 0 && customer.cards.length === 0)
      throw new Refusal('invalidState', 'Add a card to pay.');
    return collectDebt(services, customer);
  },
};
