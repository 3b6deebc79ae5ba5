import { screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { mapGrades } from '@/domain/model/fuel';
import { DEFAULT_AREA_SETTINGS, DEFAULT_DISPATCH_SETTINGS } from '@/domain/model/serviceArea';
import { UnreachableError } from '@/lib/errors';
import { buildCarPark, buildUser } from '@/test/support/documentBuilders';
import { enterText, pressControl } from '@/test/support/interactions';
import { buildSquare, SYDNEY_CENTRE } from '@/test/support/priceBuilders';
import { renderApp } from '@/test/support/renderApp';

const AREA = {
  ...DEFAULT_AREA_SETTINGS,
  id: 'sydney',
  city: 'Sydney',
  polygon: JSON.stringify({ type: 'MultiPolygon', coordinates: [buildSquare().coordinates] }),
  timezone: 'Australia/Sydney',
  active: true,
  listPrices: mapGrades(() => 210),
  dispatch: { ...DEFAULT_DISPATCH_SETTINGS, depot: SYDNEY_CENTRE },
};
const CSV = ['name,lat,lng', ...range(500).map((index) => `Site ${index},-33.85,151.2`)].join('\n');
const BATCH_COUNTS = { addedCount: 250, updatedCount: 0, unchangedCount: 0, outsideCount: 0 };

function renderSetup(path, { area = AREA, operations = {}, carParks = [], fileText = '' } = {}) {
  return renderApp({
    user: buildUser({ role: 'admin' }),
    path: `setup/${path}`,
    documents: { serviceAreas: [area] },
    operations: {
      getPriceCoverage: () => ({ averages: mapGrades(() => null), stationCounts: {} }),
      listCarParks: () => carParks,
      ...operations,
    },
    services: { files: { pickTextFile: async () => ({ name: 'file.txt', text: fileText }) } },
  });
}

async function startImport(importCarParks) {
  await renderSetup('car-parks/import', { fileText: CSV, operations: { importCarParks } });
  await pressControl('Choose a CSV file');
  await pressControl('Import 500 car parks');
}

test('an import shows its progress', async () => {
  await startImport(jest.fn(() => new Promise(() => {})).mockResolvedValueOnce(BATCH_COUNTS));
  await waitFor(() => expect(screen.getByLabelText('Import progress')).toHaveAccessibilityValue({ now: 50 }));
});

test('an interrupted import says where it stopped and can be retried', async () => {
  await startImport(jest.fn().mockRejectedValue(new UnreachableError()).mockResolvedValueOnce(BATCH_COUNTS));
  expect(await screen.findByText('Stopped after 250 rows')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 500 car parks' })).toBeEnabled();
});

test('a file that is not GeoJSON leaves the boundary as it was', async () => {
  await renderSetup('city?serviceAreaId=sydney', { fileText: CSV });
  await pressControl('Choose a GeoJSON file');
  expect(await screen.findByText(/isn’t valid GeoJSON/)).toBeOnTheScreen();
  expect(screen.getByText(/The boundary shown has 5 points/)).toBeOnTheScreen();
});

test('saving a city that was already open does not offer the waitlist email again', async () => {
  await renderSetup('city?serviceAreaId=sydney', { operations: { saveServiceArea: () => undefined } });
  await enterText('Jobs per window', '30');
  await pressControl('Save city');
  await pressControl('Demand changed');
  await pressControl('Save changes');
  await waitFor(() => expect(screen.queryByText('Save city')).not.toBeOnTheScreen());
  expect(screen.queryByText('Send the email')).not.toBeOnTheScreen();
});

describe('the reason for saving list prices', () => {
  async function renderListPrices(area = AREA) {
    const setListPrices = jest.fn();
    await renderSetup('prices', { area, operations: { setListPrices } });
    return setListPrices;
  }

  async function submitListPrice(text: string) {
    await enterText('Premium 98 list price', text);
    await pressControl('Save prices');
  }

  function waitForFormToClose() {
    return waitFor(() => expect(screen.queryByLabelText('Premium 98 list price')).not.toBeOnTheScreen());
  }

  test('can be a preset', async () => {
    const setListPrices = await renderListPrices();
    await submitListPrice('205.9');
    await pressControl('Following the market');
    await pressControl('Save changes');
    await waitForFormToClose();
    expect(setListPrices.mock.calls).toMatchObject([[{ premium98: 205.9, reason: 'Following the market' }]]);
  });

  test('is required for a change', async () => {
    const setListPrices = await renderListPrices();
    await submitListPrice('205.9');
    await pressControl('Save changes');
    expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
    expect(setListPrices).not.toHaveBeenCalled();
  });

  test('is not requested for a city’s first prices', async () => {
    const setListPrices = await renderListPrices({ ...AREA, listPrices: mapGrades(() => null) });
    await submitListPrice('205.9');
    await waitForFormToClose();
    expect(setListPrices.mock.calls).toMatchObject([[{ reason: 'First prices' }]]);
  });

  test('is not requested while a price is invalid', async () => {
    await renderListPrices();
    await submitListPrice('2.05');
    expect(await screen.findByText('Check the highlighted details')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen();
  });

  test('is not requested when nothing changed', async () => {
    const setListPrices = await renderListPrices();
    await pressControl('Save prices');
    await waitForFormToClose();
    expect(setListPrices).not.toHaveBeenCalled();
  });
});

test('a long list of car parks renders only its first rows', async () => {
  const carParks = range(100).map((index) => ({
    ...buildCarPark({ id: `site-${index}`, name: `Site ${index}`, serviceAreaId: AREA.id }),
    active: true,
  }));
  await renderSetup('car-parks', { carParks });
  expect(await screen.findByText('100 car parks in Sydney')).toBeOnTheScreen();
  expect(screen.getAllByText('Open').length).toBeLessThan(50);
});
