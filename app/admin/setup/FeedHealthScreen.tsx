import type { ReactElement } from 'react';

import { Button, ErrorBanner, QueryView, Screen, showToast } from '@/components/ui/primitives';
import { FeedStatusPanel } from '@/components/ui/setup/FeedStatusPanel';
import { formatCount } from '@/domain/format';
import type { FeedStatus } from '@/domain/model/price';
import { useNow } from '@/hooks/useNow';
import { useFeedStatus, usePollFeed } from '@/hooks/usePriceSetup';

function showPollResult({ error, acceptedCount }: FeedStatus): void {
  if (error === null) showToast(`${formatCount(acceptedCount, 'price')} read`);
  else showToast('The poll failed', 'error');
}

export function FeedHealthScreen(): ReactElement {
  const now = useNow();
  const statusQuery = useFeedStatus();
  const poll = usePollFeed();
  return (
    <Screen
      title="Price feed"
      banner={poll.error && <ErrorBanner error={poll.error} />}
      footer={
        <Button
          label="Poll now"
          icon="refresh"
          isLoading={poll.isPending}
          onPress={() => poll.mutate({}, { onSuccess: showPollResult })}
        />
      }
    >
      <QueryView
        query={statusQuery}
        empty={{
          icon: 'pulse-outline',
          title: 'Not polled yet',
          message: 'The feed is polled every 30 minutes. Poll it now to check that it works.',
        }}
      >
        {(status) => <FeedStatusPanel status={status} now={now} />}
      </QueryView>
    </Screen>
  );
}
