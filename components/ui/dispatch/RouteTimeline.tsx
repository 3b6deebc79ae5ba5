import type { ReactElement } from 'react';

import { formatCount } from '@/domain/format';
import type { DriverRoute, RouteVisit } from '@/domain/model/dispatch';
import { formatTime } from '@/domain/time';

import { Text, Timeline, type TimelineStep } from '../primitives';

/** "3 fills · 1 pencilled in · running late". */
function describeVisit({ jobCount, tentativeJobCount, isLate }: RouteVisit): string {
  const tentative = tentativeJobCount === jobCount ? 'pencilled in' : `${tentativeJobCount} pencilled in`;
  return [formatCount(jobCount, 'fill'), tentativeJobCount > 0 && tentative, isLate && 'running late']
    .filter(Boolean)
    .join(' · ');
}

export function RouteTimeline({ route }: { route: DriverRoute | null }): ReactElement {
  if (!route || route.visits.length === 0) return <Text color="muted">No stops planned for today.</Text>;
  const steps = route.visits.map((visit, index): TimelineStep => ({
    title: `${index + 1}. ${visit.carPark.name}`,
    detail: describeVisit(visit),
    time: formatTime(visit.startAt, route.utcOffsetMinutes),
    state: index === 0 && visit.tentativeJobCount < visit.jobCount ? 'current' : 'upcoming',
  }));
  return <Timeline steps={steps} />;
}
