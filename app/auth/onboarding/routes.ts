import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { OperationInput } from '@/domain/api';
import type { User } from '@/domain/model/user';

export type OnboardingStackParamList = {
  NewPassword: undefined;
  Contact: undefined;
  City: Pick<User, 'name' | 'mobile'>;
  Waitlist: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingStackParamList> = NativeStackScreenProps<
  OnboardingStackParamList,
  Name
> & {
  onComplete: (input: OperationInput<'completeOnboarding'>) => Promise<void>;
};
