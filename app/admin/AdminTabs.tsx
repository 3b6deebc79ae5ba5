import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  type NavigationHelpers,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ProfileScreen } from '@/app/account/ProfileScreen';
import { createTabOptions, SideRailLayout, TabBar, TabButton } from '@/components/ui/navigation';
import { useIsWideLayout } from '@/components/ui/primitives';
import { useAttentionItems } from '@/hooks/useAttention';

import { AttentionScreen } from './attention/AttentionScreen';
import { SetupScreen } from './business/SetupScreen';
import { DispatchScreen } from './dispatch/DispatchScreen';
import { ReportsScreen } from './reports/ReportsScreen';
import type { AdminStackParamList, AdminTabParamList } from './routes';

const Tab = createBottomTabNavigator<AdminTabParamList>();
const TAB_NAMES = ['Dispatch', 'Attention', 'Setup', 'Reports', 'Profile'] as const;

function useTabOptions(): Record<keyof AdminTabParamList, BottomTabNavigationOptions> {
  const attentionCount = useAttentionItems().data?.length;
  return {
    Dispatch: createTabOptions('Dispatch', 'map'),
    Attention: { ...createTabOptions('Attention', 'alert-circle'), tabBarBadge: attentionCount },
    Setup: createTabOptions('Setup', 'options'),
    Reports: createTabOptions('Reports', 'bar-chart'),
    Profile: createTabOptions('Profile', 'person'),
  };
}

export function AdminTabs(): ReactElement {
  const options = useTabOptions();
  const isWideLayout = useIsWideLayout();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} isHidden={isWideLayout} />}
      screenOptions={({ route }) => ({ headerShown: false, ...options[route.name] })}
    >
      <Tab.Screen name="Dispatch" component={DispatchScreen} />
      <Tab.Screen name="Attention" component={AttentionScreen} />
      <Tab.Screen name="Setup" component={SetupScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

interface AdminRailLayoutProps {
  state: NavigationState<AdminStackParamList>;
  navigation: NavigationHelpers<AdminStackParamList>;
  children: ReactNode;
}

/** Wraps the whole stack, so that the rail stays beside pushed screens. */
export function AdminRailLayout({ state, navigation, children }: AdminRailLayoutProps): ReactElement {
  const options = useTabOptions();
  const [tabsRoute] = state.routes;
  const selectedName = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? TAB_NAMES[0];
  const tabs = TAB_NAMES.map((name) => (
    <TabButton
      key={name}
      options={options[name]}
      isSelected={name === selectedName}
      isInRail
      onPress={() => navigation.navigate('Tabs', { screen: name }, { pop: true })}
    />
  ));
  return <SideRailLayout tabs={tabs}>{children}</SideRailLayout>;
}
