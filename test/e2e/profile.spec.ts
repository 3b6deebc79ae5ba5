import { createScenario, createUser, placeOrder } from '@/test/support/fixtures';

import {
  expectSignInScreen,
  expectTab,
  fillField,
  PASSWORD,
  pressButton,
  readEmailedCode,
  signInWithPassword,
  signOut,
  submitEmailedCode,
} from './support/accountActions';
import { expect, test } from './support/test';

test('edited details are saved, and markup in a name stays text', async ({ backend, openApp }) => {
  const user = await createUser(backend);
  const page = await openApp({ user, path: '/profile' });

  await pressButton(page, /^Your details/);
  await fillField(page, 'Full name', '<b>x</b>');
  await fillField(page, 'Mobile number', '0491 570 156');
  await pressButton(page, 'Save');

  await expect(page.getByText('<b>x</b>', { exact: true })).toBeVisible();
  expect(await backend.readDocument('users', user.id)).toMatchObject({
    name: '<b>x</b>',
    mobile: '+61491570156',
  });
});

test('an email address is confirmed with a code', async ({ backend, openApp }) => {
  const user = await createUser(backend, { emailVerified: false });
  const page = await openApp({ user, path: '/profile/confirm-email' });

  await submitEmailedCode(page, user.email);

  await expect(page.getByText('Email confirmed')).toBeVisible();
  expect(await backend.readDocument('users', user.id)).toMatchObject({ emailVerified: true });
});

test('changing the password needs the current one', async ({ backend, openApp }) => {
  const user = await createUser(backend, { password: 'previous-password' });
  const page = await openApp({ user, path: '/profile/password' });

  await fillField(page, 'Current password', 'wrong-password');
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save password');
  await expect(page.getByText('That isn’t your current password.')).toBeVisible();
  await fillField(page, 'Current password', 'previous-password');
  await pressButton(page, 'Save password');

  await signOut(page);
  await signInWithPassword(page, user);
  await expectTab(page, 'Home');
});

test('an unconfirmed account resets its password by code without being signed out', async ({
  backend,
  openApp,
}) => {
  const user = await createUser(backend, { emailVerified: false, password: 'forgotten-password' });
  const page = await openApp({ user, path: '/profile/password' });

  await pressButton(page, 'Use an emailed code instead');
  await fillField(page, '6-digit code', await readEmailedCode(user.email));
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save password');

  await signOut(page);
  await signInWithPassword(page, user);
  await expectTab(page, 'Home');
});

test('an account is deleted once it has no open order, and its other device signs out', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  const { customer: user } = scenario;
  const order = await placeOrder(scenario);
  const otherPage = await openApp({ user });
  await expectTab(otherPage, 'Home');
  const page = await openApp({ user, path: '/profile/delete' });

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('order');
  await backend.call(user, 'cancelOrder', { orderId: order.id });
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expectSignInScreen(page);
  await expectSignInScreen(otherPage);
  expect(await backend.readDocument('users', user.id)).toBeNull();
  expect(await backend.listDocuments('cars')).toEqual([]);
  await expect(backend.services.auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
