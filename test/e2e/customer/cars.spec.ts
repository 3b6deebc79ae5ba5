import { createScenario, createUser, placeOrder } from '@/test/support/fixtures';

import { saveNewCar, selectOption } from '../support/customerActions';
import { expect, test } from '../support/test';

test('acceptance 1: Home with no cars offers Add car and no enabled order button', async ({
  backend,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(backend) });

  await expect(page.getByRole('heading', { name: 'No cars yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add car' })).toBeEnabled();
  await expect(page.getByRole('button', { name: /order/i })).toBeDisabled();
  expect(await backend.listDocuments('cars')).toEqual([]);
});

test('acceptance 11: deleting a car with an open order is refused with the reason', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  await placeOrder(scenario);
  const page = await openApp({ user: scenario.customer, path: `/cars/${scenario.car.id}` });

  await page.getByRole('button', { name: 'Delete car' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('alert')).toContainText('This car has an open order');
  expect(await backend.readDocument('cars', scenario.car.id)).toMatchObject({ deletedAt: null });
});

test('a car picked from the lists is stored with a normalised plate', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createUser(backend), path: '/cars/new' });

  await saveNewCar(page, 'ab-12 cd');

  await expect(page.getByRole('button', { name: 'Toyota HiLux AB12CD' })).toBeVisible();
  expect(await backend.listDocuments('cars')).toMatchObject([
    { plate: 'AB12CD', year: 2021, tankLitres: null },
  ]);
});

test('a make that is not listed can be typed after picking Other', async ({ backend, openApp }) => {
  const { customer, car } = await createScenario(backend);
  const page = await openApp({ user: customer, path: `/cars/${car.id}` });

  await selectOption(page, 'Make', 'Other');
  await page.getByRole('textbox', { name: 'Make name' }).fill('Bolwell');
  await page.getByRole('textbox', { name: 'Model' }).fill('Nagari');
  await page.getByRole('button', { name: 'Save car' }).click();

  await expect(page.getByRole('button', { name: 'Bolwell Nagari' })).toBeVisible();
});

test('a deleted car leaves Home', async ({ backend, openApp }) => {
  const { customer, car } = await createScenario(backend);
  const page = await openApp({ user: customer, path: `/cars/${car.id}` });

  await page.getByRole('button', { name: 'Delete car' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No cars yet' })).toBeVisible();
  expect((await backend.readDocument('cars', car.id)).deletedAt).not.toBeNull();
});
