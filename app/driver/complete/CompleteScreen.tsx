import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';

import { CarIdentity, PhotoField } from '@/components/ui/driver';
import { Banner, Button, ChoiceCard, Screen, showToast } from '@/components/ui/primitives';
import { formatLitres } from '@/domain/format';
import { isOpenJob, type DriverJob } from '@/domain/jobs/driverJob';
import { createArrivalRequests } from '@/domain/jobs/nextStep';
import type { JobAction, PumpReading } from '@/domain/jobs/outboxEntry';
import { FUEL_GRADE_LABELS } from '@/domain/model/fuel';
import { useCompletionForm } from '@/hooks/driver/useCompletionForm';
import { useFuelCapPhoto } from '@/hooks/driver/useFuelCapPhoto';
import { useActionRecorder } from '@/hooks/driver/useOutbox';

import { JobLoader } from '../job/JobLoader';
import { useOpenNextJob } from '../job/useOpenNextJob';
import { useOutboxHeader } from '../outbox/useOutboxHeader';
import type { DriverScreenProps } from '../routes';
import { FillRecorded } from './FillRecorded';
import { PumpFields } from './PumpFields';
import { ReadBackSheet } from './ReadBackSheet';

function CompletionForm({ job }: { job: DriverJob }): ReactElement {
  const { subtitle } = useOutboxHeader();
  const openNextJob = useOpenNextJob(job);
  const { recordActions, saveError } = useActionRecorder();
  const [reading, setReading] = useState<PumpReading | null>(null);
  const { form, removeDraft } = useCompletionForm(job.id, setReading);
  const { isCarConfirmed, photoFileName } = form.values;
  const { takePhoto, ...photo } = useFuelCapPhoto(
    photoFileName,
    (fileName) => void form.setFieldValue('photoFileName', fileName),
  );

  function completeJob(confirmedReading: PumpReading): void {
    const action: JobAction = { type: 'complete', ...confirmedReading, photoFileName };
    recordActions([...createArrivalRequests(job), { job, action }], () => {
      removeDraft();
      showToast(`${formatLitres(confirmedReading.deliveredLitres)} saved for ${job.car.plate}.`);
      openNextJob();
    });
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title="Complete the fill"
        subtitle={subtitle}
        banner={
          !isOpenJob(job) && (
            <Banner
              tone="error"
              title="This job has ended, so stop pumping"
              message="Record what has already gone in, and dispatch will sort out the rest."
            />
          )
        }
        footer={
          <Button
            label="Review"
            detail={isCarConfirmed ? undefined : 'Confirm the plate and the fuel first'}
            size="large"
            isDisabled={!isCarConfirmed || photo.isCapturing}
            onPress={form.submit}
          />
        }
      >
        <CarIdentity job={job} />
        <ChoiceCard
          role="checkbox"
          title="Plate and fuel match"
          subtitle={`It’s ${job.car.plate}, and the hose is ${FUEL_GRADE_LABELS[job.car.fuelGrade]}`}
          isSelected={isCarConfirmed}
          onPress={() => void form.setFieldValue('isCarConfirmed', !isCarConfirmed)}
        />
        <PumpFields />
        <PhotoField {...photo} onTakePhoto={takePhoto} />
        {reading && (
          <ReadBackSheet
            job={job}
            reading={reading}
            hasPhoto={photoFileName !== null}
            saveError={saveError}
            onConfirm={() => completeJob(reading)}
            onClose={() => setReading(null)}
          />
        )}
      </Screen>
    </FormikProvider>
  );
}

export function CompleteScreen({ route }: DriverScreenProps<'Complete'>): ReactElement {
  return (
    <JobLoader jobId={route.params.jobId}>
      {(job) =>
        job.status === 'delivered' ? <FillRecorded job={job} /> : <CompletionForm key={job.id} job={job} />
      }
    </JobLoader>
  );
}
