import { useState, type ReactElement } from 'react';

import { OutboxEntryRow } from '@/components/ui/driver';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  ErrorBanner,
  Row,
  Stack,
  Text,
} from '@/components/ui/primitives';
import type { OutboxProblem } from '@/domain/jobs/outboxEntry';
import { useDriverStores } from '@/hooks/driver/useDriverStores';
import { useServices } from '@/hooks/useServices';
import { useSingleFlightMutation } from '@/hooks/useSingleFlightMutation';
import { getErrorMessage } from '@/lib/errors';
import type { UnreadableEntry } from '@/store/outbox/storage';

interface RemoveButtonProps {
  entryIds: string[];
  /** Set when an entry may be the only record of pumped fuel. */
  needsConfirmation: boolean;
}

function RemoveButton({ entryIds, needsConfirmation }: RemoveButtonProps): ReactElement {
  const { outbox } = useDriverStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: removeEntries, error } = useSingleFlightMutation({
    mutationFn: () => outbox.removeEntries(entryIds),
    // The sheet is where the error is shown.
    onError: () => setIsConfirming(true),
  });
  return (
    <>
      <Button
        label="Remove"
        variant="dangerGhost"
        onPress={() => (needsConfirmation ? setIsConfirming(true) : removeEntries())}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Remove this for good?"
        message="This phone has the only copy. If you pumped fuel, give dispatch the plate and the litres first."
        confirmLabel="Remove for good"
        cancelLabel="Keep it"
        isDestructive
        error={error && getErrorMessage(error)}
        onConfirm={() => removeEntries()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function ProblemCard({ problem, now }: { problem: OutboxProblem; now: number }): ReactElement {
  const { outbox } = useDriverStores();
  const { jobId, state, message, action } = problem.mainEntry;
  const isRefused = state === 'refused';
  const tone = isRefused ? 'error' : 'warning';
  const dismissal = useSingleFlightMutation({ mutationFn: () => outbox.dismissConflict(problem) });

  return (
    <Card gap="none">
      <Banner
        tone={tone}
        title={isRefused ? 'Not accepted' : 'Sent for review'}
        message={message ?? undefined}
      />
      {problem.entries.map((entry) => (
        <OutboxEntryRow key={entry.id} entry={entry} tone={tone} now={now} />
      ))}
      {isRefused ? (
        <Row justify="flex-end" wrap>
          <RemoveButton
            entryIds={problem.entries.map(({ id }) => id)}
            needsConfirmation={action.type === 'complete'}
          />
          <Button label="Try again" variant="secondary" onPress={() => void outbox.retryRefused(jobId)} />
        </Row>
      ) : (
        <Stack>
          <Text variant="small" color="muted">
            Dispatch has your litres and decides what the customer pays.
          </Text>
          <ErrorBanner error={dismissal.error} />
          {state === 'conflict' && (
            <Button label="Got it" variant="secondary" onPress={() => dismissal.mutate()} />
          )}
        </Stack>
      )}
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
        <RemoveButton entryIds={[entry.id]} needsConfirmation />
        <Button label="Share" variant="secondary" onPress={() => void files.shareText(entry.text)} />
      </Row>
    </Card>
  );
}
