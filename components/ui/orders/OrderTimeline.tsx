import type { ReactElement } from 'react';

import { OPEN_STATUSES, type Order, type OrderStatus, type TimelineEvent } from '@/domain/model/order';
import { isOpenStatus, STATUS_LABELS } from '@/domain/orders/status';
import { formatDateTime } from '@/domain/time';

import { Timeline, type TimelineStep } from '../primitives';

const SUCCESS_SEQUENCE: OrderStatus[] = [...OPEN_STATUSES, 'delivered'];

function getEventTitle(event: TimelineEvent, previousEvent: TimelineEvent | undefined): string {
  const isReassignment = event.status === 'assigned' && Boolean(previousEvent?.driverId);
  return isReassignment ? 'Driver changed' : STATUS_LABELS[event.status];
}

function getLatestStepState(status: OrderStatus): TimelineStep['state'] {
  if (isOpenStatus(status)) return 'current';
  return status === 'delivered' ? 'done' : 'failed';
}

function getUpcomingStatuses(status: OrderStatus): OrderStatus[] {
  return isOpenStatus(status) ? SUCCESS_SEQUENCE.slice(SUCCESS_SEQUENCE.indexOf(status) + 1) : [];
}

interface OrderTimelineProps {
  order: Pick<Order, 'status' | 'timeline'>;
  now: number;
}

export function OrderTimeline({ order, now }: OrderTimelineProps): ReactElement {
  const pastSteps = order.timeline.map((event, index): TimelineStep => ({
    title: getEventTitle(event, order.timeline[index - 1]),
    time: formatDateTime(event.at, event.utcOffsetMinutes, now),
    state: index === order.timeline.length - 1 ? getLatestStepState(event.status) : 'done',
  }));
  const upcomingSteps = getUpcomingStatuses(order.status).map((status): TimelineStep => ({
    title: STATUS_LABELS[status],
    state: 'upcoming',
  }));
  return <Timeline steps={[...pastSteps, ...upcomingSteps]} />;
}
