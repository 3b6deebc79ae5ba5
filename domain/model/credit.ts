export interface FeeBundle {
  id: string;
  fills: number;
  priceCents: number;
}

export interface FeePurchase {
  id: string;
  userId: string;
  bundleId: string;
  creditsAdded: number;
  priceCents: number;
  /** The store's transaction id. */
  paymentIntentId: string;
  refundedAt: number | null;
  createdAt: number;
}

export interface CreditEntry {
  id: string;
  userId: string;
  delta: number;
  reason: 'purchase' | 'order' | 'orderRefund' | 'goodwill' | 'storeRefund';
  orderId: string | null;
  createdAt: number;
}
