import type { ReactElement } from 'react';

import { OutboxEntryRow } from '@/components/ui/driver';
import { Button, EmptyState, ListGroup, Screen, Section } from '@/components/ui/primitives';
import { isPending, listOutboxProblems } from '@/domain/jobs/outboxEntry';
import { describePendingEntries } from '@/domain/jobs/outboxText';
import { useDriverStores } from '@/hooks/driver/useDriverStores';
import { useOutboxContents } from '@/hooks/driver/useOutbox';
import { useIsOnline } from '@/hooks/useConnectivity';
import { useNow } from '@/hooks/useNow';

import { ProblemCard, UnreadableEntryCard } from './problemCards';

export function OutboxScreen(): ReactElement {
  const { outbox } = useDriverStores();
  const { entries, unreadableEntries } = useOutboxContents();
  const isOnline = useIsOnline();
  const now = useNow();
  const pendingSummary = describePendingEntries(entries);
  const problems = listOutboxProblems(entries);
  const hasProblems = problems.length + unreadableEntries.length > 0;

  return (
    <Screen
      title="Outbox"
      footer={
        pendingSummary !== null && (
          <Button
            label="Send now"
            detail={isOnline ? undefined : 'Saved on this phone. It sends itself when you have signal.'}
            size="large"
            isDisabled={!isOnline}
            onPress={outbox.skipBackoff}
          />
        )
      }
    >
      {hasProblems && (
        <Section title="Needs a look">
          {problems.map((problem) => (
            <ProblemCard key={problem.mainEntry.jobId} problem={problem} now={now} />
          ))}
          {unreadableEntries.map((entry) => (
            <UnreadableEntryCard key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
      {pendingSummary !== null && (
        <Section title={pendingSummary}>
          <ListGroup>
            {entries.filter(isPending).map((entry) => (
              <OutboxEntryRow key={entry.id} entry={entry} tone="neutral" now={now} />
            ))}
          </ListGroup>
        </Section>
      )}
      {!hasProblems && pendingSummary === null && (
        <EmptyState
          icon="cloud-done-outline"
          title="Everything is sent"
          message="Whatever you record without signal waits here, and sends itself when you’re back in range."
        />
      )}
    </Screen>
  );
}
