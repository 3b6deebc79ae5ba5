import type { ReactElement } from 'react';

import { sizes, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import { formatSpot } from '@/domain/format';
import { isOpenJob, type DriverJob } from '@/domain/jobs/driverJob';
import { describeCar, formatAmount } from '@/domain/jobs/jobText';

import { GradeTag, NumberPlate } from '../orders';
import { Icon, Row, SplitRow, Stack, Text, Touchable } from '../primitives';
import { JobStatusBadge } from './JobStatusBadge';

interface JobRowProps {
  job: DriverJob;
  onOpen: (jobId: string) => void;
}

function JobProgress({ job }: { job: DriverJob }): ReactElement {
  return (
    <>
      {(isOpenJob(job) || job.status === 'delivered') && <Text variant="heading">{formatAmount(job)}</Text>}
      {job.status !== 'assigned' && <JobStatusBadge job={job} />}
      {job.syncState === 'pending' && (
        <Text variant="caption" color="warning">
          Waiting to send
        </Text>
      )}
    </>
  );
}

export function JobRow({ job, onOpen }: JobRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onOpen(job.id)} style={styles.row}>
      <Stack fill>
        <SplitRow maxTrailingWidth="40%" trailing={<JobProgress job={job} />}>
          <Stack gap="xs">
            <Row gap="sm" wrap>
              <NumberPlate plate={job.car.plate} />
              <GradeTag grade={job.car.fuelGrade} />
            </Row>
            <Stack gap="none">
              <Text variant="bodyStrong">{describeCar(job)}</Text>
              <Text variant="small" color="muted">
                {isOpenJob(job) ? formatSpot(job) || 'No bay given' : job.carPark.name}
              </Text>
            </Stack>
          </Stack>
        </SplitRow>
      </Stack>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.largeControl,
    paddingVertical: spacing.md,
  },
}));
