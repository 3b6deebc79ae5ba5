import type { ComponentProps, ReactElement } from 'react';

import { Button, showToast } from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';
import type { FeedStatus } from '@/domain/model/price';
import { getFeedProblem } from '@/domain/prices/feedHealth';
import { usePollFeed } from '@/hooks/usePriceSetup';
import { getErrorMessage } from '@/lib/errors';

type PollFeedButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'size'>;

function showPollResult(status: FeedStatus): void {
  const problem = getFeedProblem(status, status.lastAttemptAt);
  if (problem) showToast(problem.title, 'error');
  else showToast(`${formatCount(status.acceptedCount, 'price')} read`);
}

export function PollFeedButton(props: PollFeedButtonProps): ReactElement {
  const poll = usePollFeed();

  function pollFeed(): void {
    // Unlike `mutate` callbacks, the promise also settles after a successful poll has removed this button.
    poll.mutateAsync({}).then(showPollResult, (error) => showToast(getErrorMessage(error), 'error'));
  }

  return <Button {...props} label="Poll now" icon="refresh" isLoading={poll.isPending} onPress={pollFeed} />;
}
