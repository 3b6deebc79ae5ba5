import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { accountScreens } from '@/app/account/accountScreens';
import { ProfileScreen } from '@/app/account/ProfileScreen';
import { LinkedNavigationContainer } from '@/app/LinkedNavigationContainer';
import { createTabOptions, renderTabBar } from '@/components/ui/navigation';
import { getSignOutWarning } from '@/domain/jobs/outboxText';
import { useOutboxContents } from '@/hooks/driver/useOutbox';

import { CompleteScreen } from './complete/CompleteScreen';
import { DriverProvider } from './DriverProvider';
import { HistoryScreen } from './history/HistoryScreen';
import { JobScreen } from './job/JobScreen';
import { JobsScreen } from './jobs/JobsScreen';
import { OutboxScreen } from './outbox/OutboxScreen';
import { driverLinks, type DriverStackParamList, type DriverTabParamList } from './routes';
import { ShiftScreen } from './shift/ShiftScreen';

const Stack = createNativeStackNavigator<DriverStackParamList>();
const Tab = createBottomTabNavigator<DriverTabParamList>();

function DriverProfileScreen(): ReactElement {
  const { entries } = useOutboxContents();
  return <ProfileScreen signOutWarning={getSignOutWarning(entries)} />;
}

function DriverTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Jobs" component={JobsScreen} options={createTabOptions('Jobs', 'car')} />
      <Tab.Screen name="History" component={HistoryScreen} options={createTabOptions('History', 'time')} />
      <Tab.Screen
        name="Profile"
        component={DriverProfileScreen}
        options={createTabOptions('Profile', 'person')}
      />
    </Tab.Navigator>
  );
}

export function DriverNavigator(): ReactElement {
  // The container is outermost because it must read the pending link on the first render.
  return (
    <LinkedNavigationContainer links={driverLinks}>
      <DriverProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={DriverTabs} />
          <Stack.Screen name="Job" component={JobScreen} />
          <Stack.Screen name="Complete" component={CompleteScreen} />
          <Stack.Screen name="Shift" component={ShiftScreen} />
          <Stack.Screen name="Outbox" component={OutboxScreen} />
          {accountScreens}
        </Stack.Navigator>
      </DriverProvider>
    </LinkedNavigationContainer>
  );
}
