import { spawnSync } from 'node:child_process';
import which from 'which';
import { LaunchError } from './lifecycle';

const MIN_JAVA_VERSION = 17;

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function assertEmulatorPrerequisites(): void {
  const javaVersion = getJavaVersion();
  if (!javaVersion) {
    throw new LaunchError(
      `Java is missing: install version ${MIN_JAVA_VERSION} or later, which the Firestore emulator runs on.`,
    );
  }
  if (parseInt(javaVersion, 10) < MIN_JAVA_VERSION) {
    throw new LaunchError(`Java ${javaVersion} is too old: install version ${MIN_JAVA_VERSION} or later.`);
  }
  if (!findExecutable('firebase')) {
    throw new LaunchError('The Firebase CLI is missing: install it with `npm install -g firebase-tools@14`.');
  }
}

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new LaunchError('Chromium is missing: install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

function getJavaVersion(): string | undefined {
  const javaPath = findExecutable('java');
  if (!javaPath) return undefined;
  // macOS has a `java` command even without a runtime, and it then prints no version.
  const { stderr } = spawnSync(javaPath, ['-version'], { encoding: 'utf8' });
  return /version "([^"]+)"/.exec(stderr)?.[1];
}

function findExecutable(command: string): string | null {
  return which.sync(command, { nothrow: true });
}
