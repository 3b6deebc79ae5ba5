import type { Page } from '@playwright/test';

import { DEFAULT_BUSINESS_SETTINGS } from '@/domain/model/admin';
import { getBusinessSettingsReference } from '@/functions/src/core/businessSettings';
import { advanceOrder, createScenario, createUser, placeOrder } from '@/test/support/fixtures';

import { expectTab, PASSWORD, pressButton, signInWithPassword, signOut } from './support/accountActions';
import { disconnectBackend, expect, reconnectBackend, test } from './support/test';

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
}

test('an order link opened on a second device is followed after sign-in, in the app’s font', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend, { customer: { password: PASSWORD } });
  const order = await placeOrder(scenario);
  const page = await openApp({ path: `/orders/${order.id}` });

  await signInWithPassword(page, scenario.customer);

  await expect(page.getByText(order.reference).filter({ visible: true })).toHaveCSS('font-family', /Nunito/);
  expect(
    await page.evaluate(() =>
      [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family),
    ),
  ).toContain('Nunito_700Bold');
  await pressButton(page, 'Back');
  await expectTab(page, 'Home');
});

test('signing out clears the user’s saved data', async ({ backend, openApp }) => {
  const { customer: user, car } = await createScenario(backend);
  const page = await openApp({ user });
  await expect.poll(() => readDeviceStorage(page)).toContain(car.plate);

  await signOut(page);

  const storedText = await readDeviceStorage(page);
  expect(storedText).not.toContain(car.plate);
  expect(storedText).not.toContain(user.id);
});

test('a cold start with no server recovers by itself and catches up', async ({ backend, openApp }) => {
  const user = await createUser(backend);
  const page = await openApp({ user, path: '/profile' });
  await expect.poll(() => readDeviceStorage(page)).toContain(user.name);

  disconnectBackend(page);
  await page.reload();
  await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
  await backend.db.doc(`users/${user.id}`).update({ name: 'Mia Okafor' });
  await expect(page.getByText(user.name)).toBeVisible();
  reconnectBackend(page);

  await expect(page.getByText('Mia Okafor')).toBeVisible();
  await expect(page.getByRole('status').getByText('Offline')).toBeHidden();
});

test('a role change takes effect on an open app', async ({ backend, openApp }) => {
  const [admin, user] = await Promise.all([createUser(backend, { role: 'admin' }), createUser(backend)]);
  const page = await openApp({ user });
  await expectTab(page, 'Home');
  const setRole = (role) =>
    backend.call(admin, 'setUserRole', {
      email: user.email,
      role,
      serviceAreaIds: [],
      reason: 'Roster change',
    });

  await setRole('admin');
  await expectTab(page, 'Dispatch');
  await setRole('customer');
  await expectTab(page, 'Home');
});

test('a version below the minimum shows Update required', async ({ backend, openApp }) => {
  await getBusinessSettingsReference(backend.db).set({
    ...DEFAULT_BUSINESS_SETTINGS,
    minimumAppVersion: '99.0.0',
  });

  const page = await openApp({ user: await createUser(backend) });

  await expect(page.getByRole('heading', { name: 'Update required' })).toBeVisible();
});

test('push is offered on the first order, and a status change arrives and waits in the inbox', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  const order = await placeOrder(scenario);
  const page = await openApp({ user: scenario.customer, path: `/orders/${order.id}` });

  await pressButton(page, 'Turn on notifications');
  await pressButton(page, 'Allow');
  await expect(page.getByText('Turn on notifications')).toBeHidden();
  await pressButton(page, 'Back');
  await pressButton(page, /^Notifications/);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  await advanceOrder(scenario, order, 'assigned');

  const { title } = (await backend.listDocuments('notifications')).find((notification) =>
    /Sam/.test(notification.title + notification.body),
  );
  await expect(page.getByText(title).filter({ visible: true }), 'the toast and the inbox entry').toHaveCount(
    2,
  );
  await pressButton(page, 'Mark all as read');
  await expect.poll(() => backend.listDocuments('notifications', { read: false })).toEqual([]);
});
