import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { radii, sizes, spacing } from '@/constants/layout';
import { createStyles, useTheme } from '@/constants/theme';

import { CountBadge, Text, Touchable } from '../primitives';

interface TabButtonProps {
  options?: BottomTabNavigationOptions;
  isSelected: boolean;
  isInRail?: boolean;
  onPress: () => void;
}

export function TabButton({ options = {}, isSelected, isInRail, onPress }: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { title, tabBarIcon: renderIcon } = options;
  const badgeCount = Number(options.tabBarBadge ?? 0);
  const idleColor = isInRail ? colors.mutedText : colors.tabIcon;
  const color = isSelected ? colors.onPrimary : idleColor;
  const hasLabel = isSelected || isInRail;
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${title}, ${badgeCount} waiting` : title}
      aria-selected={isSelected}
      hasHaptic
      onPress={onPress}
      style={[styles.tab, hasLabel ? styles.labelled : styles.iconOnly, isSelected && styles.selected]}
    >
      {renderIcon?.({ focused: isSelected, color, size: 22 })}
      {hasLabel && (
        <Text variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ color }}>
          {title}
        </Text>
      )}
      {badgeCount > 0 && <CountBadge count={badgeCount} isInline={isInRail} />}
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  labelled: { paddingHorizontal: 14 },
  iconOnly: { width: 56, minWidth: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
  selected: { backgroundColor: theme.colors.primary },
}));
