import { readFile } from 'node:fs/promises';

import {
  buildJobAction,
  createArrivedOrder,
  createScenario,
  createUser,
  deliverOrder,
} from '@/test/support/fixtures';
import { DAY_MS } from '@/domain/time';

import { appointDriver, confirmStaffAction, saveBusinessDetails } from './support/staffActions';
import { expect, test } from './support/test';

test('saving business details completes their step of the launch checklist', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createUser(backend, { role: 'admin' }), path: '/setup' });
  await expect(page.getByText('0 of 7 steps done')).toBeVisible();

  await page.getByRole('button', { name: 'Enter business details' }).click();
  await saveBusinessDetails(page, '51 824 753 557');
  await expect(page.getByText('That isn’t a valid ABN. Check each digit.')).toBeVisible();
  await saveBusinessDetails(page);

  await expect(page.getByText('1 of 7 steps done')).toBeVisible();
});

test('a driver is appointed and removed, and the action log has both reasons', async ({
  backend,
  openApp,
}) => {
  const { admin } = await createScenario(backend);
  await createUser(backend, { name: 'Noor Haddad', email: 'noor@example.test' });
  const page = await openApp({ user: admin, path: '/setup' });
  const staffRow = page.getByRole('button', { name: 'Noor Haddad' });

  await page.getByRole('button', { name: /^Staff/ }).click();
  await appointDriver(page, ' Noor@Example.test');
  await expect(staffRow).toContainText('Sydney');

  await staffRow.click();
  await page.getByRole('radio', { name: 'No longer staff' }).click();
  await confirmStaffAction(page, 'Save changes', 'Left the company');
  await expect(staffRow).toBeHidden();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Action log' }).click();
  await expect(page.getByRole('button', { name: 'Changed role' })).toContainText([
    'Left the company',
    'New starter',
  ]);
});

test('reports show the period’s figures and the waitlist, and export a matching CSV', async ({
  backend,
  openApp,
}) => {
  backend.clock.set(Date.now() - 10 * DAY_MS);
  const scenario = await createScenario(backend);
  await deliverOrder(scenario);
  const failure = { failureType: 'noAccess', reason: 'Gate closed' };
  await backend.call(
    scenario.driver,
    'failJob',
    buildJobAction(scenario, await createArrivedOrder(scenario), failure),
  );
  await backend.call(scenario.customer, 'joinWaitlist', { city: 'Perth' });
  await backend.runSchedule('sweep');
  backend.clock.set(Date.now());
  const page = await openApp({ user: scenario.admin, path: '/reports' });

  await expect(page.getByText('No finished orders')).toBeVisible();
  await page.getByRole('button', { name: 'Period, Last 7 days' }).click();
  await page.getByText('Last 30 days').click();

  const expectedFigures = {
    Fills: '1 fill',
    Litres: '38.5 L',
    Revenue: '$87.07',
    'On time': '100%',
    'Failure rate': '50%',
    Waitlist: /Perth\s*1 person/,
  };
  for (const [name, figure] of Object.entries(expectedFigures)) {
    await expect(page.getByRole('group', { name, exact: true })).toContainText(figure);
  }

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csv).toMatch(/^\ufeff"Date",/);
  expect(csv).toMatch(/"Total",.*,38\.5,80\.08,6\.99,0,87\.07,87\.07,0,0,0,0,0,0$/);
});
