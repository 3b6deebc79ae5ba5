import { Refusal, type RefusalCode } from '@/domain/refusal';
import { TimeoutError } from '@/lib/timeout';

/** No answer arrived, so the request may or may not have been applied. */
export class UnreachableError extends Error {
  constructor(cause?: unknown) {
    super('The server did not respond', { cause });
    this.name = 'UnreachableError';
  }
}

/** The security rules rejected a listener. */
export class PermissionDeniedError extends Error {
  constructor(cause?: unknown) {
    super('The security rules denied the read', { cause });
    this.name = 'PermissionDeniedError';
  }
}

/** True if `error` is a Refusal with one of `codes`, or with any code if none is given. */
export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}

/** A sentence for the user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (!(error instanceof UnreachableError)) return 'Something went wrong. Please try again.';
  const problem = error.cause instanceof TimeoutError ? 'That took too long.' : 'We couldn’t reach Brimful.';
  return `${problem} Check your connection and try again.`;
}
