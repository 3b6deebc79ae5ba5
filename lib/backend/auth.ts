import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
  type Auth,
  type User,
} from 'firebase/auth';

import { ROLES, type Role } from '@/domain/model/user';
import { rejectAfterTimeout } from '@/lib/timeout';

import { convertAuthError } from './authErrors';
import type { AuthClient, AuthUser } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

async function awaitAuthRequest(
  request: Promise<unknown>,
  wrongPasswordMessage = 'That email and password don’t match.',
): Promise<void> {
  try {
    await rejectAfterTimeout(request, REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw convertAuthError(error, wrongPasswordMessage);
  }
}

function toAuthUser(user: User | null): AuthUser | null {
  return user && { userId: user.uid, email: user.email ?? '' };
}

export function createAuthClient(auth: Auth): AuthClient {
  async function waitForUser(): Promise<User | null> {
    await auth.authStateReady();
    return auth.currentUser;
  }

  async function requireUser(): Promise<User> {
    const user = await waitForUser();
    if (!user) throw new Error('auth.currentUser is null');
    return user;
  }

  return {
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(toAuthUser(user))),
    getCurrentUser: async () => toAuthUser(await waitForUser()),
    signInWithPassword: (email, password) =>
      awaitAuthRequest(signInWithEmailAndPassword(auth, email, password)),
    signUpWithPassword: (email, password) =>
      awaitAuthRequest(createUserWithEmailAndPassword(auth, email, password)),
    signInWithToken: (customToken) => awaitAuthRequest(signInWithCustomToken(auth, customToken)),
    signOut: () => auth.signOut(),

    async getRoleClaim(): Promise<Role> {
      const user = await requireUser();
      const { claims } = await user.getIdTokenResult();
      return ROLES.find((role) => role === claims.role) ?? 'customer';
    },

    async refreshToken(): Promise<void> {
      const user = await requireUser();
      await awaitAuthRequest(user.getIdToken(true));
    },

    async setPassword(newPassword: string, currentPassword?: string): Promise<void> {
      const user = await requireUser();
      if (currentPassword !== undefined) {
        const credential = EmailAuthProvider.credential(user.email ?? '', currentPassword);
        await awaitAuthRequest(
          reauthenticateWithCredential(user, credential),
          'That isn’t your current password.',
        );
      }
      await awaitAuthRequest(updatePassword(user, newPassword));
    },
  };
}
