import range from 'lodash/range';
import type { ReactElement } from 'react';

import { FormChipGroup, FormSelect, FormTextField } from '@/components/ui/forms';
import { DEFAULT_AREA_SETTINGS, TIME_ZONES, WINDOW_HOURS } from '@/domain/model/serviceArea';
import { formatHour } from '@/domain/openingHours';

import { FieldPair } from './FieldPair';

const TIME_ZONE_OPTIONS = TIME_ZONES.map((zone) => ({ value: zone, label: zone.replace('Australia/', '') }));
const HOUR_OPTIONS = range(0, 25, WINDOW_HOURS).map((hour) => ({ value: hour, label: formatHour(hour) }));

export function OpeningHoursFields(): ReactElement {
  return (
    <>
      <FormChipGroup name="timezone" label="Time zone" options={TIME_ZONE_OPTIONS} />
      <FieldPair>
        <FormSelect
          name="openingHour"
          label="Opens"
          options={HOUR_OPTIONS.slice(0, -1)}
          isSearchable={false}
        />
        <FormSelect name="closingHour" label="Closes" options={HOUR_OPTIONS.slice(1)} isSearchable={false} />
      </FieldPair>
      <FormTextField
        name="jobsPerWindow"
        label="Jobs per window"
        hint="A window with this many orders shows as sold out."
        placeholder={String(DEFAULT_AREA_SETTINGS.jobsPerWindow)}
        inputMode="numeric"
      />
    </>
  );
}
