import { FirebaseError } from 'firebase/app';

import { Refusal } from '@/domain/refusal';
import { UnreachableError } from '@/lib/errors';
import { TimeoutError } from '@/lib/timeout';

/** Converts a Firebase Auth error to a Refusal or an UnreachableError. Unknown errors are returned as they are. */
export function convertAuthError(error: unknown, wrongPasswordMessage: string): unknown {
  if (error instanceof TimeoutError) return new UnreachableError(error);
  if (!(error instanceof FirebaseError)) return error;

  switch (error.code) {
    case 'auth/network-request-failed':
      return new UnreachableError(error);
    case 'auth/invalid-credential':
    case 'auth/user-not-found':
    case 'auth/wrong-password':
      return new Refusal('invalidInput', wrongPasswordMessage, 'password');
    case 'auth/invalid-email':
      return new Refusal('invalidInput', 'Enter a valid email address.', 'email');
    case 'auth/email-already-in-use':
      return new Refusal('alreadyExists', 'That email already has an account. Sign in instead.', 'email');
    case 'auth/weak-password':
    case 'auth/password-does-not-meet-requirements':
      return new Refusal('invalidInput', 'Choose a stronger password.');
    case 'auth/too-many-requests':
      return new Refusal('rateLimited', 'Too many tries. Wait a few minutes, or use an emailed code.');
    case 'auth/user-disabled':
      return new Refusal('forbidden', 'This account has been disabled. Contact support for help.');
    case 'auth/requires-recent-login':
    case 'auth/user-token-expired':
      return new Refusal('unauthenticated', 'For your security, sign in again with an emailed code first.');
    default:
      return error;
  }
}
