import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { getExpoEnvironment } from '../expoEnvironment';
import { assertNoDevSources } from './assertNoDevSources';

const OUTPUT_DIRECTORY = 'build/release';
const MAX_ANDROID_MEGABYTES = 6.5;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

/** Exports the production entry point for iOS and Android, and checks the content and size. */
export function checkAppExport(): void {
  const { ios, android } = exportApp();
  assertNoDevSources('iOS', path.join(OUTPUT_DIRECTORY, `${ios.bundle}.map`));
  assertNoDevSources('Android', path.join(OUTPUT_DIRECTORY, `${android.bundle}.map`));

  const bundleMegabytes = getMegabytes(android.bundle);
  const assetMegabytes = sumBy(uniq(android.assets.map((asset) => asset.path)), getMegabytes);
  const summary = `${bundleMegabytes.toFixed(2)} MB of bytecode and ${assetMegabytes.toFixed(2)} MB of assets`;
  assert(
    bundleMegabytes + assetMegabytes <= MAX_ANDROID_MEGABYTES,
    `The Android export exceeds ${MAX_ANDROID_MEGABYTES} MB: ${summary}.`,
  );
  console.log(`ok Android: ${summary}, within ${MAX_ANDROID_MEGABYTES} MB`);
}

function exportApp(): Record<'ios' | 'android', PlatformFiles> {
  const placeholderSettings = mapValues(parseEnv(readFileSync('.env.example', 'utf8')), () => 'placeholder');
  execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    env: { ...process.env, ...placeholderSettings, ...getExpoEnvironment() },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8')).fileMetadata;
}

function getMegabytes(exportedPath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, exportedPath)).size / 1e6;
}
