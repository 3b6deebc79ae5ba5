import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { formatCount } from '../format';
import type { DriverRoute, DriverStatus } from '../model/dispatch';
import type { User } from '../model/user';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { getDriverAvailability, type DriverAvailability } from './availability';

export interface RosterEntry {
  id: string;
  name: string;
  mobile: string;
  availability: DriverAvailability;
  status: DriverStatus | null;
  route: DriverRoute | null;
}

interface RosterRecords {
  staff: User[];
  statuses: DriverStatus[];
  routes: DriverRoute[];
}

/** The area's drivers by name, with those on shift first. */
export function buildRoster(
  { staff, statuses, routes }: RosterRecords,
  serviceAreaId: string,
  now: number,
): RosterEntry[] {
  const entries = staff
    .filter((user) => user.role === 'driver' && user.serviceAreaIds.includes(serviceAreaId))
    .map(({ id, name, email, mobile }) => {
      const status = statuses.find((candidate) => candidate.id === id) ?? null;
      const route = routes.find((candidate) => candidate.id === id) ?? null;
      return {
        id,
        name: name || email,
        mobile,
        availability: getDriverAvailability(status, serviceAreaId, now),
        status,
        route,
      };
    });
  return sortBy(entries, [(entry) => entry.availability === 'offShift', 'name']);
}

export function countTentativeJobs(route: DriverRoute | null): number {
  return sumBy(route?.visits, 'tentativeJobCount');
}

/** "3 jobs assigned · 12 pencilled in". */
export function describeLoad(route: DriverRoute | null): string {
  const assigned = route?.openJobCount
    ? `${formatCount(route.openJobCount, 'job')} assigned`
    : 'No jobs assigned';
  const tentativeCount = countTentativeJobs(route);
  return tentativeCount > 0 ? `${assigned} · ${tentativeCount} pencilled in` : assigned;
}

/** "Last contact 4 min ago". */
export function describeLastContact(status: DriverStatus | null, now: number): string {
  if (!status) return 'No contact yet';
  const elapsedMs = now - status.lastContactAt;
  if (elapsedMs < MINUTE_MS) return 'Last contact just now';
  if (elapsedMs < HOUR_MS) return `Last contact ${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < DAY_MS) return `Last contact ${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  return `Last contact ${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
}
