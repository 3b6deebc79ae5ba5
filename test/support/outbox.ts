import { randomUUID } from 'node:crypto';

import { isPending } from '@/domain/jobs/outboxEntry';
import { openOutbox, type Outbox, type OutboxOptions } from '@/store/outbox/openOutbox';
import { calculateBackoffMs } from '@/store/outbox/scheduler';
import { createOutboxStorage, type BatchStorage } from '@/store/outbox/storage';

/** The parts of a phone that survive a restart of the app: AsyncStorage and the photo files. */
export function createPhoneStorage(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));
  const photoFiles = new Map<string, string>();
  return {
    values,
    photoFiles,
    asyncStorage: {
      getAllKeys: async () => [...values.keys()].sort(),
      multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
      multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
      multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    } satisfies BatchStorage,
    photos: {
      readBase64: async (fileName: string) => photoFiles.get(fileName) ?? null,
      deletePhoto: async (fileName: string) => void photoFiles.delete(fileName),
    },
  };
}

export type PhoneStorage = ReturnType<typeof createPhoneStorage>;

/** Opens the real outbox over `phoneStorage`. It sends nothing until `startSending` is called. */
export function openTestOutbox(
  phoneStorage: PhoneStorage,
  { userId = 'driver-1', ...overrides }: Partial<OutboxOptions> & { userId?: string } = {},
) {
  return openOutbox({
    storage: createOutboxStorage(phoneStorage.asyncStorage, userId),
    photos: phoneStorage.photos,
    call: () => Promise.reject(new Error('options.call was not provided')),
    isOnline: () => true,
    getRetryDelayMs: calculateBackoffMs,
    createId: randomUUID,
    getTime: () => Date.now(),
    ...overrides,
  });
}

/** Resolves once at most `maxPendingCount` entries are pending. */
export function waitForPendingCount(outbox: Outbox, maxPendingCount: number) {
  return new Promise<void>((resolve) => {
    const checkCount = () => {
      if (outbox.store.getState().entries.filter(isPending).length <= maxPendingCount) resolve();
    };
    outbox.store.subscribe(checkCount);
    checkCount();
  });
}
