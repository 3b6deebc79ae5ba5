import { doc, getDocFromServer } from 'firebase/firestore';

import { isAllowed, setUpRules } from './rulesEnvironment';

const { clients, seedDocuments } = setUpRules();

function canRead(caller, documentPath) {
  return isAllowed(getDocFromServer(doc(clients[caller], documentPath)));
}

test('the business settings are public', async () => {
  expect(await canRead('signedOut', 'settings/business')).toBe(true);
});

test.each([
  ['owner', 'orders/missing'],
  ['owner', 'cars/missing'],
  ['owner', 'companies/missing'],
  ['owner', 'invoices/missing'],
  ['owner', 'photos/missing'],
  ['owner', 'waitlist/owner'],
  ['driver', 'jobs/missing'],
  ['driver', 'driverStatuses/driver'],
  ['userWithoutProfile', 'users/userWithoutProfile'],
])('the %s learns that %s does not exist', async (caller, documentPath) => {
  const snapshot = await getDocFromServer(doc(clients[caller], documentPath));
  expect(snapshot.exists()).toBe(false);
});

test('a signed-out caller cannot probe for orders', async () => {
  expect(await canRead('signedOut', 'orders/missing')).toBe(false);
});

test.each(['jobs', 'conflicts', 'photos'])('a demoted driver loses their own %s at once', async (name) => {
  await seedDocuments({ [`${name}/own`]: { userId: 'owner', driverId: 'demotedDriver' } });
  expect(await canRead('demotedDriver', `${name}/own`)).toBe(false);
});

test.each(['revokedOwner', 'userWithoutProfile'])(
  'the token of a %s does not read their own orders',
  async (caller) => {
    await seedDocuments({ [`orders/${caller}`]: { userId: caller } });
    expect(await canRead(caller, `orders/${caller}`)).toBe(false);
  },
);

test('a revoked token does not read its own profile', async () => {
  expect(await canRead('revokedOwner', 'users/revokedOwner')).toBe(false);
});
