import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { customerAccountScreens } from '@/app/account/accountScreens';
import { CustomerProfileScreen } from '@/app/account/CustomerProfileScreen';
import { LinkedNavigationContainer } from '@/app/LinkedNavigationContainer';
import { createTabOptions, renderTabBar, useTabScreenOptions } from '@/components/ui/navigation';

import { customerLinks, type CustomerStackParamList, type CustomerTabParamList } from './routes';

const Stack = createNativeStackNavigator<CustomerStackParamList>();
const Tab = createBottomTabNavigator<CustomerTabParamList>();

function CustomerTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={useTabScreenOptions()}>
      <Tab.Screen
        name="Profile"
        component={CustomerProfileScreen}
        options={createTabOptions('Profile', 'person')}
      />
    </Tab.Navigator>
  );
}

export function CustomerNavigator(): ReactElement {
  return (
    <LinkedNavigationContainer links={customerLinks}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={CustomerTabs} />
        {customerAccountScreens}
      </Stack.Navigator>
    </LinkedNavigationContainer>
  );
}
