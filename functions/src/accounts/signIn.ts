import type { UserRecord } from 'firebase-admin/auth';

import type { OperationResult } from '@/domain/api';
import type { User } from '@/domain/model/user';

import { getReference, readDocument, readDocuments } from '../core/firestore';
import type { Services } from '../core/services';
import { queryUserMail } from '../mail/mailQueue';
import {
  deleteAuthAccount,
  findAuthAccount,
  hasPassword,
  restoreAddress,
  revokeCredentials,
} from './authAccounts';
import { getDeletionReference } from './deletion';
import { buildNewUser, createSignInRefusal } from './profile';
import { promoteOwner, syncRoleClaim } from './roles';
import { consumeCode } from './signInCodes';

/**
 * Ignores Firebase Auth's own `emailVerified`: anyone can have Firebase send its link to an address
 * whose owner may then open it.
 */
export async function ensureProfile({ db, auth, clock }: Services, userId: string): Promise<void> {
  const reference = getReference(db, 'users', userId);
  if (await readDocument(reference)) return;
  const email = (await findAuthAccount(auth, { uid: userId }))?.email?.toLowerCase();
  await db.runTransaction(async (transaction) => {
    const [user, deletion] = await readDocuments(transaction, [reference, getDeletionReference(db, userId)]);
    if (!email || deletion) throw createSignInRefusal();
    if (!user)
      transaction.create(reference, buildNewUser({ id: userId, email, emailVerified: false }, clock.now()));
  });
}

/** Records that a code proved `changes.email`, and releases the mail that waited for that. */
async function saveProvenAddress(
  { db, clock }: Services,
  changes: Pick<User, 'id' | 'email'> & Partial<User>,
): Promise<User> {
  const reference = getReference(db, 'users', changes.id);
  return db.runTransaction(async (transaction) => {
    const [stored, deletion] = await readDocuments(transaction, [
      reference,
      getDeletionReference(db, changes.id),
    ]);
    if (deletion) throw createSignInRefusal();
    const waitingMail = await transaction.get(
      queryUserMail(db, changes.id).where('nextAttemptAt', '==', null).select(),
    );

    const provenFields = { ...changes, emailVerified: true };
    const user = { ...(stored ?? buildNewUser(provenFields, clock.now())), ...provenFields };
    transaction.set(reference, user);
    for (const { ref } of waitingMail.docs) transaction.update(ref, { nextAttemptAt: clock.now() });
    return user;
  });
}

/** The account that a code for `email` signs in to. Null means that the address is free for a new one. */
async function resolveAccount({ db, auth }: Services, email: string): Promise<UserRecord | null> {
  const account = await findAuthAccount(auth, { email });
  if (!account) return null;
  const [profile, deletion] = await readDocuments(db, [
    getReference(db, 'users', account.uid),
    getDeletionReference(db, account.uid),
  ]);
  if (deletion) {
    await deleteAuthAccount(auth, account.uid);
    return null;
  }
  // The Auth SDK lets a confirmed account take any address. Handing that account over would be unsafe,
  // because its holder may have kept a custom token, which cannot be revoked.
  if (profile?.emailVerified && profile.email !== email) {
    await restoreAddress(auth, account.uid, profile.email);
    return null;
  }
  return account;
}

export async function signInWithCode(
  services: Services,
  email: string,
  code: string,
): Promise<OperationResult<'verifySignInCode'>> {
  const { db, auth } = services;
  await consumeCode(services, email, code);
  const existingAccount = await resolveAccount(services, email);
  const { uid } = existingAccount ?? (await auth.createUser({ email, emailVerified: true }));

  // Anyone can sign up with another person's address and a password.
  const profile = await readDocument(getReference(db, 'users', uid));
  const isUnproven = existingAccount !== null && !profile?.emailVerified;
  const revocation = isUnproven
    ? { tokensValidAfter: await revokeCredentials(auth, uid, email), pushTokens: [] }
    : {};

  const user = await saveProvenAddress(services, { id: uid, email, ...revocation });
  await promoteOwner(services, user);
  await syncRoleClaim(services, uid);
  return {
    customToken: await auth.createCustomToken(uid),
    passwordRemoved: isUnproven && hasPassword(existingAccount),
  };
}

/** Keeps the password and sign-ins, since the caller holds both the account and the mailbox. */
export async function confirmEmail(services: Services, userId: string, code: string): Promise<void> {
  const email = (await findAuthAccount(services.auth, { uid: userId }))?.email?.toLowerCase();
  if (!email) throw createSignInRefusal();
  await consumeCode(services, email, code);
  await services.auth.updateUser(userId, { emailVerified: true });
  await saveProvenAddress(services, { id: userId, email });
}
