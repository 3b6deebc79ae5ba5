import type { ReactElement } from 'react';

import { Banner, ErrorBanner } from '@/components/ui/primitives';
import type { PurchaseOutcome } from '@/lib/purchases';
import { TimeoutError } from '@/lib/timeout';

const OUTCOME_NOTICES = {
  granted: { tone: 'success', message: 'Your credits have been added.' },
  pending: {
    tone: 'info',
    message: 'The store is waiting for approval. Your credits will arrive once it’s given.',
  },
  unverified: {
    tone: 'warning',
    message:
      'You’ve paid. We’ll add your credits as soon as we can confirm it, so there’s no need to buy again.',
  },
  nothingToRestore: { tone: 'neutral', message: 'All your purchases are already in your balance.' },
} as const;

interface PurchaseNoticeProps {
  /** Takes precedence over `error`, because a slow purchase can finish after its timeout. */
  outcome: PurchaseOutcome | undefined;
  error: Error | null;
}

export function PurchaseNotice({ outcome, error }: PurchaseNoticeProps): ReactElement | null {
  if (outcome?.status === 'cancelled') return null;
  if (outcome?.status === 'refused')
    return <Banner tone="error" title="No credits were added" message={outcome.message} />;
  if (outcome) return <Banner {...OUTCOME_NOTICES[outcome.status]} />;
  if (error instanceof TimeoutError)
    return (
      <Banner tone="warning" message="The store is taking a while. You can keep waiting, or try again." />
    );
  return <ErrorBanner error={error} />;
}
