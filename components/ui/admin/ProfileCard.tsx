import { format } from 'date-fns/format';
import capitalize from 'lodash/capitalize';
import type { ReactElement, ReactNode } from 'react';

import { Avatar, Card, Decoration, Divider, LedgerRow, Row, Stack, Text } from '@/components/ui/primitives';
import { formatCard, formatCents, formatMobile } from '@/domain/format';
import type { User } from '@/domain/model/user';

export function ProfileCard({ user, children }: { user: User; children: ReactNode }): ReactElement {
  const displayName = user.name || user.email;
  const defaultCard = user.cards.find((card) => card.id === user.defaultPaymentMethodId);
  return (
    <Card accessibilityLabel="Account summary">
      <Row>
        <Decoration>
          <Avatar name={displayName} size={56} />
        </Decoration>
        <Stack gap="none" fill>
          <Text variant="heading">{displayName}</Text>
          <Text
            variant="small"
            color="muted"
          >{`${capitalize(user.role)} · joined ${format(user.createdAt, 'd MMM yyyy')}`}</Text>
        </Stack>
      </Row>
      <Divider />
      <LedgerRow label="Email" detail={user.emailVerified ? undefined : 'Not confirmed'} value={user.email} />
      <LedgerRow label="Mobile" value={formatMobile(user.mobile) || 'None'} />
      <LedgerRow label="Default card" value={defaultCard ? formatCard(defaultCard) : 'None'} />
      <LedgerRow label="Fee credits" value={String(user.feeCredits)} color="credit" />
      {user.owingCents > 0 && (
        <LedgerRow
          label="Owing"
          detail="New orders are blocked"
          value={formatCents(user.owingCents)}
          color="error"
        />
      )}
      <Row gap="sm" wrap>
        {children}
      </Row>
    </Card>
  );
}
