export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Promise did not settle within timeoutMs=${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Settles as `promise` does, or rejects with a TimeoutError after `timeoutMs`. The work is not cancelled. */
export function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
