import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { FormTextField } from '@/components/ui/forms';
import { PumpedLitresField } from '@/components/ui/orders/PumpedLitresField';

export function PumpFields(): ReactElement {
  const meterInputRef = useRef<TextInput>(null);
  return (
    <>
      <PumpedLitresField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => meterInputRef.current?.focus()}
      />
      <FormTextField
        ref={meterInputRef}
        name="meterReading"
        label="Meter reading"
        inputMode="decimal"
        returnKeyType="done"
      />
    </>
  );
}
