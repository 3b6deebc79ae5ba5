import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { getExpoEnvironment } from '../expoEnvironment';

const MAX_ANDROID_MEGABYTES = 6.5;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

/** Exports the production entry point for iOS and Android, and checks the Android size. */
export function checkAppExport(projectDirectory: string): void {
  const outputDirectory = path.join(projectDirectory, 'dist');
  exportApp(projectDirectory, outputDirectory);
  console.log('ok iOS and Android: exported without dev/');

  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const { bundle, assets }: PlatformFiles = metadata.fileMetadata.android;
  const bundleMegabytes = sumMegabytes(outputDirectory, [bundle]);
  const assetMegabytes = sumMegabytes(outputDirectory, uniq(assets.map((asset) => asset.path)));
  const summary = `${bundleMegabytes.toFixed(2)} MB of bytecode and ${assetMegabytes.toFixed(2)} MB of assets`;
  assert(
    bundleMegabytes + assetMegabytes <= MAX_ANDROID_MEGABYTES,
    `The Android export exceeds ${MAX_ANDROID_MEGABYTES} MB: ${summary}.`,
  );
  console.log(`ok Android: ${summary}, within ${MAX_ANDROID_MEGABYTES} MB`);
}

function exportApp(projectDirectory: string, outputDirectory: string): void {
  const placeholderSettings = mapValues(parseEnv(readFileSync('.env.example', 'utf8')), () => 'placeholder');
  // As in a store build, source maps keep the debug information out of the bytecode.
  execFileSync('expo', ['export', '--source-maps', '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    env: { ...process.env, ...placeholderSettings, ...getExpoEnvironment() },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function sumMegabytes(directory: string, filePaths: string[]): number {
  return sumBy(filePaths, (filePath) => statSync(path.join(directory, filePath)).size) / 1e6;
}
