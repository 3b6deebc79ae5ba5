import noop from 'lodash/noop';

import { MINUTE_MS } from '@/domain/time';
import { buildUser } from '@/test/support/documentBuilders';
import { enterText, pressControl } from '@/test/support/interactions';
import { buildJob, buildWindow } from '@/test/support/jobBuilders';
import { renderApp } from '@/test/support/renderApp';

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

export async function fillCompletionForm({ litres = '38.5', meterReading = '1200' } = {}) {
  await pressControl('Plate and fuel match', 'checkbox');
  await enterText('Litres pumped', litres);
  await enterText('Meter reading', meterReading);
}

export async function confirmCompletion() {
  await pressControl('Review');
  await pressControl(/^Confirm \d/);
}
