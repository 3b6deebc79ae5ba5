import type { ReactElement } from 'react';

import { usePlaceOrder } from '@/hooks/usePlaceOrder';

import type { CustomerScreenProps } from '../routes';
import { OrderForm } from './OrderForm';
import { OrderSelectionGate } from './OrderSelectionGate';

export function OrderFuelScreen({ navigation }: CustomerScreenProps<'OrderFuel'>): ReactElement {
  const placement = usePlaceOrder((orderId) =>
    navigation.replace('OrderDetail', { orderId, isJustPlaced: true }),
  );
  return (
    <OrderSelectionGate>
      {(selection) => <OrderForm selection={selection} placement={placement} />}
    </OrderSelectionGate>
  );
}
