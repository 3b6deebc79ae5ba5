import range from 'lodash/range';

import { listOutboxProblems } from '@/domain/jobs/outboxEntry';
import { Refusal } from '@/domain/refusal';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { UnreachableError } from '@/lib/errors';
import { calculateBackoffMs } from '@/store/outbox/scheduler';
import { buildJob, COMPLETE_ACTION, WINDOW_START } from '@/test/support/jobBuilders';
import { createPhoneStorage, openTestOutbox } from '@/test/support/outbox';

const MAX_BACKOFF_MS = 30_000;

const job = buildJob();
const otherJob = buildJob({ id: 'job-2' });
const start = { job, action: { type: 'start' } };
const arrive = { job, action: { type: 'arrive' } };
const complete = { job, action: COMPLETE_ACTION };
const completeWithPhoto = { job, action: { ...COMPLETE_ACTION, photoFileName: 'cap.jpg' } };

const createPendingPromise = () => new Promise(() => {});
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startOutbox(overrides = {}) {
  const phoneStorage = createPhoneStorage();
  phoneStorage.photoFiles.set('cap.jpg', '/9j/AAAA');
  const call = jest.fn().mockResolvedValue({ outcome: 'applied' });
  const outbox = await openTestOutbox(phoneStorage, { call, ...overrides });
  return {
    outbox,
    call,
    phoneStorage,
    stopSending: outbox.startSending(),
    enqueueActions: (requests) => outbox.enqueueActions(requests).then(flushPromises),
    listOperations: () => call.mock.calls.map(([operation]) => operation),
    listEntries: () => outbox.store.getState().entries,
  };
}

beforeEach(() => jest.useFakeTimers({ now: WINDOW_START }));
afterEach(() => jest.useRealTimers());

describe('ordering', () => {
  test('an action waits for the reply to the previous action of its job', async () => {
    const { call, enqueueActions, listOperations } = await startOutbox();
    call.mockImplementationOnce(createPendingPromise);
    await enqueueActions([start, arrive]);
    expect(listOperations()).toEqual(['startJob']);
  });

  test('a stalled job does not block another job', async () => {
    const { call, enqueueActions, listEntries } = await startOutbox();
    call.mockImplementationOnce(createPendingPromise);
    await enqueueActions([start, { ...start, job: otherJob }]);
    expect(listEntries()).toMatchObject([{ state: 'pending' }, { state: 'sent' }]);
  });

  test('at most eight actions are in flight', async () => {
    const { call, enqueueActions } = await startOutbox();
    call.mockImplementation(createPendingPromise);
    await enqueueActions(range(40).map((index) => ({ ...start, job: buildJob({ id: `job-${index}` }) })));
    expect(call).toHaveBeenCalledTimes(8);
  });
});

describe('retries', () => {
  test.each([
    ['no reply', new UnreachableError()],
    ['an unexpected error', new TypeError('undefined is not a function')],
    ['an expired token', new Refusal('unauthenticated', 'Sign in again.')],
    ['an outdated role claim', new Refusal('forbidden', 'Not allowed.')],
    ['a required update', new Refusal('updateRequired', 'Update Brimful.')],
    ['a rate limit', new Refusal('rateLimited', 'Slow down.')],
    ['a provider outage', new Refusal('providerUnavailable', 'Try later.')],
  ])('after %s, the same request is sent again', async (_description, error) => {
    const { call, enqueueActions, listEntries } = await startOutbox();
    call.mockRejectedValueOnce(error);
    await enqueueActions([complete]);
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
    expect(call.mock.calls[1]).toEqual(call.mock.calls[0]);
    expect(listEntries()).toMatchObject([{ state: 'sent' }]);
  });

  test('an entry that fails for a whole day is still pending', async () => {
    const { call, enqueueActions, listEntries } = await startOutbox({ getRetryDelayMs: () => HOUR_MS });
    call.mockRejectedValue(new UnreachableError());
    await enqueueActions([complete]);
    await jest.advanceTimersByTimeAsync(DAY_MS);
    expect(call).toHaveBeenCalledTimes(25);
    expect(listEntries()).toMatchObject([{ state: 'pending' }]);
  });

  test.each([
    [1, 500, 1_000],
    [3, 2_000, 4_000],
    [5_000, 15_000, MAX_BACKOFF_MS],
  ])('the delay after failure %d is spread from %d to %d ms', (failureCount, minDelayMs, maxDelayMs) => {
    const random = jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);
    const delays = [calculateBackoffMs(failureCount), calculateBackoffMs(failureCount)];
    random.mockRestore();
    expect(delays).toEqual([minDelayMs, maxDelayMs]);
  });

  test('a reconnect does not cut the back-off short', async () => {
    const { outbox, call, enqueueActions } = await startOutbox();
    call.mockRejectedValue(new UnreachableError());
    await enqueueActions([start]);
    outbox.sendPending();
    expect(call).toHaveBeenCalledTimes(1);
  });

  test('skipBackoff sends immediately', async () => {
    const { outbox, call, enqueueActions } = await startOutbox();
    call.mockRejectedValue(new UnreachableError());
    await enqueueActions([start]);
    outbox.skipBackoff();
    expect(call).toHaveBeenCalledTimes(2);
  });

  test('an action recorded offline is sent later with its original time', async () => {
    const isOnline = jest.fn(() => false);
    const { outbox, call, enqueueActions } = await startOutbox({ isOnline });
    await enqueueActions([complete]);
    await jest.advanceTimersByTimeAsync(4 * HOUR_MS);
    isOnline.mockReturnValue(true);
    outbox.sendPending();
    expect(call.mock.calls).toMatchObject([['completeJob', { occurredAt: WINDOW_START }]]);
  });

  test('nothing is sent after sending stops, so the next user’s token is never used', async () => {
    const { outbox, call, stopSending } = await startOutbox();
    call.mockImplementationOnce(async () => stopSending());
    await outbox.enqueueActions([start, arrive]);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(call).toHaveBeenCalledTimes(1);
  });
});

