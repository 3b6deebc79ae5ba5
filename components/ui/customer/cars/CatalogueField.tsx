import { useField } from 'formik';
import { useState, type ReactElement } from 'react';

import { FormTextField } from '@/components/ui/forms';
import { Select } from '@/components/ui/primitives';

const OTHER_OPTION = 'Other';

interface CatalogueFieldProps {
  name: string;
  label: string;
  choices: string[];
  placeholder?: string;
  isDisabled?: boolean;
  onSelect?: () => void;
}

/** A Formik field that is picked from `choices`, or typed after picking "Other". */
export function CatalogueField({
  name,
  label,
  choices,
  placeholder,
  isDisabled,
  onSelect,
}: CatalogueFieldProps): ReactElement {
  const [{ value }, { touched, error }, { setValue }] = useField<string>(name);
  const [isCustom, setIsCustom] = useState(value !== '' && !choices.includes(value));
  const selectedChoice = isCustom ? OTHER_OPTION : value;

  function selectChoice(choice: string): void {
    if (choice === selectedChoice) return;
    setIsCustom(choice === OTHER_OPTION);
    onSelect?.();
    void setValue(choice === OTHER_OPTION ? '' : choice);
  }

  return (
    <>
      <Select
        label={label}
        options={[...choices, OTHER_OPTION].map((choice) => ({ value: choice, label: choice }))}
        value={selectedChoice}
        placeholder={placeholder}
        error={touched && !isCustom ? error : undefined}
        isDisabled={isDisabled}
        onChange={selectChoice}
      />
      {isCustom && <FormTextField name={name} label={`${label} name`} autoCapitalize="words" />}
    </>
  );
}
