import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { AccessibilityInfo } from 'react-native';

import { Refusal } from '@/domain/refusal';
import { DAY_MS } from '@/domain/time';
import { enterText, pressControl } from '@/test/support/interactions';
import { buildWindow } from '@/test/support/jobBuilders';

import { buildCurrentJob, DRIVER, listCallInputs, renderDriverApp } from './driverApp';

const job = buildCurrentJob();

function renderJobScreen(options = {}) {
  return renderDriverApp({ jobs: [job], path: `jobs/${job.id}`, ...options });
}

test('an overdue job is listed under Today, above tomorrow’s', async () => {
  await renderDriverApp({
    jobs: [
      buildCurrentJob({ id: 'job-2', car: { plate: 'LATER1' }, ...buildWindow(Date.now() + DAY_MS) }),
      buildCurrentJob(buildWindow(Date.now() - DAY_MS)),
    ],
  });
  const texts = await screen.findAllByText(/^(Today|Tomorrow|Overdue|ABC123|LATER1)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Today',
    'Overdue',
    'ABC123',
    'Tomorrow',
    'LATER1',
  ]);
});

test('a new job is announced', async () => {
  const { backend } = await renderDriverApp();
  await screen.findByText('No jobs assigned');

  await act(async () => backend.setDocument('jobs', job));

  expect(await screen.findByText('Your jobs have changed')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('New job: ABC123'),
  );
});

test('a wrong device clock is pointed out', async () => {
  await renderDriverApp({ operations: { sendHeartbeat: () => ({ serverTime: Date.now() - DAY_MS }) } });
  expect(await screen.findByText('This phone’s clock is wrong')).toBeOnTheScreen();
});

test('a device clock that is a day ahead does not make a job overdue', async () => {
  const job = buildCurrentJob();
  jest.setSystemTime(Date.now() + DAY_MS);
  const getTime = () => ({ serverTime: Date.now() - DAY_MS });

  await renderDriverApp({
    jobs: [job],
    path: `jobs/${job.id}`,
    operations: { ping: getTime, sendHeartbeat: getTime },
  });

  expect(await screen.findByText(`Today, ${job.windowLabel}`)).toBeOnTheScreen();
});

test('History shows a day’s totals only once the whole day has loaded', async () => {
  const buildDeliveries = (count, finishedAt) =>
    range(count).map((index) =>
      buildCurrentJob({ id: `${finishedAt}-${index}`, status: 'delivered', deliveredLitres: 10, finishedAt }),
    );
  const jobs = [...buildDeliveries(2, Date.now()), ...buildDeliveries(79, Date.now() - DAY_MS)];
  await renderDriverApp({ jobs, path: 'history' });
  expect(await screen.findByText(/^Pumped in/)).toHaveTextContent('Pumped in 2 fills');

  await pressControl('Show earlier days');

  expect(await screen.findByText('790 L')).toBeOnTheScreen();
});

test('a sent action leaves storage once the listener reflects it', async () => {
  const listOutboxKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox:'));
  const { backend } = await renderJobScreen();
  await pressControl('Start');
  await screen.findByText('On the way');
  expect(await listOutboxKeys()).toHaveLength(1);

  await act(async () => backend.setDocument('jobs', { ...job, status: 'en_route' }));

  await waitFor(async () => expect(await listOutboxKeys()).toEqual([]));
});

test('starting before the window asks first', async () => {
  const { backend } = await renderJobScreen({ jobs: [buildCurrentJob(buildWindow(Date.now() + DAY_MS))] });

  await pressControl('Start');
  await screen.findByText('Start before the window?');
  expect(listCallInputs(backend, 'startJob')).toEqual([]);

  await pressControl('Start early');
  expect(await screen.findByText('On the way')).toBeOnTheScreen();
});

test('a double tap on Start records one action', async () => {
  await renderJobScreen({ operations: { startJob: () => new Promise(() => {}) } });
  const startButton = await screen.findByRole('button', { name: 'Start' });

  fireEvent.press(startButton);
  fireEvent.press(startButton);

  await screen.findByRole('button', { name: 'Arrived', disabled: false });
  expect(screen.getByText('1 action waiting to send')).toBeOnTheScreen();
});

test('cancelling needs a reason, which is sent', async () => {
  const { backend } = await renderJobScreen();
  await pressControl('Cancel this job');
  await pressControl('Cancel the order');
  await screen.findByText('Give a reason.');

  await enterText('Reason', ' Flat tyre ');
  await pressControl('Cancel the order');

  await waitFor(() => expect(listCallInputs(backend, 'cancelJob')).toMatchObject([{ reason: 'Flat tyre' }]));
});

test('a refused action is still shown with its reason after a restart', async () => {
  const startJob = () => Promise.reject(new Refusal('invalidState', 'This order was cancelled.'));
  const { unmount } = await renderJobScreen({ operations: { startJob } });
  await pressControl('Start');
  await screen.findByText('1 job needs a look');
  unmount();

  await renderDriverApp();
  await pressControl('See why');

  expect(await screen.findByText('This order was cancelled.')).toBeOnTheScreen();
});

test('an unreadable outbox entry is shown with its text', async () => {
  const damagedText = '{"version":1,"entry":{"plate":"ABC123","action":{"deliveredLitres":38.5';
  await AsyncStorage.setItem(`outbox:${DRIVER.id}:damaged`, damagedText);
  await renderDriverApp();

  await pressControl('See why');

  expect(await screen.findByText(damagedText)).toBeOnTheScreen();
});

describe('with an unsent action', () => {
  async function renderWithUnsentAction() {
    const startJob = jest.fn().mockReturnValueOnce(new Promise(() => {}));
    const { backend } = await renderJobScreen({ operations: { startJob } });
    await pressControl('Start');
    await screen.findByText('1 action waiting to send');
    return { backend, startJob };
  }

  test('signing out warns', async () => {
    await renderWithUnsentAction();
    await pressControl('Back');
    await pressControl('Profile', 'tab');
    await pressControl('Sign out');
    expect(await screen.findByText(/You have 1 action still to send/)).toBeOnTheScreen();
  });

  test('it is sent again only when its own driver signs back in', async () => {
    const { backend, startJob } = await renderWithUnsentAction();

    await act(async () => backend.setUser({ ...DRIVER, id: 'driver-2' }));
    await screen.findByText('No jobs assigned');
    expect(startJob).toHaveBeenCalledTimes(1);

    await act(async () => backend.setUser(DRIVER));
    await waitFor(() => expect(startJob).toHaveBeenCalledTimes(2));
  });
});

test('a link to another driver’s job says that it is not this driver’s', async () => {
  await renderDriverApp({ path: 'jobs/job-2', deniedIds: ['job-2'] });

  expect(await screen.findByText('This isn’t one of your jobs')).toBeOnTheScreen();
});
