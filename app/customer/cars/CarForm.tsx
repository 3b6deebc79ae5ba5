import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement, type ReactNode } from 'react';

import { toCarFormValues } from '@/components/ui/customer/cars/carFormValues';
import { CarModelFields } from '@/components/ui/customer/cars/CarModelFields';
import { FuelGradeField } from '@/components/ui/customer/cars/FuelGradeField';
import { FormScreen, FormTextField } from '@/components/ui/forms';
import { Banner, showToast, SkeletonList } from '@/components/ui/primitives';
import { carDetailsSchema } from '@/domain/api/cars';
import type { Car } from '@/domain/model/car';
import { useCarCatalogue } from '@/hooks/useCars';
import { useForm } from '@/hooks/useForm';
import { useOperationMutation } from '@/hooks/useOperation';
import { useSettings } from '@/hooks/useSettings';

import { useCustomerNavigation } from '../routes';

interface CarFormProps {
  title: string;
  /** The car to edit. Without it the form adds one. */
  car?: Car;
  action?: ReactNode;
  isDiscardable?: boolean;
}

export function CarForm({ car, ...screenProps }: CarFormProps): ReactElement {
  const navigation = useCustomerNavigation();
  const { partnerBrand } = useSettings();
  const catalogue = useCarCatalogue();
  const saveCar = useOperationMutation('saveCar');
  const [carId] = useState(() => car?.id ?? randomUUID());
  const isLocked = Boolean(car?.openOrderId);
  const form = useForm({
    schema: carDetailsSchema,
    initialValues: toCarFormValues(car),
    onSubmit: async (details) => {
      await saveCar.mutateAsync({ ...details, carId });
      showToast(car ? 'Car updated' : 'Car added');
      navigation.goBack();
    },
  });

  return (
    <FormScreen {...screenProps} form={form} submitLabel="Save car">
      {isLocked && (
        <Banner
          icon="lock-closed-outline"
          message="The plate, fuel and tank size are locked until this car’s order is finished."
        />
      )}
      {catalogue.isLoading ? <SkeletonList /> : <CarModelFields catalogue={catalogue.data} />}
      <FormTextField name="colour" label="Colour" autoCapitalize="words" />
      <FormTextField
        name="plate"
        label="Number plate"
        autoCapitalize="characters"
        autoCorrect={false}
        isDisabled={isLocked}
      />
      <FuelGradeField partnerBrand={partnerBrand} isDisabled={isLocked} />
      <FormTextField
        name="tankLitres"
        label="Tank size (optional)"
        hint="Sets the hold on your card when you order a full tank."
        suffix="L"
        inputMode="numeric"
        isDisabled={isLocked}
      />
    </FormScreen>
  );
}
