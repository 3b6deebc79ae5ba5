import { useField } from 'formik';
import type { ReactElement } from 'react';

import type { RosterEntry } from '@/domain/dispatch/roster';

import { Button, ChoiceCard, Stack } from '../primitives';
import { DriverSummary } from './DriverSummary';

/** A longer list collapses to the selected driver, which keeps the submit button in view. */
const MAX_EXPANDED_DRIVER_COUNT = 4;

/** Sets the Formik field `driverId`, which is empty while no driver is selected. */
export function DriverField({ drivers, now }: { drivers: RosterEntry[]; now: number }): ReactElement {
  const [{ value: driverId }, , { setValue: setDriverId }] = useField<string>('driverId');
  const selectedDriver = drivers.find(({ id }) => id === driverId);
  const isCollapsed = selectedDriver !== undefined && drivers.length > MAX_EXPANDED_DRIVER_COUNT;
  return (
    <>
      <Stack role="radiogroup" aria-label="Driver" gap="sm">
        {(isCollapsed ? [selectedDriver] : drivers).map((driver) => (
          <ChoiceCard
            key={driver.id}
            title={driver.name}
            isSelected={driver.id === driverId}
            onPress={() => void setDriverId(driver.id)}
          >
            <DriverSummary driver={driver} now={now} />
          </ChoiceCard>
        ))}
      </Stack>
      {isCollapsed && (
        <Button
          label="Choose another driver"
          variant="ghost"
          size="small"
          onPress={() => void setDriverId('')}
        />
      )}
    </>
  );
}
