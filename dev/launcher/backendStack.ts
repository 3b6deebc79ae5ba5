import { startEmulators, type EmulatorOptions } from './emulators';
import { getEmulatorEnvironment, getServerEnvironment } from './environment';
import { startFeedServer, type FeedServer } from './feedServer';
import type { Service } from './lifecycle';
import { startMailServer, type MailServer } from './mailServer';
import { assertPortsFree } from './network';
import { getPorts, type Ports } from './ports';
import { warmCallables } from './warmCallables';

export interface BackendStack extends Service {
  ports: Ports;
  mailServer: MailServer;
  feedServer: FeedServer;
}

interface BackendStackOptions extends EmulatorOptions {
  getFeedRecords?: (time: number) => unknown[];
}

/** Starts all three emulators, the SMTP server and the price feed, and points this process at them. */
export async function startBackendStack(options: BackendStackOptions): Promise<BackendStack> {
  const ports = getPorts(options.stackName);
  await assertPortsFree([ports.smtp, ports.inbox, ports.feed, ports.functions]);
  Object.assign(process.env, getEmulatorEnvironment(ports), getServerEnvironment(ports));

  const mailServer = await startMailServer({ smtpPort: ports.smtp, inboxPort: ports.inbox });
  const feedServer = await startFeedServer({ port: ports.feed, getRecords: options.getFeedRecords });
  const emulators = await startEmulators({ functionsEntryPoint: 'dev/functions/index.ts', ...options });
  await warmCallables(ports);

  return {
    ports,
    mailServer,
    feedServer,
    close: async () => {
      await emulators.close();
      await Promise.all([mailServer.close(), feedServer.close()]);
    },
  };
}
