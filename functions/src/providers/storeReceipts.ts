export interface StorePurchase {
  transactionId: string;
  bundleId: string;
  /** The account that the app named when it started the purchase. */
  userId: string;
  status: 'purchased' | 'pending' | 'refunded';
}

/** The app stores' server-side receipt check. A method throws when the store cannot be reached. */
export interface StoreReceipts {
  /** Null when the store does not recognise `receipt`. */
  verifyReceipt(receipt: string): Promise<StorePurchase | null>;
  listRefundedTransactionIds(refundedSince: number): Promise<string[]>;
}
