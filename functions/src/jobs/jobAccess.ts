import clamp from 'lodash/clamp';

import type { Order, TimelineEvent } from '@/domain/model/order';
import { Refusal } from '@/domain/refusal';

import { hashText } from '../core/hash';

/** Refuses a driver who never held the job. */
export function requireFirstAssignment(order: Order, driverId: string | null): TimelineEvent {
  const assignment = order.timeline.find((event) => event.driverId === driverId);
  if (!assignment) throw new Refusal('notFound', 'We couldn’t find that job.');
  return assignment;
}

/** A phone's claimed time, limited to what the server can verify: from the assignment until `now`. */
export function clampActionTime(
  order: Order,
  action: Pick<TimelineEvent, 'at' | 'driverId'>,
  now: number,
): number {
  return clamp(action.at, requireFirstAssignment(order, action.driverId).at, now);
}

export function isActionApplied(
  order: Order,
  action: Pick<TimelineEvent, 'actionId' | 'driverId' | 'status'>,
): boolean {
  return order.timeline.some(
    (event) =>
      event.actionId === action.actionId &&
      event.driverId === action.driverId &&
      event.status === action.status,
  );
}

/** Why a driver who once held the job can no longer act on it, or null if they still can. */
export function describeWithdrawal(order: Order, driverId: string): string | null {
  if (order.status === 'cancelled') return 'This order was cancelled.';
  if (order.driverId !== driverId) return 'This job was given to another driver.';
  if (order.status === 'delivered') return 'This job was already completed.';
  if (order.status === 'failed') return 'This job was already marked as not delivered.';
  return null;
}

/** The id of a completion's conflict and of its photo. */
export function getCompletionId({ orderId, actionId }: { orderId: string; actionId: string }): string {
  return hashText(`${orderId}/${actionId}`);
}
