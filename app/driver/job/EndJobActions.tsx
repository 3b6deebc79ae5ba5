import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import * as yup from 'yup';

import { FormTextField } from '@/components/ui/forms';
import { Button, ErrorBanner, Section, Sheet, showToast, Stack, Text } from '@/components/ui/primitives';
import type { DriverJob } from '@/domain/jobs/driverJob';
import type { JobAction } from '@/domain/jobs/outboxEntry';
import { LIMITS } from '@/domain/limits';
import { FAILURE_TYPES, type FailureType } from '@/domain/model/order';
import { FAILURE_LABELS, PRESET_FAILURE_REASONS } from '@/domain/orders/status';
import { reasonField } from '@/domain/schemas/fields';
import { useActionRecorder } from '@/hooks/driver/useOutbox';
import { useForm } from '@/hooks/useForm';

import { useOpenNextJob } from './useOpenNextJob';

/** A way to end a job without a fill. */
interface EndOption {
  label: string;
  presetReasons: string[];
  submitLabel: string;
  createAction: (reason: string) => JobAction;
}

const reasonSchema = yup.object({ reason: reasonField });

const CANCEL_OPTION: EndOption = {
  label: 'Cancel this job',
  presetReasons: [],
  submitLabel: 'Cancel the order',
  createAction: (reason) => ({ type: 'cancel', reason }),
};

function createFailureOption(failureType: FailureType): EndOption {
  return {
    label: FAILURE_LABELS[failureType],
    presetReasons: PRESET_FAILURE_REASONS[failureType],
    submitLabel: 'End job with this reason',
    createAction: (reason) => ({ type: 'fail', failureType, reason }),
  };
}

function EndJobButton({ job, option }: { job: DriverJob; option: EndOption }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { recordActions, saveError } = useActionRecorder();
  const openNextJob = useOpenNextJob(job);
  const hasPresets = option.presetReasons.length > 0;

  function endJob(reason: string): void {
    recordActions([{ job, action: option.createAction(reason) }], () => {
      showToast(`${job.car.plate} ended without a fill.`);
      openNextJob();
    });
  }

  const form = useForm({
    schema: reasonSchema,
    initialValues: { reason: '' },
    onSubmit: async ({ reason }) => endJob(reason),
  });

  function discardInput(): void {
    form.resetForm();
    setIsOpen(false);
  }

  return (
    <FormikProvider value={form}>
      <Button
        label={option.label}
        variant={hasPresets ? 'outline' : 'dangerGhost'}
        size={hasPresets ? 'large' : 'medium'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={option.label} isDirty={form.dirty} onClose={discardInput}>
        <Text color="muted">{`This ends the job for ${job.car.plate}. The customer pays nothing.`}</Text>
        <ErrorBanner error={saveError} />
        {hasPresets && (
          <Stack gap="sm">
            {option.presetReasons.map((reason) => (
              <Button
                key={reason}
                label={reason}
                variant="outline"
                size="large"
                onPress={() => endJob(reason)}
              />
            ))}
          </Stack>
        )}
        <FormTextField
          name="reason"
          label={hasPresets ? 'Another reason' : 'Reason'}
          hint="Only staff see what you type."
          characterLimit={LIMITS.notesLength}
        />
        <Button label={option.submitLabel} variant="danger" onPress={form.submit} />
      </Sheet>
    </FormikProvider>
  );
}

export function EndJobActions({ job }: { job: DriverJob }): ReactElement {
  return (
    <Section title="Can’t fill this car?">
      {[...FAILURE_TYPES.map(createFailureOption), CANCEL_OPTION].map((option) => (
        <EndJobButton key={option.label} job={job} option={option} />
      ))}
    </Section>
  );
}
