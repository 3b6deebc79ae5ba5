import { useField } from 'formik';
import type { ReactElement } from 'react';

import type { RosterEntry } from '@/domain/dispatch/roster';
import type { Order } from '@/domain/model/order';

import { Button, ChoiceCard, Stack } from '../primitives';
import { DriverSummary } from './DriverSummary';

/** A longer list collapses to the selected driver, which keeps the submit button in view. */
const MAX_EXPANDED_DRIVER_COUNT = 4;

interface DriverFieldProps {
  drivers: RosterEntry[];
  /** A driver who already has all of them cannot be selected. */
  orders: Order[];
  now: number;
}

/** Sets the Formik field `driverId`, which is empty while no driver is selected. */
export function DriverField({ drivers, orders, now }: DriverFieldProps): ReactElement {
  const [{ value: driverId }, , { setValue: setDriverId }] = useField<string>('driverId');
  const selectedDriver = drivers.find(({ id }) => id === driverId);
  const currentDriver = drivers.find(({ id }) => orders.every((order) => order.driverId === id));
  const isCollapsed = selectedDriver !== undefined && drivers.length > MAX_EXPANDED_DRIVER_COUNT;
  return (
    <>
      <Stack role="radiogroup" aria-label="Driver" gap="sm">
        {(isCollapsed ? [selectedDriver] : drivers).map((driver) => (
          <ChoiceCard
            key={driver.id}
            title={driver === currentDriver ? `${driver.name} (current driver)` : driver.name}
            isDisabled={driver === currentDriver}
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
