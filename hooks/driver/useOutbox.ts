import { useStore } from 'zustand';

import type { ActionRequest } from '@/domain/jobs/outboxEntry';
import { useSingleFlightMutation } from '@/hooks/useSingleFlightMutation';
import type { OutboxContents } from '@/store/outbox/storage';

import { useDriverStores } from './useDriverStores';

const SAVE_ERROR_MESSAGE = 'That wasn’t saved. Free up some space on this phone, then try again.';

interface Recording {
  requests: ActionRequest[];
  onSaved: () => void;
}

interface ActionRecorder {
  /** Calls `onSaved` once `requests` are stored on the phone. Repeat calls are ignored until then. */
  recordActions: (requests: ActionRequest[], onSaved: () => void) => void;
  saveError: string | null;
}

export function useOutboxContents(): OutboxContents {
  return useStore(useDriverStores().outbox.store);
}

export function useActionRecorder(): ActionRecorder {
  const { outbox } = useDriverStores();
  const { mutate, isError } = useSingleFlightMutation({
    mutationFn: ({ requests }: Recording) => outbox.enqueueActions(requests),
    // Unlike a callback passed to `mutate`, this runs even if the job's new status has unmounted the caller.
    onSuccess: (_result, { onSaved }) => onSaved(),
  });
  return {
    recordActions: (requests, onSaved) => mutate({ requests, onSaved }),
    saveError: isError ? SAVE_ERROR_MESSAGE : null,
  };
}
