import type { ReactElement } from 'react';

import { radii } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import type { CarParkMatch } from '@/domain/api/carParks';
import type { CarParkSummary } from '@/domain/model/carPark';
import { useServices } from '@/hooks/useServices';

const NEARBY_COUNT = 6;

interface CarParkMapProps {
  matches: CarParkMatch[];
  selectedId: string | undefined;
  onSelect: (carPark: CarParkSummary | undefined) => void;
}

export function CarParkMap({ matches, selectedId, onSelect }: CarParkMapProps): ReactElement {
  const { MapView } = useServices();
  const styles = useStyles();
  const carParks = matches.map((match) => match.carPark);
  const isSortedByDistance = matches.some((match) => match.distanceKm !== null);
  return (
    <MapView
      accessibilityLabel="Map of car parks"
      markers={carParks.map(({ id, name, lat, lng, type }) => ({
        id,
        title: name,
        lat,
        lng,
        tone: type === 'workplace' ? 'info' : 'primary',
      }))}
      fitTo={isSortedByDistance ? carParks.slice(0, NEARBY_COUNT) : undefined}
      selectedMarkerId={selectedId}
      onMarkerPress={(markerId) => onSelect(carParks.find(({ id }) => id === markerId))}
      style={styles.map}
    />
  );
}

const useStyles = createStyles(() => ({
  map: { height: 220, borderRadius: radii.card, overflow: 'hidden' },
}));
