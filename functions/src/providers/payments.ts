import type { DeclineReason, PaymentResult } from '@/domain/model/paymentAttempt';
import type { Card } from '@/domain/model/user';

export type SaveCardResult =
  { status: 'succeeded'; card: Card } | { status: 'declined'; reason: DeclineReason };

export interface CardPaymentRequest {
  reference: string;
  customerId: string;
  cardId: string;
  amountCents: number;
}

/**
 * A card processor. Amounts are Australian cents.
 *
 * `reference` is an idempotency key: repeating a request returns its first result and moves no more money.
 * A method returns only a definite outcome. It throws when the outcome is unknown, as after a timeout.
 */
export interface Payments {
  /** Exchanges a card entry token for a saved card. Repeating a token returns the same card. */
  saveCard(request: { customerId: string; token: string }): Promise<SaveCardResult>;
  removeCard(request: { customerId: string; cardId: string }): Promise<void>;
  placeHold(request: CardPaymentRequest): Promise<PaymentResult>;
  /** At most once per hold and at most its amount. Releases the remainder. */
  captureHold(request: { reference: string; holdId: string; amountCents: number }): Promise<PaymentResult>;
  /** Any definite result means that the hold no longer reserves money. */
  releaseHold(request: { reference: string; holdId: string }): Promise<PaymentResult>;
  chargeCard(request: CardPaymentRequest): Promise<PaymentResult>;
  /** `paymentId` comes from a capture or a charge. */
  refundPayment(request: {
    reference: string;
    paymentId: string;
    amountCents: number;
  }): Promise<PaymentResult>;
  /** Null when the processor has no record of `reference`. */
  findResult(reference: string): Promise<PaymentResult | null>;
}
