import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Icon, useIsWideLayout, type IconName } from '../primitives';
import { TabBar } from './TabBar';

/** The icons that exist in both a filled and an outline form. */
type TabIconName<Name = IconName> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={size} tintColor={color} />
    ),
  };
}

/** With `hasRail`, the tab bar becomes a side rail in the wide layout. */
export function useTabScreenOptions({
  hasRail = false,
}: { hasRail?: boolean } = {}): BottomTabNavigationOptions {
  const isWideLayout = useIsWideLayout();
  return { headerShown: false, tabBarPosition: hasRail && isWideLayout ? 'left' : 'bottom' };
}
