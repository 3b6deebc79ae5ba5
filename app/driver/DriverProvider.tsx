import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState, Screen, showToast, SkeletonList } from '@/components/ui/primitives';
import { summarizeNotices, type JobNotice } from '@/domain/jobs/jobLog';
import { DriverStoresContext, useDriverStoresState } from '@/hooks/driver/useDriverStores';
import { useHeartbeat } from '@/hooks/driver/useHeartbeat';
import { useJobLogSync } from '@/hooks/driver/useJobNotices';
import { JobsContext, useJobsState } from '@/hooks/driver/useJobs';
import { useStorageCleanup } from '@/hooks/driver/useStorageCleanup';

function announceNotices(notices: JobNotice[]): void {
  const [firstLine = '', ...otherLines] = summarizeNotices(notices);
  showToast(otherLines.length === 0 ? firstLine : 'Several of your jobs have changed.', 'info');
  void notificationAsync(NotificationFeedbackType.Warning);
}

function JobsProvider({ children }: { children: ReactNode }): ReactElement {
  const jobs = useJobsState();
  useJobLogSync(jobs.serverJobs, announceNotices);
  useStorageCleanup(jobs.serverJobs);
  useHeartbeat(jobs.serverJobs);
  return <JobsContext value={jobs}>{children}</JobsContext>;
}

/** Mounts `children` once the outbox has loaded. Before that, a finished job would show as open. */
export function DriverProvider({ children }: { children: ReactNode }): ReactElement {
  const { data: stores, isError, refetch } = useDriverStoresState();
  if (stores) {
    return (
      <DriverStoresContext value={stores}>
        <JobsProvider>{children}</JobsProvider>
      </DriverStoresContext>
    );
  }

  return (
    <Screen>
      {isError ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="We couldn’t open your saved work"
          message="Nothing has been removed. Free up some space on this phone, then try again."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
