import { expect, type Page } from '@playwright/test';

import { waitForMail } from './localServices';

export const PASSWORD = 'full-tank-2027';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function signUp(page: Page, { email, password = PASSWORD }) {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Create account');
}

/** The device needs a `geolocation`, or the city list follows. */
export async function completeOnboarding(page: Page, { name = 'Mia Tran', mobile = '0491 570 006' } = {}) {
  await fillField(page, 'Full name', name);
  await fillField(page, 'Mobile number', mobile);
  await pressButton(page, 'Continue');
}

export async function signInWithPassword(page: Page, { email, password = PASSWORD }) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function readEmailedCode(email: string) {
  const { subject } = await waitForMail(email, /is your Brimful code/);
  return subject.slice(0, 6);
}

/** From a screen that has a "Send code" button. */
export async function submitEmailedCode(page: Page, email: string) {
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await readEmailedCode(email));
}

export async function signInWithCode(page: Page, email: string) {
  await pressButton(page, 'Email me a code instead');
  await fillField(page, 'Email', email);
  await submitEmailedCode(page, email);
}

export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  await expectSignInScreen(page);
}

export function expectSignInScreen(page: Page) {
  return expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
}

export function expectTab(page: Page, name: string) {
  return expect(page.getByRole('tab', { name })).toBeVisible();
}
