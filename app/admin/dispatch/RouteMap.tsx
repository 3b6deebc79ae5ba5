import { useState, type ReactElement } from 'react';

import { useIsWideLayout } from '@/components/ui/primitives';
import { radii } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import type { Coordinates } from '@/domain/model/carPark';
import { useServices } from '@/hooks/useServices';
import type { MapContent } from '@/lib/services/map';

interface RouteMapProps extends MapContent {
  label: string;
  depot: Coordinates;
}

export function RouteMap({ label, depot, markers = [], routes }: RouteMapProps): ReactElement {
  const { MapView } = useServices();
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const [selectedMarkerId, setSelectedMarkerId] = useState<string | null>(null);
  return (
    <MapView
      accessibilityLabel={label}
      markers={[{ ...depot, id: 'depot', title: 'Depot', label: 'D', tone: 'neutral' }, ...markers]}
      routes={routes}
      selectedMarkerId={selectedMarkerId}
      onMarkerPress={setSelectedMarkerId}
      style={[styles.map, isWideLayout && styles.wideMap]}
    />
  );
}

const useStyles = createStyles(() => ({
  map: { height: 260, borderRadius: radii.card, overflow: 'hidden' },
  wideMap: { height: 360 },
}));
