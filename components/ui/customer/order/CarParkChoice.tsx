import type { ReactElement } from 'react';

import { ChoiceCard, Text } from '@/components/ui/primitives';
import type { CarParkMatch } from '@/domain/api/carParks';

interface CarParkChoiceProps {
  match: CarParkMatch;
  isSelected: boolean;
  onPress: () => void;
}

export function CarParkChoice({
  match: { carPark, distanceKm },
  isSelected,
  onPress,
}: CarParkChoiceProps): ReactElement {
  const distance = distanceKm === null ? '' : `${distanceKm.toFixed(1)} km`;
  return (
    <ChoiceCard
      icon={carPark.type === 'workplace' ? 'briefcase-outline' : 'business-outline'}
      title={carPark.name}
      subtitle={[distance, carPark.address].filter(Boolean).join(' · ')}
      isSelected={isSelected}
      onPress={onPress}
    >
      {carPark.companyName ? (
        <Text variant="captionStrong" color="info">{`Staff of ${carPark.companyName}`}</Text>
      ) : null}
    </ChoiceCard>
  );
}
