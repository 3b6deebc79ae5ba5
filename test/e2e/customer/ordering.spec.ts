import { MINUTE_MS } from '@/domain/time';
import {
  createCar,
  createScenario,
  deliverOrder,
  setStationPrices,
  STATION_PRICES,
} from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';

import {
  chooseLitres,
  chooseLocation,
  chooseWindow,
  enterCard,
  getOrderStatus,
  getPlaceOrderButton,
  getVisibleText,
  submitOrder,
} from '../support/customerActions';
import { expect, test } from '../support/test';

/** Their mean is 205.0. */
const LOWER_PRICES = STATION_PRICES.map((price) => price - 3);

async function openOrderForm(openApp, scenario) {
  const page = await openApp({ user: scenario.customer, path: '/order' });
  await chooseLocation(page, scenario.carPark.name);
  return page;
}

test('acceptance 3: the quote is the 208.0 c/L average, with its 8 stations listed', async ({
  backend,
  openApp,
}) => {
  const page = await openOrderForm(openApp, await createScenario(backend));

  const priceProof = page.getByRole('group', { name: 'Price proof' });
  await expect(priceProof.getByText('208.0 c/L', { exact: true })).toBeVisible();
  await expect(priceProof.getByRole('listitem')).toHaveCount(8);
  const [quote] = await backend.listDocuments('quotes');
  expect(quote).toMatchObject({ centsPerLitre: 208, avgCentsPerLitre: 208, listCentsPerLitre: 210 });
  expect(quote.stationIds).toHaveLength(8);
});

test('acceptance 4: with two fresh stations the order is blocked', async ({ backend, openApp }) => {
  const page = await openOrderForm(openApp, await createScenario(backend, { stationPrices: [200, 210] }));

  await expect(page.getByRole('alert')).toContainText('Price unavailable for this area, try later');
  await expect(getPlaceOrderButton(page)).toBeDisabled();
  expect(await backend.listDocuments('quotes')).toEqual([]);
});

test('three taps on Place order with a declined card make no order', async ({ backend, openApp }) => {
  const page = await openOrderForm(openApp, await createScenario(backend, { cardBehaviour: 'declines' }));

  for (const attemptCount of [1, 2, 3]) {
    await getPlaceOrderButton(page).click();
    await expect.poll(() => backend.listDocuments('paymentAttempts')).toHaveLength(attemptCount);
    await expect(page.getByRole('alert')).toContainText('Your card was declined');
  }

  expect(await backend.listDocuments('orders')).toEqual([]);
  expect((await readProcessorAmounts(backend)).heldCents).toBe(0);
});

test('a triple tap on Place order makes one order and one hold', async ({ backend, openApp }) => {
  const page = await openOrderForm(openApp, await createScenario(backend));
  await chooseLitres(page, 40);

  await getPlaceOrderButton(page).click({ clickCount: 3 });

  await expect(getOrderStatus(page)).toContainText('Scheduled');
  expect(await backend.listDocuments('orders')).toHaveLength(1);
  expect((await readProcessorAmounts(backend)).holds).toEqual([9019]);
});

test('the draft survives a declined card, and is placed with the next one', async ({ backend, openApp }) => {
  const page = await openOrderForm(openApp, await createScenario(backend, { cardBehaviour: 'declines' }));
  await chooseLitres(page, 30);
  await getPlaceOrderButton(page).click();

  await page.getByRole('button', { name: 'Change card' }).click();
  await enterCard(page);
  await expect(page.getByRole('group', { name: '4242' })).toContainText('Default');
  await page.getByRole('button', { name: 'Back' }).click();
  await submitOrder(page);

  expect(await backend.listDocuments('orders')).toMatchObject([
    { level: 'B2', bay: '14', requestedLitres: 30, payment: { cardLabel: 'Visa •••• 4242' } },
  ]);
});

