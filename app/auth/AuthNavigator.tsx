import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PrivacyScreen, TermsScreen } from '@/app/account/legalScreens';
import { LinkedNavigationContainer } from '@/app/LinkedNavigationContainer';

import { CodeSignInScreen } from './CodeSignInScreen';
import { authLinks, type AuthStackParamList } from './routes';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator(): ReactElement {
  return (
    <LinkedNavigationContainer links={authLinks}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
        <Stack.Screen name="ForgotPassword" component={CodeSignInScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </LinkedNavigationContainer>
  );
}
