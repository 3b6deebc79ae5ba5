import type { ReactElement } from 'react';

import { formatCount } from '@/domain/format';
import type { Stop } from '@/domain/jobs/stops';
import { formatWindow } from '@/domain/time';

import { Badge, ListGroup, ListRow } from '../primitives';
import { JobRow } from './JobRow';

interface StopCardProps {
  stop: Stop;
  now: number;
  onOpenJob: (jobId: string) => void;
}

export function StopCard({ stop, now, onOpenJob }: StopCardProps): ReactElement {
  const isOverdue = stop.window.windowEnd < now;
  const windowText = isOverdue ? formatWindow(stop.window, now) : stop.window.windowLabel;
  return (
    <ListGroup>
      <ListRow
        icon={stop.carPark.type === 'workplace' ? 'business-outline' : 'location-outline'}
        tone={isOverdue ? 'error' : 'primary'}
        title={stop.carPark.name}
        subtitle={`${windowText} · ${formatCount(stop.jobs.length, 'car')}`}
        trailing={isOverdue && <Badge label="Overdue" tone="error" />}
      />
      {stop.jobs.map((job) => (
        <JobRow key={job.id} job={job} onOpen={onOpenJob} />
      ))}
    </ListGroup>
  );
}
