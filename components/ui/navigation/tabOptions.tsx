import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '../primitives';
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
