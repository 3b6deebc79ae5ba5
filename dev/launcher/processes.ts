import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { closeOnExit, exitWithError, LaunchError, type Service } from './lifecycle';
import { ROOT_DIRECTORY } from './paths';

const RECENT_LINE_COUNT = 30;

interface ProcessOptions {
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string | undefined>;
}

interface BackgroundProcessOptions extends ProcessOptions {
  name: string;
  /** Matches the output line that the process prints once it is ready. */
  readyPattern: RegExp;
  onLine: (line: string) => void;
}

/** Runs a command to its end and returns its exit code. `isQuiet` discards its standard output. */
export async function runProcess(options: ProcessOptions & { isQuiet?: boolean }): Promise<number> {
  const child = spawn(options.command, options.args, {
    cwd: options.cwd ?? ROOT_DIRECTORY,
    env: { ...process.env, ...options.env },
    stdio: ['inherit', options.isQuiet ? 'ignore' : 'inherit', 'inherit'],
  });
  closeOnExit({ close: async () => void child.kill('SIGINT') });
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Starts a long-running process and waits until it is ready. If it exits by itself, the command fails. */
export async function startProcess(options: BackgroundProcessOptions): Promise<Service> {
  const child = spawn(options.command, options.args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: ['ignore', 'pipe', 'pipe'],
    // In its own process group it gets one signal only. A second makes the Firebase CLI orphan Java.
    detached: true,
  });
  const exited = once(child, 'exit');
  let recentLines: string[] = [];

  const service = closeOnExit({
    close: async () => {
      if (!child.killed) child.kill('SIGTERM');
      await exited;
    },
  });
  child.on('exit', () => {
    if (child.killed) return;
    exitWithError(new LaunchError(`${options.name} exited unexpectedly:\n${recentLines.join('\n')}`));
  });

  await new Promise<void>((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (rawLine) => {
        const line = stripVTControlCharacters(rawLine);
        recentLines = [...recentLines, line].slice(-RECENT_LINE_COUNT);
        options.onLine(line);
        if (options.readyPattern.test(line)) resolve();
      });
    }
  });
  return service;
}
