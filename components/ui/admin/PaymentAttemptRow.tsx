import type { ReactElement } from 'react';

import { ListRow, type IconName } from '@/components/ui/primitives';
import type { Tone } from '@/constants/theme';
import { formatCents } from '@/domain/format';
import type { DeclineReason, PaymentAttempt } from '@/domain/model/paymentAttempt';

const TYPE_LABELS: Record<PaymentAttempt['type'], string> = {
  hold: 'Hold',
  capture: 'Payment from the hold',
  charge: 'Separate charge',
  release: 'Hold release',
  refund: 'Refund',
};

const STATUS_APPEARANCES: Record<PaymentAttempt['status'], { label: string; icon: IconName; tone: Tone }> = {
  pending: { label: 'Waiting for the bank', icon: 'hourglass-outline', tone: 'warning' },
  succeeded: { label: 'Approved', icon: 'checkmark', tone: 'success' },
  declined: { label: 'Declined', icon: 'close', tone: 'error' },
};

const DECLINE_LABELS: Record<DeclineReason, string> = {
  declined: 'Declined',
  insufficientFunds: 'Declined: not enough funds',
  expiredCard: 'Declined: card expired',
  authenticationRequired: 'Declined: card must be added again',
  holdExpired: 'Declined: hold expired',
};

export function PaymentAttemptRow({
  attempt,
  timeLabel,
}: {
  attempt: PaymentAttempt;
  timeLabel: string;
}): ReactElement {
  const { label, icon, tone } = STATUS_APPEARANCES[attempt.status];
  const outcome = attempt.declineReason ? DECLINE_LABELS[attempt.declineReason] : label;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={TYPE_LABELS[attempt.type]}
      subtitle={`${outcome}\n${timeLabel}`}
      value={formatCents(attempt.amountCents)}
    />
  );
}