describe('refusals and conflicts', () => {
  const refusal = new Refusal('invalidState', 'This order was cancelled.');

  test('a refused entry keeps its reason and is not sent again', async () => {
    const { call, enqueueActions, listEntries } = await startOutbox();
    call.mockRejectedValue(refusal);
    await enqueueActions([start]);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(call).toHaveBeenCalledTimes(1);
    expect(listEntries()).toMatchObject([{ state: 'refused', message: refusal.message }]);
  });

  test('a completion is sent after its Start and Arrived were refused', async () => {
    const { call, enqueueActions, listEntries } = await startOutbox();
    call.mockRejectedValueOnce(refusal).mockRejectedValueOnce(refusal);
    call.mockResolvedValue({ outcome: 'conflict', message: refusal.message });
    await enqueueActions([start, arrive, complete]);
    expect(listEntries().at(-1)).toMatchObject({ state: 'conflict', message: refusal.message });
  });

  test('dismissing a conflict keeps its completion and removes the refusals before it', async () => {
    const { outbox, call, enqueueActions, listEntries } = await startOutbox();
    call.mockRejectedValueOnce(refusal).mockResolvedValue({ outcome: 'conflict', message: refusal.message });
    await enqueueActions([arrive, complete]);
    await outbox.dismissConflict(listOutboxProblems(listEntries())[0]);
    expect(listEntries()).toMatchObject([{ action: COMPLETE_ACTION, state: 'conflictSeen' }]);
  });

  test('retryRefused sends a job’s refused entries in their original order', async () => {
    const { outbox, call, enqueueActions, listOperations } = await startOutbox();
    call.mockRejectedValueOnce(refusal).mockRejectedValueOnce(refusal);
    await enqueueActions([start, arrive]);
    await outbox.retryRefused(job.id).then(flushPromises);
    expect(listOperations()).toEqual(['startJob', 'arriveAtJob', 'startJob', 'arriveAtJob']);
  });
});

describe('photos', () => {
  test('a photo is uploaded after its completion, under the completion’s id', async () => {
    const { call, enqueueActions, listEntries } = await startOutbox();
    await enqueueActions([completeWithPhoto]);
    const actionId = listEntries()[0].id;
    expect(call.mock.calls).toMatchObject([
      ['completeJob', { actionId, hasPhoto: true }],
      ['uploadJobPhoto', { actionId, jpegBase64: '/9j/AAAA' }],
    ]);
  });

  test('a photo waits while its completion is in back-off', async () => {
    const { call, enqueueActions, listOperations } = await startOutbox();
    call.mockRejectedValueOnce(new UnreachableError());
    await enqueueActions([completeWithPhoto]);
    expect(listOperations()).toEqual(['completeJob']);
  });

  test('a stalled upload does not delay the next completion', async () => {
    const { call, enqueueActions, listEntries } = await startOutbox();
    call.mockResolvedValueOnce({ outcome: 'applied' }).mockImplementationOnce(createPendingPromise);
    await enqueueActions([completeWithPhoto]);
    await enqueueActions([{ ...complete, job: otherJob }]);
    expect(listEntries().map(({ state }) => state)).toEqual(['sent', 'pending', 'sent']);
  });

  test('a missing photo file is reported and leaves the completion sent', async () => {
    const { phoneStorage, enqueueActions, listEntries } = await startOutbox();
    phoneStorage.photoFiles.clear();
    await enqueueActions([completeWithPhoto]);
    expect(listEntries()).toMatchObject([
      { state: 'sent' },
      { state: 'refused', message: 'The photo is no longer on this phone.' },
    ]);
  });
});
