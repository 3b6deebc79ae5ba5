/** Ids, counts and codes of our own. Never sign-in codes, tokens, contact details or users' text. */
export type LogFields = Record<string, string | number | boolean | null>;

export type Logger = Record<'info' | 'warn' | 'error', (message: string, fields: LogFields) => void>;

/** Omits the error's message, in which a provider may quote an address or a token. */
export function describeError(error: unknown): LogFields {
  const { name, code, stack }: { name?: string; code?: string | number; stack?: string } = Object(error);
  const stackFrames = (stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  return { errorName: name ?? null, errorCode: code ?? null, stack: stackFrames.join('\n') };
}
