import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertEmulatorPrerequisites, findChromium } from '@/dev/launcher/prerequisites';

/** The only directory on PATH. */
let binDirectory: string;

function writeExecutable(name: string, script = ''): string {
  const executablePath = path.join(binDirectory, name);
  writeFileSync(executablePath, `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  return executablePath;
}

function setJavaVersion(version: string): void {
  writeExecutable('java', `echo 'openjdk version "${version}" 2025-04-15' >&2`);
}

beforeEach(() => {
  binDirectory = mkdtempSync(path.join(tmpdir(), 'brimful-bin-'));
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', PATH: binDirectory });
  setJavaVersion('17.0.15');
  writeExecutable('firebase');
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(binDirectory, { recursive: true });
});

describe('assertEmulatorPrerequisites', () => {
  test.each(['17', '21.0.7', '25-ea'])('accepts Java %s', (version) => {
    setJavaVersion(version);
    expect(assertEmulatorPrerequisites).not.toThrow();
  });

  test.each(['1.8.0_452', '9.0.4', '11.0.27'])('rejects Java %s', (version) => {
    setJavaVersion(version);
    expect(assertEmulatorPrerequisites).toThrow(`Java ${version} is too old: install version 17 or later.`);
  });

  test('reports Java as missing when it is not on PATH', () => {
    rmSync(path.join(binDirectory, 'java'));
    expect(assertEmulatorPrerequisites).toThrow('Java is missing');
  });

  test('reports Java as missing when the command has no runtime', () => {
    writeExecutable('java', "echo 'Unable to locate a Java Runtime.' >&2; exit 1");
    expect(assertEmulatorPrerequisites).toThrow('Java is missing');
  });

  test('reports the Firebase CLI as missing when it is not on PATH', () => {
    rmSync(path.join(binDirectory, 'firebase'));
    expect(assertEmulatorPrerequisites).toThrow('The Firebase CLI is missing');
  });
});

describe('findChromium', () => {
  test('finds a browser on PATH', () => {
    const expectedPath = writeExecutable('google-chrome');
    expect(findChromium()).toBe(expectedPath);
  });

  test('prefers CHROMIUM_PATH', () => {
    writeExecutable('chromium');
    process.env.CHROMIUM_PATH = writeExecutable('custom-browser');
    expect(findChromium()).toBe(process.env.CHROMIUM_PATH);
  });

  test('reports Chromium as missing when CHROMIUM_PATH does not exist', () => {
    process.env.CHROMIUM_PATH = path.join(binDirectory, 'missing-browser');
    expect(findChromium).toThrow('Chromium is missing');
  });
});
