import range from 'lodash/range';

import { createCarPark, createScenario, createUser } from '@/test/support/fixtures';
import { ADELAIDE_CENTRE, buildFeedBody, buildSquare } from '@/test/support/priceBuilders';

import {
  chooseCsv,
  chooseTextFile,
  clickButton,
  fillCity,
  fillFields,
  importCsv,
  submitChanges,
  submitForm,
} from './support/setupActions';
import { expect, setFeedReply, test, waitForMail } from './support/test';

test('a city form names its errors and keeps what was typed', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createUser(backend, { role: 'admin' }), path: '/setup/city' });
  await fillCity(page, 'Sydney', { type: 'Point', coordinates: [151.2, -33.8] });
  await fillFields(page, { 'Jobs per window': '0', 'Average speed': '' });
  await clickButton(page, 'Save city');
  await expect(page.getByRole('alert')).toHaveText([/Polygon or MultiPolygon/, /whole number/]);

  const feature = { type: 'Feature', properties: {}, geometry: buildSquare() };
  await chooseTextFile(page, 'Choose a GeoJSON file', 'sydney.geojson', JSON.stringify(feature));
  await expect(page.getByLabel('Map of the boundary')).toBeVisible();
  await fillFields(page, { 'Jobs per window': '12' });
  await submitForm(page, 'Save city');
  expect(await backend.listDocuments('serviceAreas')).toMatchObject([
    {
      city: 'Sydney',
      timezone: 'Australia/Sydney',
      jobsPerWindow: 12,
      active: false,
      dispatch: { speedKmh: 30 },
    },
  ]);
});

test('opening a city offers to email its waitlist', async ({ backend, openApp }) => {
  const { admin, customer } = await createScenario(backend);
  await backend.call(customer, 'joinWaitlist', { city: 'Adelaide' });
  const page = await openApp({ user: admin, path: '/setup/cities' });

  await clickButton(page, 'Add a city');
  await fillCity(page, 'Adelaide', buildSquare(ADELAIDE_CENTRE));
  await page.getByRole('switch', { name: 'Open for orders' }).click();
  await clickButton(page, 'Save city');
  await clickButton(page, 'Send the email');

  await expect(page.getByRole('button', { name: /^Adelaide Open/ })).toBeVisible();
  await backend.runSchedule('mail');
  await waitForMail(customer.email, /now in Adelaide/);
});

test('list prices are set beside the area averages', async ({ backend, openApp }) => {
  const { admin, area } = await createScenario(backend);
  const page = await openApp({ user: admin, path: '/setup/prices' });
  await expect(page.getByRole('group', { name: 'Premium 98' })).toContainText('208.0 c/L');

  await fillFields(page, { 'Premium 98 list price': '205,9', 'Premium Diesel list price': '' });
  await submitChanges(page, 'Save prices');
  expect((await backend.readDocument('serviceAreas', area.id)).listPrices).toEqual({
    premium95: 210,
    premium98: 205.9,
    premiumDiesel: null,
  });
});

test('the car park list filters by station coverage and by search', async ({ backend, openApp }) => {
  const { admin } = await createScenario(backend);
  await createCarPark(backend, admin, { name: 'Far West', address: '', lng: 150.8 });
  const page = await openApp({ user: admin, path: '/setup/car-parks' });
  const cards = page.getByRole('button', { name: 'stations' });
  await expect(cards).toHaveText([/Far West.*Too few stations/, /Kent Street.*8 stations nearby/]);

  await page.getByRole('radio', { name: 'Missing a price' }).click();
  await expect(cards).toHaveText([/Far West/]);

  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('searchbox').fill('100 kent');
  await expect(cards).toHaveText([/Kent Street/]);
});

test('a car park is placed on the map, and appears in the list with its coverage', async ({
  backend,
  openApp,
}) => {
  const { admin } = await createScenario(backend);
  const page = await openApp({ user: admin, path: '/setup/car-parks' });
  await clickButton(page, 'Add a car park');
  await fillFields(page, { Name: 'Auburn Central' });
  await page.getByLabel('Map for placing the pin').click();
  await submitForm(page, 'Save car park');
  await expect(page.getByRole('button', { name: 'Auburn Central Too few stations' })).toBeVisible();
});

test('closing a car park changes nothing else about it', async ({ backend, openApp }) => {
  const { admin, carPark } = await createScenario(backend);
  const page = await openApp({ user: admin, path: `/setup/car-park?carParkId=${carPark.id}` });
  await page.getByRole('switch', { name: 'Open for orders' }).click();
  await submitChanges(page, 'Save car park');
  expect(await backend.readDocument('carParks', carPark.id)).toEqual({ ...carPark, active: false });
});

test('the import preview lists row errors before anything is stored', async ({ backend, openApp }) => {
  const { admin } = await createScenario(backend);
  const page = await openApp({ user: admin, path: '/setup/car-parks/import' });
  await chooseCsv(
    page,
    '\uFEFFOur sites\r\nName;Lat;Lng\r\nMiller;-33,84;151,207\r\nPitt;south;151,2\r\nHay;-31,95;115,86',
  );

  await expect(page.getByText('Found “south”. Enter a latitude from -90 to 90.')).toBeVisible();
  await expect(page.getByText('This position is outside every service area.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 1 car park' })).toBeEnabled();
  expect(await backend.listDocuments('carParks')).toHaveLength(1);
});

test('importing a file twice adds its car parks once', async ({ backend, openApp }) => {
  const { admin } = await createScenario(backend);
  const csv = ['name,lat,lng', ...range(260).map((index) => `Site ${index},-33.85,151.2`)].join('\n');
  const page = await openApp({ user: admin, path: '/setup/car-parks' });

  for (const expectedResult of [/Added\s*260 car parks/, /Already up to date\s*260 car parks/]) {
    await clickButton(page, 'Import from CSV');
    await importCsv(page, csv);
    await expect(page.getByRole('group', { name: 'Result' })).toContainText(expectedResult);
    await clickButton(page, 'Done');
  }
  await expect(page.getByText('261 car parks in Sydney')).toBeVisible();
});

test('Poll now shows why the feed fails, and then that it has recovered', async ({ backend, openApp }) => {
  const { admin } = await createScenario(backend);
  const page = await openApp({ user: admin, path: '/setup/feed' });

  await setFeedReply({ status: 500, body: '' });
  await clickButton(page, 'Poll now');
  await expect(page.getByRole('alert').filter({ hasText: 'HTTP error 500' })).toBeVisible();

  await setFeedReply({ body: buildFeedBody([200, 999.9], backend.clock.now()) });
  await clickButton(page, 'Poll now');
  await expect(page.getByText('The price feed is working')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Why prices were rejected' })).toContainText(
    /80–600 c\/L\s*3 records/,
  );
});
