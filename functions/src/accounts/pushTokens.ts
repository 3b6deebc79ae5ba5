import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { User } from '@/domain/model/user';

import { getCollection, getReference, readQuery } from '../core/firestore';
import { lockProfile } from './profile';

const MAX_TOKENS_PER_ACCOUNT = 10;

/** Takes `token` from any other account, so that a shared phone shows only its current user's messages. */
export async function registerPushToken(db: Firestore, caller: User, token: string): Promise<void> {
  if (caller.pushTokens.includes(token)) return;
  await db.runTransaction(async (transaction) => {
    const user = await lockProfile(db, transaction, caller.id);
    if (user.pushTokens.includes(token)) return;
    const previousHolders = await readQuery(
      getCollection(db, 'users').where('pushTokens', 'array-contains', token),
      transaction,
    );
    for (const { id } of previousHolders) {
      transaction.update(getReference(db, 'users', id), { pushTokens: FieldValue.arrayRemove(token) });
    }
    transaction.update(getReference(db, 'users', user.id), {
      pushTokens: [...user.pushTokens, token].slice(-MAX_TOKENS_PER_ACCOUNT),
    });
  });
}

export async function unregisterPushToken(db: Firestore, caller: User, token: string): Promise<void> {
  await getReference(db, 'users', caller.id).update({ pushTokens: FieldValue.arrayRemove(token) });
}
