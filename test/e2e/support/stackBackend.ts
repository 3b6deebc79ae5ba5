import { sharedClock } from '@/dev/functions/sharedClock';
import { getEmulatorEnvironment, getServerEnvironment, PROJECT_ID } from '@/dev/launcher/environment';
import { getPorts } from '@/dev/launcher/ports';
import { createBackendClient } from '@/test/support/backendClient';

/** Returns an in-process backend that shares its project and its clock with the Functions emulator. */
export function connectToStackBackend() {
  const ports = getPorts('test');
  Object.assign(process.env, getEmulatorEnvironment(ports));
  return createBackendClient({
    projectId: PROJECT_ID,
    settings: getServerEnvironment(ports),
    clock: sharedClock,
  });
}
