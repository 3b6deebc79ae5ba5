import { DAY_MS, HOUR_MS } from '@/domain/time';
import {
  advanceOrder,
  createArrivedOrder,
  createCar,
  createScenario,
  createUser,
  GATE_CODE,
  placeOrder,
  setStationPrices,
} from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';
import { arriveAtJob, completeJob, openJob } from './support/driverActions';
import { disconnectBackend, expect, goOffline, goOnline, reconnectBackend, test } from './support/test';

function getVisibleText(page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

function expectStoredOrder(backend, order, expectedFields) {
  return expect.poll(() => backend.readDocument('orders', order.id)).toMatchObject(expectedFields);
}

function expectProcessorAmounts(backend, expectedAmounts) {
  return expect.poll(() => readProcessorAmounts(backend)).toMatchObject(expectedAmounts);
}

/** The cache is saved on a throttle, so a reload can otherwise come first. */
function waitForSavedJobs(page, driver) {
  return page.waitForFunction((cacheKey) => {
    const cache = localStorage.getItem(cacheKey) ?? '';
    return cache.includes('["status","in"') && cache.includes('["finishedAt",">"');
  }, `user:${driver.id}:cache`);
}

test('acceptance 7: 38.5 L delivered after the price falls to 205.0 is captured at 205.0 plus the fee', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  const order = await advanceOrder(scenario, await placeOrder(scenario), 'assigned');
  expect(order).toMatchObject({ requestedLitres: 40, quotedPrice: { centsPerLitre: 208 } });
  await setStationPrices(backend, Array(8).fill(205));
  const page = await openApp({ user: scenario.driver });

  await openJob(page, 'BRM123');
  await arriveAtJob(page);
  await completeJob(page, { litres: '38.5' });

  await expectStoredOrder(backend, order, {
    status: 'delivered',
    deliveredLitres: 38.5,
    fuelCents: 7893,
    totalCents: 8592,
  });
  await expectProcessorAmounts(backend, { captures: [8592], heldCents: 0 });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /BRM123.*38\.5 L Delivered$/ })).toBeVisible();
});

test('acceptance 8: No access fails the order, releases the hold and refunds the credit', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend, { feeCredits: 10 });
  const order = await createArrivedOrder(scenario);
  expect(await backend.readDocument('users', scenario.customer.id)).toMatchObject({ feeCredits: 9 });
  const page = await openApp({ user: scenario.driver, path: `/jobs/${order.id}` });

  await page.getByRole('button', { name: 'No access' }).click();
  await page.getByRole('button', { name: 'Gate closed' }).click();

  await expect(page.getByRole('heading', { name: 'All done for now' })).toBeVisible();
  await expectStoredOrder(backend, order, {
    status: 'failed',
    failureType: 'noAccess',
    failReason: 'Gate closed',
  });
  await expectProcessorAmounts(backend, { holds: [8320], captures: [], heldCents: 0 });
  expect(await backend.readDocument('users', scenario.customer.id)).toMatchObject({ feeCredits: 10 });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /BRM123.*No access$/ })).toBeVisible();
});

test('acceptance 9: a job completed offline is queued and syncs with its original time', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  const order = await createArrivedOrder(scenario);
  const page = await openApp({ user: scenario.driver });
  await openJob(page, 'BRM123');
  await goOffline(page);

  const completedAt = backend.clock.now();
  await page.clock.setFixedTime(completedAt);
  await completeJob(page, { litres: '38,5' });

  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(getVisibleText(page, '1 action waiting to send')).toBeVisible();
  await expectStoredOrder(backend, order, { status: 'arrived' });

  backend.clock.advance(4 * HOUR_MS);
  await page.clock.setSystemTime(backend.clock.now());
  await goOnline(page);

  await expect(getVisibleText(page, 'Nothing waiting to send')).toBeVisible();
  const { status, timeline } = await backend.readDocument('orders', order.id);
  expect(status).toBe('delivered');
  expect(timeline.at(-1).at).toBe(completedAt);
});

