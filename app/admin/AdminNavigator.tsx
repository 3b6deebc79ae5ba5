import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { accountScreens } from '@/app/account/accountScreens';
import { ProfileScreen } from '@/app/account/ProfileScreen';
import { accountLinks } from '@/app/account/routes';
import { LinkedNavigationContainer, type LinkTable } from '@/app/LinkedNavigationContainer';
import { createTabOptions, renderTabBar, useTabScreenOptions } from '@/components/ui/navigation';

import type { AdminStackParamList, AdminTabParamList } from './routes';

const adminLinks: LinkTable<AdminStackParamList> = {
  // Puts the tabs under a linked screen, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: { Profile: 'profile' } }, ...accountLinks },
};

const Stack = createNativeStackNavigator<AdminStackParamList>();
const Tab = createBottomTabNavigator<AdminTabParamList>();

function AdminTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={useTabScreenOptions({ hasRail: true })}>
      <Tab.Screen name="Profile" component={ProfileScreen} options={createTabOptions('Profile', 'person')} />
    </Tab.Navigator>
  );
}

export function AdminNavigator(): ReactElement {
  return (
    <LinkedNavigationContainer links={adminLinks}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={AdminTabs} />
        {accountScreens}
      </Stack.Navigator>
    </LinkedNavigationContainer>
  );
}
