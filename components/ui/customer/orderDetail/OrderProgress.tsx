import type { ReactElement } from 'react';

import { OrderStatusBadge, OrderTimeline } from '@/components/ui/orders';
import { Banner, Card, Stack, Text } from '@/components/ui/primitives';
import type { Order } from '@/domain/model/order';
import { describeArrival, describeFuel, isRunningLate } from '@/domain/orders/progress';
import { FAILURE_LABELS, isOpenStatus } from '@/domain/orders/status';
import { formatWindow } from '@/domain/time';

import { FlapReminder } from '../order/FlapReminder';

export function OrderProgress({ order, now }: { order: Order; now: number }): ReactElement {
  const arrival = describeArrival(order);
  return (
    <>
      <Stack role="status" aria-label="Order status" aria-live="polite" gap="xs">
        <OrderStatusBadge status={order.status} />
        <Text variant="title">{formatWindow(order, now)}</Text>
        <Text color="muted">{describeFuel(order)}</Text>
      </Stack>
      {arrival ? <Banner tone="primary" icon="time-outline" title={arrival} /> : null}
      {isRunningLate(order) && (
        <Banner
          tone="warning"
          title="Running late"
          message="Sorry, we’ll reach your car after your window."
        />
      )}
      {order.failureType && (
        <Banner
          tone="error"
          title={FAILURE_LABELS[order.failureType]}
          message={order.failReason ?? undefined}
        />
      )}
      {order.status === 'cancelled' && order.failReason ? (
        <Banner tone="neutral" message={order.failReason} />
      ) : null}
      <Card>
        <OrderTimeline order={order} now={now} />
      </Card>
      {isOpenStatus(order.status) && <FlapReminder />}
    </>
  );
}
