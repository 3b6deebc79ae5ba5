import type { ReactElement } from 'react';

import { FormSwitchRow, FormTextField } from '@/components/ui/forms';
import { ListGroup, type TextFieldProps } from '@/components/ui/primitives';
import { DEFAULT_DISPATCH_SETTINGS } from '@/domain/model/serviceArea';

import { FieldPair } from './FieldPair';

interface SettingFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'suffix'> {
  setting: Exclude<keyof typeof DEFAULT_DISPATCH_SETTINGS, 'automatic'>;
}

function SettingField({ setting, ...fieldProps }: SettingFieldProps): ReactElement {
  return (
    <FormTextField
      {...fieldProps}
      name={`dispatch.${setting}`}
      placeholder={String(DEFAULT_DISPATCH_SETTINGS[setting])}
      inputMode="decimal"
    />
  );
}

export function DispatchFields(): ReactElement {
  return (
    <>
      <ListGroup>
        <FormSwitchRow
          name="dispatch.automatic"
          title="Assign automatically"
          subtitle="Routes are planned every five minutes"
        />
      </ListGroup>
      <SettingField
        setting="assignLeadMinutes"
        label="Assign before the window"
        hint="Customers can cancel until a driver is assigned."
        suffix="min"
      />
      <FieldPair>
        <SettingField setting="minutesPerFill" label="Time per fill" suffix="min" />
        <SettingField setting="entryMinutes" label="Car park entry" suffix="min" />
      </FieldPair>
      <FieldPair>
        <SettingField setting="speedKmh" label="Average speed" suffix="km/h" />
        <SettingField setting="roadFactor" label="Road distance" suffix="× direct" />
      </FieldPair>
    </>
  );
}
