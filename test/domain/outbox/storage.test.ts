import mapValues from 'lodash/mapValues';

import { buildEntry, buildJob, COMPLETE_ACTION, WINDOW_START } from '@/test/support/jobBuilders';
import { createPhoneStorage, openTestOutbox, waitForPendingCount } from '@/test/support/outbox';

import storedEntriesV1 from './storedEntries.v1.json';

const job = buildJob();
const start = { job, action: { type: 'start' } };
const complete = { job, action: COMPLETE_ACTION };

async function readAfterRestart(phoneStorage, options = {}) {
  return (await openTestOutbox(phoneStorage, options)).store.getState();
}

test('version 1 entries are read and sent', async () => {
  const phoneStorage = createPhoneStorage(mapValues(storedEntriesV1, (value) => JSON.stringify(value)));
  phoneStorage.photoFiles.set('cap.jpg', '/9j/AAAA');
  const call = jest.fn().mockResolvedValue({ outcome: 'applied' });
  const outbox = await openTestOutbox(phoneStorage, { call });

  outbox.startSending();
  await waitForPendingCount(outbox, 0);

  expect(outbox.store.getState().unreadableEntries).toEqual([]);
  expect(Object.fromEntries(call.mock.calls)).toMatchObject({
    startJob: { actionId: 'entry-1', orderId: 'job-1', occurredAt: 1803855660000 },
    arriveAtJob: { actionId: 'entry-2' },
    completeJob: { actionId: 'entry-3', deliveredLitres: 38.5, meterReading: 12045.5, hasPhoto: true },
    uploadJobPhoto: { actionId: 'entry-3', jpegBase64: '/9j/AAAA' },
    failJob: { actionId: 'entry-5', failureType: 'noAccess', reason: 'Gate closed' },
    cancelJob: { actionId: 'entry-6', reason: 'Truck broke down' },
  });
  expect(call).toHaveBeenCalledTimes(6);
});

test('entries keep their order across restarts when the device clock moves backwards', async () => {
  const phoneStorage = createPhoneStorage();
  const firstOutbox = await openTestOutbox(phoneStorage, {
    getTime: () => WINDOW_START,
    createId: () => 'b',
  });
  await firstOutbox.enqueueActions([start]);
  const secondOutbox = await openTestOutbox(phoneStorage, { getTime: () => 0, createId: () => 'a' });
  await secondOutbox.enqueueActions([complete]);

  const { entries } = await readAfterRestart(phoneStorage);
  expect(entries.map(({ action }) => action.type)).toEqual(['start', 'complete']);
});

test('another user on the same phone has none of the entries', async () => {
  const phoneStorage = createPhoneStorage();
  const outbox = await openTestOutbox(phoneStorage, { userId: 'driver-10' });
  await outbox.enqueueActions([complete]);

  const contents = await readAfterRestart(phoneStorage, { userId: 'driver-1' });
  expect(contents).toEqual({ entries: [], unreadableEntries: [] });
});

test('stored entries hold no gate code or mobile number', async () => {
  const phoneStorage = createPhoneStorage();
  const outbox = await openTestOutbox(phoneStorage);
  await outbox.enqueueActions([complete]);

  const storedText = [...phoneStorage.values.values()].join();
  expect(storedText).toContain(job.car.plate);
  expect(storedText).not.toContain(job.driverNotes);
  expect(storedText).not.toContain(job.customer.mobile);
});

test('a write that fails midway rejects and leaves no entry in memory or in storage', async () => {
  const phoneStorage = createPhoneStorage();
  phoneStorage.asyncStorage.multiSet = async ([[key, value]]) => {
    phoneStorage.values.set(key, value);
    throw new Error('SQLITE_FULL');
  };
  const outbox = await openTestOutbox(phoneStorage);

  await expect(outbox.enqueueActions([start, complete])).rejects.toThrow('SQLITE_FULL');
  expect(outbox.store.getState().entries).toEqual([]);
  expect(phoneStorage.values.size).toBe(0);
});

test('sending continues when the disk is too full to record the replies', async () => {
  const phoneStorage = createPhoneStorage();
  const call = jest.fn().mockResolvedValue({ outcome: 'applied' });
  const outbox = await openTestOutbox(phoneStorage, { call });
  await outbox.enqueueActions([start, complete]);
  phoneStorage.asyncStorage.multiSet = () => Promise.reject(new Error('SQLITE_FULL'));

  outbox.startSending();
  await waitForPendingCount(outbox, 0);
  expect(call).toHaveBeenCalledTimes(2);
});

test.each([
  ['truncated JSON', '{"version":1,"entry":{"id":"a'],
  ['a later format version', JSON.stringify({ version: 2, entry: buildEntry() })],
  ['an unknown action', JSON.stringify({ version: 1, entry: buildEntry({ action: { type: 'wash' } }) })],
  ['missing litres', JSON.stringify({ version: 1, entry: buildEntry({ action: { type: 'complete' } }) })],
  ['no action', JSON.stringify({ version: 1, entry: buildEntry({ action: undefined }) })],
  ['null', 'null'],
])('a value with %s is kept as unreadable, and other entries still work', async (_description, text) => {
  const phoneStorage = createPhoneStorage({ 'outbox:driver-1:damaged': text });
  const outbox = await openTestOutbox(phoneStorage);
  await outbox.enqueueActions([start]);

  expect(await readAfterRestart(phoneStorage)).toMatchObject({
    entries: [{ action: start.action }],
    unreadableEntries: [{ id: 'damaged', text }],
  });
});

test('removing a photo entry deletes its file', async () => {
  const phoneStorage = createPhoneStorage();
  phoneStorage.photoFiles.set('cap.jpg', '/9j/AAAA');
  const outbox = await openTestOutbox(phoneStorage);
  await outbox.enqueueActions([{ job, action: { ...COMPLETE_ACTION, photoFileName: 'cap.jpg' } }]);
  const [completionEntry, photoEntry] = outbox.store.getState().entries;

  await outbox.removeEntries([completionEntry.id]);
  expect(phoneStorage.photoFiles.has('cap.jpg')).toBe(true);
  await outbox.removeEntries([photoEntry.id]);
  expect(phoneStorage.photoFiles.has('cap.jpg')).toBe(false);
});
