import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';

import { getReference, readDocument } from '../core/firestore';

export function buildNewUser(account: Pick<User, 'id' | 'email' | 'emailVerified'>, now: number): User {
  return {
    id: account.id,
    email: account.email,
    emailVerified: account.emailVerified,
    role: 'customer',
    name: '',
    mobile: '',
    cards: [],
    defaultPaymentMethodId: null,
    feeCredits: 0,
    owingCents: 0,
    serviceAreaIds: [],
    pushTokens: [],
    tokensValidAfter: 0,
    createdAt: now,
  };
}

export function createSignInRefusal(): Refusal {
  return new Refusal('unauthenticated', 'Sign in again to continue.');
}

/** Reading the caller's profile in `transaction` stops it from committing after the account is deleted. */
export async function lockProfile(db: Firestore, transaction: Transaction, userId: string): Promise<User> {
  const user = await readDocument(getReference(db, 'users', userId), transaction);
  if (!user) throw createSignInRefusal();
  return user;
}
