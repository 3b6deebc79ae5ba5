import type { NavigatorScreenParams } from '@react-navigation/native';

import { accountLinks, type AccountStackParamList } from '@/app/account/routes';
import type { LinkTable } from '@/app/LinkedNavigationContainer';

export type DriverTabParamList = {
  Profile: undefined;
};

export type DriverStackParamList = AccountStackParamList & {
  Tabs: NavigatorScreenParams<DriverTabParamList> | undefined;
};

export const driverLinks: LinkTable<DriverStackParamList> = {
  // Puts the tabs under a linked screen, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Profile: 'profile' } },
    ...accountLinks,
  },
};
