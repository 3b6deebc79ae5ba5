import type { ReactElement } from 'react';

import { Avatar, ListRow } from '@/components/ui/primitives';
import type { AuditEntry } from '@/domain/model/admin';

interface AuditEntryRowProps {
  entry: AuditEntry;
  timeLabel: string;
  onPress?: () => void;
}

export function AuditEntryRow({ entry, timeLabel, onPress }: AuditEntryRowProps): ReactElement {
  const attribution = `${entry.actorName} · ${timeLabel}`;
  return (
    <ListRow
      leading={<Avatar name={entry.actorName} />}
      title={entry.summary}
      subtitle={entry.reason ? `“${entry.reason}”\n${attribution}` : attribution}
      onPress={onPress}
    />
  );
}
