import { advanceOrder, createScenario, deliverOrder, placeOrder } from '@/test/support/fixtures';

import { getOrderStatus, getVisibleText } from '../support/customerActions';
import { disconnectBackend, expect, test } from '../support/test';

test('Home follows each status change without a reload', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const order = await placeOrder(scenario);
  const page = await openApp({ user: scenario.customer });
  const hero = page.getByRole('button', { name: 'Track' });
  await expect(hero).toContainText('Scheduled');

  await advanceOrder(scenario, order, 'en_route');

  await expect(hero).toContainText('On the way');
});

test('an order cancelled on another device reads Cancelled in the list', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const order = await placeOrder(scenario);
  const page = await openApp({ user: scenario.customer, path: '/orders' });
  const orderCard = page.getByRole('button', { name: 'BRM123' });
  await expect(orderCard).toContainText('Scheduled');

  await backend.call(scenario.customer, 'cancelOrder', { orderId: order.id });

  await expect(orderCard).toContainText('Cancelled');
  await expect(orderCard).toContainText('No charge');
});

test('an offline start shows the open order and the history, with ordering disabled', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  const cancelledOrder = await placeOrder(scenario);
  await backend.call(scenario.customer, 'cancelOrder', { orderId: cancelledOrder.id });
  await placeOrder(scenario);
  const page = await openApp({ user: scenario.customer });
  await expect(page.getByRole('button', { name: 'Track' })).toBeVisible();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(cancelledOrder.id);
  await expect.poll(readStorage, { message: 'the open orders query is saved' }).toContain('en_route');

  disconnectBackend(page);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Track' })).toContainText('Scheduled');
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Order fuel' })).toContainText('Ordering needs a connection');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('button', { name: 'BRM123' })).toHaveText([/Scheduled/, /Cancelled/]);
});

test('a link opens the order on a new device, in the app’s font', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const order = await placeOrder(scenario);

  const page = await openApp({ user: scenario.customer, path: `/orders/${order.id}` });

  await expect(getOrderStatus(page)).toContainText('40 L Premium 98');
  await expect(page.getByText(order.reference)).toHaveCSS('font-family', /Nunito_500Medium/);
  const loadedFonts = await page.evaluate(() =>
    [...document.fonts].filter((font) => font.status === 'loaded').map((font) => font.family),
  );
  expect(loadedFonts).toContain('Nunito_500Medium');
});

test('a new bay reaches the driver’s job', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const order = await advanceOrder(scenario, await placeOrder(scenario), 'assigned');
  const page = await openApp({ user: scenario.customer, path: `/orders/${order.id}` });

  await page.getByRole('button', { name: 'Level B2 · Bay 14' }).click();
  await page.getByRole('textbox', { name: 'Bay' }).fill('207');
  await page.getByRole('button', { name: 'Save spot' }).click();

  await expect(page.getByRole('button', { name: 'Level B2 · Bay 207' })).toBeVisible();
  expect(await backend.listDocuments('jobs')).toMatchObject([{ bay: '207' }]);
});

test('a reported problem shows on the order and reaches the admins', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const order = await deliverOrder(scenario);
  const page = await openApp({ user: scenario.customer, path: `/orders/${order.id}` });

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('textbox', { name: 'What went wrong?' }).fill('The flap was left open.');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(getVisibleText(page, 'We’re looking into it')).toBeVisible();
  expect(await backend.listDocuments('attention', { kind: 'problemReport' })).toHaveLength(1);
});

test('markup and formulas in names stay text on screen and in the invoice', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend, {
    customer: { name: "Nguyễn O'Brien" },
    car: { make: '<b>x</b>', model: '=1+1' },
    carPark: { name: '<i>Kent</i> & Co' },
  });
  await deliverOrder(scenario);
  const page = await openApp({ user: scenario.customer });
  await expect(page.getByRole('heading', { name: 'Nguyễn' })).toBeVisible();

  await page.getByRole('button', { name: '38.5 L Premium 98' }).click();
  await expect(getOrderStatus(page)).toContainText('Delivered');
  await expect(getVisibleText(page, '<b>x</b> =1+1')).toBeVisible();
  const [invoice] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Tax invoice' }).click(),
  ]);

  await expect(invoice.locator('body')).toContainText("Nguyễn O'Brien");
  await expect(invoice.locator('body')).toContainText('<i>Kent</i> & Co');
});
