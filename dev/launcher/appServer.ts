import { networkInterfaces } from 'node:os';
import { getExpoEnvironment } from './expoEnvironment';
import { LaunchError } from './lifecycle';
import { DEV_DIRECTORY } from './paths';
import { startProcess } from './processes';

/** Matches Metro's reports of a rebuild or a failure, and the app's own warnings. */
const NOTABLE_LINE_PATTERN = /Bundled|failed|error|unable|WARN /i;

/** Starts Metro for the dev entry point, and waits until the web bundle is built. */
export async function startAppServer(port: number, lanAddress: string | undefined): Promise<void> {
  await startProcess({
    name: 'Expo',
    command: 'expo',
    args: ['start', '--port', String(port), lanAddress ? '--lan' : '--localhost'],
    cwd: DEV_DIRECTORY,
    env: { ...getExpoEnvironment(), REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    readyPattern: /Waiting on http/,
    onLine: (line) => {
      if (NOTABLE_LINE_PATTERN.test(line)) console.log(`[app] ${line}`);
    },
  });
  await buildWebBundle(`http://localhost:${port}`);
}

async function buildWebBundle(appUrl: string): Promise<void> {
  const html = await (await fetch(appUrl, { headers: { accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  const response = bundlePath ? await fetch(new URL(bundlePath, appUrl)) : undefined;
  if (!response?.ok) throw new LaunchError('The app failed to bundle: fix the error above.');
  await response.body?.cancel();
}

export function findLanAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!networkInterface)
    throw new LaunchError('--lan needs a network: connect to the same Wi-Fi as the phone.');
  return networkInterface.address;
}
