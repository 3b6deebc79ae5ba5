import type { ReactElement } from 'react';

import type { DriverJob } from '@/domain/jobs/driverJob';
import { FAILURE_LABELS } from '@/domain/orders/status';

import { OrderStatusBadge } from '../orders';
import { Badge } from '../primitives';
import { CONFLICT_DISPLAY } from './conflictDisplay';

export function JobStatusBadge({ job }: { job: DriverJob }): ReactElement {
  if (job.conflictStatus) {
    const { label, tone } = CONFLICT_DISPLAY[job.conflictStatus];
    return <Badge label={label} tone={tone} />;
  }
  if (job.status === 'cancelled' && job.isWithdrawn) return <Badge label="Withdrawn" />;
  if (job.status === 'assigned') return <Badge label="Not started" tone="info" />;
  if (job.status === 'failed' && job.failureType) {
    return <Badge label={FAILURE_LABELS[job.failureType]} tone="error" />;
  }
  return <OrderStatusBadge status={job.status} />;
}
