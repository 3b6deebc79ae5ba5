import type { Page } from '@playwright/test';

import { createScenario } from '@/test/support/fixtures';

import { fillField, pressButton } from './support/accountActions';
import { expect, test } from './support/test';

async function searchCarParks(page: Page, text: string) {
  await page.goto('/order/location');
  await page.getByRole('searchbox').fill(text);
}

test('acceptance 10: a workplace car park is listed only once its company is approved', async ({
  backend,
  openApp,
}) => {
  const { admin, customer } = await createScenario(backend);
  const page = await openApp({ user: customer, path: '/workplaces/new' });

  await fillField(page, 'Company name', 'Wattle Labs');
  await fillField(page, 'Car park address', 'kent street');
  await pressButton(page, /^Kent Street Secure/);
  await page.getByRole('group', { name: 'Map for placing the pin' }).click({ position: { x: 240, y: 80 } });
  await fillField(page, 'Work email', 'mia@wattle.test');
  await fillField(page, 'Estimated number of users', '40');
  await pressButton(page, 'Submit');

  await expect(page.getByRole('heading', { name: 'Received' })).toBeVisible();
  const [company] = await backend.listDocuments('companies');
  expect(company).toMatchObject({
    name: 'Wattle Labs',
    carParkAddress: '100 Kent Street, Sydney',
    estUsers: 40,
    status: 'pending',
  });
  await searchCarParks(page, 'Wattle');
  await expect(page.getByRole('heading', { name: /^No car parks/ })).toBeVisible();
  expect(await backend.listDocuments('carParks', { companyId: company.id, active: true })).toEqual([]);

  const adminPage = await openApp({ user: admin, path: `/companies/${company.id}` });
  await pressButton(adminPage, /^Approve/);
  await pressButton(adminPage, 'Access confirmed');
  await pressButton(adminPage, 'Approve workplace');
  await expect(adminPage.getByRole('dialog')).toBeHidden();

  await searchCarParks(page, 'Wattle');
  await expect(page.getByText('Staff of Wattle Labs')).toBeVisible();
  expect(await backend.listDocuments('carParks', { companyId: company.id })).toMatchObject([
    { type: 'workplace', active: true, lat: company.lat, lng: company.lng },
  ]);
});
