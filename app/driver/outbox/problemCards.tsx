import { useState, type ReactElement } from 'react';

import { CONFLICT_DISPLAY, OutboxEntryRow } from '@/components/ui/driver';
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
import { getConflictStatus, type OutboxProblem } from '@/domain/jobs/outboxEntry';
import type { Conflict } from '@/domain/model/job';
import { useConflicts } from '@/hooks/driver/useConflicts';
import { useDriverStores } from '@/hooks/driver/useDriverStores';
import { useServices } from '@/hooks/useServices';
import { useSingleFlightMutation } from '@/hooks/useSingleFlightMutation';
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
        error={error}
        onConfirm={() => removeEntries()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

interface ProblemCardProps {
  problem: OutboxProblem;
  now: number;
}

function RefusalCard({ problem, now }: ProblemCardProps): ReactElement {
  const { outbox } = useDriverStores();
  const { jobId, message, action } = problem.mainEntry;
  return (
    <Card gap="none">
      <Banner tone="error" title="Not accepted" message={message ?? undefined} />
      {problem.entries.map((entry) => (
        <OutboxEntryRow key={entry.id} entry={entry} tone="error" now={now} />
      ))}
      <Row justify="flex-end" wrap>
        <RemoveButton
          entryIds={problem.entries.map(({ id }) => id)}
          needsConfirmation={action.type === 'complete'}
        />
        <Button label="Try again" variant="secondary" onPress={() => void outbox.retryRefused(jobId)} />
      </Row>
    </Card>
  );
}

function ConflictCard({
  problem,
  status,
  now,
}: ProblemCardProps & { status: Conflict['status'] }): ReactElement {
  const { outbox } = useDriverStores();
  const { state, message } = problem.mainEntry;
  const { label, tone, explanation } = CONFLICT_DISPLAY[status];
  const dismissal = useSingleFlightMutation({ mutationFn: () => outbox.dismissConflict(problem) });
  return (
    <Card gap="none">
      <Banner tone={tone} title={label} message={message ? `${message} ${explanation}` : explanation} />
      {problem.entries.map((entry) => (
        <OutboxEntryRow key={entry.id} entry={entry} tone={tone} now={now} />
      ))}
      <Stack>
        <ErrorBanner error={dismissal.error} />
        {state === 'conflict' && (
          <Button label="Got it" variant="secondary" onPress={() => dismissal.mutate()} />
        )}
      </Stack>
    </Card>
  );
}

export function ProblemCard(props: ProblemCardProps): ReactElement {
  const conflictStatus = getConflictStatus(props.problem.mainEntry, useConflicts());
  return conflictStatus ? <ConflictCard {...props} status={conflictStatus} /> : <RefusalCard {...props} />;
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
