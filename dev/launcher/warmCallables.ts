import { PROJECT_ID } from './environment';
import { LaunchError } from './lifecycle';
import { getLocalUrl, type Ports } from './ports';

interface BackendList {
  backends: { functionTriggers: { name: string; region: string; httpsTrigger?: object }[] }[];
}

/** Starts each callable's worker process, so that no user or test waits for a cold start. */
export async function warmCallables(ports: Ports): Promise<void> {
  const emulatorUrl = getLocalUrl(ports.functions);
  const response = await fetch(`${emulatorUrl}/backends`);
  const { backends } = (await response.json()) as BackendList;
  const callables = backends
    .flatMap((backend) => backend.functionTriggers)
    .filter((trigger) => trigger.httpsTrigger);
  if (callables.length === 0) {
    throw new LaunchError('The Functions emulator loaded no callable: fix the error that it printed.');
  }
  // A CORS preflight request loads the worker without running an operation.
  await Promise.all(
    callables.map(({ region, name }) =>
      fetch(`${emulatorUrl}/${PROJECT_ID}/${region}/${name}`, {
        method: 'OPTIONS',
        headers: { origin: getLocalUrl(ports.app) },
      }),
    ),
  );
}
