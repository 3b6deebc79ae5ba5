import { setTimeout } from 'node:timers/promises';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { HOUR_MS } from '@/domain/time';
import type { BackendClient } from '@/test/support/backendClient';
import { assertIndexesDeclared } from '@/test/support/indexCheck';
import { createDevice, type Device, type DeviceOptions } from './device';
import { resetLocalServices } from './localServices';
import { connectToStackBackend } from './stackBackend';

export { expect };
export { disconnectBackend, goOffline, goOnline, reconnectBackend } from './device';
export { listMail, setFeedReply, waitForMail } from './localServices';

interface TestFixtures {
  /** Arranges and reads stored data. Each test starts with no data and with the real time. */
  backend: BackendClient;
  /** Opens `path` on a new device, signed in as `user` if one is given. A console or page error fails the test. */
  openApp: (options?: DeviceOptions & { path?: string }) => Promise<Page>;
}

const HOUR_MARGIN_MS = 45_000;

/** The windows on offer change on the hour, which must not happen between a test's quote and its order. */
async function waitPastImminentHour() {
  const remainingMs = HOUR_MS - (Date.now() % HOUR_MS);
  if (remainingMs < HOUR_MARGIN_MS) await setTimeout(remainingMs);
}

export const test = baseTest.extend<TestFixtures, { workerBackend: BackendClient }>({
  workerBackend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const backend = connectToStackBackend();
      await use(backend);
      await backend.close();
      await assertIndexesDeclared(backend.projectId);
    },
    { scope: 'worker' },
  ],

  backend: [
    async ({ workerBackend }, use) => {
      await waitPastImminentHour();
      workerBackend.clock.set(Date.now());
      await Promise.all([workerBackend.reset(), resetLocalServices()]);
      await use(workerBackend);
    },
    { auto: true },
  ],

  openApp: async ({ browser }, use) => {
    const devices: Device[] = [];
    await use(async ({ path = '/', ...deviceOptions } = {}) => {
      const device = await createDevice(browser, deviceOptions);
      devices.push(device);
      await device.page.goto(path);
      return device.page;
    });
    await Promise.all(devices.map((device) => device.close()));
    const errors = devices.flatMap((device) => device.errors);
    expect(errors, 'console and page errors').toEqual([]);
  },

  page: async ({ openApp }, use) => use(await openApp()),
});
