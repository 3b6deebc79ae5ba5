import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { accountLinks } from '@/app/account/routes';
import type { LinkTable } from '@/app/LinkedNavigationContainer';

/** Carries an address that the user has already typed. */
type EmailParams = { email?: string } | undefined;

export type AuthStackParamList = {
  SignIn: undefined;
  SignUp: EmailParams;
  CodeSignIn: EmailParams;
  ForgotPassword: EmailParams;
  Terms: undefined;
  Privacy: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

export const authLinks: LinkTable<AuthStackParamList> = {
  initialRouteName: 'SignIn',
  screens: {
    SignIn: 'sign-in',
    SignUp: 'sign-up',
    CodeSignIn: 'sign-in/code',
    ForgotPassword: 'forgot-password',
    Terms: accountLinks.Terms,
    Privacy: accountLinks.Privacy,
  },
};
