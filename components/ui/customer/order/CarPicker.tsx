import type { ReactElement } from 'react';

import { ChoiceCard, Stack } from '@/components/ui/primitives';
import { formatCarName } from '@/domain/format';
import type { Car } from '@/domain/model/car';
import { FUEL_GRADE_LABELS } from '@/domain/model/fuel';

interface CarPickerProps {
  cars: Car[];
  selectedCarId: string;
  isAvailable: (car: Car) => boolean;
  onChange: (car: Car) => void;
}

export function CarPicker({ cars, selectedCarId, isAvailable, onChange }: CarPickerProps): ReactElement {
  return (
    <Stack role="radiogroup" aria-label="Car" gap="sm">
      {cars.map((car) => (
        <ChoiceCard
          key={car.id}
          icon="car-sport-outline"
          title={formatCarName(car)}
          subtitle={`${car.plate} · ${isAvailable(car) ? FUEL_GRADE_LABELS[car.fuelGrade] : 'Already has an order'}`}
          isSelected={car.id === selectedCarId}
          isDisabled={!isAvailable(car)}
          onPress={() => {
            if (car.id !== selectedCarId) onChange(car);
          }}
        />
      ))}
    </Stack>
  );
}
