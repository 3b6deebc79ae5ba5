import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { Tone } from '@/constants/theme';
import type { RosterEntry } from '@/domain/dispatch/roster';
import { formatCount } from '@/domain/format';
import type { Order } from '@/domain/model/order';
import type { MapContent, MapMarker, MapPath } from '@/lib/services/map';

const ROUTE_TONES: Tone[] = ['info', 'credit', 'neutral', 'primary'];

function listPaths({ id, route }: RosterEntry, index = 0): MapPath[] {
  if (!route || route.visits.length === 0) return [];
  const points = [route.origin, ...route.visits.map(({ carPark }) => carPark)];
  return [{ id, points, tone: ROUTE_TONES[index % ROUTE_TONES.length] }];
}

function listDriverMarkers({ id, name, route }: RosterEntry): MapMarker[] {
  return route ? [{ ...route.origin, id, title: name, label: name.slice(0, 1), tone: 'info' }] : [];
}

/** One driver's route. A car park that is visited twice shows the number of its first visit. */
export function buildDriverMapContent(driver: RosterEntry): MapContent {
  const visitMarkers = (driver.route?.visits ?? []).map(
    ({ carPark: { name, ...position }, isLate }, index): MapMarker => ({
      ...position,
      title: `${index + 1}. ${name}`,
      label: String(index + 1),
      tone: isLate ? 'error' : 'primary',
    }),
  );
  return {
    markers: [...uniqBy(visitMarkers, 'id'), ...listDriverMarkers(driver)],
    routes: listPaths(driver),
  };
}

/** Every route, and each car park with its number of fills: those on a route, plus those of `orders` on none. */
export function buildAreaMapContent(drivers: RosterEntry[], orders: Order[]): MapContent {
  const plannedIds = new Set(drivers.flatMap(({ route }) => route?.orderIds ?? []));
  const unplannedOrders = orders.filter(({ id }) => !plannedIds.has(id));
  const unassignedCounts = countBy(
    unplannedOrders.filter(({ driverId }) => driverId === null),
    'carParkId',
  );
  const visits = [
    ...drivers.flatMap(({ route }) => route?.visits ?? []),
    ...unplannedOrders.map(({ carPark }) => ({ carPark, jobCount: 1 })),
  ];
  const visitsByCarPark = groupBy(visits, 'carPark.id');
  const carParkMarkers = uniqBy(visits, 'carPark.id').map(
    ({ carPark: { id, name, lat, lng } }): MapMarker => {
      const jobCount = sumBy(visitsByCarPark[id], 'jobCount');
      const tone = unassignedCounts[id] ? 'warning' : 'primary';
      return {
        id,
        lat,
        lng,
        title: `${name}, ${formatCount(jobCount, 'fill')}`,
        label: String(jobCount),
        tone,
      };
    },
  );
  return {
    markers: [...carParkMarkers, ...drivers.flatMap(listDriverMarkers)],
    routes: drivers.flatMap(listPaths),
  };
}
