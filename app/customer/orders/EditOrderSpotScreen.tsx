import type { ReactElement } from 'react';

import { SpotFields } from '@/components/ui/customer/order/SpotFields';
import { FormScreen } from '@/components/ui/forms';
import { showToast } from '@/components/ui/primitives';
import { parkingSpotSchema } from '@/domain/api/orders';
import type { Order } from '@/domain/model/order';
import { useForm } from '@/hooks/useForm';
import { useOperationMutation } from '@/hooks/useOperation';

import { useCustomerNavigation, type CustomerScreenProps } from '../routes';
import { OrderGate } from './OrderGate';

function OrderSpotForm({
  order: { id: orderId, carPark, level, bay, notes },
}: {
  order: Order;
}): ReactElement {
  const navigation = useCustomerNavigation();
  const updateSpot = useOperationMutation('updateOrderSpot');
  const form = useForm({
    schema: parkingSpotSchema,
    initialValues: { level, bay, notes },
    onSubmit: async (spot) => {
      await updateSpot.mutateAsync({ ...spot, orderId });
      showToast('Spot updated');
      navigation.popTo('OrderDetail', { orderId });
    },
  });
  return (
    <FormScreen title="Where’s the car now?" subtitle={carPark.name} form={form} submitLabel="Save spot">
      <SpotFields />
    </FormScreen>
  );
}

export function EditOrderSpotScreen({ route }: CustomerScreenProps<'EditOrderSpot'>): ReactElement {
  return <OrderGate orderId={route.params.orderId}>{(order) => <OrderSpotForm order={order} />}</OrderGate>;
}
