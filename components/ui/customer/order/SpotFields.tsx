import type { ReactElement } from 'react';

import { FormTextField } from '@/components/ui/forms';
import { Row, Stack } from '@/components/ui/primitives';
import { LIMITS } from '@/domain/limits';

/** The fields of `parkingSpotSchema`, for use inside a Formik form. */
export function SpotFields(): ReactElement {
  return (
    <>
      <Row align="flex-start">
        <Stack fill>
          <FormTextField name="level" label="Level" placeholder="e.g. B2" autoCorrect={false} />
        </Stack>
        <Stack fill>
          <FormTextField name="bay" label="Bay" placeholder="e.g. 114" autoCorrect={false} />
        </Stack>
      </Row>
      <FormTextField
        name="notes"
        label="Notes for the driver"
        placeholder="Anything that helps us find or reach the car"
        characterLimit={LIMITS.notesLength}
        multiline
      />
    </>
  );
}
