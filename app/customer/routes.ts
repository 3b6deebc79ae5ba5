import type { NavigatorScreenParams } from '@react-navigation/native';

import { customerAccountLinks, type CustomerAccountStackParamList } from '@/app/account/routes';
import type { LinkTable } from '@/app/LinkedNavigationContainer';

export type CustomerTabParamList = {
  Profile: undefined;
};

export type CustomerStackParamList = CustomerAccountStackParamList & {
  Tabs: NavigatorScreenParams<CustomerTabParamList> | undefined;
  OrderDetail: { orderId: string };
  PaymentMethods: undefined;
  Spending: undefined;
};

/** Where Onboarding leads: Add Car, with the option to skip it. */
export const FIRST_CAR_PATH = 'cars/first';

export const customerLinks: LinkTable<CustomerStackParamList> = {
  // Puts the tabs under a linked screen, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Profile: 'profile' } },
    ...customerAccountLinks,
  },
};
