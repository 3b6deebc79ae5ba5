import { spawnSync } from 'node:child_process';
import which from 'which';
import { LaunchError } from './lifecycle';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function assertEmulatorPrerequisites(): void {
  // macOS has a `java` command even without a runtime, so finding it on PATH proves nothing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new LaunchError('Java is missing: install a JDK, which the Firestore emulator runs on.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new LaunchError('The Firebase CLI is missing: install it with `npm install -g firebase-tools@14`.');
  }
}

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new LaunchError('Chromium is missing: install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
