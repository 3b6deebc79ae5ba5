import compact from 'lodash/compact';
import type { ReactElement } from 'react';

import { Card, Ledger, Text } from '@/components/ui/primitives';
import type { RowError } from '@/domain/carParks/csv';
import type { CarParkRow } from '@/domain/carParks/schemas';
import { formatCount } from '@/domain/format';
import { LIMITS } from '@/domain/limits';

export function CsvColumnGuide(): ReactElement {
  return (
    <Ledger
      title="Columns"
      rows={[
        { label: 'name', value: 'Required' },
        { label: 'lat, lng', detail: 'Decimal degrees, like -33.8688 and 151.2093', value: 'Required' },
        { label: 'address', value: 'Optional', color: 'muted' },
        { label: 'clearance', detail: 'In metres', value: 'Optional', color: 'muted' },
        {
          label: 'type, company',
          detail: 'The type is secure or workplace',
          value: 'Optional',
          color: 'muted',
        },
        {
          label: 'driver notes',
          detail: 'Private, so gate codes go here',
          value: 'Optional',
          color: 'muted',
        },
        { label: 'customer notes', value: 'Optional', color: 'muted' },
      ]}
      note={`Up to ${formatCount(LIMITS.importRows, 'row')}. You’ll see a preview first, and importing a file again adds no duplicates.`}
    />
  );
}

export function RowErrorCard({ error }: { error: RowError }): ReactElement {
  return (
    <Card tone="error" gap="none">
      <Text variant="smallStrong" color="error">
        {compact([`Row ${error.rowNumber}`, error.name]).join(' · ')}
      </Text>
      <Text variant="small" color="error">
        {error.message}
      </Text>
    </Card>
  );
}

export function CarParkRowCard({ row }: { row: CarParkRow }): ReactElement {
  const details = compact([
    row.address || `${row.lat}, ${row.lng}`,
    row.type === 'workplace' && 'Workplace',
    row.clearanceMetres && `${row.clearanceMetres} m clearance`,
  ]);
  return (
    <Card gap="none">
      <Text variant="bodyStrong">{row.name}</Text>
      <Text variant="small" color="muted">
        {details.join(' · ')}
      </Text>
      {row.accessNotes !== '' && <Text variant="small">Customers see: {row.accessNotes}</Text>}
      {row.driverNotes !== '' && <Text variant="small">Drivers see: {row.driverNotes}</Text>}
    </Card>
  );
}
