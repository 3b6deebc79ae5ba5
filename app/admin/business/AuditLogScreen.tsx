import type { ReactElement } from 'react';

import { AuditEntryRow } from '@/components/ui/admin/AuditEntryRow';
import { formatDeviceDateTime } from '@/components/ui/admin/formatDeviceDateTime';
import { ListScreen, TwoPane } from '@/components/ui/primitives';
import type { AuditEntry } from '@/domain/model/admin';
import { useAuditLog } from '@/hooks/useAdminRecords';
import { useNow } from '@/hooks/useNow';

import { DetailPane, useDetailSelection } from '../DetailPane';

export function AuditLogScreen(): ReactElement {
  const now = useNow();
  const entries = useAuditLog();
  const { selectedTarget, openDetail } = useDetailSelection();

  function createSubjectLink({ orderId, subjectUserId }: AuditEntry): (() => void) | undefined {
    if (orderId) return () => openDetail({ type: 'order', id: orderId });
    return subjectUserId ? () => openDetail({ type: 'customer', id: subjectUserId }) : undefined;
  }

  return (
    <TwoPane
      primary={
        <ListScreen
          title="Action log"
          query={entries}
          hasDividers
          getKey={(entry) => entry.id}
          renderItem={(entry) => (
            <AuditEntryRow
              entry={entry}
              timeLabel={formatDeviceDateTime(entry.createdAt, now)}
              onPress={createSubjectLink(entry)}
            />
          )}
          empty={{
            icon: 'reader-outline',
            title: 'No staff actions yet',
            message: 'Each change that staff make is recorded here with its reason.',
          }}
          isLoadingMore={entries.isLoadingMore}
          onEndReached={entries.loadMore}
        />
      }
      secondary={<DetailPane target={selectedTarget} />}
    />
  );
}
