import path from 'node:path';

/** Resolves `pathArgument` against the caller's directory, because npm runs scripts in the project root. */
export function resolvePathArgument(pathArgument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', pathArgument);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
