import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { pressControl } from '@/test/support/interactions';

import {
  buildCurrentJob,
  confirmCompletion,
  fillCompletionForm,
  listCallInputs,
  renderDriverApp,
} from './driverApp';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

const job = buildCurrentJob({ status: 'arrived' });

function renderCompleteScreen() {
  return renderDriverApp({ jobs: [job], path: `jobs/${job.id}/complete` });
}

function expectCompletionSent(backend, expectedInput) {
  return waitFor(() => expect(listCallInputs(backend, 'completeJob')).toMatchObject([expectedInput]));
}

test('with the camera denied, the job completes without a photo', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  const { backend } = await renderCompleteScreen();
  await fillCompletionForm();

  await pressControl('Take fuel cap photo');
  expect(await screen.findByText('The camera is turned off')).toBeOnTheScreen();
  await confirmCompletion();

  await expectCompletionSent(backend, { deliveredLitres: 38.5, hasPhoto: false });
});

test('typed litres survive the app being killed while the camera is open', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => {}));
  const { unmount } = await renderCompleteScreen();
  await fillCompletionForm({ litres: '38,5' });
  await pressControl('Take fuel cap photo');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  unmount();

  const { backend } = await renderDriverApp({ jobs: [job] });
  await pressControl('Finish it');
  await confirmCompletion();

  await expectCompletionSent(backend, { deliveredLitres: 38.5, meterReading: 1200 });
});

test.each([
  ['withdrawn', (backend) => backend.deleteDocument('jobs', job.id)],
  [
    'cancelled',
    (backend) => backend.setDocument('jobs', { ...job, status: 'cancelled', finishedAt: Date.now() }),
  ],
])('litres are still recorded for a job that is %s mid-fill', async (_description, endJob) => {
  const { backend } = await renderCompleteScreen();
  await fillCompletionForm();

  await act(async () => endJob(backend));
  expect(await screen.findByText('This job has ended, so stop pumping')).toBeOnTheScreen();
  await confirmCompletion();

  await expectCompletionSent(backend, { orderId: job.id, deliveredLitres: 38.5 });
});

test('a failed save is shown, and a second attempt sends one completion', async () => {
  const { backend } = await renderCompleteScreen();
  await fillCompletionForm();
  // The mock implements every write with multiSet.
  const multiSet = jest.mocked(AsyncStorage.multiSet);
  const writePairs = multiSet.getMockImplementation();
  multiSet.mockImplementation(() => Promise.reject(new Error('SQLITE_FULL')));

  await confirmCompletion();
  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
  multiSet.mockImplementation(writePairs);
  await pressControl('Confirm 38.5 L');

  await expectCompletionSent(backend, { deliveredLitres: 38.5 });
});

test.each([
  [{ litres: '42.5' }, /2\.5 L over this order’s 40 L limit/],
  [{ litres: '0' }, /still pays the service fee/],
  [{ litres: '385' }, 'Enter litres from 0 to 200.'],
  [{ meterReading: '38' }, 'The meter reading can’t be less than the litres pumped.'],
])('Review of %j says %s', async (values, expectedMessage) => {
  await renderCompleteScreen();
  await fillCompletionForm(values);
  await pressControl('Review');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
