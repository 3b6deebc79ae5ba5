import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { customerAccountScreens } from '@/app/account/accountScreens';
import { CustomerProfileScreen } from '@/app/account/CustomerProfileScreen';
import { LinkedNavigationContainer } from '@/app/LinkedNavigationContainer';
import { createTabOptions, renderTabBar } from '@/components/ui/navigation';
import { useAutomaticPurchaseRestore } from '@/hooks/useCredits';
import { useNotifications } from '@/hooks/useNotifications';
import { useOrderHistory } from '@/hooks/useOrders';
import { useOrderDraftSync } from '@/hooks/useOrderDraftSync';

import { AddCarScreen } from './cars/AddCarScreen';
import { EditCarScreen } from './cars/EditCarScreen';
import { CreditsScreen } from './credits/CreditsScreen';
import { HomeScreen } from './home/HomeScreen';
import { ChooseLocationScreen } from './order/ChooseLocationScreen';
import { OrderFuelScreen } from './order/OrderFuelScreen';
import { ParkingSpotScreen } from './order/ParkingSpotScreen';
import { EditOrderSpotScreen } from './orders/EditOrderSpotScreen';
import { OrderDetailScreen } from './orders/OrderDetailScreen';
import { OrdersScreen } from './orders/OrdersScreen';
import { ReportProblemScreen } from './orders/ReportProblemScreen';
import { PaymentMethodsScreen } from './payments/PaymentMethodsScreen';
import { customerLinks, type CustomerStackParamList, type CustomerTabParamList } from './routes';
import { SpendingScreen } from './spending/SpendingScreen';

const Stack = createNativeStackNavigator<CustomerStackParamList>();
const Tab = createBottomTabNavigator<CustomerTabParamList>();

function CustomerTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions('Home', 'home')} />
      <Tab.Screen name="Orders" component={OrdersScreen} options={createTabOptions('Orders', 'receipt')} />
      <Tab.Screen name="Credits" component={CreditsScreen} options={createTabOptions('Credits', 'ticket')} />
      <Tab.Screen
        name="Profile"
        component={CustomerProfileScreen}
        options={createTabOptions('Profile', 'person')}
      />
    </Tab.Navigator>
  );
}

/** Work that runs on every screen. It is a component so that its updates do not re-render the navigator. */
function BackgroundSync(): null {
  useOrderDraftSync();
  useAutomaticPurchaseRestore();
  // Keeps the first page of each list saved for offline use, even if its screen is never opened.
  useOrderHistory();
  useNotifications();
  return null;
}

export function CustomerNavigator(): ReactElement {
  return (
    <LinkedNavigationContainer links={customerLinks}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={CustomerTabs} />
        <Stack.Screen name="FirstCar" component={AddCarScreen} />
        <Stack.Screen name="AddCar" component={AddCarScreen} />
        <Stack.Screen name="EditCar" component={EditCarScreen} />
        <Stack.Screen name="OrderFuel" component={OrderFuelScreen} />
        <Stack.Screen name="ChooseLocation" component={ChooseLocationScreen} />
        <Stack.Screen name="ParkingSpot" component={ParkingSpotScreen} />
        <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
        <Stack.Screen name="EditOrderSpot" component={EditOrderSpotScreen} />
        <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
        <Stack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
        <Stack.Screen name="Spending" component={SpendingScreen} />
        {customerAccountScreens}
      </Stack.Navigator>
      <BackgroundSync />
    </LinkedNavigationContainer>
  );
}
