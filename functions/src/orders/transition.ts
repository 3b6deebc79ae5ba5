import type { Order, OrderFlag, OrderStatus, TimelineEvent } from '@/domain/model/order';
import { canTransition, isOpenStatus, STATUS_LABELS } from '@/domain/orders/status';
import { Refusal } from '@/domain/refusal';

import { getUtcOffsetMinutes } from '../core/timeZone';

interface Transition {
  status: OrderStatus;
  at: number;
  actionId?: string;
  /** Lets an admin move an open order straight to `status`. */
  canSkipStatuses?: boolean;
}

export function buildTimelineEvent(
  order: Pick<Order, 'timezone' | 'driverId'>,
  transition: Transition,
): TimelineEvent {
  return {
    status: transition.status,
    at: transition.at,
    utcOffsetMinutes: getUtcOffsetMinutes(order.timezone, transition.at),
    driverId: order.driverId,
    actionId: transition.actionId ?? null,
  };
}

/** The only function that changes an order's status. */
export function transitionOrder(order: Order, transition: Transition): Order {
  const { status } = transition;
  const isAllowed = transition.canSkipStatuses
    ? isOpenStatus(order.status)
    : canTransition(order.status, status);
  if (!isAllowed) {
    throw new Refusal(
      'invalidState',
      `That can’t be done, as this order’s status is “${STATUS_LABELS[order.status]}”.`,
    );
  }
  return {
    ...order,
    status,
    timeline: [...order.timeline, buildTimelineEvent(order, transition)],
    // An estimate belongs to one driver's route and ends on arrival.
    estimate: status === 'en_route' ? order.estimate : null,
    flags: isOpenStatus(status) ? order.flags : order.flags.filter((flag) => flag !== 'overdue'),
  };
}

export function cancelOrder(order: Order, failReason: string, event: Omit<Transition, 'status'>): Order {
  return transitionOrder({ ...order, failReason }, { ...event, status: 'cancelled' });
}

export function setOrderFlag(order: Order, flag: OrderFlag, isSet: boolean): Order {
  if (order.flags.includes(flag) === isSet) return order;
  return { ...order, flags: isSet ? [...order.flags, flag] : order.flags.filter((other) => other !== flag) };
}
