import { useField } from 'formik';
import type { ReactElement } from 'react';

import {
  ChipGroup,
  ChoiceCard,
  Field,
  Select,
  SwitchRow,
  TextField,
  type ChipGroupProps,
  type SelectProps,
  type SwitchRowProps,
  type TextFieldProps,
} from '../primitives';

/** The props of a control whose value and error come from the Formik field `name`. */
type BoundProps<Props> = Omit<Props, 'value' | 'error' | 'onChange'> & { name: string };

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
}

function useFieldBinding<Value>(name: string): FieldBinding<Value> {
  const [{ value }, { touched, error }, helpers] = useField<Value>(name);
  return {
    value,
    error: touched ? error : undefined,
    setValue: (nextValue) => void helpers.setValue(nextValue),
    markTouched: () => void helpers.setTouched(true),
  };
}

export function FormTextField({ name, ...props }: BoundProps<TextFieldProps>): ReactElement {
  const { value, error, setValue, markTouched } = useFieldBinding<string>(name);
  // An empty field reports its error on submit, not when focus merely passes through it.
  return (
    <TextField
      {...props}
      value={value}
      error={error}
      onChangeText={setValue}
      onBlur={value ? markTouched : undefined}
    />
  );
}

export function FormSelect<Value extends string | number>({
  name,
  ...props
}: BoundProps<SelectProps<Value>>): ReactElement {
  const { value, error, setValue } = useFieldBinding<Value>(name);
  return <Select {...props} value={value} error={error} onChange={setValue} />;
}

export function FormChipGroup<Value extends string | number>({
  name,
  hint,
  ...props
}: BoundProps<ChipGroupProps<Value>> & { hint?: string }): ReactElement {
  const { value, error, setValue } = useFieldBinding<Value>(name);
  return (
    <Field label={props.label} hint={hint} error={error}>
      <ChipGroup {...props} value={value} onChange={setValue} />
    </Field>
  );
}

export function FormSwitchRow({ name, ...props }: BoundProps<SwitchRowProps>): ReactElement {
  const { value, setValue } = useFieldBinding<boolean>(name);
  return <SwitchRow {...props} value={value} onChange={setValue} />;
}

export function FormCheckbox({
  name,
  label,
  title,
}: {
  name: string;
  label: string;
  title: string;
}): ReactElement {
  const { value, error, setValue } = useFieldBinding<boolean>(name);
  return (
    <Field label={label} error={error}>
      <ChoiceCard role="checkbox" title={title} isSelected={value} onPress={() => setValue(!value)} />
    </Field>
  );
}
