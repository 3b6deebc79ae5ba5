/** The receipt that the `Billing` stand-in issues and the `StoreReceipts` stand-in reads. */
export interface LocalReceipt {
  transactionId: string;
  bundleId: string;
  userId: string;
  /** The purchase is pending before this time. Zero for one that is already paid. */
  pendingUntil: number;
}

const RECEIPT_PATTERN = /^local-receipt:([\w-]+):([\w-]+):([\w-]+):(\d+)$/;

export function encodeLocalReceipt({ transactionId, bundleId, userId, pendingUntil }: LocalReceipt): string {
  return `local-receipt:${transactionId}:${bundleId}:${userId}:${pendingUntil}`;
}

export function decodeLocalReceipt(receipt: string): LocalReceipt | null {
  const [, transactionId, bundleId, userId, pendingUntil] = RECEIPT_PATTERN.exec(receipt) ?? [];
  if (!transactionId || !bundleId || !userId) return null;
  return { transactionId, bundleId, userId, pendingUntil: Number(pendingUntil) };
}
