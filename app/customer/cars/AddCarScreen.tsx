import type { ReactElement } from 'react';

import { Button } from '@/components/ui/primitives';

import type { CustomerScreenProps } from '../routes';
import { CarForm } from './CarForm';

export function AddCarScreen({
  route,
  navigation,
}: CustomerScreenProps<'AddCar' | 'FirstCar'>): ReactElement {
  return (
    <CarForm
      title="Add your car"
      action={
        route.name === 'FirstCar' && (
          <Button
            label="Skip"
            accessibilityLabel="Skip for now"
            variant="ghost"
            size="small"
            onPress={() => navigation.goBack()}
          />
        )
      }
    />
  );
}
