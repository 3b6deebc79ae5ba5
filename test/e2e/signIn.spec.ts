import { CAR_PARK_POSITION, createScenario, createUser } from '@/test/support/fixtures';

import {
  completeOnboarding,
  expectSignInScreen,
  expectTab,
  fillField,
  PASSWORD,
  pressButton,
  readEmailedCode,
  signInWithCode,
  signInWithPassword,
  signOut,
  signUp,
  submitEmailedCode,
} from './support/accountActions';
import { expect, test } from './support/test';

const SYDNEY = { latitude: CAR_PARK_POSITION.lat, longitude: CAR_PARK_POSITION.lng };
const FREMANTLE = { latitude: -32.056, longitude: 115.746 };

test('acceptance 2: onboarding outside every service area saves a waitlist entry', async ({
  backend,
  openApp,
}) => {
  await createScenario(backend);
  const page = await openApp({ geolocation: FREMANTLE });

  await signUp(page, { email: 'noah@example.test' });
  await completeOnboarding(page);

  await expect(page.getByText('Not available here yet')).toBeVisible();
  await expect(page.getByText('You’re on the Perth waitlist')).toBeVisible();
  expect(await backend.listDocuments('waitlist')).toMatchObject([
    { email: 'noah@example.test', city: 'Perth' },
  ]);

  await pressButton(page, /^Continue anyway/);
  await expect(page.getByRole('button', { name: 'Skip for now' })).toBeVisible();
});

test('a waitlist entry can be moved to another city, then removed', async ({ backend, openApp }) => {
  const user = await createUser(backend);
  await backend.call(user, 'joinWaitlist', { city: 'Perth' });
  const page = await openApp({ user, path: '/waitlist' });

  await pressButton(page, 'Change city');
  await page.getByRole('radio', { name: 'Adelaide' }).click();
  await expect(page.getByText('You’re on the Adelaide waitlist')).toBeVisible();
  await pressButton(page, 'Leave the waitlist');

  await expect(page.getByText('You’re not on the waitlist.')).toBeVisible();
  expect(await backend.listDocuments('waitlist')).toEqual([]);
});

test('a three-letter email name signs up with a code read from the SMTP server', async ({
  backend,
  openApp,
}) => {
  await createScenario(backend);
  const page = await openApp({ geolocation: SYDNEY });

  await signInWithCode(page, 'amy@example.test');
  await completeOnboarding(page, { name: "Amy Nguyễn O'Brien", mobile: '+61 491-570-006' });
  await pressButton(page, 'Skip for now');

  await expectTab(page, 'Home');
  expect(await backend.listDocuments('users', { email: 'amy@example.test' })).toMatchObject([
    { name: "Amy Nguyễn O'Brien", mobile: '+61491570006', emailVerified: true },
  ]);
});

test('a wrong code shows inline, and a pasted code with spaces then signs in', async ({ backend, page }) => {
  const { email } = await createUser(backend, { role: 'driver' });
  await pressButton(page, 'Email me a code instead');
  await fillField(page, 'Email', ` ${email.toUpperCase()} `);
  await pressButton(page, 'Send code');
  const code = await readEmailedCode(email);

  await fillField(page, '6-digit code', code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await fillField(page, '6-digit code', ` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expectTab(page, 'Jobs');
});

test('a forgotten password is replaced after a code, and the old one is refused inline', async ({
  backend,
  page,
}) => {
  const { email } = await createUser(backend, { password: 'forgotten-password' });

  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot password?');
  await submitEmailedCode(page, email);
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save password');
  await signOut(page);

  await signInWithPassword(page, { email, password: 'forgotten-password' });
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
  await signInWithPassword(page, { email });
  await expectTab(page, 'Home');
});

test('a code sign-in to an unconfirmed account offers a new password and ends its other sign-in', async ({
  backend,
  openApp,
  page,
}) => {
  const user = await createUser(backend, { emailVerified: false, password: PASSWORD });
  const otherPage = await openApp({ user });
  await expectTab(otherPage, 'Home');

  await signInWithCode(page, user.email);

  await expect(page.getByText(/we removed its old password/)).toBeVisible();
  await pressButton(page, 'Not now');
  await expectTab(page, 'Home');
  await expectSignInScreen(otherPage);
});
