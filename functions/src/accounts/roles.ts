import type { Firestore, Transaction } from 'firebase-admin/firestore';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import type { OperationInput } from '@/domain/api';
import type { Role, User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';

import { recordStaffAction } from '../core/auditLog';
import { getCollection, getReference, readDocument, readDocuments, readQuery } from '../core/firestore';
import type { Services } from '../core/services';
import { findObligation, queryAdmins, type Obligation } from './obligations';

const OBLIGATION_MESSAGES: Record<Obligation, string> = {
  lastAdmin: 'The last admin can’t be removed. Appoint another admin first.',
  openJobs: 'This driver still has open jobs. Reassign them first.',
  openOrder: 'This customer has an open order. Try again once it’s finished or cancelled.',
  owing: 'This customer has an amount owing. Try again once it’s paid or waived.',
  unsettledOrder: 'One of this customer’s orders isn’t settled yet. Try again once it is.',
};

/** Copies the profile's role to the custom claim, which repairs a refused or interrupted role change. */
export async function syncRoleClaim({ db, auth }: Services, userId: string): Promise<void> {
  const user = await readDocument(getReference(db, 'users', userId));
  if (user) await auth.setCustomUserClaims(userId, { role: user.role });
}

/** Makes `user` the first admin if their proven address is `ownerEmail` and no admin exists. */
export async function promoteOwner(services: Services, user: User): Promise<void> {
  const { db, auth, ownerEmail } = services;
  if (user.email !== ownerEmail.trim().toLowerCase()) return;
  if ((await readQuery(queryAdmins(db).limit(1))).length > 0) return;

  await auth.setCustomUserClaims(user.id, { role: 'admin' });
  const batch = db.batch().update(getReference(db, 'users', user.id), { role: 'admin' });
  recordStaffAction(services, batch, {
    actor: user,
    summary: 'Became the first admin',
    reason: 'Signed in with the owner’s address.',
    subjectUserId: user.id,
  });
  await batch.commit();
}

/**
 * Searches profiles, not Firebase Auth, where a driver could evade demotion by changing their address.
 * Such a change can leave two profiles with one address, so a staff profile comes first.
 */
async function findConfirmedUser(db: Firestore, email: string): Promise<User | null> {
  const users = await readQuery(getCollection(db, 'users').where('email', '==', email));
  const confirmedUsers = users.filter((user) => user.emailVerified);
  if (users.length > 0 && confirmedUsers.length === 0) {
    throw new Refusal('invalidState', 'They need to confirm their email address in the app first.', 'email');
  }
  return (
    confirmedUsers.find((user) => user.role !== 'customer') ?? maxBy(confirmedUsers, 'createdAt') ?? null
  );
}

async function checkRoleChange(
  db: Firestore,
  user: User | null,
  role: Role,
  transaction?: Transaction,
): Promise<User> {
  if (!user)
    throw new Refusal('notFound', 'No account has that address. Ask them to sign up first.', 'email');
  const obligation = user.role === role ? null : await findObligation(db, user, transaction);
  if (obligation) throw new Refusal('invalidState', OBLIGATION_MESSAGES[obligation]);
  return user;
}

async function assertAreasExist(db: Firestore, serviceAreaIds: string[]): Promise<void> {
  const areas = await readDocuments(
    db,
    serviceAreaIds.map((id) => getReference(db, 'serviceAreas', id)),
  );
  if (areas.includes(null))
    throw new Refusal('notFound', 'We couldn’t find that service area.', 'serviceAreaIds');
}

export async function setUserRole(
  services: Services,
  input: OperationInput<'setUserRole'>,
  admin: User,
): Promise<void> {
  const { db, auth } = services;
  const { role, reason } = input;
  const serviceAreaIds = role === 'driver' ? uniq(input.serviceAreaIds) : [];
  await assertAreasExist(db, serviceAreaIds);
  const { id: userId } = await checkRoleChange(db, await findConfirmedUser(db, input.email), role);
  const userReference = getReference(db, 'users', userId);
  const statusReference = getReference(db, 'driverStatuses', userId);

  // The claim goes first, because the app refreshes its token when it sees the profile change.
  await auth.setCustomUserClaims(userId, { role });
  try {
    await db.runTransaction(async (transaction) => {
      const [stored, driverStatus] = await readDocuments(transaction, [userReference, statusReference]);
      const user = await checkRoleChange(db, stored, role, transaction);
      transaction.update(userReference, { role, serviceAreaIds });
      if (role !== 'driver') {
        transaction.delete(statusReference).delete(getReference(db, 'routes', userId));
      } else if (driverStatus?.shift && !serviceAreaIds.includes(driverStatus.shift.serviceAreaId)) {
        transaction.update(statusReference, { shift: null });
      }
      const summary =
        user.role === role ? 'Changed service areas' : `Changed role from ${user.role} to ${role}`;
      recordStaffAction(services, transaction, { actor: admin, summary, reason, subjectUserId: userId });
    });
  } finally {
    await syncRoleClaim(services, userId);
  }
}
