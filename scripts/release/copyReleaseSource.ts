import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const EXCLUDED_PATHS = ['dev', 'test', 'bench', '.git', 'build', 'node_modules', 'functions/node_modules'];

/** Copies the checkout without dev/, test/ and bench/, so that a build which needs one of them fails. */
export function copyReleaseSource(projectDirectory: string): void {
  const excludedPaths = new Set(EXCLUDED_PATHS.map((excludedPath) => path.resolve(excludedPath)));
  cpSync(process.cwd(), projectDirectory, {
    recursive: true,
    filter: (entryPath) => !excludedPaths.has(entryPath),
  });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
}
