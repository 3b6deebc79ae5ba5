import { startBackendStack } from '@/dev/launcher/backendStack';
import { startEmulators } from '@/dev/launcher/emulators';
import { LaunchError } from '@/dev/launcher/lifecycle';
import { isPortInUse } from '@/dev/launcher/network';
import { getPorts } from '@/dev/launcher/ports';
import { findChromium } from '@/dev/launcher/prerequisites';
import { warmCallables } from '@/dev/launcher/warmCallables';
import { exportWebApp, serveWebExport } from '@/dev/launcher/webExport';

const ports = getPorts('test');

/** Starts the Auth and Firestore emulators, unless `npm run test:stack` already runs them. */
export async function ensureEmulators() {
  if (!(await isPortInUse(ports.hub))) await startEmulators({ stackName: 'test' });
}

/** Provides everything that a browser needs: the whole backend and an up-to-date web export. */
export async function ensureBrowserStack() {
  findChromium();
  await Promise.all([ensureBackendStack(), exportWebApp()]);
  await serveWebExport(ports.app);
}

async function ensureBackendStack() {
  if (!(await isPortInUse(ports.hub))) {
    await startBackendStack({ stackName: 'test' });
  } else if (await isPortInUse(ports.functions)) {
    await warmCallables(ports);
  } else {
    throw new LaunchError(
      'The running test stack has no Functions emulator: restart it without --no-functions.',
    );
  }
}
