import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { accountScreens } from '@/app/account/accountScreens';
import { ProfileScreen } from '@/app/account/ProfileScreen';
import { LinkedNavigationContainer } from '@/app/LinkedNavigationContainer';
import { createTabOptions, renderTabBar, useTabScreenOptions } from '@/components/ui/navigation';

import { driverLinks, type DriverStackParamList, type DriverTabParamList } from './routes';

const Stack = createNativeStackNavigator<DriverStackParamList>();
const Tab = createBottomTabNavigator<DriverTabParamList>();

function DriverTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={useTabScreenOptions()}>
      <Tab.Screen name="Profile" component={ProfileScreen} options={createTabOptions('Profile', 'person')} />
    </Tab.Navigator>
  );
}

export function DriverNavigator(): ReactElement {
  return (
    <LinkedNavigationContainer links={driverLinks}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={DriverTabs} />
        {accountScreens}
      </Stack.Navigator>
    </LinkedNavigationContainer>
  );
}
