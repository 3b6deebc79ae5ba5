import type { ReactElement, ReactNode } from 'react';

import { ChipGroup, QueryScreen } from '@/components/ui/primitives';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { useServiceAreas } from '@/hooks/useServiceAreas';

import { useAdminNavigation } from '../routes';

export interface AreaSelection {
  area: ServiceArea;
  areas: ServiceArea[];
}

interface AreaScopeProps {
  title: string;
  /** Defaults to the first open area. */
  serviceAreaId: string | undefined;
  children: (selection: AreaSelection) => ReactElement;
}

/** Renders `children` once a service area is known, and the loading, failed or empty screen until then. */
export function AreaScope({ title, serviceAreaId, children }: AreaScopeProps): ReactElement {
  const navigation = useAdminNavigation();
  const areasQuery = useServiceAreas();
  const areas = areasQuery.data ?? [];
  const area = areas.find(({ id }) => id === serviceAreaId) ?? areas.find(({ active }) => active) ?? areas[0];
  if (area) return children({ area, areas });
  return (
    <QueryScreen
      title={title}
      query={areasQuery}
      empty={{
        icon: 'map-outline',
        title: 'Add a city first',
        message: 'Orders, car parks and prices belong to a city. Setup lists every step to launch one.',
        action: { label: 'Add a city', onPress: () => navigation.navigate('ServiceArea') },
      }}
    />
  );
}

/** Changes the current route's `serviceAreaId`. Renders nothing when there is only one area. */
export function AreaChips({ area, areas, isDisabled }: AreaSelection & { isDisabled?: boolean }): ReactNode {
  const navigation = useAdminNavigation();
  if (areas.length < 2) return null;
  return (
    <ChipGroup
      label="City"
      options={areas.map(({ id, city }) => ({
        value: id,
        label: city,
        isDisabled: isDisabled && id !== area.id,
      }))}
      value={area.id}
      onChange={(serviceAreaId) => navigation.setParams({ serviceAreaId })}
    />
  );
}
