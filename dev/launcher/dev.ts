import { parseArgs } from 'node:util';
import noop from 'lodash/noop';
import type { Services } from '@/functions/src/core/services';
import { createDevServices } from '../functions/devServices';
import { getFeedRecords } from '../seed/feedRecords';
import { seedDatabase } from '../seed/seedDatabase';
import { startAppServer } from './appServer';
import { startBackendStack } from './backendStack';
import { PROJECT_ID } from './environment';
import { runMain } from './lifecycle';
import { assertPortsFree, findLanAddress } from './network';
import { getPorts, LOOPBACK_HOST } from './ports';
import { assertEmulatorPrerequisites } from './prerequisites';
import { formatReadyMessage } from './readyMessage';
import { runSchedules } from './schedules';

async function startSeededBackend(isLan: boolean): Promise<Services> {
  await startBackendStack({ stackName: 'dev', host: isLan ? '0.0.0.0' : LOOPBACK_HOST, getFeedRecords });
  console.log('Adding sample data…');
  const logger = { info: noop, warn: console.warn, error: console.error };
  const services = createDevServices({ projectId: PROJECT_ID, settings: process.env, clock: Date, logger });
  await seedDatabase(services);
  return services;
}

runMain(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const ports = getPorts('dev');
  assertEmulatorPrerequisites();
  await assertPortsFree(Object.values(ports));
  const lanAddress = values.lan ? findLanAddress() : undefined;

  console.log('Starting the emulators and bundling the app. The first start takes a minute or two.');
  const [services] = await Promise.all([
    startSeededBackend(values.lan),
    startAppServer(ports.app, lanAddress),
  ]);
  console.log(formatReadyMessage(ports, lanAddress));
  return runSchedules(services);
});
