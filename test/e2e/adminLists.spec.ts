import times from 'lodash/times';

import { getReference } from '@/functions/src/core/firestore';
import { registerWorkplace } from '@/test/support/companyFixtures';
import { createScenario, createUser, deliverOrder } from '@/test/support/fixtures';

import { expect, test } from './support/test';

const WIDE_VIEWPORT = { width: 1280, height: 800 };

test('the city filter leaves other cities out of a report', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  await deliverOrder(scenario);
  await backend.runSchedule('sweep');
  const [sydneyTotals] = await backend.listDocuments('dailyTotals');
  const serviceDate = new Date().toISOString().slice(0, 10);
  await Promise.all([
    getReference(backend.db, 'serviceAreas', 'perth').set({ ...scenario.area, id: 'perth', city: 'Perth' }),
    getReference(backend.db, 'dailyTotals', sydneyTotals.id).update({ serviceDate }),
    getReference(backend.db, 'dailyTotals', 'perth').set({
      ...sydneyTotals,
      id: 'perth',
      serviceAreaId: 'perth',
      serviceDate,
      deliveredCount: 4,
    }),
  ]);
  const page = await openApp({ user: scenario.admin, path: '/reports' });
  const fillsCard = page.getByRole('group', { name: 'Fills', exact: true });
  await expect(fillsCard).toContainText('5 fills');

  await page.getByRole('button', { name: 'City, All cities' }).click();
  await page.getByRole('dialog').getByText('Perth').click();

  await expect(fillsCard).toContainText('4 fills');
});

test('scrolling the workplaces loads those beyond the first page', async ({ backend, openApp }) => {
  const { admin, customer } = await createScenario(backend);
  const oldest = await registerWorkplace(backend, customer, { name: 'Oldest Company' });
  await Promise.all(
    times(45, (index) => {
      const id = `company-${index}`;
      return getReference(backend.db, 'companies', id).set({
        ...oldest,
        id,
        name: id,
        createdAt: oldest.createdAt + index + 1,
      });
    }),
  );
  const page = await openApp({ user: admin, path: '/companies' });
  await page.getByRole('button', { name: 'company-44' }).hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 2000);
        return page.getByRole('button', { name: 'Oldest Company' }).count();
      },
      { intervals: [100] },
    )
    .toBe(1);
});

test('on a wide screen, the side rail leads from a pushed screen to another tab', async ({
  backend,
  openApp,
}) => {
  const admin = await createUser(backend, { role: 'admin' });
  const page = await openApp({ user: admin, path: '/setup', viewport: WIDE_VIEWPORT });
  await page.getByRole('button', { name: /^Staff/ }).click();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Setup');

  await page.getByRole('tab', { name: 'Reports' }).click();

  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Reports');
});
