import filter from 'lodash/filter';

import { callInProcess } from '@/dev/functions/callInProcess';
import { createDevServices } from '@/dev/functions/devServices';
import type { OperationInput, OperationName } from '@/domain/api';
import type { CollectionName } from '@/domain/model/collections';
import { getCollection, getReference, readDocument, readQuery } from '@/functions/src/core/firestore';
import { runSchedule, SCHEDULES, type ScheduleName } from '@/functions/src/schedules';

export function createFrozenClock(initialTime: number) {
  let currentTime = initialTime;
  return {
    now: () => currentTime,
    set(timestamp: number) {
      currentTime = timestamp;
    },
  };
}

async function deleteEmulatorData(host: string | undefined, resourcePath: string) {
  const response = await fetch(`http://${host}/emulator/v1/projects/${resourcePath}`, {
    method: 'DELETE',
    // The Auth emulator may close an idle keep-alive connection just as the next request reuses it.
    headers: { connection: 'close' },
  });
  if (!response.ok) throw new Error(`DELETE ${resourcePath} returned status ${response.status}`);
}

/** Runs the real handlers in this process against the emulators. It uses no test runner's globals. */
export function createBackendClient({ projectId, settings, clock }) {
  const logs = [];
  const createLogMethod = (level) => (message, fields) => logs.push({ level, message, ...fields });
  const logger = {
    info: createLogMethod('info'),
    warn: createLogMethod('warn'),
    error: createLogMethod('error'),
  };
  const defaultServices = createDevServices({ projectId, settings, clock, logger });
  const services = { ...defaultServices };
  const pendingCalls = new Set<Promise<unknown>>();

  async function call<Name extends OperationName>(
    caller,
    operation: Name,
    input = {} as OperationInput<Name>,
  ) {
    const pendingCall = callInProcess(services, caller, operation, input);
    pendingCalls.add(pendingCall);
    try {
      return await pendingCall;
    } finally {
      pendingCalls.delete(pendingCall);
    }
  }

  /** A handler keeps running after its caller stops waiting, and would otherwise run on into a later test. */
  async function waitForPendingCalls() {
    await Promise.allSettled(pendingCalls);
  }

  return {
    projectId,
    /** A test may replace any member. `reset` restores them. */
    services,
    db: services.db,
    logs,
    clock: { ...clock, advance: (durationMs: number) => clock.set(clock.now() + durationMs) },

    call,
    waitForPendingCalls,

    runSchedule: (name: ScheduleName) => runSchedule(services, SCHEDULES[name]),

    readDocument: <Name extends CollectionName>(collection: Name, id: string) =>
      readDocument(getReference(defaultServices.db, collection, id)),

    /** Filters in memory, so that assertions need no indexes. */
    async listDocuments<Name extends CollectionName>(collection: Name, expectedFields = {}) {
      return filter(await readQuery(getCollection(defaultServices.db, collection)), expectedFields);
    },

    async reset() {
      await waitForPendingCalls();
      Object.assign(services, defaultServices);
      logs.length = 0;
      await Promise.all([
        deleteEmulatorData(process.env.FIRESTORE_EMULATOR_HOST, `${projectId}/databases/(default)/documents`),
        deleteEmulatorData(process.env.FIREBASE_AUTH_EMULATOR_HOST, `${projectId}/accounts`),
      ]);
    },

    async close() {
      await waitForPendingCalls();
      await defaultServices.db.terminate();
    },
  };
}

export type BackendClient = ReturnType<typeof createBackendClient>;
