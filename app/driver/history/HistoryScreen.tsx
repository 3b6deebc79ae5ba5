import type { ReactElement } from 'react';

import { GradeTotals, JobRow } from '@/components/ui/driver';
import { Button, Card, ListGroup, ListScreen, Section } from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';
import type { WorkDay } from '@/domain/jobs/totals';
import { formatRelativeDate, toLocalDate } from '@/domain/time';
import { useWorkDays } from '@/hooks/driver/useJobs';
import { useIsOnline } from '@/hooks/useConnectivity';
import { useNow } from '@/hooks/useNow';

import { useOutboxHeader } from '../outbox/useOutboxHeader';
import { useDriverNavigation } from '../routes';

function WorkDaySection({ day, now }: { day: WorkDay; now: number }): ReactElement {
  const navigation = useDriverNavigation();
  return (
    <Section title={formatRelativeDate(day.date, toLocalDate(now, day.utcOffsetMinutes))}>
      {day.fillCount > 0 && (
        <Card tone="neutral">
          <GradeTotals title={`Pumped in ${formatCount(day.fillCount, 'fill')}`} litres={day.litres} />
        </Card>
      )}
      <ListGroup>
        {day.jobs.map((job) => (
          <JobRow key={job.id} job={job} onOpen={(jobId) => navigation.navigate('Job', { jobId })} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function HistoryScreen(): ReactElement {
  const header = useOutboxHeader();
  const days = useWorkDays();
  const isOnline = useIsOnline();
  const now = useNow();
  return (
    <ListScreen
      {...header}
      title="History"
      // A page can add no complete day, so pages load from the button instead of on scrolling.
      query={{ ...days, loadMore: undefined }}
      getKey={(day) => day.date}
      renderItem={(day) => <WorkDaySection day={day} now={now} />}
      listFooter={
        days.hasMore && (
          <Button
            label="Show earlier days"
            variant="outline"
            isDisabled={!isOnline}
            onPress={days.loadMore}
          />
        )
      }
      empty={{
        icon: 'time-outline',
        title: 'No finished jobs yet',
        message: 'Each day’s fills and litres will add up here.',
      }}
    />
  );
}
