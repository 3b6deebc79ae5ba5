import type { ReactElement, ReactNode } from 'react';

import { NumberPlate, OrderStatusBadge } from '@/components/ui/orders';
import { Card, Divider, LedgerRow, Row } from '@/components/ui/primitives';
import { formatCarName, formatLitres, formatSpot } from '@/domain/format';
import { FUEL_GRADE_LABELS } from '@/domain/model/fuel';
import type { Order } from '@/domain/model/order';
import { formatWindow } from '@/domain/time';

interface OrderSummaryCardProps {
  order: Order;
  now: number;
  children: ReactNode;
}

export function OrderSummaryCard({ order, now, children }: OrderSummaryCardProps): ReactElement {
  const { car, requestedLitres, deliveredLitres, meterReading } = order;
  const amount = requestedLitres === null ? 'Full tank' : formatLitres(requestedLitres);
  const spot = formatSpot(order);
  return (
    <Card accessibilityLabel="Order summary">
      <Row justify="space-between" wrap>
        <NumberPlate plate={car.plate} size="small" />
        <OrderStatusBadge status={order.status} />
      </Row>
      <Divider />
      <LedgerRow label="Window" value={formatWindow(order, now)} />
      <LedgerRow label="Car park" value={order.carPark.name} />
      {spot !== '' && <LedgerRow label="Spot" value={spot} />}
      <LedgerRow label="Car" value={`${formatCarName(car)}, ${car.colour}`} />
      {car.tankLitres !== null && <LedgerRow label="Tank" value={formatLitres(car.tankLitres)} />}
      <LedgerRow label="Ordered" value={`${amount} of ${FUEL_GRADE_LABELS[car.fuelGrade]}`} />
      {deliveredLitres !== null && <LedgerRow label="Pumped" value={formatLitres(deliveredLitres)} />}
      {meterReading !== null && <LedgerRow label="Meter reading" value={String(meterReading)} />}
      {order.notes !== '' && <LedgerRow label="Customer’s notes" value={order.notes} />}
      {order.failReason !== null && <LedgerRow label="Customer was told" value={order.failReason} />}
      {children}
    </Card>
  );
}
