import type { ReactElement } from 'react';

import { Card, Icon, Text } from '@/components/ui/primitives';
import { radii, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import { formatCents } from '@/domain/format';
import type { Order } from '@/domain/model/order';

export function OrderConfirmation({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  return (
    <Card tone="primary" gap="xs" style={styles.card}>
      <Icon name="checkmark-circle" size={64} color="primary" />
      <Text role="heading" variant="title" align="center">
        Order placed
      </Text>
      <Text variant="small" color="muted" align="center">
        {`We’re holding ${formatCents(order.preauthCents)}. You pay once the fuel is in.`}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { alignItems: 'center', paddingBottom: spacing.xl, borderRadius: radii.hero },
}));
