import type { accountOperations } from '@/domain/api/accounts';

import type { Handlers } from '../core/handler';
import { deleteAccount } from './deletion';
import { completeOnboarding } from './onboarding';
import { createSignInRefusal } from './profile';
import { registerPushToken, unregisterPushToken } from './pushTokens';
import { setUserRole } from './roles';
import { confirmEmail, ensureProfile, signInWithCode } from './signIn';
import { CODE_POLICY, sendCode } from './signInCodes';
import { emailWaitlist, joinWaitlist, leaveWaitlist } from './waitlist';

export const accountHandlers: Handlers<keyof typeof accountOperations> = {
  async requestSignInCode(services, { email }, { ipAddress }) {
    await sendCode(services, email, ipAddress);
    return { resendAfterSeconds: CODE_POLICY.resendAfterSeconds };
  },
  verifySignInCode: (services, { email, code }) => signInWithCode(services, email, code),
  async ensureProfile(services, _input, { identity }) {
    if (!identity) throw createSignInRefusal();
    await ensureProfile(services, identity.userId);
  },
  confirmEmail: (services, { code }, caller) => confirmEmail(services, caller.id, code),
  completeOnboarding,
  joinWaitlist: (services, { city }, caller) => joinWaitlist(services, caller.id, city),
  leaveWaitlist: ({ db }, _input, caller) => leaveWaitlist(db, caller.id),
  registerPushToken: ({ db }, { token }, caller) => registerPushToken(db, caller, token),
  unregisterPushToken: ({ db }, { token }, caller) => unregisterPushToken(db, caller, token),
  deleteAccount: (services, _input, caller) => deleteAccount(services, caller.id),
  setUserRole,
  emailWaitlist: (services, { serviceAreaId }, admin) => emailWaitlist(services, serviceAreaId, admin),
};
