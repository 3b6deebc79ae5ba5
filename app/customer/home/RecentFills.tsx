import type { ReactElement } from 'react';

import { RecentFillRow } from '@/components/ui/customer/home/RecentFillRow';
import { ListGroup, Section } from '@/components/ui/primitives';
import { useRecentFills } from '@/hooks/useOrders';

import { useReorder } from '../order/useReorder';
import { useCustomerNavigation } from '../routes';

export function RecentFills({ now }: { now: number }): ReactElement | null {
  const navigation = useCustomerNavigation();
  const { data: orders = [] } = useRecentFills();
  const { canReorder, startReorder } = useReorder();
  if (orders.length === 0) return null;

  return (
    <Section
      title="Recent fills"
      action={{ label: 'See all', onPress: () => navigation.navigate('Tabs', { screen: 'Orders' }) }}
    >
      <ListGroup>
        {orders.map((order) => (
          <RecentFillRow
            key={order.id}
            order={order}
            now={now}
            canReorder={canReorder(order)}
            onOpen={() => navigation.navigate('OrderDetail', { orderId: order.id })}
            onReorder={() => startReorder(order)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
