import { OPEN_STATUSES, type FailureType, type OrderStatus } from '../model/order';

/** A transition to `assigned` from any status after `scheduled` is a reassignment. */
const NEXT_STATUSES: Record<OrderStatus, OrderStatus[]> = {
  scheduled: ['assigned', 'cancelled'],
  assigned: ['en_route', 'assigned', 'failed', 'cancelled'],
  en_route: ['arrived', 'assigned', 'failed', 'cancelled'],
  arrived: ['delivered', 'assigned', 'failed', 'cancelled'],
  delivered: [],
  failed: [],
  cancelled: [],
};

export const STATUS_LABELS: Record<OrderStatus, string> = {
  scheduled: 'Scheduled',
  assigned: 'Driver assigned',
  en_route: 'On the way',
  arrived: 'Arrived',
  delivered: 'Delivered',
  failed: 'Not delivered',
  cancelled: 'Cancelled',
};

export const FAILURE_LABELS: Record<FailureType, string> = {
  carNotFound: 'Car not found',
  noAccess: 'No access',
};

export function isOpenStatus(status: OrderStatus): boolean {
  return OPEN_STATUSES.some((openStatus) => openStatus === status);
}

export function canTransition(from: OrderStatus, to: OrderStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function canCustomerCancel(status: OrderStatus): boolean {
  return status === 'scheduled';
}

export function canEditSpot(status: OrderStatus): boolean {
  return isOpenStatus(status) && status !== 'arrived';
}

/** Customers see only these reasons. A driver's free text goes to staff alone, as it may quote a gate code. */
export const PRESET_FAILURE_REASONS: Record<FailureType, string[]> = {
  carNotFound: ['Bay is empty', 'Different car in the bay', 'Level or bay not found'],
  noAccess: ['Fuel flap locked', 'Gate closed', 'Clearance too low'],
};
