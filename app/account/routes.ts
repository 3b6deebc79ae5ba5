import type { PathConfigMap } from '@react-navigation/native';

/** The screens that every role's stack includes. */
export type AccountStackParamList = {
  EditProfile: undefined;
  ConfirmEmail: undefined;
  ChangePassword: undefined;
  Help: undefined;
  Terms: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type CustomerAccountStackParamList = AccountStackParamList & {
  Notifications: undefined;
  Workplaces: undefined;
  RegisterWorkplace: undefined;
  Waitlist: undefined;
};

export const accountLinks: PathConfigMap<AccountStackParamList> = {
  EditProfile: 'profile/details',
  ConfirmEmail: 'profile/confirm-email',
  ChangePassword: 'profile/password',
  Help: 'help',
  Terms: 'terms',
  Privacy: 'privacy',
  DeleteAccount: 'profile/delete',
};

export const customerAccountLinks: PathConfigMap<CustomerAccountStackParamList> = {
  ...accountLinks,
  Notifications: 'notifications',
  Workplaces: 'workplaces',
  RegisterWorkplace: 'workplaces/new',
  Waitlist: 'waitlist',
};
