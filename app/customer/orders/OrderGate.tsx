import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/ui/primitives';
import type { Order } from '@/domain/model/order';
import { useOrder } from '@/hooks/useOrders';

interface OrderGateProps {
  orderId: string;
  children: (order: Order) => ReactElement;
}

/** Renders a screen for the live order, or the reason that the order is not available. */
export function OrderGate({ orderId, children }: OrderGateProps): ReactElement {
  const query = useOrder(orderId);
  if (query.data) return children(query.data);

  return (
    <QueryScreen
      title="Your order"
      query={query}
      empty={{
        icon: 'receipt-outline',
        title: 'Order not found',
        message: 'Check that you’re signed in to the account that placed it.',
      }}
    />
  );
}
