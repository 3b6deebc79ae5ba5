import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { Auth, UserIdentifier, UserRecord } from 'firebase-admin/auth';

export async function findAuthAccount(auth: Auth, identifier: UserIdentifier): Promise<UserRecord | null> {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

export async function deleteAuthAccount(auth: Auth, uid: string): Promise<void> {
  if (await findAuthAccount(auth, { uid })) await auth.deleteUser(uid);
}

/** Sets the account's address back to `email`, or to an undeliverable one if another account has it now. */
export async function restoreAddress(auth: Auth, uid: string, email: string): Promise<void> {
  const isTaken = (await findAuthAccount(auth, { email })) !== null;
  await auth.updateUser(uid, { email: isTaken ? `${randomUUID()}@brimful.invalid` : email });
}

export function hasPassword(account: UserRecord): boolean {
  return account.providerData.some(({ providerId }) => providerId === 'password');
}

/** Uses the system clock, not `services.clock`, because Firebase Auth does. */
async function waitForNextSecond(): Promise<number> {
  const nextSecond = (Math.floor(Date.now() / 1000) + 1) * 1000;
  while (Date.now() < nextSecond) await setTimeout(nextSecond - Date.now());
  return nextSecond;
}

/** Invalidates the account's password and sign-ins. Returns the value for `User.tokensValidAfter`. */
export async function revokeCredentials(auth: Auth, uid: string, email: string): Promise<number> {
  // Disabling stops a live sign-in from setting another password meanwhile. The password is replaced
  // by one that nobody knows, because unlinking its provider can also remove the address.
  await auth.updateUser(uid, { disabled: true, email, password: randomBytes(32).toString('base64') });
  // `auth_time` is in whole seconds, so a revocation spares sign-ins made in the same second.
  const tokensValidAfter = await waitForNextSecond();
  await auth.revokeRefreshTokens(uid);
  await auth.updateUser(uid, { disabled: false, emailVerified: true });
  return tokensValidAfter;
}
