import { useQuery } from '@tanstack/react-query';

import { isOpenJob, type DriverJob } from '@/domain/jobs/driverJob';
import type { Coordinates } from '@/domain/model/carPark';
import { MINUTE_MS } from '@/domain/time';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useServices } from '@/hooks/useServices';
import type { LocationService } from '@/lib/services/device';
import { recordServerTime } from '@/store/clockOffset';

import { useShift } from './useShift';

const HEARTBEAT_INTERVAL_MS = 2 * MINUTE_MS;
/** A draining outbox changes many statuses in quick succession, and one heartbeat covers them all. */
const STATUS_DEBOUNCE_MS = 1_500;

/** Never prompts for permission. */
async function getPermittedPosition(location: LocationService): Promise<Coordinates | null> {
  if (!(await location.hasPermission())) return null;
  const result = await location.requestPosition();
  return result.status === 'granted' ? result.position : null;
}

/**
 * Tells the server that the phone is reachable, which of `jobs` it has received and, during a shift, where it
 * is. The server then updates customers' arrival times, so besides its interval the heartbeat runs when a job
 * arrives or changes status.
 */
export function useHeartbeat(jobs: DriverJob[] | undefined): void {
  const { backend, location } = useServices();
  const isOnShift = Boolean(useShift().data);
  const openJobs = (jobs ?? []).filter(isOpenJob);
  const acknowledgedOrderIds = openJobs.filter((job) => job.acknowledgedAt === null).map(({ id }) => id);
  // Includes finished jobs: otherwise one that opens and finishes within the debounce leaves the key unchanged.
  const statusKey = (jobs ?? []).map(({ id, status }) => `${id}:${status}`).join();
  const debouncedStatusKey = useDebouncedValue(statusKey, STATUS_DEBOUNCE_MS);

  useQuery({
    queryKey: ['heartbeat', isOnShift, debouncedStatusKey],
    queryFn: async () => {
      const position = isOnShift ? await getPermittedPosition(location) : null;
      const sentAt = Date.now();
      const { serverTime } = await backend.call('sendHeartbeat', { position, acknowledgedOrderIds });
      recordServerTime(serverTime, sentAt);
      return serverTime;
    },
    enabled: jobs !== undefined,
    refetchInterval: HEARTBEAT_INTERVAL_MS,
    gcTime: 0,
  });
}
