import type { TextFile } from '@/lib/services/device';

import { useServices } from './useServices';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

/** Calls `onPick` unless the user cancels. An error thrown by `onPick` becomes the mutation's `error`. */
export function useFilePicker(onPick: (file: TextFile) => void): Mutation {
  const { files } = useServices();
  return useSingleFlightMutation({
    mutationFn: async () => {
      const file = await files.pickTextFile();
      if (file) onPick(file);
    },
  });
}
