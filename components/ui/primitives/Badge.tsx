import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_BADGE_COUNT, radii, spacing } from '@/constants/layout';
import { createStyles, useTheme, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  // The outer row keeps the badge at its content width inside a column.
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="captionStrong" color={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

/** Overlays the top right corner of its parent, or ends its row. The parent's label must include the count. */
export function CountBadge({ count, isInline }: { count: number; isInline?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.count, isInline ? styles.inlineCount : styles.cornerCount]}>
      <Text variant="captionStrong" allowFontScaling={false} style={styles.countText}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  container: { maxWidth: '100%' },
  badge: { flexShrink: 1, borderRadius: radii.button, paddingHorizontal: 10, paddingVertical: 3 },
  cornerCount: { position: 'absolute', top: 0, right: 0 },
  inlineCount: { marginLeft: 'auto' },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: theme.tones.error.text,
  },
  countText: { color: theme.colors.page, lineHeight: 18 },
}));
