import sumBy from 'lodash/sumBy';
import { LaunchError, runMain } from '@/dev/launcher/lifecycle';
import { assertEmulatorPrerequisites, findChromium } from '@/dev/launcher/prerequisites';
import { runJest, runPlaywright, type TestCounts } from './testRunners';
import { ensureBrowserStack, ensureEmulators } from './testStack';

async function runSuite(suiteName: string, args: string[]): Promise<TestCounts> {
  switch (suiteName) {
    case 'domain':
      return runJest(['domain'], args);
    case 'screens':
      return runJest(['ios', 'android'], args);
    case 'rules':
    case 'functions':
      await ensureEmulators();
      return runJest([suiteName], args);
    case 'e2e':
      await ensureBrowserStack();
      return runPlaywright(args);
    default:
      throw new LaunchError(
        `Unknown suite "${suiteName}": expected domain, screens, rules, functions or e2e.`,
      );
  }
}

async function runAllSuites(): Promise<TestCounts[]> {
  assertEmulatorPrerequisites();
  findChromium();
  const unitCounts = await runJest(['domain', 'ios', 'android'], ['--maxWorkers=100%']);
  await ensureBrowserStack();
  const emulatorCounts = await runJest(['rules', 'functions'], ['--maxWorkers=3']);
  return [unitCounts, emulatorCounts, await runPlaywright([])];
}

runMain(async () => {
  const [suiteName, ...args] = process.argv.slice(2);
  const counts = suiteName ? [await runSuite(suiteName, args)] : await runAllSuites();
  const failedCount = sumBy(counts, 'failed');
  console.log(`\n${sumBy(counts, 'passed')} passed, ${failedCount} failed`);
  return failedCount === 0 ? 0 : 1;
});
