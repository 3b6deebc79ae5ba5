import type { ReactElement } from 'react';

import { isOpenJob } from '@/domain/jobs/driverJob';
import { describeCar, describeLimit } from '@/domain/jobs/jobText';
import type { Job } from '@/domain/model/job';

import { GradeTag, NumberPlate } from '../orders';
import { Stack, Text } from '../primitives';

/** What the driver checks before pumping, large enough to read at arm's length. */
export function CarIdentity({ job }: { job: Job }): ReactElement {
  return (
    <Stack gap="sm">
      <NumberPlate plate={job.car.plate} size="large" />
      <Text variant="heading" align="center">
        {describeCar(job)}
      </Text>
      <GradeTag grade={job.car.fuelGrade} size="large" />
      {isOpenJob(job) && (
        <Text variant="title" align="center">
          {describeLimit(job)}
        </Text>
      )}
    </Stack>
  );
}
