import type { ReactElement } from 'react';

import { Button, ListRow } from '@/components/ui/primitives';
import { formatCents } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import { getPayableCents } from '@/domain/orders/amounts';
import { describeFuel } from '@/domain/orders/progress';
import { formatRelativeDate, toLocalDate } from '@/domain/time';

interface RecentFillRowProps {
  order: Order;
  now: number;
  canReorder: boolean;
  onOpen: () => void;
  onReorder: () => void;
}

export function RecentFillRow({
  order,
  now,
  canReorder,
  onOpen,
  onReorder,
}: RecentFillRowProps): ReactElement {
  const day = formatRelativeDate(order.serviceDate, toLocalDate(now, order.utcOffsetMinutes));
  return (
    <ListRow
      title={describeFuel(order)}
      subtitle={`${day} · ${order.car.plate} · ${formatCents(getPayableCents(order))}`}
      onPress={onOpen}
      trailing={
        canReorder && (
          <Button
            label="Reorder"
            accessibilityLabel={`Reorder for ${order.car.plate} at ${order.carPark.name}`}
            variant="secondary"
            size="small"
            onPress={onReorder}
          />
        )
      }
    />
  );
}
