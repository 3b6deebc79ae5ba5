import type { FeeBundle } from '@/domain/model/credit';
import type { PushMessage } from '@/domain/model/user';

export type PurchaseResult =
  | { status: 'purchased' | 'pending'; receipt: string }
  | { status: 'refused'; message: string }
  | { status: 'cancelled' };

/** The app store's billing. Purchases are bound to the signed-in account. */
export interface Billing {
  listBundles(): Promise<FeeBundle[]>;
  purchase(bundleId: string): Promise<PurchaseResult>;
  /** Resolves to the receipts that have not been finished, including pending ones. */
  restore(): Promise<string[]>;
  /** Call only after the server has granted the receipt's credits. */
  finish(receipt: string): Promise<void>;
}

export type PushRegistration = { status: 'granted'; token: string } | { status: 'denied' };

export interface Push {
  /** Prompts for permission if it has not been granted. */
  register(): Promise<PushRegistration>;
  /** Invalidates this device's token, so that nothing sent to it arrives. Rejects if it could not. */
  unregister(): Promise<void>;
  /** Receives the messages that arrive while the app is open. Returns an unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** The payment provider's card form. It authenticates the card for later charges. */
export interface CardEntry {
  /** Resolves to the card's token, or to null if the user cancels. The app never sees the card number. */
  collectCardToken(): Promise<string | null>;
}
