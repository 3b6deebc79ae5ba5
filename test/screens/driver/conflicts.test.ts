import { act, screen } from '@testing-library/react-native';

import { pressControl } from '@/test/support/interactions';

import {
  buildCurrentJob,
  confirmCompletion,
  DRIVER,
  fillCompletionForm,
  listCallInputs,
  renderDriverApp,
} from './driverApp';

let backend;

beforeEach(async () => {
  const job = buildCurrentJob({ status: 'cancelled', finishedAt: Date.now() });
  ({ backend } = await renderDriverApp({
    jobs: [job],
    path: `jobs/${job.id}/complete`,
    operations: { completeJob: () => ({ outcome: 'conflict', message: 'This order was cancelled.' }) },
  }));
  await fillCompletionForm();
  await confirmCompletion();
  await screen.findByText('1 job needs a look');
});

function resolveConflict(status) {
  const [{ actionId }] = listCallInputs(backend, 'completeJob');
  return act(async () =>
    backend.setDocument('conflicts', { id: 'conflict-1', driverId: DRIVER.id, actionId, status }),
  );
}

test('Outbox shows the decision on an unread conflict', async () => {
  await pressControl('See why');
  await screen.findByText('Sent for review');

  await resolveConflict('accepted');

  expect(await screen.findByText('Fill accepted')).toBeOnTheScreen();
});

test.each([
  ['charged', 'Fuel charged'],
  ['writtenOff', 'Written off'],
])('History shows a dismissed conflict with status %s as %s', async (status, expectedLabel) => {
  await pressControl('See why');
  await pressControl('Got it');
  await pressControl('Back');
  await pressControl('History', 'tab');

  await resolveConflict(status);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
