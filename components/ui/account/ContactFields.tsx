import type { ReactElement } from 'react';

import { FormTextField } from '../forms';

export function ContactFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  return (
    <>
      <FormTextField name="name" label="Full name" autoComplete="name" autoCapitalize="words" />
      <FormTextField
        name="mobile"
        label="Mobile number"
        hint="Only used for calls about a delivery."
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
