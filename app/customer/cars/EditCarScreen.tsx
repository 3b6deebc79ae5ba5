import { useState, type ReactElement } from 'react';

import { ConfirmSheet, IconButton, QueryScreen, showToast } from '@/components/ui/primitives';
import { useCars } from '@/hooks/useCars';
import { useOperationMutation } from '@/hooks/useOperation';

import type { CustomerScreenProps } from '../routes';
import { CarForm } from './CarForm';

const TITLE = 'Edit your car';

export function EditCarScreen({ route, navigation }: CustomerScreenProps<'EditCar'>): ReactElement {
  const { carId } = route.params;
  const { data: cars, error, refetch } = useCars();
  const liveCar = cars?.find(({ id }) => id === carId);
  // Keeps the form on screen if the listener reports the deletion before the call returns.
  const [carToDelete, setCarToDelete] = useState<typeof liveCar>();
  const car = liveCar ?? carToDelete;
  const deletion = useOperationMutation('deleteCar');

  function deleteCar(): void {
    deletion.mutate(
      { carId },
      {
        onSuccess: () => {
          showToast('Car deleted');
          navigation.goBack();
        },
      },
    );
  }

  function closeSheet(): void {
    setCarToDelete(undefined);
    deletion.reset();
  }

  if (!car) {
    return (
      <QueryScreen
        title={TITLE}
        query={{ data: cars && null, error, refetch }}
        empty={{ icon: 'car-sport-outline', title: 'Car not found', message: 'It may have been deleted.' }}
      />
    );
  }
  return (
    <>
      <CarForm
        title={TITLE}
        car={car}
        isDiscardable={carToDelete !== undefined}
        action={<IconButton icon="trash-outline" label="Delete car" onPress={() => setCarToDelete(car)} />}
      />
      <ConfirmSheet
        isOpen={carToDelete !== undefined}
        title={`Delete ${car.plate}?`}
        message="Its past orders and invoices stay in your history."
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deleteCar}
        onClose={closeSheet}
      />
    </>
  );
}
