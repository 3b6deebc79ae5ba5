import { getCallableName, type CallableName } from '@/domain/api';
import { Refusal } from '@/domain/refusal';

import { authorizeCall } from './core/authorizeCall';
import type { CallOrigin } from './core/handler';
import { describeError, type LogFields } from './core/logger';
import { parseEnvelope, parseInput } from './core/parseCall';
import type { Services } from './core/services';
import { HANDLERS } from './handlers';

export interface IncomingCall {
  callableName: CallableName;
  data: unknown;
  origin: CallOrigin;
}

/** TypeScript cannot relate an operation name known only at runtime to its handler's parameters. */
type UntypedHandler = (services: Services, input: unknown, caller: unknown) => Promise<unknown>;

/** The one path of every call: authorisation, validation, the handler, and logging of what goes wrong. */
export async function handleCall(
  services: Services,
  { callableName, data, origin }: IncomingCall,
): Promise<unknown> {
  const logFields: LogFields = { userId: origin.identity?.userId ?? null };
  try {
    const envelope = parseEnvelope(data);
    logFields.operation = envelope.operation;
    if (getCallableName(envelope.operation) !== callableName) {
      throw new Refusal('forbidden', 'That request was sent to the wrong address.');
    }
    const caller = await authorizeCall(services.db, envelope, origin);
    const input = parseInput(envelope, services.clock.now());
    if (typeof input.orderId === 'string') logFields.orderId = input.orderId;
    return await (HANDLERS[envelope.operation] as UntypedHandler)(services, input, caller);
  } catch (error) {
    if (error instanceof Refusal) services.logger.info('Call refused', { ...logFields, refusal: error.code });
    else services.logger.error('Call failed', { ...logFields, ...describeError(error) });
    throw error;
  }
}
