import { createContext, useContext } from 'react';

import type { User } from '@/domain/model/user';
import type { WritableFields } from '@/lib/backend/types';
import { isOnline } from '@/lib/connectivity';
import { UnreachableError } from '@/lib/errors';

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
