import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import mapValues from 'lodash/mapValues';

import { ROOT_DIRECTORY } from '@/dev/launcher/paths';
import { buildNewUser } from '@/functions/src/accounts/profile';

import { assertIndexesDeclared } from '../support/indexCheck';

const SIGNED_IN_AT = Date.parse('2027-03-01T00:00:00Z');

/** By user id. `claim` is the token's role. A null `profile` is an account with no user document. */
const ACCOUNTS = {
  owner: { claim: null, profile: { tokensValidAfter: SIGNED_IN_AT } },
  stranger: { claim: 'customer', profile: {} },
  driver: { claim: 'driver', profile: { role: 'driver' } },
  otherDriver: { claim: 'driver', profile: { role: 'driver' } },
  admin: { claim: 'admin', profile: { role: 'admin' } },
  demotedDriver: { claim: 'driver', profile: {} },
  demotedAdmin: { claim: 'admin', profile: {} },
  adminWithoutClaim: { claim: null, profile: { role: 'admin' } },
  revokedOwner: { claim: null, profile: { tokensValidAfter: SIGNED_IN_AT + 1000 } },
  revokedAdmin: { claim: 'admin', profile: { role: 'admin', tokensValidAfter: SIGNED_IN_AT + 1000 } },
  userWithoutProfile: { claim: null, profile: null },
};

export type Caller = keyof typeof ACCOUNTS | 'signedOut';

function buildProfiles() {
  const accountsWithProfile = Object.entries(ACCOUNTS).filter(([, { profile }]) => profile);
  return Object.fromEntries(
    accountsWithProfile.map(([id, { profile }]) => [
      `users/${id}`,
      { ...buildNewUser({ id, email: `${id}@example.com`, emailVerified: false }, SIGNED_IN_AT), ...profile },
    ]),
  );
}

function createContext(environment: RulesTestEnvironment, userId: string, role: string | null) {
  return environment.authenticatedContext(userId, { auth_time: SIGNED_IN_AT / 1000, ...(role && { role }) });
}

/** Rethrows any failure other than a denial. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Call once at the top of a test file. */
export function setUpRules() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const clients = {};
  let environment: RulesTestEnvironment;

  /** `documents` is keyed by path. */
  function seedDocuments(documents: Record<string, object>) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      const batch = writeBatch(db);
      for (const [documentPath, data] of Object.entries(documents)) batch.set(doc(db, documentPath), data);
      await batch.commit();
    });
  }

  /** Sends the request as every caller. */
  async function listAllowedCallers(sendRequest: (db, caller: string) => Promise<unknown>) {
    const callers = Object.keys(clients);
    const outcomes = await Promise.all(
      callers.map((caller) => isAllowed(sendRequest(clients[caller], caller))),
    );
    return callers.filter((_caller, index) => outcomes[index]);
  }

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    Object.assign(
      clients,
      { signedOut: environment.unauthenticatedContext().firestore() },
      mapValues(ACCOUNTS, ({ claim }, userId) => createContext(environment, userId, claim).firestore()),
    );
    await seedDocuments(buildProfiles());
  });

  afterAll(async () => {
    await environment.cleanup();
    await assertIndexesDeclared(projectId);
  });

  return { clients, seedDocuments, listAllowedCallers };
}
