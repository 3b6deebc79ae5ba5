const SERVICES = [
  'app',
  'inbox',
  'auth',
  'firestore',
  'functions',
  'smtp',
  'feed',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

/** Each stack has its own range, so the app, the tests and the benchmarks can run at once. */
const BASE_PORTS = { dev: 8100, test: 8120, bench: 8140 };

export type StackName = keyof typeof BASE_PORTS;
export type Ports = Record<(typeof SERVICES)[number], number>;

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the ports of `stackName`. BRIMFUL_PORT_OFFSET, a multiple of 100, shifts all of them. */
export function getPorts(stackName: StackName): Ports {
  const offset = Number(process.env.BRIMFUL_PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset)) {
    throw new Error(`BRIMFUL_PORT_OFFSET must be an integer, not "${process.env.BRIMFUL_PORT_OFFSET}".`);
  }
  return getPortsFromAppPort(BASE_PORTS[stackName] + offset);
}

/** A stack's ports follow `appPort`, so one bundle finds the emulators of whichever stack serves it. */
export function getPortsFromAppPort(appPort: number): Ports {
  return Object.fromEntries(SERVICES.map((service, index) => [service, appPort + index])) as Ports;
}

export function getLocalUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
