import { isConflict } from '@/domain/jobs/outboxEntry';
import type { Conflict } from '@/domain/model/job';
import { useLiveList } from '@/hooks/useLiveQuery';
import { useSession } from '@/hooks/useSession';

import { useOutboxContents } from './useOutbox';

/** More than a full day's jobs, since a whole route can be reassigned while its driver is offline. */
const MAX_CONFLICT_COUNT = 60;

/** The driver's latest conflicts. Empty, and without a listener, unless the outbox holds one. */
export function useConflicts(): Conflict[] {
  const { userId } = useSession();
  const hasConflict = useOutboxContents().entries.some(isConflict);
  const { data = [] } = useLiveList(
    hasConflict
      ? {
          collection: 'conflicts',
          where: [['driverId', '==', userId]],
          orderBy: [['createdAt', 'desc']],
          limit: MAX_CONFLICT_COUNT,
        }
      : null,
  );
  return data;
}
