import { getEmulatorEnvironment } from '@/dev/launcher/environment';
import { runMain } from '@/dev/launcher/lifecycle';
import { getPorts } from '@/dev/launcher/ports';
import { runProcess } from '@/dev/launcher/processes';
import { ensureEmulators } from './testStack';

// Runs the TypeScript file named by the first argument against the Auth and Firestore emulators.
runMain(async () => {
  await ensureEmulators();
  return runProcess({
    command: 'tsx',
    args: process.argv.slice(2),
    env: getEmulatorEnvironment(getPorts('test')),
  });
});
