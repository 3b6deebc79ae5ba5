import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const DEV_SOURCE_PATTERN = /(^|\/)(dev|test|bench)\//;

/** Asserts that the bundle described by `sourceMapPath` holds no module from dev/, test/ or bench/. */
export function assertNoDevSources(bundleName: string, sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const ownSources = sources
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(process.cwd(), ''));
  assert(
    ownSources.some((source) => source.includes('domain/')),
    `${sourceMapPath} lists no module from domain/, so it does not describe the ${bundleName} bundle.`,
  );
  const devSources = ownSources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert(devSources.length === 0, `The ${bundleName} bundle contains ${devSources.join(', ')}.`);
  console.log(`ok ${bundleName}: ${ownSources.length} source modules, none from dev/, test/ or bench/`);
}
