import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import manifest from '@/functions/package.json';

/** Returns the options that bundle `entryPoint` as the main module of `packageDirectory`. */
export function getFunctionsBuildOptions(entryPoint: string, packageDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(packageDirectory, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  };
}
