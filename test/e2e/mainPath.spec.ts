import { CAR_PARK_POSITION, createScenario } from '@/test/support/fixtures';
import { readProcessorAmounts } from '@/test/support/processorRecords';

import { completeOnboarding, signUp } from './support/accountActions';
import {
  chooseLitres,
  chooseLocation,
  chooseWindow,
  enterCard,
  getOrderStatus,
  saveNewCar,
  submitOrder,
} from './support/customerActions';
import { assignOnBoard } from './support/dispatchActions';
import { arriveAtJob, completeJob, openJob } from './support/driverActions';
import { expect, test } from './support/test';

const PLATE = 'NEW001';

test('a new customer’s order is assigned, delivered and paid, through each role’s screens', async ({
  backend,
  openApp,
}) => {
  const { admin, driver, carPark } = await createScenario(backend);
  const customerPage = await openApp({
    geolocation: { latitude: CAR_PARK_POSITION.lat, longitude: CAR_PARK_POSITION.lng },
  });

  await test.step('the customer signs up and adds a car', async () => {
    await signUp(customerPage, { email: 'new.customer@example.test' });
    await completeOnboarding(customerPage);
    await saveNewCar(customerPage, PLATE);
  });

  await test.step('the customer adds a card and orders 40 L for tomorrow', async () => {
    await customerPage.getByRole('button', { name: 'Order fuel' }).click();
    await chooseLocation(customerPage, carPark.name);
    await chooseWindow(customerPage, 'Tomorrow', '2–4 pm');
    await chooseLitres(customerPage, 40);
    await enterCard(customerPage);
    await submitOrder(customerPage);
    await expect(customerPage.getByRole('heading', { name: 'Order placed' })).toBeVisible();
  });

  await test.step('an admin assigns the order', async () => {
    const adminPage = await openApp({ user: admin });
    await assignOnBoard(adminPage, [PLATE], driver.name);
    await expect(getOrderStatus(customerPage)).toContainText('Driver assigned');
  });

  await test.step('the driver delivers 38.5 L', async () => {
    const driverPage = await openApp({ user: driver });
    await openJob(driverPage, PLATE);
    await arriveAtJob(driverPage);
    await completeJob(driverPage, { litres: 38.5, hasPhoto: true });
  });

  await expect(getOrderStatus(customerPage)).toContainText('Delivered');
  const receipt = customerPage.getByRole('group', { name: 'Receipt' });
  await expect(receipt).toContainText('Total$87.07');
  await expect(receipt).toContainText('Paid with Visa •••• 4242');
  await expect(customerPage.getByRole('img', { name: 'Photo of the fuel cap' })).toBeVisible();
  expect(await readProcessorAmounts(backend)).toMatchObject({
    holds: [9019],
    captures: [8707],
    heldCents: 0,
  });
});
