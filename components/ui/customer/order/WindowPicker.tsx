import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';

import { Banner, ChipGroup, Field, Stack } from '@/components/ui/primitives';
import type { WindowOption } from '@/domain/model/serviceArea';

interface WindowPickerProps {
  windows: WindowOption[];
  selectedStart: number | undefined;
  onChange: (windowStart: number) => void;
}

export function WindowPicker({ windows, selectedStart, onChange }: WindowPickerProps): ReactElement {
  if (windows.every((window) => window.soldOut)) {
    return <Banner tone="warning" message="Today and tomorrow are fully booked. Try again later." />;
  }
  return (
    <Stack>
      {Object.entries(groupBy(windows, 'dayLabel')).map(([dayLabel, dayWindows]) => (
        <Field key={dayLabel} label={dayLabel}>
          <ChipGroup
            label={dayLabel}
            options={dayWindows.map(({ windowStart, windowLabel, soldOut }) => ({
              value: windowStart,
              label: soldOut ? `${windowLabel} · Sold out` : windowLabel,
              isDisabled: soldOut,
            }))}
            value={selectedStart}
            isGrid
            onChange={onChange}
          />
        </Field>
      ))}
    </Stack>
  );
}
