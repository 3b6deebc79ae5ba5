import { useState, type ReactElement } from 'react';

import {
  Banner,
  Button,
  ChipGroup,
  IconButton,
  ListScreen,
  SearchField,
  Text,
  TwoPane,
  useIsWideLayout,
  type EmptyStateProps,
  type Option,
} from '@/components/ui/primitives';
import { CarParkCard } from '@/components/ui/setup/CarParkCard';
import { getCarParkStatus } from '@/components/ui/setup/carParkStatus';
import { filterCarParks } from '@/domain/carParks/search';
import { formatCount } from '@/domain/format';
import { getBoundary } from '@/domain/geo';
import type { CarParkListing } from '@/domain/model/carPark';
import type { PriceCoverage } from '@/domain/model/price';
import { listUnpricedGrades } from '@/domain/prices/coverage';
import { useAreaCarParks } from '@/hooks/useCarParkSetup';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePriceCoverage } from '@/hooks/usePriceSetup';

import { useAdminNavigation, type AdminScreenProps } from '../routes';
import { AreaMap } from './AreaMap';
import { AreaChips, AreaScope, type AreaSelection } from './AreaScope';

const TITLE = 'Car parks';
/** Each marker is a native view, and a phone's map slows down with more than a few hundred. */
const MAX_MARKER_COUNT = 200;

type Filter = 'all' | 'unpriced' | 'closed';

const FILTER_OPTIONS: Option<Filter>[] = [
  { value: 'all', label: 'All' },
  { value: 'unpriced', label: 'Missing a price' },
  { value: 'closed', label: 'Closed' },
];

const NO_CAR_PARKS: EmptyStateProps = {
  icon: 'location-outline',
  title: 'No car parks yet',
  message: 'Import a list, or add them one at a time.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No car parks match',
  message: 'Try another search or filter.',
};

function matchesFilter(
  carPark: CarParkListing,
  filter: Filter,
  coverage: PriceCoverage | undefined,
): boolean {
  if (filter === 'all') return true;
  if (filter === 'closed') return !carPark.active;
  const stationCounts = coverage?.stationCounts[carPark.id];
  return carPark.active && stationCounts !== undefined && listUnpricedGrades(stationCounts).length > 0;
}

function CarParkList({ area, areas }: AreaSelection): ReactElement {
  const navigation = useAdminNavigation();
  const isWideLayout = useIsWideLayout();
  const { data: carParks, error, refetch } = useAreaCarParks(area.id);
  // Requested after the list, because calculating it blocks the server instance that serves both.
  const coverageQuery = usePriceCoverage(carParks ? area.id : null);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const query = useDebouncedValue(searchText);

  const coverage = coverageQuery.data;
  const hasCarParks = carParks !== undefined && carParks.length > 0;
  const matches = filterCarParks(carParks ?? [], query).filter((carPark) =>
    matchesFilter(carPark, filter, coverage),
  );
  const isLoaded = carParks !== undefined && (filter !== 'unpriced' || coverage !== undefined);

  function openCarPark(carParkId?: string): void {
    navigation.navigate('CarPark', carParkId ? { carParkId } : { serviceAreaId: area.id });
  }

  const map = (
    <AreaMap
      isPane={isWideLayout}
      accessibilityLabel="Map of car parks"
      boundaries={[getBoundary(area)]}
      markers={matches.slice(0, MAX_MARKER_COUNT).map((carPark) => ({
        id: carPark.id,
        lat: carPark.lat,
        lng: carPark.lng,
        title: carPark.name,
        tone: getCarParkStatus(carPark, coverage).tone,
      }))}
      fitTo={matches.length > 0 ? matches : undefined}
      onMarkerPress={openCarPark}
    />
  );

  const list = (
    <ListScreen
      title={TITLE}
      subtitle={carParks ? `${formatCount(carParks.length, 'car park')} in ${area.city}` : area.city}
      action={<IconButton icon="add" label="Add a car park" onPress={() => openCarPark()} />}
      query={{ data: isLoaded ? matches : undefined, error, refetch }}
      getKey={(carPark) => carPark.id}
      renderItem={(carPark) => (
        <CarParkCard
          carPark={carPark}
          status={getCarParkStatus(carPark, coverage)}
          onPress={() => openCarPark(carPark.id)}
        />
      )}
      listHeader={
        <>
          <AreaChips area={area} areas={areas} />
          {hasCarParks && (
            <>
              <SearchField
                label="Search by name or address"
                value={searchText}
                onChangeText={setSearchText}
              />
              <ChipGroup label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
              {!isWideLayout && map}
            </>
          )}
          {matches.length > MAX_MARKER_COUNT && (
            <Text variant="small" color="muted">
              The map shows the first {MAX_MARKER_COUNT}. Search to see others.
            </Text>
          )}
          {coverageQuery.isError && (
            <Banner
              tone="error"
              message="We couldn’t load station coverage."
              action={{ label: 'Try again', onPress: () => void coverageQuery.refetch() }}
            />
          )}
        </>
      }
      empty={hasCarParks ? NO_MATCHES : NO_CAR_PARKS}
      footer={
        <Button
          label="Import from CSV"
          icon="document-outline"
          onPress={() => navigation.navigate('CarParkImport', { serviceAreaId: area.id })}
        />
      }
    />
  );

  return <TwoPane primary={list} secondary={map} />;
}

export function CarParksScreen({ route }: AdminScreenProps<'CarParks'>): ReactElement {
  return (
    <AreaScope title={TITLE} serviceAreaId={route.params?.serviceAreaId}>
      {(selection) => <CarParkList {...selection} />}
    </AreaScope>
  );
}
