import { createScenario, deliverOrder, placeOrder } from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';

import { enterCard, getVisibleText } from '../support/customerActions';
import { expect, test } from '../support/test';

test('a debt blocks ordering until a new card pays it off', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend, { cardBehaviour: 'declinesAfterHold' });
  await deliverOrder(scenario);
  const page = await openApp({ user: scenario.customer });
  await expect(page.getByRole('alert')).toContainText('You owe $87.07');
  await expect(page.getByRole('button', { name: 'Order fuel' })).toBeDisabled();

  await page.getByRole('button', { name: 'Fix payment' }).click();
  await page.getByRole('button', { name: 'Pay now' }).click();
  await expect(getVisibleText(page, 'Your card was declined')).toBeVisible();
  await enterCard(page);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Order fuel' })).toBeEnabled();
  expect(await backend.readDocument('users', scenario.customer.id)).toMatchObject({ owingCents: 0 });
  expect(await readProcessorAmounts(backend)).toMatchObject({ captures: [], charges: [8707] });
});

test('a card that backs an open order cannot be removed', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  await placeOrder(scenario);
  const page = await openApp({ user: scenario.customer, path: '/cards' });

  await page.getByRole('button', { name: 'Remove Visa' }).click();
  await page.getByRole('button', { name: 'Remove card' }).click();

  await expect(page.getByRole('alert')).toContainText('paying for an open order');
  expect((await backend.readDocument('users', scenario.customer.id)).cards).toHaveLength(1);
});
