import type { ReactElement } from 'react';

import { OrderStatusBadge } from '@/components/ui/orders';
import { Card, Row, Text } from '@/components/ui/primitives';
import { formatCents } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import { getPayableCents } from '@/domain/orders/amounts';
import { describeFuel } from '@/domain/orders/progress';
import { isOpenStatus } from '@/domain/orders/status';
import { formatWindow } from '@/domain/time';

function describeAmount(order: Order): string {
  if (isOpenStatus(order.status)) return `${formatCents(order.preauthCents)} held`;
  if (order.payment.owingCents > 0) return `${formatCents(order.payment.owingCents)} owing`;
  const payableCents = getPayableCents(order);
  return payableCents > 0 ? formatCents(payableCents) : 'No charge';
}

export function OrderCard({
  order,
  now,
  onPress,
}: {
  order: Order;
  now: number;
  onPress: () => void;
}): ReactElement {
  return (
    <Card gap="xs" onPress={onPress}>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="bodyStrong">{formatWindow(order, now)}</Text>
        <OrderStatusBadge status={order.status} />
      </Row>
      <Text variant="small" color="muted">{`${order.car.plate} · ${order.carPark.name}`}</Text>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="small" color="muted">
          {describeFuel(order)}
        </Text>
        <Text variant="bodyStrong" color={order.payment.owingCents > 0 ? 'error' : 'default'}>
          {describeAmount(order)}
        </Text>
      </Row>
    </Card>
  );
}
