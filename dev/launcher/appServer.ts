import { getExpoEnvironment } from '@/scripts/expoEnvironment';
import { LaunchError } from './lifecycle';
import { DEV_DIRECTORY } from './paths';
import { startProcess } from './processes';

/** Matches Metro's reports of a rebuild or a failure, and the app's own warnings. */
const NOTABLE_LINE_PATTERN = /Bundled|failed|error|unable|WARN /i;
/** Offline, Expo cannot download its manifest schema. The dev manifest has no assets, so nothing is lost. */
const IGNORED_LINE_PATTERN = /Unable to resolve manifest assets/;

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
      if (NOTABLE_LINE_PATTERN.test(line) && !IGNORED_LINE_PATTERN.test(line)) console.log(`[app] ${line}`);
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
