import { useState, type ReactElement } from 'react';

import { DriverCard } from '@/components/ui/dispatch/DriverCard';
import { Section, Stack, useIsWideLayout } from '@/components/ui/primitives';
import { radii } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import type { RosterEntry } from '@/domain/dispatch/roster';
import type { Order } from '@/domain/model/order';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { MapMarker } from '@/lib/services/map';

import { buildAreaMapContent, buildDriverMapContent } from './mapContent';

interface RouteOverviewProps {
  area: ServiceArea;
  drivers: RosterEntry[];
  /** Also shown on the map if they are on no route. */
  orders?: Order[];
}

/** The map of routes above a card per driver. Expanding a card shows that driver's route alone. */
export function RouteOverview({ area, drivers, orders = [] }: RouteOverviewProps): ReactElement {
  const { MapView } = useServices();
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const now = useNow();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [selectedMarkerId, setSelectedMarkerId] = useState<string | null>(null);

  const expandedDriver = drivers.find(({ id }) => id === expandedId);
  const { markers = [], routes } = expandedDriver
    ? buildDriverMapContent(expandedDriver)
    : buildAreaMapContent(drivers, orders);
  const depotMarker: MapMarker = {
    ...area.dispatch.depot,
    id: 'depot',
    title: 'Depot',
    label: 'D',
    tone: 'neutral',
  };

  return (
    <Stack gap="lg">
      <MapView
        accessibilityLabel={
          expandedDriver ? `Map of ${expandedDriver.name}’s route` : 'Map of orders and routes'
        }
        markers={[depotMarker, ...markers]}
        routes={routes}
        selectedMarkerId={selectedMarkerId}
        onMarkerPress={setSelectedMarkerId}
        style={[styles.map, isWideLayout && styles.wideMap]}
      />
      {drivers.length > 0 && (
        <Section title="Drivers">
          {drivers.map((driver) => (
            <DriverCard
              key={driver.id}
              driver={driver}
              now={now}
              isExpanded={driver === expandedDriver}
              onToggle={() => setExpandedId(driver === expandedDriver ? null : driver.id)}
            />
          ))}
        </Section>
      )}
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  map: { height: 260, borderRadius: radii.card, overflow: 'hidden' },
  wideMap: { height: 360 },
}));
