import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/ui/primitives';
import type { DriverJob } from '@/domain/jobs/driverJob';
import { useJob } from '@/hooks/driver/useJobs';

interface JobLoaderProps {
  jobId: string;
  children: (job: DriverJob) => ReactElement;
}

export function JobLoader({ jobId, children }: JobLoaderProps): ReactElement {
  const job = useJob(jobId);
  if (job.data) return children(job.data);
  return (
    <QueryScreen
      title="Job"
      query={job}
      empty={{
        icon: 'car-outline',
        title: 'This isn’t one of your jobs',
        message: 'It may have been given to another driver.',
      }}
    />
  );
}
