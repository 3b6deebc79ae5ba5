import type { ReactElement } from 'react';

import { StopCard } from '@/components/ui/driver';
import { EmptyState, ListScreen, Section } from '@/components/ui/primitives';
import { isDue, listStops, type Stop } from '@/domain/jobs/stops';
import { calculateDayProgress } from '@/domain/jobs/totals';
import { formatRelativeDate, toLocalDate } from '@/domain/time';
import { useJobs } from '@/hooks/driver/useJobs';
import { useNow } from '@/hooks/useNow';

import { useOutboxHeader } from '../outbox/useOutboxHeader';
import { useDriverNavigation } from '../routes';
import { DaySummary } from './DaySummary';
import { JobAlerts } from './JobAlerts';

/** Overdue stops are listed under "Today". */
function getDayLabel({ window }: Stop, now: number): string {
  const today = toLocalDate(now, window.utcOffsetMinutes);
  return formatRelativeDate(isDue(window, now) ? today : window.serviceDate, today);
}

export function JobsScreen(): ReactElement {
  const navigation = useDriverNavigation();
  const header = useOutboxHeader();
  const jobs = useJobs();
  const now = useNow();
  const stops = jobs.data && listStops(jobs.data);
  const hasFinishedJobs = calculateDayProgress(jobs.data ?? [], now).doneCount > 0;
  const hasOnlyLaterStops = stops?.[0] !== undefined && !isDue(stops[0].window, now);

  function renderStop(stop: Stop, index: number): ReactElement {
    const card = (
      <StopCard stop={stop} now={now} onOpenJob={(jobId) => navigation.navigate('Job', { jobId })} />
    );
    const previousStop = stops?.[index - 1];
    const dayLabel = getDayLabel(stop, now);
    const startsDay = !previousStop || getDayLabel(previousStop, now) !== dayLabel;
    return startsDay ? <Section title={dayLabel}>{card}</Section> : card;
  }

  return (
    <ListScreen
      {...header}
      title="Jobs today"
      query={{ ...jobs, data: stops }}
      getKey={(stop) => stop.key}
      renderItem={renderStop}
      listHeader={
        <>
          <JobAlerts />
          {jobs.data && <DaySummary jobs={jobs.data} now={now} />}
          {hasOnlyLaterStops && <EmptyState icon="checkmark-done" title="Nothing left for today" />}
        </>
      }
      empty={{
        icon: hasFinishedJobs ? 'checkmark-done' : 'car-outline',
        title: hasFinishedJobs ? 'All done for now' : 'No jobs assigned',
        message: 'New jobs show up here as soon as they’re yours.',
      }}
    />
  );
}
