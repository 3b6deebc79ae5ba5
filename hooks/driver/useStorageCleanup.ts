import noop from 'lodash/noop';
import omit from 'lodash/omit';
import { useEffect } from 'react';

import { findSettledEntries, type DriverJob } from '@/domain/jobs/driverJob';
import { useServices } from '@/hooks/useServices';

import { useDriverStores } from './useDriverStores';
import { useOutboxContents } from './useOutbox';

/** Longer than the query cache's save interval, so that a restart never finds a stale job without its entry. */
const CLEANUP_DELAY_MS = 2_000;

/** Removes settled outbox entries, and the drafts of jobs that are no longer among `serverJobs`. */
export function useStorageCleanup(serverJobs: DriverJob[] | undefined): void {
  const { outbox, drafts } = useDriverStores();
  const { photos } = useServices();
  const { entries } = useOutboxContents();

  useEffect(() => {
    if (!serverJobs) return;

    async function removeUnusedData(jobs: DriverJob[]): Promise<void> {
      await outbox.removeEntries(findSettledEntries(jobs, entries).map(({ id }) => id));

      for (const [jobId, { photoFileName }] of Object.entries(drafts.getState())) {
        if (jobs.some(({ id }) => id === jobId)) continue;
        drafts.setState((state) => omit(state, jobId), true);
        if (photoFileName) await photos.deletePhoto(photoFileName);
      }
    }

    // A failed cleanup is repeated on the next change.
    const timer = setTimeout(() => removeUnusedData(serverJobs).catch(noop), CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [serverJobs, entries, outbox, drafts, photos]);
}
