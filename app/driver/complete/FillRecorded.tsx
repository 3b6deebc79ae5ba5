import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui/primitives';
import type { DriverJob } from '@/domain/jobs/driverJob';
import { formatAmount } from '@/domain/jobs/jobText';

import { useOpenNextJob } from '../job/useOpenNextJob';

/** Replaces the form once the job has litres, so that a fill cannot be recorded twice. */
export function FillRecorded({ job }: { job: DriverJob }): ReactElement {
  const openNextJob = useOpenNextJob(job);
  return (
    <Screen title="Complete the fill">
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title="Fill recorded"
        message={`${formatAmount(job)} went into ${job.car.plate}.`}
        action={{ label: 'Carry on', onPress: openNextJob }}
      />
    </Screen>
  );
}
