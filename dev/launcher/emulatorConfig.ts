import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';
import { LOOPBACK_HOST, type Ports } from './ports';

/** Writes the `firebase.json` of one stack. It is generated because its ports vary. */
export async function writeEmulatorConfig(stackDirectory: string, ports: Ports, host: string): Promise<void> {
  await writeJsonFile(path.join(stackDirectory, 'firebase.json'), {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
}

/** Returns the variables that keep the Firebase CLI offline, with its state in `stackDirectory`. */
export async function createCliEnvironment(stackDirectory: string): Promise<Record<string, string>> {
  // A recent timestamp stops the CLI from downloading its message of the day.
  await writeJsonFile(path.join(stackDirectory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  return {
    XDG_CONFIG_HOME: stackDirectory,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // Discovery over HTTP takes a random port, which could belong to another stack.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FUNCTIONS_EMULATOR_PARALLEL: '4',
  };
}

async function writeJsonFile(filePath: string, value: object): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}
