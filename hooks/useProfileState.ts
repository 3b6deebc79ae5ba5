import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Role, User } from '@/domain/model/user';
import { PermissionDeniedError } from '@/lib/errors';

import { useLiveDocument } from './useLiveQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';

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
