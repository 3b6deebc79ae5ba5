import { randomUUID } from 'node:crypto';

import { getServerEnvironment } from '@/dev/launcher/environment';
import { startFeedServer, type FeedServer } from '@/dev/launcher/feedServer';
import { startMailServer, type MailServer } from '@/dev/launcher/mailServer';
import { getPorts } from '@/dev/launcher/ports';

import { createBackendClient, createFrozenClock, type BackendClient } from './backendClient';
import { assertIndexesDeclared } from './indexCheck';

/** Monday, 7 am in Sydney, so the first delivery window is 10 am to 12 pm. */
export const START_TIME = Date.parse('2027-03-01T07:00:00+11:00');

export type Backend = BackendClient & { mailServer: MailServer; feedServer: FeedServer };

/** A backend with its own emulator project, SMTP server and price feed, and a clock frozen at `START_TIME`. */
export async function startBackend(): Promise<Backend> {
  const mailServer = await startMailServer({ smtpPort: 0, inboxPort: 0 });
  const feedServer = await startFeedServer({ port: 0 });
  const client = createBackendClient({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    settings: {
      ...getServerEnvironment(getPorts('test')),
      SMTP_URL: mailServer.smtpUrl,
      PRICE_FEED_URL: feedServer.url,
    },
    clock: createFrozenClock(START_TIME),
  });
  return {
    ...client,
    mailServer,
    feedServer,
    async reset() {
      client.clock.set(START_TIME);
      mailServer.messages.length = 0;
      feedServer.setReply({ status: 200, body: '[]' });
      await client.reset();
    },
    async close() {
      await Promise.all([client.close(), mailServer.close(), feedServer.close()]);
      await assertIndexesDeclared(client.projectId);
      await client.reset();
    },
  };
}

/** Call once at the top of a Jest file. Each test starts with an empty backend. */
export function setUpBackend() {
  const backend = {} as Backend;
  beforeAll(async () => {
    Object.assign(backend, await startBackend());
  });
  beforeEach(() => backend.reset());
  afterAll(() => backend.close());
  return backend;
}
