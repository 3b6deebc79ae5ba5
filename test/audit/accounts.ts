import { CUSTOMERS } from '@/dev/seed/customers';
import { TEST_LOGINS } from '@/dev/testLogins';
import type { BackendClient } from '@/test/support/backendClient';
import { createUser } from '@/test/support/fixtures';

import type { AccountName } from './screenCases';

const SEEDED_LOGINS = {
  ...TEST_LOGINS,
  workplaceCustomer: CUSTOMERS.wei,
  owingCustomer: CUSTOMERS.jack,
  outdatedCustomer: TEST_LOGINS.customer,
};

/** Returns the user to sign in as, and creates it if the backend has not been seeded. */
export async function ensureUser(backend: BackendClient, accountName: AccountName) {
  if (accountName === 'signedOut') return undefined;
  if (accountName === 'onboarding') return createUser(backend, { name: '', mobile: '' });
  const login = SEEDED_LOGINS[accountName];
  return (await backend.readDocument('users', login.id)) ?? createUser(backend, login);
}
