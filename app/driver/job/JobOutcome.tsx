import type { ReactElement } from 'react';

import { Banner, Button } from '@/components/ui/primitives';
import type { DriverJob } from '@/domain/jobs/driverJob';
import { formatDateTime } from '@/domain/time';
import { useOutboxContents } from '@/hooks/driver/useOutbox';

import { ConflictCard } from '../outbox/problemCards';
import { useDriverNavigation } from '../routes';

/** How a finished job ended. One that ended without a fill can still have pumped litres recorded. */
export function JobOutcome({ job, now }: { job: DriverJob; now: number }): ReactElement {
  const navigation = useDriverNavigation();
  const { entries } = useOutboxContents();
  const completion = entries.findLast(({ jobId, action }) => jobId === job.id && action.type === 'complete');

  if (job.syncState === 'conflict' && completion) return <ConflictCard entry={completion} now={now} />;
  if (job.status === 'delivered') {
    const time = formatDateTime(job.finishedAt ?? now, job.utcOffsetMinutes, now);
    return job.syncState === 'pending' ? (
      <Banner tone="info" icon="cloud-upload-outline" title="Saved on this phone" message={time} />
    ) : (
      <Banner tone="success" title="Fill completed" message={time} />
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
