import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type AdminTabParamList = {
  Dispatch: undefined;
  Attention: undefined;
  Setup: undefined;
  Reports: undefined;
  Profile: undefined;
};

type OptionalAreaParams = { serviceAreaId?: string } | undefined;

export type AdminStackParamList = {
  Tabs: NavigatorScreenParams<AdminTabParamList> | undefined;
  Search: undefined;
  Order: { orderId: string };
  Customer: { userId: string };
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

export type AdminScreenProps<Name extends keyof AdminStackParamList> = NativeStackScreenProps<
  AdminStackParamList,
  Name
>;

export type AdminNavigation = NativeStackNavigationProp<AdminStackParamList>;

export function useAdminNavigation(): AdminNavigation {
  return useNavigation<AdminNavigation>();
}
