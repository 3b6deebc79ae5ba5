import type { ReactNode } from 'react';

import { Banner, IconButton } from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';
import { listOutboxProblems } from '@/domain/jobs/outboxEntry';
import { describePendingEntries } from '@/domain/jobs/outboxText';
import { useOutboxContents } from '@/hooks/driver/useOutbox';

import { useDriverNavigation } from '../routes';

interface OutboxHeader {
  subtitle: string;
  action: ReactNode;
  banner: ReactNode;
}

/** Screen props that show the outbox's state. The count is a subtitle, so sending never shifts the layout. */
export function useOutboxHeader(): OutboxHeader {
  const navigation = useDriverNavigation();
  const { entries, unreadableEntries } = useOutboxContents();
  const pendingSummary = describePendingEntries(entries);
  const problemCount = listOutboxProblems(entries).length + unreadableEntries.length;
  const openOutbox = (): void => navigation.navigate('Outbox');

  return {
    subtitle: pendingSummary ?? 'Nothing waiting to send',
    action: (
      <IconButton
        icon={pendingSummary ? 'cloud-upload-outline' : 'cloud-done-outline'}
        label="Outbox"
        variant={pendingSummary ? 'primary' : 'muted'}
        onPress={openOutbox}
      />
    ),
    banner: problemCount > 0 && (
      <Banner
        tone="error"
        title={`${formatCount(problemCount, 'job needs', 'jobs need')} a look`}
        action={{ label: 'See why', onPress: openOutbox }}
      />
    ),
  };
}
