import { useField } from 'formik';
import type { ReactElement } from 'react';

import { FormTextField } from '@/components/ui/forms';
import { Chip, Row, Stack } from '@/components/ui/primitives';
import { LIMITS } from '@/domain/limits';

export interface ReasonFieldProps {
  name?: string;
  label?: string;
  hint?: string;
  /** Common reasons. A tap appends one to the text, on its own line. */
  suggestions?: string[];
}

export function ReasonField({
  name = 'reason',
  label = 'Reason',
  hint = 'Saved with your name. Only admins see it.',
  suggestions = [],
}: ReasonFieldProps): ReactElement {
  const [{ value }, , { setValue }] = useField<string>(name);

  function appendSuggestion(suggestion: string): void {
    if (!value.includes(suggestion)) void setValue(`${value.trim()}\n${suggestion}`.trim());
  }

  return (
    <Stack gap="sm">
      <FormTextField name={name} label={label} hint={hint} multiline characterLimit={LIMITS.notesLength} />
      {suggestions.length > 0 && (
        <Row gap="sm" wrap>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => appendSuggestion(suggestion)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}
