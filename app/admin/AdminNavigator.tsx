import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { accountScreens } from '@/app/account/accountScreens';
import { LinkedNavigationContainer } from '@/app/LinkedNavigationContainer';

import { AdminRailLayout, AdminTabs } from './AdminTabs';
import { AuditLogScreen } from './business/AuditLogScreen';
import { BusinessSettingsScreen } from './business/BusinessSettingsScreen';
import { StaffScreen } from './business/StaffScreen';
import { CompaniesScreen } from './companies/CompaniesScreen';
import { CompanyScreen } from './companies/CompanyScreen';
import { CustomerScreen } from './customers/CustomerScreen';
import { PlanPreviewScreen } from './dispatch/PlanPreviewScreen';
import { OrderScreen } from './orders/OrderScreen';
import { adminLinks, type AdminStackParamList } from './routes';
import { SearchScreen } from './search/SearchScreen';
import { CarParkScreen } from './setup/CarParkScreen';
import { CarParkImportScreen } from './setup/CarParkImportScreen';
import { CarParksScreen } from './setup/CarParksScreen';
import { FeedHealthScreen } from './setup/FeedHealthScreen';
import { ListPricesScreen } from './setup/ListPricesScreen';
import { ServiceAreaScreen } from './setup/ServiceAreaScreen';
import { ServiceAreasScreen } from './setup/ServiceAreasScreen';

const Stack = createNativeStackNavigator<AdminStackParamList>();

export function AdminNavigator(): ReactElement {
  return (
    <LinkedNavigationContainer links={adminLinks}>
      <Stack.Navigator
        layout={(props) => <AdminRailLayout {...props} />}
        screenOptions={{ headerShown: false }}
      >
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
