import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { Refusal } from '@/domain/refusal';
import { DAY_MS } from '@/domain/time';

import {
  addTimeToLive,
  getCollection,
  getPrivateCollection,
  getReference,
  readQuery,
} from '../core/firestore';
import { describeError } from '../core/logger';
import type { Services } from '../core/services';
import { deleteAuthAccount } from './authAccounts';
import { erasePersonalData } from './erasePersonalData';
import { findObligation, type Obligation } from './obligations';
import { lockProfile } from './profile';

const OBLIGATION_MESSAGES: Record<Obligation, string> = {
  lastAdmin: 'You’re the last admin. Appoint another admin before you delete your account.',
  openJobs: 'You still have open jobs. Finish them or have them reassigned first.',
  openOrder: 'You have an open order. You can delete your account once it’s finished or cancelled.',
  owing: 'You have an amount owing. Pay it before you delete your account.',
  unsettledOrder: 'We’re still settling one of your orders. Try again once that’s done.',
};

/** Replaces the profile, so that an interrupted deletion resumes and no call in flight recreates it. */
interface AccountDeletion {
  userId: string;
  cardIds: string[];
  isFinished: boolean;
}

function getDeletions(db: Firestore): CollectionReference<AccountDeletion> {
  return getPrivateCollection<AccountDeletion>(db, 'accountDeletions');
}

export function getDeletionReference(db: Firestore, userId: string): DocumentReference<AccountDeletion> {
  return getDeletions(db).doc(userId);
}

/** Every step is idempotent. Never rejects: `finishAccountDeletions` retries what fails. */
async function finishDeletion(services: Services, { userId, cardIds }: AccountDeletion): Promise<void> {
  const { db, auth, clock, logger, payments } = services;
  try {
    await deleteAuthAccount(auth, userId);
    await erasePersonalData(db, userId);
    for (const cardId of cardIds) await payments?.removeCard({ customerId: userId, cardId });
    const finishedDeletion: AccountDeletion = { userId, cardIds: [], isFinished: true };
    await getDeletionReference(db, userId).set(addTimeToLive(finishedDeletion, clock.now() + DAY_MS));
  } catch (error) {
    logger.error('Account deletion interrupted', { userId, ...describeError(error) });
  }
}

/** Unlike an obligation, a driver's open conflict does not stop their demotion. */
async function assertNoOpenConflict(
  db: Firestore,
  transaction: Transaction,
  driverId: string,
): Promise<void> {
  const query = getCollection(db, 'conflicts')
    .where('driverId', '==', driverId)
    .where('status', '==', 'open');
  if ((await readQuery(query.limit(1), transaction)).length > 0) {
    throw new Refusal(
      'invalidState',
      'One of your fills is waiting for an admin’s decision. Try again after that.',
    );
  }
}

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { db } = services;
  const startedDeletion = await db.runTransaction(async (transaction) => {
    const user = await lockProfile(db, transaction, userId);
    const obligation = await findObligation(db, user, transaction);
    if (obligation) throw new Refusal('invalidState', OBLIGATION_MESSAGES[obligation]);
    await assertNoOpenConflict(db, transaction, userId);

    const deletion: AccountDeletion = { userId, cardIds: user.cards.map(({ id }) => id), isFinished: false };
    transaction.delete(getReference(db, 'users', userId));
    transaction.set(getDeletionReference(db, userId), deletion);
    return deletion;
  });
  await finishDeletion(services, startedDeletion);
}

export async function finishAccountDeletions(services: Services): Promise<void> {
  const deletions = await readQuery(getDeletions(services.db).where('isFinished', '==', false));
  for (const deletion of deletions) await finishDeletion(services, deletion);
}
