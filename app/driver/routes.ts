import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import { accountLinks, type AccountStackParamList } from '@/app/account/routes';
import type { LinkTable } from '@/app/LinkedNavigationContainer';

export type DriverTabParamList = {
  Jobs: undefined;
  History: undefined;
  Profile: undefined;
};

export type DriverStackParamList = AccountStackParamList & {
  Tabs: NavigatorScreenParams<DriverTabParamList> | undefined;
  /** `currentCarParkId` is where the driver has just finished another job. */
  Job: { jobId: string; currentCarParkId?: string };
  Complete: { jobId: string };
  Shift: undefined;
  Outbox: undefined;
};

export const driverLinks: LinkTable<DriverStackParamList> = {
  // Puts the tabs under a linked screen, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Jobs: 'jobs', History: 'history', Profile: 'profile' } },
    Job: 'jobs/:jobId',
    Complete: 'jobs/:jobId/complete',
    Shift: 'shift',
    Outbox: 'outbox',
    ...accountLinks,
  },
};

export type DriverScreenProps<Name extends keyof DriverStackParamList> = NativeStackScreenProps<
  DriverStackParamList,
  Name
>;

type DriverNavigation = NativeStackNavigationProp<DriverStackParamList>;

export function useDriverNavigation(): DriverNavigation {
  return useNavigation<DriverNavigation>();
}
