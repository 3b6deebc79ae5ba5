import type { ReactElement } from 'react';

import { radii, sizes } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { CountBadge, formatBadgeCount } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: 'muted' | 'primary' | 'plain';
  badgeCount?: number;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'muted',
  badgeCount = 0,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${formatBadgeCount(badgeCount)} new` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={variant === 'primary' ? 'onPrimary' : 'default'} />
      {badgeCount > 0 && <CountBadge count={badgeCount} />}
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  muted: { backgroundColor: theme.colors.mutedFill },
  primary: { backgroundColor: theme.colors.primary },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.4 },
}));
