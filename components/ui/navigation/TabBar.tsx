import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { TabButton } from './TabButton';

const PILL_PADDING = 6;
const PILL_HEIGHT = sizes.touchTarget + 2 * PILL_PADDING;

interface TabBarProps extends BottomTabBarProps {
  isHidden?: boolean;
}

/** A floating pill. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  isHidden,
}: TabBarProps): ReactElement | null {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const bottomOffset = Math.max(insets.bottom + spacing.xs, spacing.md);

  useEffect(() => {
    reportHeight?.(isHidden ? 0 : PILL_HEIGHT + bottomOffset);
  }, [reportHeight, isHidden, bottomOffset]);

  const buttons = state.routes.map((route, index) => {
    const isSelected = index === state.index;

    function selectTab(): void {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
      <TabButton
        key={route.key}
        options={descriptors[route.key]?.options}
        isSelected={isSelected}
        onPress={selectTab}
      />
    );
  });

  if (isHidden) return null;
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
}));
