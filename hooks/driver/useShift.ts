import type { UseQueryResult } from '@tanstack/react-query';

import type { Shift } from '@/domain/model/dispatch';
import { useLiveDocument } from '@/hooks/useLiveQuery';
import { useSession } from '@/hooks/useSession';

export interface ShiftQuery extends Pick<UseQueryResult, 'error' | 'refetch'> {
  /** Null when the driver is off shift. */
  data: Shift | null | undefined;
}

export function useShift(): ShiftQuery {
  const { data: status, error, refetch } = useLiveDocument('driverStatuses', useSession().userId);
  if (status === undefined) return { data: undefined, error, refetch };
  // `lastContactAt` is the server's time at the last heartbeat, so a wrong device clock cannot end a shift.
  const isActive = status?.shift && status.shift.endsAt > status.lastContactAt;
  return { data: isActive ? status.shift : null, error, refetch };
}
