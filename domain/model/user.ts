export const ROLES = ['customer', 'driver', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export interface Card {
  /** The payment provider's token for the saved card. */
  id: string;
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
}

export interface User {
  id: string;
  role: Role;
  /** Empty until onboarding is complete. */
  name: string;
  /** E.164, or empty until onboarding is complete. */
  mobile: string;
  email: string;
  emailVerified: boolean;
  cards: Card[];
  defaultPaymentMethodId: string | null;
  /** Always equal to the sum of the user's credit ledger entries. */
  feeCredits: number;
  /** Always equal to the sum of `payment.owingCents` over the user's orders. */
  owingCents: number;
  /** The areas a driver works in. */
  serviceAreaIds: string[];
  pushTokens: string[];
  /** ID tokens with an earlier `auth_time` are rejected. Epoch milliseconds, on a whole second. */
  tokensValidAfter: number;
  createdAt: number;
}

export interface WaitlistEntry {
  /** Equal to `userId`, so that an account has at most one entry. */
  id: string;
  userId: string;
  email: string;
  city: string;
  notifiedAt: number | null;
  createdAt: number;
}

export interface Notification {
  id: string;
  userId: string;
  title: string;
  body: string;
  orderId: string | null;
  read: boolean;
  createdAt: number;
}

export type PushMessage = Pick<Notification, 'title' | 'body' | 'orderId'>;
