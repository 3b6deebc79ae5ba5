import type { Page } from '@playwright/test';

import { OWNER_EMAIL } from '@/dev/launcher/environment';
import { addCard, createCar, createUser, STATION_PRICES } from '@/test/support/fixtures';
import { ADELAIDE_CENTRE, buildFeedBody, buildSquare, SYDNEY_CENTRE } from '@/test/support/priceBuilders';

import { completeOnboarding, signInWithCode } from './support/accountActions';
import { chooseLocation, getOrderStatus, getVisibleText, submitOrder } from './support/customerActions';
import { assignOnBoard } from './support/dispatchActions';
import { arriveAtJob, completeJob, openJob } from './support/driverActions';
import { clickButton, fillCity, importCsv, saveListPrices, submitForm } from './support/setupActions';
import { appointDriver, saveBusinessDetails } from './support/staffActions';
import { expect, setFeedReply, test } from './support/test';

/** From the Setup tab, completes the checklist of a city that has just been added. */
async function openCityForOrders(page: Page, carParkName: string, { lat, lng }) {
  await clickButton(page, 'Import car parks Where');
  await importCsv(page, `name,lat,lng\n${carParkName},${lat},${lng}`);
  await clickButton(page, /^Done$/);

  await clickButton(page, 'Set list prices');
  await saveListPrices(page, '210');

  await clickButton(page, 'Open for orders');
  await page.getByRole('switch', { name: 'Open for orders' }).click();
  await clickButton(page, 'Save city');
  await clickButton(page, 'Ready for orders');
  await clickButton(page, 'Save changes');
  await clickButton(page, 'Not now');
}

async function createCustomer(backend, plate: string) {
  const customer = await createUser(backend);
  await createCar(backend, customer, { plate });
  await addCard(backend, customer);
  return customer;
}

test('from an empty database, the owner launches Sydney and then Adelaide', async ({
  backend,
  openApp,
  page: ownerPage,
}) => {
  test.slow();

  await test.step('the owner signs in by code', async () => {
    await signInWithCode(ownerPage, OWNER_EMAIL);
    await completeOnboarding(ownerPage, { name: 'Priya Nair' });
    await ownerPage.getByRole('tab', { name: 'Setup' }).click();
  });

  const driver = await test.step('the checklist opens Sydney', async () => {
    const account = await createUser(backend, { name: 'Sam Okafor' });
    await setFeedReply({ body: buildFeedBody(STATION_PRICES, backend.clock.now()) });
    await clickButton(ownerPage, 'Enter business details');
    await saveBusinessDetails(ownerPage);
    await clickButton(ownerPage, 'Add a city');
    await fillCity(ownerPage, 'Sydney', buildSquare(SYDNEY_CENTRE));
    await submitForm(ownerPage, 'Save city');
    await openCityForOrders(ownerPage, 'Kent Street Secure', SYDNEY_CENTRE);
    await clickButton(ownerPage, 'Appoint a driver');
    await appointDriver(ownerPage, account.email);
    await clickButton(ownerPage, 'Back');
    await expect(ownerPage.getByText('Launch checklist complete')).toBeVisible();
    return account;
  });

  await test.step('a Sydney customer gets a fill', async () => {
    const customerPage = await openApp({ user: await createCustomer(backend, 'SYD123'), path: '/order' });
    await chooseLocation(customerPage, 'Kent Street Secure');
    await submitOrder(customerPage);

    await ownerPage.getByRole('tab', { name: 'Dispatch' }).click();
    await assignOnBoard(ownerPage, ['SYD123'], driver.name);

    const driverPage = await openApp({ user: driver });
    await openJob(driverPage, 'SYD123');
    await arriveAtJob(driverPage);
    await completeJob(driverPage, { litres: 38.5 });

    await expect(getOrderStatus(customerPage)).toContainText('Delivered');
    expect(await backend.listDocuments('orders')).toMatchObject([{ status: 'delivered', totalCents: 8707 }]);
  });

  await test.step('the owner opens Adelaide on the day before daylight saving starts', async () => {
    backend.clock.set(Date.parse('2027-10-02T15:00+09:30'));
    await setFeedReply({ body: buildFeedBody([190, 191, 192], backend.clock.now(), ADELAIDE_CENTRE) });
    await ownerPage.getByRole('tab', { name: 'Setup' }).click();
    await clickButton(ownerPage, /^Cities/);
    await clickButton(ownerPage, 'Add a city');
    await fillCity(ownerPage, 'Adelaide', buildSquare(ADELAIDE_CENTRE));
    await submitForm(ownerPage, 'Save city');
    await clickButton(ownerPage, 'Back');
    await openCityForOrders(ownerPage, 'Grote Street Secure', ADELAIDE_CENTRE);
  });

  await test.step('a device in Los Angeles, a day behind, shows Adelaide’s windows', async () => {
    const customer = await createCustomer(backend, 'ADL123');
    const page = await openApp({ user: customer, path: '/order', timezoneId: 'America/Los_Angeles' });
    await page.clock.setSystemTime(backend.clock.now());
    await page.reload();
    await chooseLocation(page, 'Grote Street Secure');

    const getWindows = (name: string) => page.getByRole('radiogroup', { name }).getByRole('radio');
    await expect(getWindows('Today')).toHaveText(['6–8 pm']);
    await expect(getWindows('Tomorrow')).toHaveCount(7);
    await getWindows('Tomorrow').first().click();
    await submitOrder(page);

    await expect(getVisibleText(page, 'Tomorrow, 6–8 am').first()).toBeVisible();
    expect(await backend.listDocuments('orders', { userId: customer.id })).toMatchObject([
      { windowStart: Date.parse('2027-10-03T06:00+10:30'), quotedPrice: { centsPerLitre: 191 } },
    ]);
  });
});
