import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Row, SplitRow, Stack, Text, Touchable } from '@/components/ui/primitives';
import { radii, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import { formatCarName } from '@/domain/format';
import { OPEN_STATUSES, type Order } from '@/domain/model/order';
import { describeArrival, isRunningLate } from '@/domain/orders/progress';
import { STATUS_LABELS } from '@/domain/orders/status';
import { formatWindow } from '@/domain/time';

interface OpenOrderHeroProps {
  order: Order;
  now: number;
  onPress: () => void;
}

export function OpenOrderHero({ order, now, onPress }: OpenOrderHeroProps): ReactElement {
  const styles = useStyles();
  const statusIndex = OPEN_STATUSES.findIndex((status) => status === order.status);
  return (
    <Touchable onPress={onPress} style={styles.hero}>
      <Stack gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="label" color="onPrimary">
            {STATUS_LABELS[order.status]}
          </Text>
          {isRunningLate(order) && (
            <Text variant="label" color="onPrimary">
              Running late
            </Text>
          )}
        </Row>
        <Text variant="title" color="onPrimary">
          {formatWindow(order, now)}
        </Text>
        <Text variant="small" color="onPrimary">
          {describeArrival(order) ?? order.carPark.name}
        </Text>
      </Stack>
      <Row gap="xs">
        {OPEN_STATUSES.map((status, index) => (
          <View key={status} style={[styles.step, index > statusIndex && styles.upcomingStep]} />
        ))}
      </Row>
      <SplitRow
        trailing={
          <Row gap="xs" style={styles.trackPill}>
            <Text variant="smallStrong" color="primary">
              Track
            </Text>
            <Icon name="chevron-forward" size={14} color="primary" />
          </Row>
        }
      >
        <Text
          variant="smallStrong"
          color="onPrimary"
        >{`${formatCarName(order.car)} · ${order.car.plate}`}</Text>
      </SplitRow>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: { gap: spacing.lg, padding: 20, borderRadius: radii.hero, backgroundColor: colors.primary },
  step: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
  upcomingStep: { opacity: 0.3 },
  trackPill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
}));
