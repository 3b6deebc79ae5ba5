import { createContext, useContext, useEffect, useState } from 'react';

import type { AppServices } from '@/lib/services';
import { watchSession, type ActiveSession } from '@/lib/session';

export const SessionContext = createContext<ActiveSession | null>(null);

/** The signed-in user's id, email and role. For screens that are mounted only while signed in. */
export function useSession(): ActiveSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called while signed out');
  return session;
}

/** The value for SessionContext: `undefined` while it is being restored, and `null` when signed out. */
export function useSessionState({ backend, signInStorage }: AppServices): ActiveSession | null | undefined {
  const [session, setSession] = useState<ActiveSession | null>();
  useEffect(() => watchSession(backend.auth, signInStorage, setSession), [backend, signInStorage]);
  return session;
}
