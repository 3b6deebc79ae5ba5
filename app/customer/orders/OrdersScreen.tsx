import { useState, type ReactElement } from 'react';

import { OrderCard } from '@/components/ui/customer/OrderCard';
import { ChipGroup, IconButton, ListScreen, type EmptyStateProps } from '@/components/ui/primitives';
import { OPEN_STATUSES, type OrderStatus } from '@/domain/model/order';
import { useNow } from '@/hooks/useNow';
import { useOrderHistory } from '@/hooks/useOrders';

import { useCustomerNavigation } from '../routes';

const FILTERS: { value: string; label: string; statuses?: readonly OrderStatus[] }[] = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open', statuses: OPEN_STATUSES },
  { value: 'delivered', label: 'Delivered', statuses: ['delivered'] },
  { value: 'unfilled', label: 'Not filled', statuses: ['cancelled', 'failed'] },
];

export function OrdersScreen(): ReactElement {
  const navigation = useCustomerNavigation();
  const [filter, setFilter] = useState('all');
  const orders = useOrderHistory(FILTERS.find(({ value }) => value === filter)?.statuses);
  const now = useNow();
  const empty: EmptyStateProps =
    filter === 'all'
      ? {
          icon: 'receipt-outline',
          title: 'No orders yet',
          message: 'Your fills and their receipts will be here.',
          action: { label: 'Order fuel', onPress: () => navigation.navigate('OrderFuel') },
        }
      : {
          icon: 'filter-outline',
          title: 'No orders like that',
          action: { label: 'Show all orders', onPress: () => setFilter('all') },
        };

  return (
    <ListScreen
      title="Your orders"
      action={
        <IconButton
          icon="stats-chart-outline"
          label="Spending"
          onPress={() => navigation.navigate('Spending')}
        />
      }
      listHeader={<ChipGroup label="Filter orders" options={FILTERS} value={filter} onChange={setFilter} />}
      query={orders}
      getKey={(order) => order.id}
      renderItem={(order) => (
        <OrderCard
          order={order}
          now={now}
          onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        />
      )}
      empty={empty}
    />
  );
}
