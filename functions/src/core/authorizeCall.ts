import type { Firestore } from 'firebase-admin/firestore';

import { OPERATIONS, type CallEnvelope } from '@/domain/api';
import { isVersionBelow } from '@/domain/appVersion';
import type { BusinessSettings } from '@/domain/model/admin';
import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';

import { createSignInRefusal } from '../accounts/profile';
import { getBusinessSettingsReference } from './businessSettings';
import { getReference, readDocument, readDocuments } from './firestore';
import type { CallOrigin } from './handler';

function assertSupportedVersion(appVersion: string, settings: BusinessSettings | null): void {
  if (settings && isVersionBelow(appVersion, settings.minimumAppVersion)) {
    throw new Refusal('updateRequired', 'Update Brimful to continue.');
  }
}

/** Checks the app version, the sign-in and the role. Returns the `caller` argument for the handler. */
export async function authorizeCall(
  db: Firestore,
  envelope: CallEnvelope,
  origin: CallOrigin,
): Promise<User | CallOrigin> {
  const { access } = OPERATIONS[envelope.operation];
  const settingsReference = getBusinessSettingsReference(db);
  if (access === 'anyone') {
    assertSupportedVersion(envelope.appVersion, await readDocument(settingsReference));
    return origin;
  }

  const { identity } = origin;
  if (!identity) throw createSignInRefusal();
  const [settings, user] = await readDocuments(db, [
    settingsReference,
    getReference(db, 'users', identity.userId),
  ]);
  assertSupportedVersion(envelope.appVersion, settings);

  // An ID token outlives a revocation or a role change by up to an hour, so the document must agree.
  if (!user || identity.signedInAt < user.tokensValidAfter) throw createSignInRefusal();
  if (access !== 'signedIn' && (identity.role !== access || user.role !== access)) {
    throw new Refusal('forbidden', 'Your account isn’t allowed to do that.');
  }
  return user;
}
