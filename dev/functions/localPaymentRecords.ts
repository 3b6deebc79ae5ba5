import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { DeclineReason, PaymentInstruction, PaymentResult } from '@/domain/model/paymentAttempt';
import { getPrivateCollection } from '@/functions/src/core/firestore';

import type { CardBehaviour } from '../testCards';

/** One request in the local processor's own books. */
export interface LocalPaymentRecord extends PaymentInstruction {
  reference: string;
  result: PaymentResult;
}

/** Anything that a request can draw on: a saved card, a hold, or a payment to refund. */
export interface LocalPaymentSource {
  type: 'card' | 'hold' | 'payment';
  customerId: string;
  behaviour: CardBehaviour;
  availableCents: number;
  expiresAt: number;
}

export const DECLINES_BY_BEHAVIOUR: Record<
  CardBehaviour,
  Partial<Record<PaymentInstruction['type'], DeclineReason>>
> = {
  approves: {},
  timesOut: {},
  declines: { hold: 'declined', charge: 'declined' },
  needsAuthentication: { hold: 'authenticationRequired', charge: 'authenticationRequired' },
  declinesAfterHold: { capture: 'declined', charge: 'declined' },
  declinesExtraCharge: { charge: 'insufficientFunds' },
  declinesRefund: { refund: 'declined' },
};

export function getLocalPaymentRecords(db: Firestore): CollectionReference<LocalPaymentRecord> {
  return getPrivateCollection(db, 'localPaymentRecords');
}

export function getLocalPaymentSources(db: Firestore): CollectionReference<LocalPaymentSource> {
  return getPrivateCollection(db, 'localPaymentSources');
}