test('the draft survives a restart', async ({ backend, openApp }) => {
  const page = await openOrderForm(openApp, await createScenario(backend));
  await chooseLitres(page, 30);
  await chooseWindow(page, 'Tomorrow', '2–4 pm');

  await page.goto('/');
  await page.getByRole('button', { name: 'Order fuel' }).click();

  await expect(page.getByRole('button', { name: 'Level B2 · Bay 14' })).toBeVisible();
  await expect(getPlaceOrderButton(page)).toContainText('$69.39 hold');
  await expect(getPlaceOrderButton(page)).toContainText('Tomorrow, 2–4 pm');
});

test('an order whose reply is lost is shown, and is not placed twice', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const page = await openOrderForm(openApp, scenario);
  await page.route('**/customerApi', async (route) => {
    if (!route.request().postData()?.includes('placeOrder')) return route.continue();
    await backend.call(scenario.customer, 'placeOrder', route.request().postDataJSON().data.input);
    await route.abort();
  });

  await submitOrder(page);

  expect(await backend.listDocuments('orders')).toHaveLength(1);
});

test('a quote refreshes in view when it expires', async ({ backend, openApp }) => {
  const page = await openOrderForm(openApp, await createScenario(backend));
  await page.clock.install();
  await page.goto('/order');
  await expect(getPlaceOrderButton(page)).toContainText('208.0 c/L');

  backend.clock.advance(31 * MINUTE_MS);
  await setStationPrices(backend, LOWER_PRICES);
  await page.clock.fastForward(31 * MINUTE_MS);

  await expect(getVisibleText(page, 'The price has changed from 208.0 c/L to 205.0 c/L.')).toBeVisible();
  await expect(getPlaceOrderButton(page)).toContainText('205.0 c/L');
});

test('an order on a quote that the server finds expired waits for a new confirmation', async ({
  backend,
  openApp,
}) => {
  const page = await openOrderForm(openApp, await createScenario(backend));
  await expect(getPlaceOrderButton(page)).toContainText('208.0 c/L');
  await chooseWindow(page, 'Tomorrow', '2–4 pm');
  backend.clock.advance(31 * MINUTE_MS);
  await setStationPrices(backend, LOWER_PRICES);

  await getPlaceOrderButton(page).click();

  await expect(page.getByRole('alert')).toContainText('That price has expired');
  await expect(getPlaceOrderButton(page)).toContainText('205.0 c/L');
  expect(await backend.listDocuments('orders')).toEqual([]);
});

test('Reorder takes two taps, and holds the total of a new quote', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  await deliverOrder(scenario);
  backend.clock.advance(MINUTE_MS);
  await setStationPrices(backend, LOWER_PRICES);
  const page = await openApp({ user: scenario.customer });

  await page.getByRole('button', { name: 'Reorder' }).click();
  await expect(getPlaceOrderButton(page)).toContainText('$88.99 hold');
  await submitOrder(page);

  expect(await backend.listDocuments('orders', { status: 'scheduled' })).toMatchObject([
    { preauthCents: 8899, quotedPrice: { centsPerLitre: 205 }, requestedLitres: 40, bay: '14' },
  ]);
});

test('a returning customer orders for another car at a chosen time in four taps', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  backend.clock.advance(MINUTE_MS);
  const car = await createCar(backend, scenario.customer, { plate: 'UTE44' });
  await deliverOrder({ ...scenario, car }, {}, { level: '3', bay: '301' });
  const page = await openApp({ user: scenario.customer });

  await page.getByRole('button', { name: 'Order fuel' }).click();
  await page.getByRole('radio', { name: 'UTE44' }).click();
  await chooseWindow(page, 'Tomorrow', '2–4 pm');
  await submitOrder(page);

  expect(await backend.listDocuments('orders', { status: 'scheduled' })).toMatchObject([
    { carId: car.id, level: '3', bay: '301', windowLabel: '2–4 pm', amountType: 'fill' },
  ]);
});
