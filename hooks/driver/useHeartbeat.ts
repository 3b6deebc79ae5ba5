import { useQuery } from '@tanstack/react-query';

import { isOpenJob, type DriverJob } from '@/domain/jobs/driverJob';
import type { Coordinates } from '@/domain/model/carPark';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/hooks/useServices';
import type { LocationService } from '@/lib/services/device';

import { useShift } from './useShift';

const HEARTBEAT_INTERVAL_MS = 2 * MINUTE_MS;

/** Never prompts for permission. */
async function getPermittedPosition(location: LocationService): Promise<Coordinates | null> {
  if (!(await location.hasPermission())) return null;
  const result = await location.requestPosition();
  return result.status === 'granted' ? result.position : null;
}

/**
 * Tells the server that the phone is reachable, which of `jobs` it has received and, during a shift, where it
 * is. Runs on an interval, on reconnect, on return to the foreground and whenever a new job arrives.
 */
export function useHeartbeat(jobs: DriverJob[] | undefined): void {
  const { backend, location } = useServices();
  const isOnShift = Boolean(useShift().data);
  const acknowledgedOrderIds = (jobs ?? [])
    .filter((job) => isOpenJob(job) && job.acknowledgedAt === null)
    .map(({ id }) => id);

  useQuery({
    queryKey: ['heartbeat', isOnShift, acknowledgedOrderIds],
    queryFn: async () => {
      const position = isOnShift ? await getPermittedPosition(location) : null;
      await backend.call('sendHeartbeat', { position, acknowledgedOrderIds });
      return null;
    },
    enabled: jobs !== undefined,
    refetchInterval: HEARTBEAT_INTERVAL_MS,
    gcTime: 0,
  });
}
