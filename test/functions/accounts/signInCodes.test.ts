import range from 'lodash/range';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { CODE_POLICY, sendCode } from '@/functions/src/accounts/signInCodes';

import { setUpBackend } from '../../support/backend';
import { dumpDatabase } from '../../support/databaseDump';
import { createUser } from '../../support/fixtures';
import { startMailOutage } from '../mail/mailOutage';
import { EMAIL, getWrongCode, requestCode, signInWithCode } from './signInHelpers';

const backend = setUpBackend();

function verifyCode(code, email = EMAIL) {
  return backend.call(null, 'verifySignInCode', { email, code });
}

function expectCodeAccepted(code) {
  return expect(verifyCode(code)).resolves.toHaveProperty('customToken');
}

function expectCodeRefused(code, email = EMAIL) {
  return expect(verifyCode(code, email)).rejects.toMatchObject({ code: 'invalidCode', field: 'code' });
}

describe('requesting a code', () => {
  test('gives the same reply whether or not the account exists', async () => {
    const { email } = await createUser(backend);
    const knownReply = await backend.call(null, 'requestSignInCode', { email });
    expect(await backend.call(null, 'requestSignInCode', { email: EMAIL })).toEqual(knownReply);
    expect(backend.mailServer.messages.map(({ to }) => to)).toEqual([[email], [EMAIL]]);
  });

  test('stores neither the code nor the address', async () => {
    const code = await requestCode(backend);
    expect(JSON.stringify(await dumpDatabase(backend.db))).not.toMatch(new RegExp(`\\b${code}\\b|${EMAIL}`));
  });

  test('is refused until 60 seconds after the last send', async () => {
    await requestCode(backend);
    backend.clock.advance(MINUTE_MS - 1);
    await expect(requestCode(backend)).rejects.toThrow('another in 1 second.');
    backend.clock.advance(1);
    await expectCodeAccepted(await requestCode(backend));
  });

  test('sends one email for two requests at once', async () => {
    await Promise.allSettled([requestCode(backend), requestCode(backend)]);
    expect(backend.mailServer.messages).toHaveLength(1);
  });

  test('is limited per address for an hour', async () => {
    for (let count = 0; count < CODE_POLICY.sendsPerAddressPerHour; count++) {
      await requestCode(backend);
      backend.clock.advance(MINUTE_MS);
    }
    await expect(requestCode(backend, EMAIL.toUpperCase())).rejects.toMatchObject({ code: 'rateLimited' });
    backend.clock.advance(HOUR_MS);
    await expectCodeAccepted(await requestCode(backend));
  });

  test('is limited per caller without affecting other callers', async () => {
    for (const index of range(CODE_POLICY.sendsPerCallerPerHour)) {
      await requestCode(backend, `person${index}@example.test`);
    }
    await expect(requestCode(backend)).rejects.toMatchObject({ code: 'rateLimited' });
    await expect(sendCode(backend.services, EMAIL, 'another caller')).resolves.toBeUndefined();
  });

  test('reports a mail outage and can be repeated at once', async () => {
    const endMailOutage = await startMailOutage(backend);
    await expect(requestCode(backend)).rejects.toMatchObject({ code: 'providerUnavailable' });
    endMailOutage();
    await expectCodeAccepted(await requestCode(backend));
  });
});

describe('a code', () => {
  test('works just before 10 minutes', async () => {
    const code = await requestCode(backend);
    backend.clock.advance(10 * MINUTE_MS - 1);
    await expectCodeAccepted(code);
  });

  test('expires at 10 minutes', async () => {
    const code = await requestCode(backend);
    backend.clock.advance(10 * MINUTE_MS);
    await expectCodeRefused(code);
  });

  test('may be typed with a space', async () => {
    const code = await requestCode(backend);
    await expectCodeAccepted(`${code.slice(0, 3)} ${code.slice(3)}`);
  });

  test('works once', async () => {
    const code = await requestCode(backend);
    await verifyCode(code);
    await expectCodeRefused(code);
  });

  test('works once when sent twice at the same time', async () => {
    const code = await requestCode(backend);
    const results = await Promise.allSettled([verifyCode(code), verifyCode(code)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('does not work for another address', async () => {
    await expectCodeRefused(await requestCode(backend), 'other@example.test');
  });

  test('works on the fifth try', async () => {
    const code = await requestCode(backend);
    for (const offset of [1, 2, 3, 4]) await expectCodeRefused(getWrongCode(code, offset));
    await expectCodeAccepted(code);
  });

  test('does not work on the sixth try', async () => {
    const code = await requestCode(backend);
    for (const offset of [1, 2, 3, 4, 5]) await expectCodeRefused(getWrongCode(code, offset));
    await expectCodeRefused(code);
  });

  test('is compared with at most 5 of 20 parallel guesses', async () => {
    const code = await requestCode(backend);
    const refusals = await Promise.all(
      range(1, 21).map((offset) => verifyCode(getWrongCode(code, offset)).catch((error) => error)),
    );
    expect(refusals.map((refusal) => refusal.code)).toEqual(Array(20).fill('invalidCode'));
    const uncomparedGuesses = refusals.filter(({ message }) => message.startsWith('Too many tries'));
    expect(uncomparedGuesses.length).toBeGreaterThanOrEqual(15);
    await expectCodeRefused(code);
  });
});

test('logs hold no code, token or address', async () => {
  const endMailOutage = await startMailOutage(backend);
  await expect(requestCode(backend)).rejects.toThrow();
  endMailOutage();
  await signInWithCode(backend);
  const code = await requestCode(backend);
  await expectCodeRefused(getWrongCode(code));

  expect(backend.logs.length).toBeGreaterThan(0);
  const secretPattern = new RegExp(`${code}|${getWrongCode(code)}|${EMAIL}|eyJ`);
  expect(JSON.stringify(backend.logs)).not.toMatch(secretPattern);
});
