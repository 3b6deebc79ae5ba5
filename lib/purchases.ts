import type { OperationResult } from '@/domain/api';
import type { CallOperation } from '@/lib/backend/types';
import { isRefusal } from '@/lib/errors';
import type { Billing } from '@/lib/services/providers';

export type PurchaseOutcome =
  | { status: 'granted' | 'pending' | 'cancelled' | 'nothingToRestore' }
  /** The store took the payment, but the server has not confirmed it. A later restore completes it. */
  | { status: 'unverified' }
  | { status: 'refused'; message: string };

type RedemptionStatus = OperationResult<'redeemReceipt'>['status'];

/** Finishes `receipt` only after the grant, so that an interruption at any point loses no credits. */
async function redeemReceipt(
  billing: Billing,
  call: CallOperation,
  receipt: string,
): Promise<RedemptionStatus> {
  const { status } = await call('redeemReceipt', { receipt });
  if (status !== 'pending') await billing.finish(receipt);
  return status;
}

export async function restorePurchases(billing: Billing, call: CallOperation): Promise<PurchaseOutcome> {
  const statuses: RedemptionStatus[] = [];
  for (const receipt of await billing.restore()) {
    try {
      statuses.push(await redeemReceipt(billing, call, receipt));
    } catch (error) {
      // A receipt of another Brimful account on this phone must not block the remaining ones.
      if (!isRefusal(error, 'invalidReceipt')) throw error;
    }
  }
  if (statuses.length === 0) return { status: 'nothingToRestore' };
  return { status: statuses.every((status) => status === 'pending') ? 'pending' : 'granted' };
}

/** Completes an earlier paid purchase if there is one, so that a retry never charges twice. */
export async function purchaseBundle(
  billing: Billing,
  call: CallOperation,
  bundleId: string,
): Promise<PurchaseOutcome> {
  const restored = await restorePurchases(billing, call);
  if (restored.status === 'granted') return restored;

  const purchase = await billing.purchase(bundleId);
  if (!('receipt' in purchase)) return purchase;
  try {
    const status = await redeemReceipt(billing, call, purchase.receipt);
    return { status: status === 'pending' ? 'pending' : 'granted' };
  } catch (error) {
    if (isRefusal(error, 'invalidReceipt')) throw error;
    return { status: purchase.status === 'pending' ? 'pending' : 'unverified' };
  }
}
