import { HOUR_MS } from '@/domain/time';

import { setUpBackend } from '../../support/backend';
import { advanceOrder, createScenario, createUser, placeOrder } from '../../support/fixtures';
import { signInWithCode } from './signInHelpers';

const backend = setUpBackend();

function setRole(admin, user, role, serviceAreaIds = []) {
  return backend.call(admin, 'setUserRole', {
    email: user.email,
    role,
    serviceAreaIds,
    reason: 'Roster change',
  });
}

async function expectRole(user, expectedRole) {
  const { customClaims } = await backend.services.auth.getUser(user.id);
  const profile = await backend.readDocument('users', user.id);
  expect([customClaims?.role ?? 'customer', profile.role]).toEqual([expectedRole, expectedRole]);
}

test('appointing a driver sets the claim, the role and the areas', async () => {
  const { admin, customer, area } = await createScenario(backend);
  await setRole(admin, customer, 'driver', [area.id]);
  await expectRole(customer, 'driver');
  expect(await backend.readDocument('users', customer.id)).toMatchObject({ serviceAreaIds: [area.id] });
});

test('a role change records who made it and why', async () => {
  const [admin, user] = await Promise.all([createUser(backend, { role: 'admin' }), createUser(backend)]);
  await setRole(admin, user, 'admin');
  expect(await backend.listDocuments('auditLog')).toMatchObject([
    {
      actorId: admin.id,
      subjectUserId: user.id,
      summary: 'Changed role from customer to admin',
      reason: 'Roster change',
    },
  ]);
});

test('the profile does not change unless the claim was set first', async () => {
  const [admin, user] = await Promise.all([createUser(backend, { role: 'admin' }), createUser(backend)]);
  jest.spyOn(backend.services.auth, 'setCustomUserClaims').mockRejectedValueOnce(new Error('Auth is down'));
  await expect(setRole(admin, user, 'admin')).rejects.toThrow('Auth is down');
  await expectRole(user, 'customer');
});

test('a code sign-in repairs a claim that an interrupted change left behind', async () => {
  const admin = await createUser(backend, { role: 'admin' });
  await backend.services.auth.setCustomUserClaims(admin.id, { role: 'customer' });
  await signInWithCode(backend, admin.email);
  await expectRole(admin, 'admin');
});

test('an unconfirmed account cannot hold a staff role', async () => {
  const admin = await createUser(backend, { role: 'admin' });
  const user = await createUser(backend, { emailVerified: false });
  await expect(setRole(admin, user, 'admin')).rejects.toThrow('confirm their email address');
  await expectRole(user, 'customer');
});

test('an account that changed to an unproven address is not found by it', async () => {
  const [admin, user] = await Promise.all([createUser(backend, { role: 'admin' }), createUser(backend)]);
  const account = await backend.services.auth.updateUser(user.id, { email: 'new.hire@example.test' });
  await expect(setRole(admin, account, 'admin')).rejects.toMatchObject({ code: 'notFound', field: 'email' });
});

test.each([
  ['no area', [], 'invalidInput'],
  ['an unknown area', ['atlantis'], 'notFound'],
])('a driver with %s is refused', async (_description, serviceAreaIds, code) => {
  const [admin, user] = await Promise.all([createUser(backend, { role: 'admin' }), createUser(backend)]);
  await expect(setRole(admin, user, 'driver', serviceAreaIds)).rejects.toMatchObject({
    code,
    field: 'serviceAreaIds',
  });
});

test('the last admin cannot be removed', async () => {
  const admin = await createUser(backend, { role: 'admin' });
  await expect(setRole(admin, admin, 'customer')).rejects.toThrow('last admin');
  await expectRole(admin, 'admin');
});

test('two admins who remove each other at once leave one admin', async () => {
  const [first, second] = await Promise.all([
    createUser(backend, { role: 'admin' }),
    createUser(backend, { role: 'admin' }),
  ]);
  await Promise.allSettled([setRole(first, second, 'customer'), setRole(second, first, 'customer')]);
  const admins = await backend.listDocuments('users', { role: 'admin' });
  expect(admins).toHaveLength(1);
  await expectRole(admins[0], 'admin');
});

test('a demoted driver is shut out at once, whatever their token says', async () => {
  const { admin, driver } = await createScenario(backend);
  await setRole(admin, driver, 'customer');
  await expect(backend.call(driver, 'getShiftSuggestions')).rejects.toMatchObject({ code: 'forbidden' });
});

test('demoting a driver ends their shift', async () => {
  const { admin, driver, area } = await createScenario(backend);
  const litres = { premium95: 100, premium98: 100, premiumDiesel: 100 };
  await backend.call(driver, 'startShift', {
    serviceAreaId: area.id,
    endsAt: backend.clock.now() + 8 * HOUR_MS,
    litres,
  });
  await setRole(admin, driver, 'customer');
  expect(await backend.readDocument('driverStatuses', driver.id)).toBeNull();
});

test('a driver with open jobs keeps their role', async () => {
  const scenario = await createScenario(backend);
  await advanceOrder(scenario, await placeOrder(scenario), 'assigned');
  await expect(setRole(scenario.admin, scenario.driver, 'customer')).rejects.toThrow('open jobs');
  await expectRole(scenario.driver, 'driver');
});

test('a customer with an open order keeps their role', async () => {
  const scenario = await createScenario(backend);
  await placeOrder(scenario);
  await expect(setRole(scenario.admin, scenario.customer, 'admin')).rejects.toThrow('open order');
});
