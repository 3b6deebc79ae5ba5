import type { ReactElement } from 'react';

import { Banner, Button } from '@/components/ui/primitives';
import type { DriverJob } from '@/domain/jobs/driverJob';
import { formatAmount } from '@/domain/jobs/jobText';
import { formatDateTime } from '@/domain/time';
import { useOutboxContents } from '@/hooks/driver/useOutbox';

import { ProblemCard } from '../outbox/problemCards';
import { useDriverNavigation } from '../routes';

/** How a finished job ended. One that ended without a fill can still have pumped litres recorded. */
export function JobOutcome({ job, now }: { job: DriverJob; now: number }): ReactElement {
  const navigation = useDriverNavigation();
  const { entries } = useOutboxContents();
  const completion = entries.findLast(({ jobId, action }) => jobId === job.id && action.type === 'complete');

  if (job.conflictStatus && completion)
    return <ProblemCard problem={{ mainEntry: completion, entries: [completion] }} now={now} />;
  if (job.status === 'delivered') {
    const title = `${formatAmount(job)} pumped`;
    const time = formatDateTime(job.finishedAt ?? now, job.utcOffsetMinutes, now);
    return job.syncState === 'pending' ? (
      <Banner
        tone="info"
        icon="cloud-upload-outline"
        title={title}
        message={`${time}. Saved on this phone until there’s signal.`}
      />
    ) : (
      <Banner tone="success" title={title} message={time} />
    );
  }

  return (
    <>
      <Banner
        tone="error"
        title="Don’t fill this car"
        message={job.isWithdrawn ? 'This job was taken off your list.' : (job.failReason ?? undefined)}
      />
      <Button
        label="Already pumped? Record the litres"
        variant="outline"
        onPress={() => navigation.navigate('Complete', { jobId: job.id })}
      />
    </>
  );
}
