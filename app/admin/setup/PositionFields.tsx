import { getIn, setIn, useFormikContext } from 'formik';
import type { MultiPolygon } from 'geojson';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { FormTextField } from '@/components/ui/forms';
import { Text } from '@/components/ui/primitives';
import { FieldPair } from '@/components/ui/setup/FieldPair';
import { roundCoordinates } from '@/domain/geo';
import type { Coordinates } from '@/domain/model/carPark';
import { optionalPositionField } from '@/domain/schemas/fields';

import { AreaMap } from './AreaMap';

/** The decimal keypad on iOS has no minus sign. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface PositionFieldsProps {
  /** Prepended to the Formik field names `lat` and `lng`. */
  namePrefix?: string;
  hint: string;
  boundaries: MultiPolygon[];
  fitTo?: Coordinates[];
}

export function PositionFields({ namePrefix = '', hint, ...mapProps }: PositionFieldsProps): ReactElement {
  const { values, setValues } = useFormikContext();
  const latName = `${namePrefix}lat`;
  const lngName = `${namePrefix}lng`;
  const typedPosition = { lat: getIn(values, latName), lng: getIn(values, lngName) };
  const pin = optionalPositionField.isValidSync(typedPosition)
    ? optionalPositionField.cast(typedPosition)
    : null;

  function movePin(point: Coordinates): void {
    const { lat, lng } = roundCoordinates(point);
    const valuesWithLat = setIn(values, latName, String(lat));
    void setValues(setIn(valuesWithLat, lngName, String(lng)));
  }

  return (
    <>
      <Text variant="small" color="muted">
        {hint}
      </Text>
      <AreaMap {...mapProps} accessibilityLabel="Map for placing the pin" pin={pin} onMapPress={movePin} />
      <FieldPair>
        <FormTextField name={latName} label="Latitude" keyboardType={KEYBOARD_TYPE} />
        <FormTextField name={lngName} label="Longitude" keyboardType={KEYBOARD_TYPE} />
      </FieldPair>
    </>
  );
}
