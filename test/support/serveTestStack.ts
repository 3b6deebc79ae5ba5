import { parseArgs } from 'node:util';
import { startBackendStack } from '@/dev/launcher/backendStack';
import { startEmulators } from '@/dev/launcher/emulators';
import { runMain, waitForSignal } from '@/dev/launcher/lifecycle';

runMain(async () => {
  const { values } = parseArgs({ options: { 'no-functions': { type: 'boolean' } } });
  if (values['no-functions']) await startEmulators({ stackName: 'test' });
  else await startBackendStack({ stackName: 'test' });
  console.log('The test stack is ready. Test commands reuse it until you press Ctrl-C.');
  return waitForSignal();
});
