import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { getEmulatorEnvironment } from '@/dev/launcher/environment';
import { BUILD_DIRECTORY } from '@/dev/launcher/paths';
import { getPorts } from '@/dev/launcher/ports';
import { runProcess } from '@/dev/launcher/processes';

export interface TestCounts {
  passed: number;
  failed: number;
}

const REPORT_PATH = path.join(BUILD_DIRECTORY, `test-report-${process.pid}.json`);

export async function runJest(projects: string[], args: string[]): Promise<TestCounts> {
  const { exitCode, report } = await runWithReport('jest', [
    ...args,
    '--json',
    `--outputFile=${REPORT_PATH}`,
    '--selectProjects',
    ...projects,
  ]);
  if (!report) return { passed: 0, failed: 1 };
  return toTestCounts(
    report.numPassedTests,
    report.numFailedTests + report.numRuntimeErrorTestSuites,
    exitCode,
  );
}

export async function runPlaywright(args: string[]): Promise<TestCounts> {
  const { exitCode, report } = await runWithReport('playwright', ['test', '--reporter=list,json', ...args]);
  if (!report) return { passed: 0, failed: 1 };
  return toTestCounts(report.stats.expected, report.stats.unexpected + report.errors.length, exitCode);
}

async function runWithReport(command: string, args: string[]) {
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  const env = { ...getEmulatorEnvironment(getPorts('test')), PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH };
  const exitCode = await runProcess({ command, args, env });
  const report = existsSync(REPORT_PATH) ? JSON.parse(readFileSync(REPORT_PATH, 'utf8')) : undefined;
  rmSync(REPORT_PATH, { force: true });
  return { exitCode, report };
}

/** A runner that fails outside any test counts as one failure. */
function toTestCounts(passed: number, failed: number, exitCode: number): TestCounts {
  return { passed, failed: exitCode === 0 ? failed : Math.max(failed, 1) };
}
