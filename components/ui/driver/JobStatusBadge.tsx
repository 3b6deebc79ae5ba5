import type { ReactElement } from 'react';

import type { DriverJob } from '@/domain/jobs/driverJob';
import { FAILURE_LABELS } from '@/domain/orders/status';

import { OrderStatusBadge } from '../orders';
import { Badge } from '../primitives';

export function JobStatusBadge({ job }: { job: DriverJob }): ReactElement {
  if (job.syncState === 'conflict') return <Badge label="Sent for review" tone="warning" />;
  if (job.status === 'cancelled' && job.isWithdrawn) return <Badge label="Withdrawn" />;
  if (job.status === 'assigned') return <Badge label="Not started" tone="info" />;
  if (job.status === 'failed' && job.failureType) {
    return <Badge label={FAILURE_LABELS[job.failureType]} tone="error" />;
  }
  return <OrderStatusBadge status={job.status} />;
}
