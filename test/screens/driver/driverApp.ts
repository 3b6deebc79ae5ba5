import { act, fireEvent, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { MINUTE_MS } from '@/domain/time';
import { buildJob, buildWindow } from '@/test/support/jobBuilders';
import { buildUser, renderApp } from '@/test/support/renderApp';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

export const DRIVER = buildUser({ id: 'driver-1', role: 'driver', serviceAreaIds: ['sydney'] });

/** A job whose window has started. */
export function buildCurrentJob(overrides = {}) {
  const windowStart = Date.now() - MINUTE_MS;
  return buildJob({ ...buildWindow(windowStart), assignedAt: windowStart, ...overrides });
}

/** The server accepts every job action but leaves the documents unchanged, as if the listener were behind. */
export function renderDriverApp({ jobs = [], driverStatuses = [], operations = {}, ...options } = {}) {
  return renderApp({
    user: DRIVER,
    documents: { jobs, driverStatuses },
    operations: {
      sendHeartbeat: () => ({ serverTime: Date.now() }),
      startJob: noop,
      arriveAtJob: noop,
      failJob: noop,
      cancelJob: noop,
      completeJob: () => ({ outcome: 'applied' }),
      ...operations,
    },
    ...options,
  });
}

export function listCallInputs(backend, operation: string) {
  return backend.call.mock.calls.filter(([name]) => name === operation).map(([, input]) => input);
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function fillCompletionForm({ litres = '38.5', meterReading = '1200' } = {}) {
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Plate and fuel match' }));
  fireEvent.changeText(await screen.findByLabelText('Litres pumped'), litres);
  fireEvent.changeText(await screen.findByLabelText('Meter reading'), meterReading);
}

export async function confirmCompletion() {
  await pressButton('Review');
  await pressButton(/^Confirm \d/);
}
