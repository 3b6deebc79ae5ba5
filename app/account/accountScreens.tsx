import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { HelpScreen } from './HelpScreen';
import { PrivacyScreen, TermsScreen } from './legalScreens';
import { NotificationsScreen } from './NotificationsScreen';
import type { CustomerAccountStackParamList } from './routes';
import { WaitlistScreen } from './WaitlistScreen';
import { RegisterWorkplaceScreen } from './workplace/RegisterWorkplaceScreen';
import { WorkplacesScreen } from './workplace/WorkplacesScreen';

const Stack = createNativeStackNavigator<CustomerAccountStackParamList>();

// With `getComponent`, a screen's module is evaluated when it is first opened instead of at start-up.
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
    <Stack.Screen name="ConfirmEmail" getComponent={() => ConfirmEmailScreen} />
    <Stack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
    <Stack.Screen name="Help" getComponent={() => HelpScreen} />
    <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
    <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
  </Stack.Group>
);

export const customerAccountScreens = (
  <Stack.Group>
    {accountScreens}
    <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
    <Stack.Screen name="Workplaces" getComponent={() => WorkplacesScreen} />
    <Stack.Screen name="RegisterWorkplace" getComponent={() => RegisterWorkplaceScreen} />
    <Stack.Screen name="Waitlist" getComponent={() => WaitlistScreen} />
  </Stack.Group>
);
