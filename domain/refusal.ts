export type RefusalCode =
  | 'unauthenticated'
  | 'forbidden'
  | 'updateRequired'
  | 'invalidInput'
  | 'notFound'
  | 'alreadyExists'
  | 'invalidState'
  | 'limitExceeded'
  | 'rateLimited'
  | 'providerMissing'
  | 'providerUnavailable'
  | 'invalidCode'
  | 'invalidReceipt'
  | 'priceUnavailable'
  | 'quoteExpired'
  | 'feeChanged'
  | 'carParkUnavailable'
  | 'windowUnavailable'
  | 'carHasOpenOrder'
  | 'cardDeclined'
  | 'cardInUse'
  | 'paymentOwing'
  | 'paymentPending';

/** What a callable sends in the `details` of its error. */
export interface RefusalDetails {
  code: RefusalCode;
  /** A sentence for the user. */
  message: string;
  /** The input field that the message belongs beside. */
  field: string | null;
}

/** The server understood a call and declined it, as opposed to failing or being unreachable. */
export class Refusal extends Error implements RefusalDetails {
  readonly code: RefusalCode;
  readonly field: string | null;

  constructor(code: RefusalCode, message: string, field: string | null = null) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.field = field;
  }
}
