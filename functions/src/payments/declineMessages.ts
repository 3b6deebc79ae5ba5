import type { DeclineReason } from '@/domain/model/paymentAttempt';

export const DECLINE_MESSAGES: Record<DeclineReason, string> = {
  declined: 'Your card was declined. Try another card.',
  insufficientFunds: 'Your card was declined for insufficient funds. Try another card.',
  expiredCard: 'Your card has expired. Try another card.',
  authenticationRequired: 'Your bank needs to verify this card again. Add the card afresh to continue.',
  holdExpired: 'The hold on your card has expired.',
};
