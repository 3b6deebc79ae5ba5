import { act, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { HOUR_MS } from '@/domain/time';
import { enterText, pressControl, setAppState } from '@/test/support/interactions';
import { WINDOW_START } from '@/test/support/jobBuilders';

import { buildCurrentJob, DRIVER, listCallInputs, renderDriverApp } from './driverApp';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => ({ coords: { latitude: -33.87, longitude: 151.21 } })),
  getCurrentPositionAsync: jest.fn(),
  Accuracy: {},
}));

const LITRES = { premium95: 100, premium98: 300, premiumDiesel: 0 };
const SHIFT_END = WINDOW_START + 6 * HOUR_MS;
const ON_SHIFT_STATUS = {
  id: DRIVER.id,
  lastContactAt: WINDOW_START,
  lastPosition: null,
  shift: {
    serviceAreaId: 'sydney',
    startedAt: WINDOW_START,
    endsAt: SHIFT_END,
    utcOffsetMinutes: 660,
    loadedLitres: LITRES,
    loadedAt: WINDOW_START,
    tentativeJobCount: 7,
  },
};

function setLocationPermission(granted: boolean) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted });
  jest.mocked(Location.requestForegroundPermissionsAsync).mockClear().mockResolvedValue({ granted });
}

function expectLastHeartbeat(backend, expectedInput) {
  return waitFor(() => expect(listCallInputs(backend, 'sendHeartbeat').at(-1)).toMatchObject(expectedInput));
}

beforeEach(() => setLocationPermission(false));

test('with location denied, a shift still starts', async () => {
  const startShift = jest.fn();
  const endOptions = [{ endsAt: SHIFT_END, label: '4 pm' }];
  const getShiftSuggestions = () => [{ serviceAreaId: 'sydney', city: 'Sydney', litres: LITRES, endOptions }];
  await renderDriverApp({ path: 'shift', operations: { getShiftSuggestions, startShift } });

  await pressControl('Share location');
  await screen.findByText('Location is off');
  await pressControl('4 pm', 'radio');
  await pressControl('Start shift');

  await waitFor(() =>
    expect(startShift).toHaveBeenCalledWith({ serviceAreaId: 'sydney', endsAt: SHIFT_END, litres: LITRES }),
  );
});

test('location granted in the phone’s settings shows on returning to the app', async () => {
  await renderDriverApp({ path: 'shift', driverStatuses: [ON_SHIFT_STATUS] });
  await pressControl('Share location');
  await screen.findByText('Location is off');

  await setAppState('background');
  setLocationPermission(true);
  await setAppState('active');

  expect(await screen.findByText('Location is on')).toBeOnTheScreen();
});

test('with location denied, a heartbeat acknowledges jobs without a position or a prompt', async () => {
  const { backend } = await renderDriverApp({
    jobs: [buildCurrentJob({ id: 'new' }), buildCurrentJob({ id: 'known', acknowledgedAt: WINDOW_START })],
    driverStatuses: [ON_SHIFT_STATUS],
  });
  await screen.findByText('7 more jobs pencilled in');

  await expectLastHeartbeat(backend, { position: null, acknowledgedOrderIds: ['new'] });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['on shift', [ON_SHIFT_STATUS], { lat: -33.87, lng: 151.21 }],
  ['off shift', [], null],
])(
  'with location granted, the position of a heartbeat %s',
  async (_description, driverStatuses, position) => {
    setLocationPermission(true);
    const { backend } = await renderDriverApp({ driverStatuses });
    await expectLastHeartbeat(backend, { position });
  },
);

test('a reload sends the edited litres', async () => {
  const reloadTruck = jest.fn();
  await renderDriverApp({ path: 'shift', driverStatuses: [ON_SHIFT_STATUS], operations: { reloadTruck } });

  await pressControl('I’ve reloaded');
  await enterText('Premium Diesel', '250,5');
  await pressControl('Save litres');

  await waitFor(() =>
    expect(reloadTruck).toHaveBeenCalledWith({ litres: { ...LITRES, premiumDiesel: 250.5 } }),
  );
});

test('ending a shift first warns about open jobs', async () => {
  const endShift = jest.fn();
  await renderDriverApp({
    path: 'shift',
    jobs: [buildCurrentJob()],
    driverStatuses: [ON_SHIFT_STATUS],
    operations: { endShift },
  });

  await pressControl('End shift');
  await screen.findByText(/You still have 1 job/);
  await pressControl('End my shift');

  await waitFor(() => expect(endShift).toHaveBeenCalledTimes(1));
});

test('a heartbeat that needs a new position opens no system dialog', async () => {
  setLocationPermission(true);
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValueOnce(null);

  await renderDriverApp({ driverStatuses: [ON_SHIFT_STATUS] });

  await waitFor(() =>
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    ),
  );
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a job that is finished before any heartbeat saw it open still causes one', async () => {
  const { backend } = await renderDriverApp({ jobs: [], driverStatuses: [ON_SHIFT_STATUS] });
  await screen.findByText('7 more jobs pencilled in');
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  backend.call.mockClear();

  await act(async () =>
    backend.setDocument(
      'jobs',
      buildCurrentJob({ status: 'delivered', deliveredLitres: 38.5, finishedAt: Date.now() }),
    ),
  );

  await waitFor(() => expect(listCallInputs(backend, 'sendHeartbeat')).toHaveLength(1));
});
