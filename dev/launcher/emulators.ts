import path from 'node:path';
import { createCliEnvironment, writeEmulatorConfig } from './emulatorConfig';
import { getEmulatorEnvironment, getServerEnvironment, PROJECT_ID } from './environment';
import { watchFunctionsBundle } from './functionsBundle';
import type { Service } from './lifecycle';
import { assertPortsFree } from './network';
import { BUILD_DIRECTORY } from './paths';
import { getPorts, LOOPBACK_HOST, type StackName } from './ports';
import { assertEmulatorPrerequisites } from './prerequisites';
import { startProcess } from './processes';

/** Matches the functions' warnings and errors, and the CLI's reports of a failure. */
const NOTABLE_LINE_PATTERN = /^>(?!.*"severity":"(DEBUG|INFO)")|Error\b|ERROR|Failed/;
/** Without the optimising compiler and parallel collector, the emulator leaves more CPU to the app and tests. */
const FAST_START_JAVA_OPTIONS = '-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1';

export interface EmulatorOptions {
  stackName: StackName;
  /** The entry point for the Functions emulator. Without it, only Auth and Firestore start. */
  functionsEntryPoint?: string;
  host?: string;
  javaOptions?: string;
}

/** Starts the Firebase emulators. Their full logs are in `build/<stackName>`. */
export async function startEmulators(options: EmulatorOptions): Promise<Service> {
  const {
    stackName,
    functionsEntryPoint,
    host = LOOPBACK_HOST,
    javaOptions = FAST_START_JAVA_OPTIONS,
  } = options;
  const ports = getPorts(stackName);
  assertEmulatorPrerequisites();
  await assertPortsFree([ports.auth, ports.firestore, ports.firestoreWebsocket, ports.hub]);

  const stackDirectory = path.join(BUILD_DIRECTORY, stackName);
  await writeEmulatorConfig(stackDirectory, ports, host);
  const bundler = functionsEntryPoint
    ? await watchFunctionsBundle(functionsEntryPoint, path.join(stackDirectory, 'functions'))
    : undefined;

  const emulatorNames = bundler ? 'auth,firestore,functions' : 'auth,firestore';
  const cli = await startProcess({
    name: 'The Firebase CLI',
    command: 'firebase',
    args: ['emulators:start', '--only', emulatorNames, '--project', PROJECT_ID],
    cwd: stackDirectory,
    env: {
      ...getEmulatorEnvironment(ports),
      ...getServerEnvironment(ports),
      ...(await createCliEnvironment(stackDirectory)),
      JAVA_TOOL_OPTIONS: javaOptions,
    },
    readyPattern: /All emulators ready/,
    onLine: (line) => {
      if (NOTABLE_LINE_PATTERN.test(line)) console.log(`[emulators] ${line}`);
    },
  });

  return {
    close: async () => {
      await Promise.all([cli.close(), bundler?.close()]);
    },
  };
}
