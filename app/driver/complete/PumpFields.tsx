import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { FormTextField } from '@/components/ui/forms';
import { describeLimit } from '@/domain/jobs/jobText';
import type { Job } from '@/domain/model/job';

export function PumpFields({ job }: { job: Job }): ReactElement {
  const meterInputRef = useRef<TextInput>(null);
  return (
    <>
      <FormTextField
        name="deliveredLitres"
        label="Litres pumped"
        hint={describeLimit(job)}
        suffix="L"
        inputMode="decimal"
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
