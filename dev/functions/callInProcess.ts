import { getCallableName, type OperationInput, type OperationName, type OperationResult } from '@/domain/api';
import type { User } from '@/domain/model/user';
import type { Services } from '@/functions/src/core/services';
import { handleCall } from '@/functions/src/handleCall';
import { version as appVersion } from '@/package.json';

import { LOOPBACK_HOST } from '../launcher/ports';

/** Runs an operation as a freshly signed-in `caller`, through every check of a real call but without HTTP. */
export async function callInProcess<Name extends OperationName>(
  services: Services,
  caller: Pick<User, 'id' | 'role'> | null,
  operation: Name,
  input: OperationInput<Name>,
): Promise<OperationResult<Name>> {
  const identity = caller && { userId: caller.id, role: caller.role, signedInAt: Date.now() };
  const result = await handleCall(services, {
    callableName: getCallableName(operation),
    data: { operation, input, appVersion },
    origin: { identity, ipAddress: LOOPBACK_HOST },
  });
  return result as OperationResult<Name>;
}
