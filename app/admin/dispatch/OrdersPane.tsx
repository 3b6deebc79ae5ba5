import difference from 'lodash/difference';
import union from 'lodash/union';
import { useState, type ReactElement, type ReactNode } from 'react';

import { OrderGroupCard } from '@/components/ui/dispatch/OrderGroupCard';
import { Button, ListScreen, Row } from '@/components/ui/primitives';
import type { ScreenFrameProps } from '@/components/ui/primitives/ScreenFrame';
import { groupOrders } from '@/domain/dispatch/board';
import { formatCount } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import type { PagedList } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';

import { CancelOrderButton } from '../actions/orderActions';
import { useAdminNavigation } from '../routes';
import { AssignSheet } from './AssignSheet';

interface OrdersPaneProps extends ScreenFrameProps {
  serviceAreaId: string;
  orders: PagedList<Order>;
  filters: ReactNode;
  isFiltered: boolean;
}

interface SelectionActionsProps {
  orders: Order[];
  onAssign: () => void;
  onClear: () => void;
}

function SelectionActions({ orders, onAssign, onClear }: SelectionActionsProps): ReactElement {
  const onlyOrder = orders.length === 1 ? orders[0] : undefined;
  const verb = orders.every(({ driverId }) => driverId !== null) ? 'Reassign' : 'Assign';
  return (
    <>
      <Row justify="space-between" wrap>
        <Button label="Clear selection" variant="ghost" size="small" onPress={onClear} />
        {onlyOrder && <CancelOrderButton key={onlyOrder.id} order={onlyOrder} />}
      </Row>
      <Button label={`${verb} ${formatCount(orders.length, 'order')}`} onPress={onAssign} />
    </>
  );
}

export function OrdersPane({
  serviceAreaId,
  orders,
  filters,
  isFiltered,
  ...frameProps
}: OrdersPaneProps): ReactElement {
  const navigation = useAdminNavigation();
  const now = useNow();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // A copy of the selection, which shrinks as assigned orders leave a filtered list.
  const [assigningOrders, setAssigningOrders] = useState<Order[] | null>(null);
  const groups = orders.data && groupOrders(orders.data);
  const selectedOrders = (orders.data ?? []).filter(({ id }) => selectedIds.includes(id));

  function toggleOrders(toggledOrders: Order[]): void {
    const ids = toggledOrders.map(({ id }) => id);
    setSelectedIds((current) =>
      ids.every((id) => current.includes(id)) ? difference(current, ids) : union(current, ids),
    );
  }

  return (
    <>
      <ListScreen
        {...frameProps}
        query={{ ...orders, data: groups }}
        listHeader={filters}
        getKey={(group) => group.key}
        renderItem={(group) => (
          <OrderGroupCard
            group={group}
            isPartial={orders.hasMore && group === groups?.at(-1)}
            now={now}
            selectedIds={selectedIds}
            onToggle={toggleOrders}
            onOpen={({ id }) => navigation.navigate('Order', { orderId: id })}
          />
        )}
        empty={
          isFiltered
            ? {
                icon: 'funnel-outline',
                title: 'No orders match',
                message: 'Try another window, or show all open orders.',
              }
            : {
                icon: 'car-outline',
                title: 'No open orders',
                message: 'Orders show up here as soon as they’re placed.',
              }
        }
        footer={
          selectedOrders.length > 0 && (
            <SelectionActions
              orders={selectedOrders}
              onAssign={() => setAssigningOrders(selectedOrders)}
              onClear={() => setSelectedIds([])}
            />
          )
        }
      />
      {assigningOrders && (
        <AssignSheet
          serviceAreaId={serviceAreaId}
          orders={assigningOrders}
          onAssigned={() => setSelectedIds([])}
          onClose={() => setAssigningOrders(null)}
        />
      )}
    </>
  );
}
