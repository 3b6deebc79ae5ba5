import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Button, ErrorBanner, TextField } from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';
import { parseBoundary } from '@/domain/geoJson';
import { useFilePicker } from '@/hooks/useFilePicker';

import { AreaMap } from './AreaMap';
import {
  applyBoundary,
  tryParseBoundary,
  type BoundaryResult,
  type ServiceAreaValues,
} from './serviceAreaValues';

/** Valid GeoJSON is drawn on the map instead of being kept in the text field, which is slow with long text. */
export function BoundaryFields({ boundary, parseError }: BoundaryResult): ReactElement {
  const { values, initialValues, errors, touched, setValues, setFieldValue } =
    useFormikContext<ServiceAreaValues>();
  const filePicker = useFilePicker((file) => void setValues(applyBoundary(values, parseBoundary(file.text))));

  function handleTextChange(text: string): void {
    const pastedBoundary = tryParseBoundary(text).boundary;
    filePicker.reset();
    if (pastedBoundary) void setValues(applyBoundary(values, pastedBoundary));
    else void setFieldValue('polygon', text || initialValues.polygon);
  }

  return (
    <>
      {boundary && <AreaMap accessibilityLabel="Map of the boundary" boundaries={[boundary]} />}
      <Button
        label="Choose a GeoJSON file"
        icon="document-outline"
        variant="outline"
        onPress={() => filePicker.mutate()}
      />
      <ErrorBanner error={filePicker.error} />
      <TextField
        label="Or paste GeoJSON"
        hint={
          boundary
            ? `The boundary shown has ${formatCount(boundary.coordinates.flat(2).length, 'point')}. Paste another to replace it.`
            : 'A Polygon or MultiPolygon, or a Feature that holds one.'
        }
        value={boundary ? '' : values.polygon}
        error={parseError ?? (touched.polygon ? errors.polygon : undefined)}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={handleTextChange}
      />
    </>
  );
}
