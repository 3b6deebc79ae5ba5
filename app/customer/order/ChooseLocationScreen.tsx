import { useState, type ReactElement } from 'react';

import { CarParkChoice } from '@/components/ui/customer/order/CarParkChoice';
import { Button, ListScreen, SearchField, StepBars } from '@/components/ui/primitives';
import type { CarParkSummary } from '@/domain/model/carPark';
import type { ResolvedDraft } from '@/domain/orders/draft';
import { useCarParkSearch } from '@/hooks/useCarParks';
import { usePosition } from '@/hooks/usePosition';
import { selectDraftCarPark } from '@/store/orderDraft';

import { useCustomerNavigation } from '../routes';
import { CarParkMap } from './CarParkMap';
import { LocationPrompt } from './LocationPrompt';
import { OrderSelectionGate } from './OrderSelectionGate';

function CarParkPicker({ selection: { car, spot } }: { selection: ResolvedDraft }): ReactElement {
  const navigation = useCustomerNavigation();
  const [searchText, setSearchText] = useState('');
  const [selectedCarPark, setSelectedCarPark] = useState<CarParkSummary | undefined>(spot?.carPark);
  const { position, status, requestPosition } = usePosition();
  const matches = useCarParkSearch(searchText, position);

  function confirmCarPark(): void {
    if (selectedCarPark && selectedCarPark.id !== spot?.carPark.id)
      selectDraftCarPark(car.id, selectedCarPark);
    navigation.navigate('ParkingSpot');
  }

  return (
    <ListScreen
      title="Where are you parked?"
      banner={<StepBars step={1} stepCount={2} />}
      query={matches}
      getKey={({ carPark }) => carPark.id}
      renderItem={(match) => (
        <CarParkChoice
          match={match}
          isSelected={match.carPark.id === selectedCarPark?.id}
          onPress={() => setSelectedCarPark(match.carPark)}
        />
      )}
      listHeader={
        <>
          <SearchField
            label="Search car parks"
            placeholder="Car park name or street"
            value={searchText}
            onChangeText={setSearchText}
          />
          {/* While the user types, the results take the space above the keyboard. */}
          {searchText === '' && (
            <>
              <CarParkMap
                matches={matches.data ?? []}
                selectedId={selectedCarPark?.id}
                onSelect={setSelectedCarPark}
              />
              <LocationPrompt status={status} onRequest={requestPosition} />
            </>
          )}
        </>
      }
      empty={{
        icon: 'location-outline',
        title: 'No car parks found',
        message:
          'We deliver to approved secure and workplace car parks. Try another name, or ask us to add yours.',
        action: { label: 'Register your workplace', onPress: () => navigation.navigate('RegisterWorkplace') },
      }}
      footer={
        <Button
          label="Continue"
          detail={selectedCarPark?.name ?? 'Pick a car park'}
          isDisabled={!selectedCarPark}
          onPress={confirmCarPark}
        />
      }
    />
  );
}

export function ChooseLocationScreen(): ReactElement {
  return <OrderSelectionGate>{(selection) => <CarParkPicker selection={selection} />}</OrderSelectionGate>;
}
