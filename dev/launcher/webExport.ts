import { readdirSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';
import sirv from 'sirv';
import { getExpoEnvironment } from '@/scripts/expoEnvironment';
import { LaunchError } from './lifecycle';
import { assertPortsFree, startHttpServer, type HttpService } from './network';
import { BUILD_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { runProcess } from './processes';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const INDEX_PATH = path.join(OUTPUT_DIRECTORY, 'index.html');

/** Directories that hold nothing of the app's bundle. */
const UNBUNDLED_DIRECTORIES = new Set([
  OUTPUT_DIRECTORY,
  BUILD_DIRECTORY,
  ...['node_modules', 'functions', 'test', 'test-results', 'bench', 'docs'].map((name) =>
    path.join(ROOT_DIRECTORY, name),
  ),
]);

/** Exports the dev entry point as a static site, unless the last export is newer than all source files. */
export async function exportWebApp(): Promise<void> {
  const lastExportTime = statSync(INDEX_PATH, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if (!hasSourceChangedSince(ROOT_DIRECTORY, lastExportTime)) return;

  const startTime = new Date();
  const exitCode = await runProcess({
    command: 'expo',
    args: ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
    cwd: DEV_DIRECTORY,
    env: getExpoEnvironment(),
    isQuiet: true,
  });
  if (exitCode !== 0) throw new LaunchError('The web export failed: fix the error above.');
  // A file saved during the export then counts as changed.
  utimesSync(INDEX_PATH, startTime, startTime);
}

/** Serves the static site, with index.html for every route. */
export async function serveWebExport(port: number): Promise<HttpService> {
  await assertPortsFree([port]);
  return startHttpServer(port, sirv(OUTPUT_DIRECTORY, { single: true, dev: true, etag: true }));
}

function hasSourceChangedSince(directory: string, time: number): boolean {
  return readdirSync(directory, { withFileTypes: true }).some((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (entry.name.startsWith('.') || UNBUNDLED_DIRECTORIES.has(entryPath)) return false;
    return entry.isDirectory() ? hasSourceChangedSince(entryPath, time) : statSync(entryPath).mtimeMs > time;
  });
}
