import { runMain } from '@/dev/launcher/lifecycle';
import { runJest, runPlaywright } from '@/test/support/testRunners';
import { ensureBrowserStack } from '@/test/support/testStack';

// Arguments go to Playwright: `npm run audit:screens -- --grep offline`. Screenshots go to build/audit.
runMain(async () => {
  const coverage = await runJest(['ios'], ['auditCoverage']);
  await ensureBrowserStack();
  const audit = await runPlaywright(['--config=test/audit', ...process.argv.slice(2)]);
  return coverage.failed + audit.failed === 0 ? 0 : 1;
});
