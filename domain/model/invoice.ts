import type { FuelGrade } from './fuel';
import type { Adjustment } from './order';
import type { PriceEvidence } from './price';

/** A snapshot. A change to an order's charges issues the next revision, which replaces this one. */
export interface Invoice {
  id: string;
  number: string;
  revision: number;
  /** The number of the previous revision, or null for the first. */
  replacesNumber: string | null;
  orderId: string;
  userId: string;
  sellerName: string;
  sellerAbn: string;
  /** Empty once the account is deleted, as is `plate`. */
  customerName: string;
  plate: string;
  carParkName: string;
  fuelGrade: FuelGrade;
  /** Null when the order was not delivered and only an adjustment is invoiced. */
  delivery: {
    litres: number;
    price: PriceEvidence;
    fuelCents: number;
    serviceFeeCents: number;
    feeFromCredit: boolean;
  } | null;
  adjustments: Adjustment[];
  waivedCents: number;
  awaitingApprovalCents: number;
  /** After adjustments and waivers, including GST. */
  totalCents: number;
  gstCents: number;
  issuedAt: number;
  utcOffsetMinutes: number;
}

export function getInvoiceId(orderId: string, revision: number): string {
  return `${orderId}_${revision}`;
}
