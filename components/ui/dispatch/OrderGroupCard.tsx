import type { ReactElement } from 'react';

import { spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import type { OrderGroup } from '@/domain/dispatch/board';
import { formatCount } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import { describeFuel, isRunningLate } from '@/domain/orders/progress';
import { STATUS_LABELS } from '@/domain/orders/status';
import { formatWindow } from '@/domain/time';

import { NumberPlate } from '../orders';
import {
  Badge,
  CheckboxRow,
  IconButton,
  ListGroup,
  Row,
  Section,
  SplitRow,
  Stack,
  Text,
} from '../primitives';

interface OrderGroupCardProps {
  group: OrderGroup;
  /** The next page may hold more of the group's orders. */
  isPartial: boolean;
  now: number;
  selectedIds: string[];
  onToggle: (orders: Order[]) => void;
  onOpen: (order: Order) => void;
}

function AssignmentBadge({ order }: { order: Order }): ReactElement {
  const driverName = order.driverFirstName || 'Driver';
  if (order.status === 'scheduled') return <Badge label="Unassigned" tone="warning" />;
  if (order.status === 'assigned') return <Badge label={driverName} tone="info" icon="person" />;
  return <Badge label={`${driverName} · ${STATUS_LABELS[order.status]}`} tone="primary" icon="person" />;
}

export function OrderGroupCard({
  group,
  isPartial,
  now,
  selectedIds,
  onToggle,
  onOpen,
}: OrderGroupCardProps): ReactElement {
  const styles = useStyles();
  const { window, carPark, orders } = group;
  const countLabel = isPartial ? `${orders.length}+ orders` : formatCount(orders.length, 'order');
  const isOverdue = window.windowEnd <= now;
  return (
    <Stack>
      {group.isFirstInWindow && <Section title={formatWindow(window, now)} />}
      <ListGroup>
        <CheckboxRow
          isChecked={orders.every(({ id }) => selectedIds.includes(id))}
          onPress={() => onToggle(orders)}
        >
          <Stack fill>
            <SplitRow
              trailing={
                <Text variant="small" color="muted">
                  {countLabel}
                </Text>
              }
            >
              <Text variant="bodyStrong">{carPark.name}</Text>
            </SplitRow>
          </Stack>
        </CheckboxRow>
        {orders.map((order) => (
          <Row key={order.id} gap="none" style={styles.orderRow}>
            <CheckboxRow isChecked={selectedIds.includes(order.id)} onPress={() => onToggle([order])}>
              <Stack gap="xs" fill>
                <Row gap="sm" wrap>
                  <NumberPlate plate={order.car.plate} />
                  <AssignmentBadge order={order} />
                  {(isOverdue || isRunningLate(order)) && (
                    <Badge label={isOverdue ? 'Overdue' : 'Running late'} tone="error" />
                  )}
                </Row>
                <Text variant="small" color="muted">
                  {describeFuel(order)}
                </Text>
              </Stack>
            </CheckboxRow>
            <IconButton
              icon="chevron-forward"
              variant="plain"
              label={`Open the order for ${order.car.plate}`}
              onPress={() => onOpen(order)}
            />
          </Row>
        ))}
      </ListGroup>
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  // Aligns the chevron with the card's padding without shrinking its touch target.
  orderRow: { marginRight: -spacing.md },
}));
