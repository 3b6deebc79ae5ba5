import type { ReactElement } from 'react';

import { Avatar, ListRow } from '@/components/ui/primitives';
import type { AuditEntry } from '@/domain/model/admin';

interface AuditEntryRowProps {
  entry: AuditEntry;
  timeLabel: string;
  /** The order or account acted on, where the screen does not already show it. */
  subjectLabel?: string;
  onPress?: () => void;
}

export function AuditEntryRow({ entry, timeLabel, subjectLabel, onPress }: AuditEntryRowProps): ReactElement {
  const lines = [subjectLabel, `“${entry.reason}”`, `${entry.actorName} · ${timeLabel}`];
  return (
    <ListRow
      leading={<Avatar name={entry.actorName} />}
      title={entry.summary}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
