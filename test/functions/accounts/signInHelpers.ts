import { getCallableName } from '@/domain/api';
import { handleCall } from '@/functions/src/handleCall';
import { version as appVersion } from '@/package.json';

import type { Backend } from '../../support/backend';

export const EMAIL = 'mia@example.test';
export const PASSWORD = 'correct horse battery';

/** Requests a code and reads it from the SMTP server. */
export async function requestCode(backend: Backend, email = EMAIL) {
  await backend.call(null, 'requestSignInCode', { email });
  return /\b\d{6}\b/.exec(backend.mailServer.messages.at(-1).text)[0];
}

export function getWrongCode(code: string, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

function decodeToken(token: string) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
}

/** Calls the Auth emulator directly, because the client SDK reaches only its default project. */
async function callAuthEmulator(backend: Backend, method: string, body: object) {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const response = await fetch(`http://${host}/identitytoolkit.googleapis.com/v1/accounts:${method}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: 'Bearer owner' },
    body: JSON.stringify({ ...body, targetProjectId: backend.projectId, returnSecureToken: true }),
  });
  const { idToken, error } = await response.json();
  if (error) throw new Error(error.message);
  const claims = decodeToken(idToken);
  return { userId: claims.user_id, role: claims.role ?? 'customer', signedInAt: claims.auth_time * 1000 };
}

/** Returns the identity in the resulting ID token. */
export function signInWithPassword(backend: Backend, email = EMAIL) {
  return callAuthEmulator(backend, 'signInWithPassword', { email, password: PASSWORD });
}

export async function signInWithCode(backend: Backend, email = EMAIL) {
  const code = await requestCode(backend, email);
  const { customToken, passwordRemoved } = await backend.call(null, 'verifySignInCode', { email, code });
  const identity = await callAuthEmulator(backend, 'signInWithCustomToken', { token: customToken });
  return { identity, passwordRemoved };
}

export function callWithIdentity(backend: Backend, identity, operation, input = {}) {
  return handleCall(backend.services, {
    callableName: getCallableName(operation),
    data: { operation, input, appVersion },
    origin: { identity, ipAddress: '' },
  });
}

export async function signUpWithPassword(backend: Backend, email = EMAIL) {
  await backend.services.auth.createUser({ email, password: PASSWORD });
  const identity = await signInWithPassword(backend, email);
  await callWithIdentity(backend, identity, 'ensureProfile');
  return identity;
}
