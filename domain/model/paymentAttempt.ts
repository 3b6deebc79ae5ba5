import type { Order } from './order';

export type DeclineReason =
  'declined' | 'insufficientFunds' | 'expiredCard' | 'authenticationRequired' | 'holdExpired';

/** A definite answer from the payment provider. */
export type PaymentResult =
  { status: 'succeeded'; paymentId: string } | { status: 'declined'; reason: DeclineReason };

export interface PaymentInstruction {
  type: 'hold' | 'capture' | 'charge' | 'release' | 'refund';
  amountCents: number;
  /** The provider's id for the card (hold, charge), the hold (capture, release) or the payment (refund). */
  targetId: string;
}

export interface PaymentAttempt extends PaymentInstruction {
  /** Also the idempotency key at the provider. */
  id: string;
  orderId: string;
  userId: string;
  status: 'pending' | PaymentResult['status'];
  declineReason: DeclineReason | null;
  /** On a pending hold, the order to create when the hold succeeds. */
  draftOrder: Order | null;
  createdAt: number;
}
