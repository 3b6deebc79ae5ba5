import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { queueMail } from '@/functions/src/mail/mailQueue';
import { renderMail } from '@/functions/src/mail/mailTemplate';

import { setUpBackend } from '../../support/backend';
import { createUser } from '../../support/fixtures';
import { requestCode } from '../accounts/signInHelpers';
import { startMailOutage } from './mailOutage';

const CONTENT = renderMail({ subject: 'Queued', heading: 'Hello', paragraphs: [] });

const backend = setUpBackend();

async function queueMailFor(user) {
  const batch = backend.db.batch();
  queueMail(backend.services, batch, user.id, CONTENT);
  await batch.commit();
}

/** Runs the schedule and returns the recipient of every queued message received so far. */
async function runMailSchedule() {
  await backend.runSchedule('mail');
  return backend.mailServer.messages.filter(({ subject }) => subject === 'Queued').flatMap(({ to }) => to);
}

test('overlapping and later runs send a message once', async () => {
  const user = await createUser(backend);
  await queueMailFor(user);
  await Promise.all([runMailSchedule(), runMailSchedule()]);
  backend.clock.advance(HOUR_MS);
  expect(await runMailSchedule()).toEqual([user.email]);
});

test('the retry delay doubles after each failure', async () => {
  const user = await createUser(backend);
  await queueMailFor(user);
  const endMailOutage = await startMailOutage(backend);
  await runMailSchedule();
  backend.clock.advance(MINUTE_MS);
  await runMailSchedule();
  endMailOutage();

  backend.clock.advance(2 * MINUTE_MS - 1);
  expect(await runMailSchedule()).toEqual([]);
  backend.clock.advance(1);
  expect(await runMailSchedule()).toEqual([user.email]);
});

test('a message leased by a run that never finishes is sent when the lease expires', async () => {
  const user = await createUser(backend);
  await queueMailFor(user);
  await new Promise((onSendStarted) => {
    jest.spyOn(backend.services.mail, 'send').mockImplementationOnce(() => new Promise(onSendStarted));
    backend.runSchedule('mail');
  });
  expect(await runMailSchedule()).toEqual([]);
  backend.clock.advance(5 * MINUTE_MS);
  expect(await runMailSchedule()).toEqual([user.email]);
});

test('mail for an unconfirmed address waits until it is confirmed', async () => {
  const user = await createUser(backend, { emailVerified: false });
  await queueMailFor(user);
  expect(await runMailSchedule()).toEqual([]);
  await backend.call(user, 'confirmEmail', { code: await requestCode(backend, user.email) });
  expect(await runMailSchedule()).toEqual([user.email]);
});

test('waiting mail leaves the set of due messages, so it cannot block the queue', async () => {
  await queueMailFor(await createUser(backend, { emailVerified: false }));
  await runMailSchedule();
  expect(await backend.listDocuments('mailQueue')).toMatchObject([{ nextAttemptAt: null }]);
});

test('mail for a deleted account is dropped', async () => {
  await queueMailFor({ id: 'deleted' });
  expect(await runMailSchedule()).toEqual([]);
  expect(await backend.listDocuments('mailQueue')).toEqual([]);
});
