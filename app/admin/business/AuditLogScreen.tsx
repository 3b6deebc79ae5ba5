import type { ReactElement } from 'react';

import { AuditEntryRow } from '@/components/ui/admin/AuditEntryRow';
import { formatDeviceDateTime } from '@/components/ui/admin/formatDeviceDateTime';
import { ListScreen, TwoPane } from '@/components/ui/primitives';
import type { AuditEntry } from '@/domain/model/admin';
import { useAdminDocument, useAuditLog } from '@/hooks/useAdminRecords';
import { useNow } from '@/hooks/useNow';

import { DetailPane } from '../DetailPane';
import { useDetailSelection, type DetailTarget } from '../useDetailSelection';

function getSubjectTarget({ orderId, subjectUserId }: AuditEntry): DetailTarget | null {
  if (orderId) return { type: 'order', id: orderId };
  return subjectUserId ? { type: 'customer', id: subjectUserId } : null;
}

function LogRow({
  entry,
  onOpen,
}: {
  entry: AuditEntry;
  onOpen: (target: DetailTarget) => void;
}): ReactElement {
  const now = useNow();
  const target = getSubjectTarget(entry);
  const { data: order } = useAdminDocument('orders', entry.orderId);
  const { data: user } = useAdminDocument('users', target?.type === 'customer' ? target.id : null);
  return (
    <AuditEntryRow
      entry={entry}
      subjectLabel={order ? `Order ${order.reference}` : user?.email}
      timeLabel={formatDeviceDateTime(entry.createdAt, now)}
      onPress={target ? () => onOpen(target) : undefined}
    />
  );
}

export function AuditLogScreen(): ReactElement {
  const entries = useAuditLog();
  const { selectedTarget, openDetail } = useDetailSelection();
  return (
    <TwoPane
      primary={
        <ListScreen
          title="Action log"
          query={entries}
          hasDividers
          getKey={(entry) => entry.id}
          renderItem={(entry) => <LogRow entry={entry} onOpen={openDetail} />}
          empty={{
            icon: 'reader-outline',
            title: 'No staff actions yet',
            message: 'Each change that staff make is recorded here with its reason.',
          }}
        />
      }
      secondary={<DetailPane target={selectedTarget} />}
    />
  );
}
