import type { Order } from './order';
import type { PriceEvidence } from './price';

export const JOB_ORDER_FIELDS = [
  'id',
  'reference',
  'serviceAreaId',
  'status',
  'car',
  'carParkId',
  'carPark',
  'level',
  'bay',
  'notes',
  'windowStart',
  'windowEnd',
  'windowLabel',
  'serviceDate',
  'utcOffsetMinutes',
  'amountType',
  'requestedLitres',
  'deliveredLitres',
  'failureType',
  'failReason',
] as const;

/** The driver's view of an order, stored apart because it holds gate codes and no payment details. */
export interface Job extends Pick<Order, (typeof JOB_ORDER_FIELDS)[number]> {
  driverId: string;
  assignedAt: number;
  /** When the order became final. For a delivery, the clamped completion time. */
  finishedAt: number | null;
  /** Null once the job is final. */
  customer: { firstName: string; mobile: string } | null;
  /** Empty once the job is final. */
  driverNotes: string;
  /** When the driver's phone confirmed that it has the job. */
  acknowledgedAt: number | null;
  /** Index in the driver's planned route, or null before planning. */
  routeIndex: number | null;
}

export interface Completion {
  actionId: string;
  driverId: string;
  driverName: string;
  /** The time that the phone claimed. */
  occurredAt: number;
  deliveredLitres: number;
  meterReading: number;
  hasPhoto: boolean;
  photoUrl: string | null;
  price: PriceEvidence;
}

/** A completion that could not be applied. It is never charged until an admin decides. */
export interface Conflict extends Completion {
  id: string;
  orderId: string;
  /** Why it could not be applied, in words for the driver. */
  message: string;
  status: 'open' | 'accepted' | 'writtenOff' | 'charged';
  createdAt: number;
}

export interface Photo {
  id: string;
  orderId: string;
  userId: string;
  driverId: string;
  jpegBase64: string;
  createdAt: number;
}
