import * as yup from 'yup';

import { ROLES, type Role } from '@/domain/model/user';
import type { AuthClient, AuthUser } from '@/lib/backend/types';
import { openUserCache, type UserCache } from '@/lib/queryCache';
import type { KeyValueStorage } from '@/lib/services/device';
import { clearUserStorage } from '@/lib/userStorage';

interface Session extends AuthUser {
  role: Role;
}

export interface ActiveSession extends Session {
  cache: UserCache;
  /** Replaces the session with one that has `role` and an empty cache. */
  changeRole(role: Role): void;
}

const SESSION_KEY = 'session';
const SESSION_FORMAT_VERSION = 1;

const savedSessionSchema = yup.object({
  version: yup.number().oneOf([SESSION_FORMAT_VERSION]).required(),
  userId: yup.string().required(),
  email: yup.string().defined(),
  role: yup.string().oneOf(ROLES).required(),
});

async function loadSession(storage: KeyValueStorage): Promise<Session | null> {
  try {
    const json = await storage.getItem(SESSION_KEY);
    return json === null ? null : savedSessionSchema.validateSync(JSON.parse(json));
  } catch {
    // A damaged entry is rewritten when Auth reports the user.
    return null;
  }
}

function saveSession(storage: KeyValueStorage, session: Session | null): Promise<void> {
  if (!session) return storage.removeItem(SESSION_KEY);
  return storage.setItem(SESSION_KEY, JSON.stringify({ ...session, version: SESSION_FORMAT_VERSION }));
}

/**
 * Reports the saved session first, because Firebase Auth waits for the network before it reports a user,
 * and then each sign-in and sign-out. Returns a stop function.
 */
export function watchSession(
  auth: AuthClient,
  storage: KeyValueStorage,
  onChange: (session: ActiveSession | null) => void,
): () => void {
  let current: ActiveSession | null = null;
  let taskQueue = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): void {
    taskQueue = taskQueue.then(task).catch(console.error);
  }

  function changeRole(role: Role): void {
    enqueueTask(async () => {
      if (current) await activateSession({ userId: current.userId, email: current.email, role });
    });
  }

  async function activateSession(session: Session | null): Promise<void> {
    current?.cache.close();
    // A storage failure, such as a full disk, must not prevent signing in or out.
    if (current && current.userId !== session?.userId)
      await clearUserStorage(current.userId).catch(console.error);
    await saveSession(storage, session).catch(console.error);

    current = session && { ...session, changeRole, cache: await openUserCache(session.userId, session.role) };
    onChange(current);
  }

  async function restoreSession(): Promise<void> {
    const savedSession = await loadSession(storage);
    if (savedSession) await activateSession(savedSession);
  }

  async function handleUserChange(user: AuthUser | null): Promise<void> {
    if (!user) return activateSession(null);
    if (user.userId === current?.userId) return;
    // If an expired token cannot be refreshed, the user's document corrects the role later.
    const role = await auth.getRoleClaim().catch((): Role => 'customer');
    await activateSession({ ...user, role });
  }

  enqueueTask(restoreSession);
  const unsubscribe = auth.onUserChange((user) => enqueueTask(() => handleUserChange(user)));

  return () => {
    unsubscribe();
    current?.cache.close();
  };
}
