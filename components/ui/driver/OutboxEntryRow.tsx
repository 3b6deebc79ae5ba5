import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';
import type { OutboxEntry } from '@/domain/jobs/outboxEntry';
import { describeAction } from '@/domain/jobs/outboxText';
import { formatDateTime } from '@/domain/time';

import { ListRow, type IconName } from '../primitives';

const ACTION_ICONS: Record<OutboxEntry['action']['type'], IconName> = {
  start: 'navigate-outline',
  arrive: 'flag-outline',
  complete: 'water-outline',
  fail: 'alert-circle-outline',
  cancel: 'close-circle-outline',
  photo: 'camera-outline',
};

interface OutboxEntryRowProps {
  entry: OutboxEntry;
  tone: Tone;
  now: number;
}

export function OutboxEntryRow({ entry, tone, now }: OutboxEntryRowProps): ReactElement {
  return (
    <ListRow
      icon={ACTION_ICONS[entry.action.type]}
      tone={tone}
      title={describeAction(entry.action)}
      subtitle={`${entry.plate} · ${formatDateTime(entry.occurredAt, entry.utcOffsetMinutes, now)}`}
    />
  );
}
