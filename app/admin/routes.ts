import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import { accountLinks, type AccountStackParamList } from '@/app/account/routes';
import type { LinkTable } from '@/app/LinkedNavigationContainer';

type OptionalAreaParams = { serviceAreaId?: string } | undefined;

export type AdminTabParamList = {
  Dispatch: OptionalAreaParams;
  Attention: undefined;
  Setup: undefined;
  Reports: undefined;
  Profile: undefined;
};

export type AdminStackParamList = AccountStackParamList & {
  Tabs: NavigatorScreenParams<AdminTabParamList> | undefined;
  PlanPreview: OptionalAreaParams;
  Search: undefined;
  Order: { orderId: string };
  Customer: { userId: string };
  Companies: undefined;
  Company: { companyId: string };
  Staff: undefined;
  BusinessSettings: undefined;
  AuditLog: undefined;
  ServiceAreas: undefined;
  ServiceArea: OptionalAreaParams;
  ListPrices: OptionalAreaParams;
  CarParks: OptionalAreaParams;
  CarPark: { carParkId?: string; serviceAreaId?: string } | undefined;
  CarParkImport: OptionalAreaParams;
  FeedHealth: undefined;
};

export const adminLinks: LinkTable<AdminStackParamList> = {
  // Puts the tabs under a linked screen, so that Back has a destination.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Dispatch: 'dispatch',
        Attention: 'attention',
        Setup: 'setup',
        Reports: 'reports',
        Profile: 'profile',
      },
    },
    PlanPreview: 'dispatch/plan',
    Search: 'search',
    Order: 'orders/:orderId',
    Customer: 'customers/:userId',
    Companies: 'companies',
    Company: 'companies/:companyId',
    Staff: 'setup/staff',
    BusinessSettings: 'setup/business',
    AuditLog: 'setup/log',
    ServiceAreas: 'setup/cities',
    ServiceArea: 'setup/city',
    ListPrices: 'setup/prices',
    CarParks: 'setup/car-parks',
    CarPark: 'setup/car-park',
    CarParkImport: 'setup/car-parks/import',
    FeedHealth: 'setup/feed',
    ...accountLinks,
  },
};

export type AdminScreenProps<Name extends keyof AdminStackParamList> = NativeStackScreenProps<
  AdminStackParamList,
  Name
>;

export type AdminNavigation = NativeStackNavigationProp<AdminStackParamList>;

export function useAdminNavigation(): AdminNavigation {
  return useNavigation<AdminNavigation>();
}
