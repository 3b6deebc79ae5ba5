import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { CustomerAccountStackParamList } from './routes';

const Stack = createNativeStackNavigator<CustomerAccountStackParamList>();

export const accountScreens = <Stack.Group>{null}</Stack.Group>;

export const customerAccountScreens = <Stack.Group>{accountScreens}</Stack.Group>;
