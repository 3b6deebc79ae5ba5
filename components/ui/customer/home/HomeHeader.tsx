import type { ReactElement } from 'react';

import { Icon, IconButton, Row, Stack, Text, Touchable } from '@/components/ui/primitives';
import { radii, sizes, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';
import { formatCount, getFirstName } from '@/domain/format';
import type { User } from '@/domain/model/user';

interface HomeHeaderProps {
  profile: Pick<User, 'name' | 'feeCredits'>;
  unreadCount: number;
  onOpenCredits: () => void;
  onOpenNotifications: () => void;
}

export function HomeHeader({
  profile,
  unreadCount,
  onOpenCredits,
  onOpenNotifications,
}: HomeHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm">
      <Stack accessible role="heading" gap="none" fill>
        <Text variant="small" color="muted">
          G’day,
        </Text>
        <Text variant="title" numberOfLines={1}>
          {getFirstName(profile.name)}
        </Text>
      </Stack>
      <Touchable
        aria-label={formatCount(profile.feeCredits, 'fee credit')}
        onPress={onOpenCredits}
        style={styles.creditPill}
      >
        <Icon name="ticket" size={18} color="credit" />
        <Text variant="bodyStrong" color="credit">
          {profile.feeCredits}
        </Text>
      </Touchable>
      <IconButton
        icon="notifications-outline"
        label="Notifications"
        badgeCount={unreadCount}
        onPress={onOpenNotifications}
      />
    </Row>
  );
}

const useStyles = createStyles((theme) => ({
  creditPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: theme.tones.credit.fill,
  },
}));
