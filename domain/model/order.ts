import type { CarDetails, ParkingSpot } from './car';
import type { CarParkSummary } from './carPark';
import type { PriceEvidence } from './price';
import type { DeliveryWindow } from './serviceArea';

export const OPEN_STATUSES = ['scheduled', 'assigned', 'en_route', 'arrived'] as const;
export type OrderStatus = (typeof OPEN_STATUSES)[number] | 'delivered' | 'failed' | 'cancelled';

export const AMOUNT_TYPES = ['fill', 'litres'] as const;
export type AmountType = (typeof AMOUNT_TYPES)[number];

export const FAILURE_TYPES = ['carNotFound', 'noAccess'] as const;
export type FailureType = (typeof FAILURE_TYPES)[number];

/** Flags that an admin clears by reviewing the order. */
export const REVIEW_FLAGS = ['noPhoto', 'zeroLitres', 'clockSkew'] as const;
export type OrderFlag = (typeof REVIEW_FLAGS)[number] | 'overdue';

export interface TimelineEvent {
  status: OrderStatus;
  /** For a driver's action, the time that the phone claimed. */
  at: number;
  utcOffsetMinutes: number;
  /** The driver who held the job after this event. */
  driverId: string | null;
  /** The outbox entry that caused the event, used to recognise a replay. */
  actionId: string | null;
}

export interface Adjustment {
  id: string;
  type: 'refund' | 'extraFill';
  /** Negative for a refund. */
  amountCents: number;
  litres: number;
  description: string;
}

/** One successful capture or charge. */
export interface CollectedPayment {
  paymentId: string;
  amountCents: number;
  refundedCents: number;
}

export interface OrderPayment {
  cardId: string;
  /** For example "Visa •••• 1234". */
  cardLabel: string;
  /** `uncapturable` is a hold whose capture was declined and that still has to be released. */
  holdStatus: 'held' | 'uncapturable' | 'closed';
  collected: CollectedPayment[];
  owingCents: number;
  waivedCents: number;
  awaitingApprovalCents: number;
  /** A refund that the provider declined. It is not retried until an admin asks. */
  failedRefundCents: number;
  /** Declined refunds that an admin then paid outside the provider, such as by bank transfer. */
  manualRefundCents: number;
  /** Set by a declined collection, which is not retried until the customer or an admin asks. */
  declineMessage: string | null;
  attemptCount: number;
  pendingAttemptId: string | null;
}

export interface ArrivalEstimate {
  arrivalAt: number;
  stopsBefore: number;
  isLate: boolean;
}

export interface ProblemReport {
  description: string;
  reportedAt: number;
  /** The admin's reply, or null while the report is open. */
  resolution: string | null;
}

export interface Order extends ParkingSpot, DeliveryWindow {
  id: string;
  /** Shown to people, for example "7K3QX-9M2TD". */
  reference: string;
  userId: string;
  carId: string;
  car: CarDetails;
  carParkId: string;
  carPark: CarParkSummary;
  serviceAreaId: string;
  timezone: string;
  driverId: string | null;
  driverFirstName: string | null;

  amountType: AmountType;
  requestedLitres: number | null;
  quoteId: string;
  quotedPrice: PriceEvidence;
  /** Its `computedAt` is the completion time, clamped to what the server can verify. */
  deliveryPrice: PriceEvidence | null;
  /** Zero when `feeFromCredit`. */
  serviceFeeCents: number;
  feeFromCredit: boolean;

  preauthCents: number;
  /** The provider's id for the hold. */
  paymentIntentId: string;
  payment: OrderPayment;
  adjustments: Adjustment[];
  /** Zero until the first invoice is issued. */
  invoiceRevision: number;

  status: OrderStatus;
  timeline: TimelineEvent[];
  estimate: ArrivalEstimate | null;
  deliveredLitres: number | null;
  meterReading: number | null;
  /** The Firestore path of the photo document, once it has been uploaded. */
  photoUrl: string | null;
  /** When a photo that the driver took but has not uploaded counts as missing. */
  photoDueAt: number | null;
  failureType: FailureType | null;
  /** Why the order failed or was cancelled, in words for the customer. */
  failReason: string | null;
  flags: OrderFlag[];
  openConflictCount: number;
  problem: ProblemReport | null;
  /** True when the order is final and no payment, approval or conflict is outstanding. */
  isSettled: boolean;

  fuelCents: number | null;
  /** Fuel plus fee, before adjustments. */
  totalCents: number | null;
  createdAt: number;
}
