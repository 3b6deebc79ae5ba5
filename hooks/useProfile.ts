import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useRef } from 'react';

import type { Role, User } from '@/domain/model/user';
import type { WritableFields } from '@/lib/backend/types';
import { isOnline } from '@/lib/connectivity';
import { PermissionDeniedError, UnreachableError } from '@/lib/errors';

import { useLiveDocument } from './useLiveQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

export const ProfileContext = createContext<User | null>(null);

/** The signed-in user's live document. The role's screens are mounted only once it has loaded. */
export function useProfile(): User {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile was called outside ProfileContext');
  return profile;
}

export function useUpdateProfile(): Mutation<WritableFields['users']> {
  const { database } = useServices().backend;
  const { userId } = useSession();
  return useSingleFlightMutation({
    mutationFn: async (fields) => {
      // Firestore would hold an offline write in memory, and lose it if the app closed.
      if (!isOnline()) throw new UnreachableError();
      await database.updateDocument('users', userId, fields);
    },
  });
}

/** Switches the session to `documentRole`, once the ID token carries the matching claim. */
function useRoleSync(documentRole: Role | undefined): void {
  const { auth } = useServices().backend;
  const { role, changeRole } = useSession();
  const { mutate: switchRole } = useMutation({
    mutationFn: async (nextRole: Role) => {
      await auth.refreshToken();
      changeRole(nextRole);
    },
    networkMode: 'online',
    retry: 5,
  });

  useEffect(() => {
    if (documentRole && documentRole !== role) switchRole(documentRole);
  }, [documentRole, role, switchRole]);
}

/**
 * The value for ProfileContext. Creates the document of a new account, follows a role change, and signs out
 * when the account is deleted or the sign-in is revoked on another device.
 */
export function useProfileState(): Pick<UseQueryResult<User>, 'data' | 'error'> & { refetch: () => unknown } {
  const { auth, call } = useServices().backend;
  const { data: profile, error, refetch } = useLiveDocument('users', useSession().userId);
  const { mutate: createProfile, error: creationError } = useMutation({
    mutationFn: () => call('ensureProfile', {}),
    networkMode: 'online',
    retry: 2,
  });
  const hasExistedRef = useRef(false);
  useRoleSync(profile?.role);

  useEffect(() => {
    if (profile) hasExistedRef.current = true;
    if (profile !== null) return;
    if (hasExistedRef.current) void auth.signOut();
    else createProfile();
  }, [profile, auth, createProfile]);

  useEffect(() => {
    // The rules deny users their own document only when their sign-in has been revoked.
    if (error instanceof PermissionDeniedError) void auth.signOut();
  }, [error, auth]);

  if (profile === null) return { data: undefined, error: creationError, refetch: () => createProfile() };
  return { data: profile, error, refetch };
}
