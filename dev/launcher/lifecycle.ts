export interface Service {
  close: () => Promise<void>;
}

/** A failure that the developer can fix. It is printed as one sentence, without a stack trace. */
export class LaunchError extends Error {}

const services: Service[] = [];
let isShuttingDown = false;

/** Registers `service` to be closed when the command ends, and returns it. */
export function closeOnExit<T extends Service>(service: T): T {
  services.push(service);
  return service;
}

async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  await Promise.allSettled(services.map((service) => service.close()));
  process.exit(exitCode);
}

function isUsageError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
}

export function exitWithError(error: unknown): void {
  if (!isShuttingDown)
    console.error(error instanceof LaunchError || isUsageError(error) ? error.message : error);
  void shutDown(1);
}

/** Runs `main`, then closes every registered service, also after an error or a signal. */
export function runMain(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(130));
  process.on('uncaughtException', exitWithError);
  main().then(shutDown, exitWithError);
}

/** Never resolves: keeps a command's services running until a signal ends it. */
export function waitForSignal(): Promise<never> {
  return new Promise(() => {});
}
