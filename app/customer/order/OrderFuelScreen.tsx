import type { ReactElement } from 'react';

import { showToast } from '@/components/ui/primitives';
import { usePlaceOrder } from '@/hooks/usePlaceOrder';

import type { CustomerScreenProps } from '../routes';
import { OrderForm } from './OrderForm';
import { OrderSelectionGate } from './OrderSelectionGate';

export function OrderFuelScreen({ navigation }: CustomerScreenProps<'OrderFuel'>): ReactElement {
  const placement = usePlaceOrder((orderId) => {
    showToast('Order placed');
    navigation.replace('OrderDetail', { orderId });
  });
  return (
    <OrderSelectionGate>
      {(selection) => <OrderForm selection={selection} placement={placement} />}
    </OrderSelectionGate>
  );
}
