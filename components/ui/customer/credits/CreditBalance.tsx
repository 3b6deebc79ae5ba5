import type { ReactElement } from 'react';

import { Card, Icon, Row, Stack, Text } from '@/components/ui/primitives';
import { formatCount } from '@/domain/format';

export function CreditBalance({ feeCredits }: { feeCredits: number }): ReactElement {
  return (
    <Card tone="credit" accessibilityLabel="Balance">
      <Row>
        <Stack gap="xs" fill>
          <Text variant="label" color="credit">
            Your balance
          </Text>
          <Text accessibilityLiveRegion="polite" variant="display" color="credit">
            {formatCount(feeCredits, 'credit')}
          </Text>
          <Text variant="small" color="credit">
            Each covers one fill’s service fee.
          </Text>
        </Stack>
        <Icon name="ticket" size={40} color="credit" />
      </Row>
    </Card>
  );
}
