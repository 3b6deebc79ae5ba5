import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Wordmark } from '../brand/Wordmark';
import { Stack } from '../primitives';
import { TabButton } from './TabButton';

const PILL_PADDING = 6;
const PILL_HEIGHT = sizes.touchTarget + 2 * PILL_PADDING;

/** A floating pill, or a side rail when the `tabBarPosition` option is "left". */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isRail = Object.values(descriptors).some(({ options }) => options.tabBarPosition === 'left');
  const bottomOffset = Math.max(insets.bottom + spacing.xs, spacing.md);

  useEffect(() => {
    reportHeight?.(isRail ? 0 : PILL_HEIGHT + bottomOffset);
  }, [reportHeight, isRail, bottomOffset]);

  const buttons = state.routes.map((route, index) => {
    const isSelected = index === state.index;

    function selectTab(): void {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    const options = descriptors[route.key]?.options;
    return (
      <TabButton
        key={route.key}
        title={options?.title ?? route.name}
        renderIcon={options?.tabBarIcon}
        badgeCount={Number(options?.tabBarBadge ?? 0)}
        isSelected={isSelected}
        isInRail={isRail}
        onPress={selectTab}
      />
    );
  });

  if (isRail) {
    return (
      <Stack gap="xl" style={[styles.rail, { paddingTop: insets.top + spacing.lg }]}>
        <Wordmark size={28} />
        <Stack role="tablist" gap="xs">
          {buttons}
        </Stack>
      </Stack>
    );
  }
  return (
    <View style={[styles.overlay, { bottom: bottomOffset }]}>
      <View role="tablist" style={styles.pill}>
        {buttons}
      </View>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  overlay: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    maxWidth: '100%',
    padding: PILL_PADDING,
    borderRadius: radii.pill,
    backgroundColor: theme.colors.tabBar,
    boxShadow: theme.isDark ? `0 0 0 1px ${theme.colors.border}` : `0 6px 20px ${theme.colors.shadow}`,
  },
  rail: {
    width: 200,
    paddingHorizontal: spacing.lg,
    borderRightWidth: 1,
    borderRightColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
}));
