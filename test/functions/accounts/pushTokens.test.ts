import range from 'lodash/range';

import { setUpBackend } from '../../support/backend';
import { createUser } from '../../support/fixtures';

const backend = setUpBackend();

async function readTokens(user) {
  return (await backend.readDocument('users', user.id)).pushTokens;
}

test('a phone’s token moves to the account that registered it last', async () => {
  const previousUser = await createUser(backend, { pushTokens: ['shared', 'own'] });
  const user = await createUser(backend);
  await backend.call(user, 'registerPushToken', { token: 'shared' });
  expect([await readTokens(previousUser), await readTokens(user)]).toEqual([['own'], ['shared']]);
});

test('an eleventh token replaces the oldest', async () => {
  const user = await createUser(backend, { pushTokens: range(10).map(String) });
  await backend.call(user, 'registerPushToken', { token: '10' });
  expect(await readTokens(user)).toEqual(range(1, 11).map(String));
});

test('unregistering removes only that token', async () => {
  const user = await createUser(backend, { pushTokens: ['phone', 'tablet'] });
  await backend.call(user, 'unregisterPushToken', { token: 'phone' });
  expect(await readTokens(user)).toEqual(['tablet']);
});
