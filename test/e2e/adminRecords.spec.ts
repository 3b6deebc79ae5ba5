import { createScenario, deliverOrder } from '@/test/support/fixtures';

import { confirmStaffAction } from './support/staffActions';
import { expect, test } from './support/test';

test('an order found by its reference is refunded in part and then in whole', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  const { reference } = await deliverOrder(scenario);
  const page = await openApp({ user: scenario.admin, path: '/search' });
  const refundButton = page.getByRole('button', { name: 'Refund', exact: true });
  const receipt = page.getByRole('group', { name: 'Receipt' });

  await page.getByRole('searchbox').fill(reference.toLowerCase().replace('-', ' '));
  await page.getByRole('button', { name: reference }).click();
  await refundButton.click();
  await page.getByLabel('Amount in dollars').fill('$12,50');
  await confirmStaffAction(page, 'Send refund', 'Late delivery');

  await expect(receipt).toContainText('$12.50 was refunded.');
  await expect(page.getByText(/“Late delivery”\s+Priya Nair/)).toBeVisible();

  await refundButton.click();
  await page.getByRole('button', { name: 'Everything, $74.57' }).click();
  await confirmStaffAction(page, 'Send refund');

  await expect(receipt).toContainText('$87.07 was refunded.');
  await expect(refundButton).toBeHidden();
});

test('correcting litres refunds the difference and issues an adjusted invoice', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  const order = await deliverOrder(scenario);
  const page = await openApp({ user: scenario.admin, path: `/orders/${order.id}` });

  await page.getByRole('button', { name: 'Correct litres' }).click();
  await page.getByLabel('Litres pumped').fill('28,5');
  await expect(page.getByText('The fuel will cost $59.28 instead of $80.08.')).toBeVisible();
  await confirmStaffAction(page, 'Save correction');

  await expect(page.getByRole('group', { name: 'Receipt' })).toContainText('$20.80 was refunded.');
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: `INV-${order.reference}-2` }).click();
  const invoiceBody = (await popupPromise).locator('body');
  await expect(invoiceBody).toContainText('28.5 L');
  await expect(invoiceBody).toContainText('$66.27');
});

test('a customer found by plate is given goodwill credits', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend, { customer: { name: "Nguyễn O'Brien" } });
  const page = await openApp({ user: scenario.admin, path: '/attention' });

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('brm 123');
  await page.getByRole('button', { name: "Nguyễn O'Brien" }).click();
  await page.getByRole('button', { name: 'Give credits' }).click();
  await page.getByLabel('Number of credits').fill('3');
  await confirmStaffAction(page, 'Add credits', 'Missed delivery');

  await expect(page.getByRole('group', { name: 'Account summary' })).toContainText(/Fee credits\s*3/);
  await expect(page.getByText(/“Missed delivery”\s+Priya Nair/)).toBeVisible();
});
