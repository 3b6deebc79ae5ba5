import type { ReactElement } from 'react';

import { SpotFields } from '@/components/ui/customer/order/SpotFields';
import { FormCheckbox, FormScreen } from '@/components/ui/forms';
import { Banner, StepBars, Text } from '@/components/ui/primitives';
import { draftSpotSchema, type CarParkSpot, type ResolvedDraft } from '@/domain/orders/draft';
import { useForm } from '@/hooks/useForm';
import { updateOrderDraft } from '@/store/orderDraft';

import { useCustomerNavigation } from '../routes';
import { ChooseLocationScreen } from './ChooseLocationScreen';
import { OrderSelectionGate } from './OrderSelectionGate';

function ParkingSpotForm({ selection, spot }: { selection: ResolvedDraft; spot: CarParkSpot }): ReactElement {
  const navigation = useCustomerNavigation();
  const { carPark, ...initialSpot } = spot;
  const isWorkplace = carPark.type === 'workplace';
  const form = useForm({
    schema: draftSpotSchema,
    initialValues: { ...initialSpot, isStaffConfirmed: selection.isStaffConfirmed || !isWorkplace },
    onSubmit: async ({ isStaffConfirmed, ...enteredSpot }) => {
      updateOrderDraft({ carId: selection.car.id, spot: { ...enteredSpot, carPark }, isStaffConfirmed });
      navigation.popTo('OrderFuel');
    },
  });

  return (
    <FormScreen
      title="Which level and bay?"
      subtitle={carPark.name}
      banner={<StepBars step={2} stepCount={2} />}
      form={form}
      submitLabel="Use this spot"
    >
      {carPark.accessNotes ? <Banner message={carPark.accessNotes} /> : null}
      <SpotFields />
      <Text variant="small" color="muted">
        Not parked yet? Leave these blank, and add them any time before the driver arrives.
      </Text>
      {isWorkplace && (
        <FormCheckbox
          name="isStaffConfirmed"
          label="Staff only"
          title={`I work at ${carPark.companyName ?? carPark.name}`}
        />
      )}
    </FormScreen>
  );
}

export function ParkingSpotScreen(): ReactElement {
  return (
    <OrderSelectionGate>
      {(selection) =>
        selection.spot ? (
          <ParkingSpotForm selection={selection} spot={selection.spot} />
        ) : (
          <ChooseLocationScreen />
        )
      }
    </OrderSelectionGate>
  );
}
