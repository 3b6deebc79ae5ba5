import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { getFunctionsBuildOptions } from '@/scripts/functionsBuildOptions';
import { closeOnExit, type Service } from './lifecycle';
import { ROOT_DIRECTORY } from './paths';

/** Bundles `entryPoint` into `packageDirectory`, and again whenever its source changes. */
export async function watchFunctionsBundle(entryPoint: string, packageDirectory: string): Promise<Service> {
  await mkdir(packageDirectory, { recursive: true });
  await copyFile(
    path.join(ROOT_DIRECTORY, 'functions/package.json'),
    path.join(packageDirectory, 'package.json'),
  );
  const bundler = await context(
    getFunctionsBuildOptions(path.resolve(ROOT_DIRECTORY, entryPoint), packageDirectory),
  );
  const service = closeOnExit({ close: () => bundler.dispose() });
  await bundler.rebuild();
  await bundler.watch();
  return service;
}
