import type { ReactElement } from 'react';

import { FormTextField } from '../forms';
import type { TextFieldProps } from '../primitives';

export function PumpedLitresField(props: Partial<TextFieldProps>): ReactElement {
  return (
    <FormTextField {...props} name="deliveredLitres" label="Litres pumped" suffix="L" inputMode="decimal" />
  );
}
