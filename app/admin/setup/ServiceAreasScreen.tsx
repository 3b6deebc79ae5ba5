import type { ReactElement } from 'react';

import { Button, ListScreen, TwoPane } from '@/components/ui/primitives';
import { ServiceAreaCard } from '@/components/ui/setup/ServiceAreaCard';
import { calculateCentre, getBoundary } from '@/domain/geo';
import { useServiceAreas } from '@/hooks/useServiceAreas';

import type { AdminScreenProps } from '../routes';
import { AreaMap } from './AreaMap';

export function ServiceAreasScreen({ navigation }: AdminScreenProps<'ServiceAreas'>): ReactElement {
  const areasQuery = useServiceAreas();
  const areas = areasQuery.data ?? [];

  function openArea(serviceAreaId: string): void {
    navigation.navigate('ServiceArea', { serviceAreaId });
  }

  return (
    <TwoPane
      primary={
        <ListScreen
          title="Cities"
          query={areasQuery}
          getKey={(area) => area.id}
          renderItem={(area) => <ServiceAreaCard area={area} onPress={() => openArea(area.id)} />}
          empty={{
            icon: 'map-outline',
            title: 'No cities yet',
            message: 'Add your first city with its boundary, time zone and hours.',
          }}
          footer={<Button label="Add a city" icon="add" onPress={() => navigation.navigate('ServiceArea')} />}
        />
      }
      secondary={
        <AreaMap
          isPane
          accessibilityLabel="Map of cities"
          boundaries={areas.map(getBoundary)}
          markers={areas.map((area) => ({
            ...calculateCentre(getBoundary(area)),
            id: area.id,
            title: area.city,
            tone: area.active ? 'primary' : 'neutral',
          }))}
          onMarkerPress={openArea}
        />
      }
    />
  );
}
