import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { accountScreens } from '@/app/account/accountScreens';
import { ProfileScreen } from '@/app/account/ProfileScreen';
import { LinkedNavigationContainer } from '@/app/LinkedNavigationContainer';
import { createTabOptions, renderTabBar, useTabScreenOptions } from '@/components/ui/navigation';
import { useAttentionItems } from '@/hooks/useAttention';

import { AttentionScreen } from './attention/AttentionScreen';
import { AuditLogScreen } from './business/AuditLogScreen';
import { BusinessSettingsScreen } from './business/BusinessSettingsScreen';
import { SetupScreen } from './business/SetupScreen';
import { StaffScreen } from './business/StaffScreen';
import { CompaniesScreen } from './companies/CompaniesScreen';
import { CompanyScreen } from './companies/CompanyScreen';
import { CustomerScreen } from './customers/CustomerScreen';
import { DispatchScreen } from './dispatch/DispatchScreen';
import { PlanPreviewScreen } from './dispatch/PlanPreviewScreen';
import { OrderScreen } from './orders/OrderScreen';
import { ReportsScreen } from './reports/ReportsScreen';
import { adminLinks, type AdminStackParamList, type AdminTabParamList } from './routes';
import { SearchScreen } from './search/SearchScreen';
import { CarParkScreen } from './setup/CarParkScreen';
import { CarParkImportScreen } from './setup/CarParkImportScreen';
import { CarParksScreen } from './setup/CarParksScreen';
import { FeedHealthScreen } from './setup/FeedHealthScreen';
import { ListPricesScreen } from './setup/ListPricesScreen';
import { ServiceAreaScreen } from './setup/ServiceAreaScreen';
import { ServiceAreasScreen } from './setup/ServiceAreasScreen';

const Stack = createNativeStackNavigator<AdminStackParamList>();
const Tab = createBottomTabNavigator<AdminTabParamList>();

function AdminTabs(): ReactElement {
  const attentionCount = useAttentionItems().data?.length;
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={useTabScreenOptions({ hasRail: true })}>
      <Tab.Screen name="Dispatch" component={DispatchScreen} options={createTabOptions('Dispatch', 'map')} />
      <Tab.Screen
        name="Attention"
        component={AttentionScreen}
        options={{ ...createTabOptions('Attention', 'alert-circle'), tabBarBadge: attentionCount }}
      />
      <Tab.Screen name="Setup" component={SetupScreen} options={createTabOptions('Setup', 'options')} />
      <Tab.Screen
        name="Reports"
        component={ReportsScreen}
        options={createTabOptions('Reports', 'bar-chart')}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={createTabOptions('Profile', 'person')} />
    </Tab.Navigator>
  );
}

export function AdminNavigator(): ReactElement {
  return (
    <LinkedNavigationContainer links={adminLinks}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={AdminTabs} />
        <Stack.Screen name="PlanPreview" component={PlanPreviewScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="Customer" component={CustomerScreen} />
        <Stack.Screen name="Companies" component={CompaniesScreen} />
        <Stack.Screen name="Company" component={CompanyScreen} />
        <Stack.Screen name="Staff" component={StaffScreen} />
        <Stack.Screen name="BusinessSettings" component={BusinessSettingsScreen} />
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        <Stack.Screen name="ServiceAreas" component={ServiceAreasScreen} />
        <Stack.Screen name="ServiceArea" component={ServiceAreaScreen} />
        <Stack.Screen name="ListPrices" component={ListPricesScreen} />
        <Stack.Screen name="CarParks" component={CarParksScreen} />
        <Stack.Screen name="CarPark" component={CarParkScreen} />
        <Stack.Screen name="CarParkImport" component={CarParkImportScreen} />
        <Stack.Screen name="FeedHealth" component={FeedHealthScreen} />
        {accountScreens}
      </Stack.Navigator>
    </LinkedNavigationContainer>
  );
}
