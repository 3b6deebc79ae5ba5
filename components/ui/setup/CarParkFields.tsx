import type { ReactElement } from 'react';

import { FormChipGroup, FormTextField } from '@/components/ui/forms';
import type { Option } from '@/components/ui/primitives';
import { LIMITS } from '@/domain/limits';
import type { CarParkType } from '@/domain/model/carPark';

const TYPE_OPTIONS: Option<CarParkType>[] = [
  { value: 'secure', label: 'Secure' },
  { value: 'workplace', label: 'Workplace' },
];

export function CarParkIdentityFields({ isWorkplace }: { isWorkplace: boolean }): ReactElement {
  return (
    <>
      <FormTextField name="name" label="Name" autoCapitalize="words" />
      <FormTextField name="address" label="Address (optional)" autoCapitalize="words" />
      <FormChipGroup name="type" label="Type" options={TYPE_OPTIONS} />
      {isWorkplace && (
        <FormTextField
          name="companyName"
          label="Company"
          hint="Customers confirm that they work there."
          autoCapitalize="words"
        />
      )}
    </>
  );
}

export function CarParkAccessFields(): ReactElement {
  return (
    <>
      <FormTextField
        name="clearanceMetres"
        label="Height clearance (optional)"
        suffix="m"
        inputMode="decimal"
      />
      <FormTextField
        name="accessNotes"
        label="Notes for customers (optional)"
        hint="Anyone can read these, so leave out gate codes."
        multiline
        characterLimit={LIMITS.notesLength}
      />
      <FormTextField
        name="driverNotes"
        label="Notes for drivers (optional)"
        hint="Gate codes go here. Changes reach open jobs straight away."
        multiline
        characterLimit={LIMITS.notesLength}
      />
    </>
  );
}
