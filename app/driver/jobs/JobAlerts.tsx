import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/primitives';
import { summarizeNotices } from '@/domain/jobs/jobLog';
import { MINUTE_MS } from '@/domain/time';
import { useUnconfirmedFills } from '@/hooks/driver/useCompletionForm';
import { useJobNotices } from '@/hooks/driver/useJobNotices';
import { useClockOffsetMs } from '@/store/clockOffset';

import { useDriverNavigation } from '../routes';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const REMOVED_JOB_HINT = 'Already pumped? Open the job in History to record the litres.';

export function JobAlerts(): ReactElement {
  const navigation = useDriverNavigation();
  const hasClockSkew = Math.abs(useClockOffsetMs()) > MAX_CLOCK_SKEW_MS;
  const unconfirmedFills = useUnconfirmedFills();
  const { notices, dismissNotices } = useJobNotices();
  const hasRemovedJob = notices.some(({ type }) => type === 'removed');
  const noticeLines = [...summarizeNotices(notices), ...(hasRemovedJob ? [REMOVED_JOB_HINT] : [])];

  return (
    <>
      {hasClockSkew && (
        <Banner
          tone="warning"
          icon="time-outline"
          title="This phone’s clock is wrong"
          message="Fills are priced by their time. Turn on automatic date and time in your phone’s settings."
        />
      )}
      {unconfirmedFills.map((job) => (
        <Banner
          key={job.id}
          tone="warning"
          title={`${job.car.plate} isn’t completed yet`}
          message="The litres you typed are still here."
          action={{ label: 'Finish it', onPress: () => navigation.navigate('Complete', { jobId: job.id }) }}
        />
      ))}
      {notices.length > 0 && (
        <Banner
          tone={hasRemovedJob ? 'warning' : 'info'}
          icon="notifications-outline"
          title="Your jobs have changed"
          message={noticeLines.join('\n')}
          action={{ label: 'Got it', onPress: dismissNotices }}
        />
      )}
    </>
  );
}
