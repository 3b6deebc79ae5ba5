import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/ui/forms';
import { Button, Field, ListGroup, ListRow } from '@/components/ui/primitives';
import type { CarParkSummary, Coordinates } from '@/domain/model/carPark';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useOperationQuery } from '@/hooks/useOperation';
import { usePosition } from '@/hooks/usePosition';
import { useServices } from '@/hooks/useServices';

const MIN_QUERY_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 3;

interface AddressValues {
  carParkAddress: string;
  lat: number | null;
  lng: number | null;
}

/** Suggests addresses from our own car parks. Without a match the typed address stands, with a placed pin. */
export function AddressFields(): ReactElement {
  const { MapView } = useServices();
  const { values, errors, submitCount, setValues } = useFormikContext<AddressValues>();
  const { position, status, requestPosition } = usePosition();
  const [chosenCarPark, setChosenCarPark] = useState<CarParkSummary | null>(null);
  const { carParkAddress, lat, lng } = values;
  const pin = lat === null || lng === null ? null : { lat, lng };

  const query = useDebouncedValue(carParkAddress.trim());
  const isSearching = query.length >= MIN_QUERY_LENGTH && carParkAddress !== chosenCarPark?.address;
  const { data: nearbyMatches = [] } = useOperationQuery('searchCarParks', { query: '', position });
  const { data: addressMatches = [] } = useOperationQuery(
    'searchCarParks',
    isSearching ? { query, position } : null,
  );
  const suggestions = addressMatches.slice(0, MAX_SUGGESTION_COUNT);
  const center = chosenCarPark ?? position;

  function placePin(point: Coordinates): void {
    void setValues({ ...values, ...point });
  }

  function chooseCarPark(carPark: CarParkSummary): void {
    const address = carPark.address || carPark.name;
    setChosenCarPark({ ...carPark, address });
    void setValues({ ...values, carParkAddress: address, lat: carPark.lat, lng: carPark.lng });
  }

  return (
    <>
      <FormTextField
        name="carParkAddress"
        label="Car park address"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      {suggestions.length > 0 && (
        <ListGroup>
          {suggestions.map(({ carPark }) => (
            <ListRow
              key={carPark.id}
              icon="location-outline"
              title={carPark.name}
              subtitle={carPark.address}
              onPress={() => chooseCarPark(carPark)}
            />
          ))}
        </ListGroup>
      )}
      <Field
        label="Car park entrance"
        hint={pin ? 'Pin placed. Tap the map to move it.' : 'Zoom in, then tap the map to place the pin.'}
        error={submitCount > 0 && errors.lat ? 'Tap the map to place the pin.' : undefined}
      >
        <MapView
          accessibilityLabel="Map for placing the pin"
          pin={pin}
          fitTo={center ? [center] : nearbyMatches.map(({ carPark }) => carPark)}
          onMapPress={placePin}
          style={styles.map}
        />
      </Field>
      {position ? (
        <Button
          label="Put the pin where I am"
          icon="locate-outline"
          variant="secondary"
          size="small"
          onPress={() => {
            setChosenCarPark(null);
            placePin(position);
          }}
        />
      ) : (
        (status === 'idle' || status === 'locating') && (
          <Button
            label="Show my location"
            icon="locate-outline"
            variant="secondary"
            size="small"
            isLoading={status === 'locating'}
            onPress={requestPosition}
          />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
