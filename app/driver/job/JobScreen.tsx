import type { ReactElement } from 'react';

import { CarIdentity, JobLocation, JobStatusBadge } from '@/components/ui/driver';
import { openExternalUrl } from '@/components/ui/openExternalUrl';
import { Row, Screen, Text } from '@/components/ui/primitives';
import { formatSpot } from '@/domain/format';
import { isOpenJob, type DriverJob } from '@/domain/jobs/driverJob';
import { formatWindow } from '@/domain/time';
import { useNow } from '@/hooks/useNow';

import { useOutboxHeader } from '../outbox/useOutboxHeader';
import type { DriverScreenProps } from '../routes';
import { JobActions } from './JobActions';
import { JobLoader } from './JobLoader';
import { JobOutcome } from './JobOutcome';
import { EndJobActions } from './EndJobActions';

function JobDetail({ job, isOnSite }: { job: DriverJob; isOnSite: boolean }): ReactElement {
  const header = useOutboxHeader();
  const now = useNow();
  const isOpen = isOpenJob(job);
  const isOverdue = isOpen && job.windowEnd < now;

  return (
    <Screen
      {...header}
      title={formatSpot(job) || 'Job'}
      footer={isOpen && <JobActions job={job} isOnSite={isOnSite} now={now} />}
    >
      <Row justify="space-between" wrap>
        <JobStatusBadge job={job} />
        <Text variant="smallStrong" color={isOverdue ? 'error' : 'muted'}>
          {`${isOverdue ? 'Overdue · ' : ''}${formatWindow(job, now)}`}
        </Text>
      </Row>
      {!isOpen && <JobOutcome job={job} now={now} />}
      <CarIdentity job={job} />
      <JobLocation job={job} onOpenUrl={openExternalUrl} />
      {isOpen && <EndJobActions job={job} />}
      <Text variant="caption" color="muted" align="center" selectable>
        {`Order ${job.reference}`}
      </Text>
    </Screen>
  );
}

export function JobScreen({ route }: DriverScreenProps<'Job'>): ReactElement {
  const { jobId, currentCarParkId } = route.params;
  return (
    <JobLoader jobId={jobId}>
      {(job) => <JobDetail key={job.id} job={job} isOnSite={job.carParkId === currentCarParkId} />}
    </JobLoader>
  );
}
