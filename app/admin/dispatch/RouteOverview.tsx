import { useState, type ReactElement } from 'react';

import { DriverCard } from '@/components/ui/dispatch/DriverCard';
import { Section, Stack } from '@/components/ui/primitives';
import type { RosterEntry } from '@/domain/dispatch/roster';
import type { Order } from '@/domain/model/order';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { useNow } from '@/hooks/useNow';

import { buildAreaMapContent, buildDriverMapContent } from './mapContent';
import { RouteMap } from './RouteMap';

interface RouteOverviewProps {
  area: ServiceArea;
  drivers: RosterEntry[];
  /** Also shown on the map if they are on no route. */
  orders?: Order[];
}

/** The map of all routes above a card per driver, which expands to that driver's own map and timeline. */
export function RouteOverview({ area, drivers, orders = [] }: RouteOverviewProps): ReactElement {
  const now = useNow();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const { depot } = area.dispatch;
  return (
    <Stack gap="lg">
      <RouteMap label="Map of orders and routes" depot={depot} {...buildAreaMapContent(drivers, orders)} />
      {drivers.length > 0 && (
        <Section title="Drivers">
          {drivers.map((driver) => (
            <DriverCard
              key={driver.id}
              driver={driver}
              now={now}
              map={
                <RouteMap
                  label={`Map of ${driver.name}’s route`}
                  depot={depot}
                  {...buildDriverMapContent(driver)}
                />
              }
              isExpanded={driver.id === expandedId}
              onToggle={() => setExpandedId(driver.id === expandedId ? null : driver.id)}
            />
          ))}
        </Section>
      )}
    </Stack>
  );
}
