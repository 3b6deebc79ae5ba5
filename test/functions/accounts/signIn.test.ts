import { OWNER_EMAIL } from '@/dev/launcher/environment';

import { setUpBackend } from '../../support/backend';
import { createUser } from '../../support/fixtures';
import {
  callWithIdentity,
  EMAIL,
  getWrongCode,
  PASSWORD,
  requestCode,
  signInWithCode,
  signInWithPassword,
  signUpWithPassword,
} from './signInHelpers';

const backend = setUpBackend();

function expectSignedIn(identity) {
  return expect(callWithIdentity(backend, identity, 'getFeeSchedule')).resolves.toBeDefined();
}

function expectSignedOut(identity) {
  return expect(callWithIdentity(backend, identity, 'getFeeSchedule')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
}

describe('signing in with a code', () => {
  test('creates a confirmed customer for a new address', async () => {
    const { identity, passwordRemoved } = await signInWithCode(backend);
    expect(passwordRemoved).toBe(false);
    expect(await backend.listDocuments('users')).toMatchObject([
      { id: identity.userId, email: EMAIL, emailVerified: true, role: 'customer', name: '' },
    ]);
  });

  test('reaches the password’s account whatever the letter case', async () => {
    const user = await createUser(backend, { email: EMAIL, password: PASSWORD });
    const { identity } = await signInWithCode(backend, ' Mia@Example.TEST ');
    expect(identity.userId).toBe(user.id);
  });

  test('keeps the password and sign-ins of a confirmed account', async () => {
    await createUser(backend, { email: EMAIL, password: PASSWORD });
    const earlierIdentity = await signInWithPassword(backend);
    expect(await signInWithCode(backend)).toMatchObject({ passwordRemoved: false });
    await expectSignedIn(earlierIdentity);
    await expectSignedIn(await signInWithPassword(backend));
  });

  test('removes the password of an unconfirmed account', async () => {
    await signUpWithPassword(backend);
    expect(await signInWithCode(backend)).toMatchObject({ passwordRemoved: true });
    await expect(signInWithPassword(backend)).rejects.toThrow('INVALID_PASSWORD');
  });

  test('ends the other sign-ins of an unconfirmed account, even from the same second', async () => {
    const earlierIdentity = await signUpWithPassword(backend);
    const { identity } = await signInWithCode(backend);
    await expectSignedOut(earlierIdentity);
    await expectSignedIn(identity);
  });

  test('stops pushes to the other phones of an unconfirmed account', async () => {
    const user = await createUser(backend, { email: EMAIL, emailVerified: false, pushTokens: ['phone'] });
    await signInWithCode(backend);
    expect(await backend.readDocument('users', user.id)).toMatchObject({ pushTokens: [] });
  });

  test('starts a new account when a confirmed one has changed to the address without a code', async () => {
    const other = await createUser(backend);
    await backend.services.auth.updateUser(other.id, { email: EMAIL, emailVerified: true });
    const { identity } = await signInWithCode(backend);
    expect(identity.userId).not.toBe(other.id);
    expect(await backend.services.auth.getUser(other.id)).toMatchObject({ email: other.email });
  });

  test('starts that new account even when the other’s proven address is taken', async () => {
    const other = await createUser(backend);
    await backend.services.auth.updateUser(other.id, { email: EMAIL });
    await signUpWithPassword(backend, other.email);
    const { identity } = await signInWithCode(backend);
    expect(identity.userId).not.toBe(other.id);
  });

  test('ends the sign-ins of an unconfirmed account that changed to the address', async () => {
    const earlierIdentity = await signUpWithPassword(backend, 'other@example.test');
    await backend.services.auth.updateUser(earlierIdentity.userId, { email: EMAIL });
    await signInWithCode(backend);
    await expectSignedOut(earlierIdentity);
    expect(await backend.listDocuments('users')).toMatchObject([{ email: EMAIL }]);
  });
});

describe('ensureProfile', () => {
  test('does not take Firebase’s word that an address is verified', async () => {
    const { uid } = await backend.services.auth.createUser({ email: EMAIL, emailVerified: true });
    await backend.call({ id: uid, role: 'customer' }, 'ensureProfile');
    expect(await backend.readDocument('users', uid)).toMatchObject({ email: EMAIL, emailVerified: false });
  });

  test('leaves an existing profile alone', async () => {
    const user = await createUser(backend, { feeCredits: 3 });
    await backend.call(user, 'ensureProfile');
    expect(await backend.readDocument('users', user.id)).toEqual(user);
  });

  test('refuses a signed-out caller', async () => {
    await expect(backend.call(null, 'ensureProfile')).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('confirming an address while signed in', () => {
  test('keeps the password and the sign-in', async () => {
    const identity = await signUpWithPassword(backend);
    await callWithIdentity(backend, identity, 'confirmEmail', { code: await requestCode(backend) });
    expect(await backend.readDocument('users', identity.userId)).toMatchObject({ emailVerified: true });
    await expectSignedIn(identity);
    await expectSignedIn(await signInWithPassword(backend));
  });

  test.each([
    ['a wrong code', async () => getWrongCode(await requestCode(backend))],
    ['another address’s code', () => requestCode(backend, 'other@example.test')],
  ])('refuses %s', async (_description, getCode) => {
    const user = await createUser(backend, { email: EMAIL, emailVerified: false });
    await expect(backend.call(user, 'confirmEmail', { code: await getCode() })).rejects.toMatchObject({
      code: 'invalidCode',
    });
    expect(await backend.readDocument('users', user.id)).toEqual(user);
  });
});

describe('the owner’s address', () => {
  test('becomes the first admin on a code sign-in', async () => {
    backend.services.ownerEmail = ` ${OWNER_EMAIL.toUpperCase()}`;
    const { identity } = await signInWithCode(backend, OWNER_EMAIL);
    expect(identity.role).toBe('admin');
    expect(await backend.readDocument('users', identity.userId)).toMatchObject({ role: 'admin' });
  });

  test('is not promoted by a password sign-up', async () => {
    const { userId } = await signUpWithPassword(backend, OWNER_EMAIL);
    expect(await backend.readDocument('users', userId)).toMatchObject({ role: 'customer' });
  });

  test('is not promoted once an admin exists', async () => {
    await createUser(backend, { role: 'admin' });
    const { identity } = await signInWithCode(backend, OWNER_EMAIL);
    expect(identity.role).toBe('customer');
  });
});
