import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { createFirebaseBackend } from '@/lib/backend/firebase';
import { readFirebaseOptions } from '@/lib/backend/firebaseOptions';
import { buildCar, buildCarPark, buildUser } from '@/test/support/documentBuilders';
import { createFakeBackend } from '@/test/support/fakeBackend';
import { setLaunchPath } from '@/test/support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// Firebase is initialised as on a phone. Only the requests are replaced.
jest.mock('@/lib/backend/firebase', () => ({
  ...jest.requireActual('@/lib/backend/firebase'),
  createFirebaseBackend: jest.fn(),
}));

const FIREBASE_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-brimful',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'demo-app-id',
};
const backend = {};
let App;

beforeAll(() => {
  Object.assign(process.env, FIREBASE_VARIABLES);
  createFirebaseBackend.mockReturnValue(backend);
  require('@/index');
  [App] = registerRootComponent.mock.lastCall;
});

function launchApp({ role = 'customer', path, ...backendOptions }) {
  Object.assign(backend, createFakeBackend({ user: buildUser({ role }), ...backendOptions }));
  setLaunchPath(path);
  render(<App />);
}

test('a missing Firebase variable is named', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_APP_ID;

  expect(readFirebaseOptions).toThrow('Missing EXPO_PUBLIC_FIREBASE_APP_ID.');
});

test.each([
  ['customer', 'Home'],
  ['driver', 'Jobs'],
  ['admin', 'Dispatch'],
])('the %s role opens on %s', async (role, tabName) => {
  launchApp({ role });

  expect(await screen.findByRole('tab', { name: tabName })).toBeSelected();
});

test.each([
  ['cards', 'Card payments aren’t available yet'],
  ['credits', 'Fee bundles aren’t available yet'],
  ['notifications', 'Push notifications aren’t available yet'],
])('/%s says that it has no provider', async (path, expectedText) => {
  launchApp({ path, operations: { getFeeSchedule: () => ({ standardFeeCents: 699, bundles: [] }) } });

  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test('car parks are drawn on the phone’s own map', async () => {
  const carPark = buildCarPark();
  launchApp({
    path: 'order/location',
    documents: { cars: [buildCar()] },
    operations: { searchCarParks: () => [{ carPark, distanceKm: null }] },
  });

  expect(await screen.findByTestId('map-marker')).toHaveProp('coordinate', {
    latitude: carPark.lat,
    longitude: carPark.lng,
  });
});

test('a tap on the phone’s own map places the workplace pin', async () => {
  const coordinate = { latitude: -33.87, longitude: 151.2 };
  launchApp({ path: 'workplaces/new', operations: { searchCarParks: () => [] } });

  fireEvent.press(await screen.findByTestId('map'), { nativeEvent: { coordinate } });

  expect(await screen.findByLabelText('Your pin')).toHaveProp('coordinate', coordinate);
});
