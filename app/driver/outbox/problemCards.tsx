import { useState, type ReactElement } from 'react';

import { OutboxEntryRow } from '@/components/ui/driver';
import { Banner, Button, Card, ConfirmSheet, Row, Text } from '@/components/ui/primitives';
import type { OutboxEntry } from '@/domain/jobs/outboxEntry';
import { useDriverStores } from '@/hooks/driver/useDriverStores';
import { useServices } from '@/hooks/useServices';
import { useSingleFlightMutation } from '@/hooks/useSingleFlightMutation';
import { getErrorMessage } from '@/lib/errors';
import type { UnreadableEntry } from '@/store/outbox/storage';

interface EntryCardProps {
  entry: OutboxEntry;
  now: number;
}

interface RemoveButtonProps {
  entryId: string;
  /** Set when the entry may be the only record of pumped fuel. */
  needsConfirmation: boolean;
}

function RemoveButton({ entryId, needsConfirmation }: RemoveButtonProps): ReactElement {
  const { outbox } = useDriverStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: removeEntry, error } = useSingleFlightMutation({
    mutationFn: () => outbox.removeEntries([entryId]),
    // The sheet is where the error is shown.
    onError: () => setIsConfirming(true),
  });
  return (
    <>
      <Button
        label="Remove"
        variant="dangerGhost"
        onPress={() => (needsConfirmation ? setIsConfirming(true) : removeEntry())}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Remove this for good?"
        message="This phone has the only copy. If you pumped fuel, give dispatch the plate and the litres first."
        confirmLabel="Remove for good"
        cancelLabel="Keep it"
        isDestructive
        error={error && getErrorMessage(error)}
        onConfirm={() => removeEntry()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function ConflictCard({ entry, now }: EntryCardProps): ReactElement {
  const { outbox } = useDriverStores();
  return (
    <Card gap="xs">
      <Banner tone="warning" title="Sent for review" message={entry.message ?? undefined} />
      <OutboxEntryRow entry={entry} tone="warning" now={now} />
      {entry.state === 'conflict' && (
        <Button label="Got it" variant="secondary" onPress={() => void outbox.markConflictSeen(entry)} />
      )}
    </Card>
  );
}

export function RefusalCard({ entry, now }: EntryCardProps): ReactElement {
  const { outbox } = useDriverStores();
  return (
    <Card gap="xs">
      <Banner tone="error" title="Not accepted" message={entry.message ?? undefined} />
      <OutboxEntryRow entry={entry} tone="error" now={now} />
      <Row justify="flex-end" wrap>
        <RemoveButton entryId={entry.id} needsConfirmation={entry.action.type === 'complete'} />
        <Button label="Try again" variant="secondary" onPress={() => void outbox.retryRefused(entry.jobId)} />
      </Row>
    </Card>
  );
}

export function UnreadableEntryCard({ entry }: { entry: UnreadableEntry }): ReactElement {
  const { files } = useServices();
  return (
    <Card>
      <Banner
        tone="error"
        title="We can’t read this saved action"
        message="It stays on this phone. Share it with dispatch, so they can check that nothing was missed."
      />
      <Text variant="caption" color="muted" numberOfLines={6} selectable>
        {entry.text}
      </Text>
      <Row justify="flex-end" wrap>
        <RemoveButton entryId={entry.id} needsConfirmation />
        <Button label="Share" variant="secondary" onPress={() => void files.shareText(entry.text)} />
      </Row>
    </Card>
  );
}
