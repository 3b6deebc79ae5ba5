import type { ReactElement } from 'react';

import { QueryView, Screen } from '@/components/ui/primitives';
import { FeedStatusPanel } from '@/components/ui/setup/FeedStatusPanel';
import { useNow } from '@/hooks/useNow';
import { useFeedStatus } from '@/hooks/usePriceSetup';

import { PollFeedButton } from '../actions/PollFeedButton';

export function FeedHealthScreen(): ReactElement {
  const now = useNow();
  const statusQuery = useFeedStatus();
  return (
    <Screen title="Price feed" footer={<PollFeedButton />}>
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