test('a job is done from an offline cold start with the clock a day ahead, and survives a restart', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  const order = await advanceOrder(scenario, await placeOrder(scenario), 'assigned');
  const page = await openApp({ user: scenario.driver });
  await waitForSavedJobs(page, scenario.driver);
  disconnectBackend(page);
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();

  await openJob(page, 'BRM123');
  await expect(page.getByText(GATE_CODE)).toBeVisible();
  await arriveAtJob(page);
  await completeJob(page, { litres: 38.5, hasPhoto: true });
  await page.reload();
  await expect(getVisibleText(page, '3 actions and 1 photo waiting to send')).toBeVisible();
  reconnectBackend(page);

  await expectStoredOrder(backend, order, {
    status: 'delivered',
    flags: ['clockSkew'],
    photoUrl: expect.any(String),
  });
});

test('the customer sees the driver’s photo', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const order = await createArrivedOrder(scenario);
  const customerPage = await openApp({ user: scenario.customer, path: `/orders/${order.id}` });
  const driverPage = await openApp({ user: scenario.driver, path: `/jobs/${order.id}` });

  await completeJob(driverPage, { litres: 38.5, hasPhoto: true });

  const image = customerPage.getByAltText('Photo of the fuel cap');
  await expect(image).toBeVisible();
  const [photo] = await backend.listDocuments('photos');
  await expect(image).toHaveAttribute('src', `data:image/jpeg;base64,${photo.jpegBase64}`);
});

test('the next car in a car park takes four taps beside typing', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  const car = await createCar(backend, scenario.customer, { plate: 'NEXT02' });
  await advanceOrder(scenario, await placeOrder(scenario, { bay: '9' }), 'assigned');
  const nextOrder = await advanceOrder(
    scenario,
    await placeOrder({ ...scenario, car }, { bay: '10' }),
    'assigned',
  );
  const page = await openApp({ user: scenario.driver });
  await openJob(page, 'BRM123');
  await arriveAtJob(page);
  await completeJob(page, { litres: 38.5 });

  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  await completeJob(page, { litres: 20 });

  expect(await page.evaluate(() => window.tapCount)).toBe(4);
  await expectStoredOrder(backend, nextOrder, { status: 'delivered', deliveredLitres: 20 });
});

test('an offline completion of a reassigned job is shown as a conflict and not charged', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  const order = await createArrivedOrder(scenario);
  const otherDriver = await createUser(backend, { role: 'driver', serviceAreaIds: [scenario.area.id] });
  const page = await openApp({ user: scenario.driver });
  await openJob(page, 'BRM123');
  disconnectBackend(page);
  await backend.call(scenario.admin, 'assignOrders', {
    orderIds: [order.id],
    driverId: otherDriver.id,
    reason: 'Closer driver',
  });

  await completeJob(page, { litres: 38.5 });
  reconnectBackend(page);
  await page.getByRole('button', { name: 'See why' }).click();

  await expect(page.getByText('This job was given to another driver.')).toBeVisible();
  await expect(page.getByText('Pumped 38.5 L')).toBeVisible();
  expect(await backend.listDocuments('conflicts')).toMatchObject([
    { driverId: scenario.driver.id, deliveredLitres: 38.5, status: 'open' },
  ]);
  await expectProcessorAmounts(backend, { captures: [], charges: [] });

  await test.step('the driver sees the admin’s decision', async () => {
    const [{ id: conflictId }] = await backend.listDocuments('conflicts');
    await backend.call(scenario.admin, 'resolveConflict', {
      conflictId,
      decision: 'writeOff',
      reason: 'Our mistake',
    });
    await expect(getVisibleText(page, 'Written off')).toBeVisible();
  });
});

test('a delivery draws down the stock that the shift started with', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  await createArrivedOrder(scenario);
  const page = await openApp({ user: scenario.driver, path: '/shift' });
  await page.getByRole('radio').last().click();
  await page.getByRole('textbox', { name: 'Premium 98' }).fill('300');
  await page.getByRole('button', { name: 'Start shift' }).click();

  await openJob(page, 'BRM123');
  await completeJob(page, { litres: 38.5 });
  await page.getByRole('button', { name: 'On shift until' }).click();

  await expect(page.getByRole('group', { name: 'On board' })).toContainText('261.5 L');
  await expect
    .poll(() => backend.readDocument('routes', scenario.driver.id))
    .toMatchObject({ litresOnBoard: { premium98: 261.5 } });
});
