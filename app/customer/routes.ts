import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import { customerAccountLinks, type CustomerAccountStackParamList } from '@/app/account/routes';
import type { LinkTable } from '@/app/LinkedNavigationContainer';

export type CustomerTabParamList = {
  Home: undefined;
  Orders: undefined;
  Credits: undefined;
  Profile: undefined;
};

export type CustomerStackParamList = CustomerAccountStackParamList & {
  Tabs: NavigatorScreenParams<CustomerTabParamList> | undefined;
  FirstCar: undefined;
  AddCar: undefined;
  EditCar: { carId: string };
  OrderFuel: undefined;
  ChooseLocation: undefined;
  ParkingSpot: undefined;
  OrderDetail: { orderId: string; isJustPlaced?: boolean };
  EditOrderSpot: { orderId: string };
  ReportProblem: { orderId: string };
  PaymentMethods: undefined;
  Spending: undefined;
};

export type CustomerScreenProps<Name extends keyof CustomerStackParamList> = NativeStackScreenProps<
  CustomerStackParamList,
  Name
>;

export function useCustomerNavigation(): NativeStackNavigationProp<CustomerStackParamList> {
  return useNavigation();
}

/** Where Onboarding leads: Add Car, with the option to skip it. */
export const FIRST_CAR_PATH = 'cars/first';

export const customerLinks: LinkTable<CustomerStackParamList> = {
  // Puts the tabs under a linked screen, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Orders: 'orders', Credits: 'credits', Profile: 'profile' } },
    FirstCar: FIRST_CAR_PATH,
    AddCar: 'cars/new',
    EditCar: 'cars/:carId',
    OrderFuel: 'order',
    ChooseLocation: 'order/location',
    ParkingSpot: 'order/spot',
    OrderDetail: 'orders/:orderId',
    EditOrderSpot: 'orders/:orderId/spot',
    ReportProblem: 'orders/:orderId/problem',
    PaymentMethods: 'cards',
    Spending: 'spending',
    ...customerAccountLinks,
  },
};
