import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';

import { FUNCTIONS_REGION, type CallableName } from '@/domain/api';
import { Refusal, type RefusalCode, type RefusalDetails } from '@/domain/refusal';

import type { CallOrigin } from './core/handler';
import type { Services } from './core/services';
import { handleCall } from './handleCall';
import { runSchedule, SCHEDULES, type ScheduleName } from './schedules';

type Callable = CallableFunction<unknown, Promise<unknown>>;
type CloudFunctions = Record<CallableName, Callable> & { scheduled: Record<ScheduleName, ScheduleFunction> };

const ERROR_CODES: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  invalidInput: 'invalid-argument',
  rateLimited: 'resource-exhausted',
};

function toHttpsError(error: unknown): HttpsError {
  if (!(error instanceof Refusal)) return new HttpsError('internal', 'The handler failed. See the logs.');
  const details: RefusalDetails = { code: error.code, message: error.message, field: error.field };
  return new HttpsError(ERROR_CODES[error.code] ?? 'failed-precondition', error.message, details);
}

function getCallOrigin({ auth, rawRequest }: CallableRequest<unknown>): CallOrigin {
  // Google's front end appends the client's address. Earlier entries are supplied by the client.
  const forwardedAddress = rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    identity: auth
      ? { userId: auth.uid, role: auth.token.role ?? 'customer', signedInAt: auth.token.auth_time * 1000 }
      : null,
    ipAddress: forwardedAddress ?? rawRequest.ip ?? '',
  };
}

/** `createServices` runs on first use, because settings and secrets are not readable at deploy time. */
export function createFunctions(
  createServices: () => Services,
  secrets: GlobalOptions['secrets'] = [],
): CloudFunctions {
  const getServices = once(createServices);
  const options = { region: FUNCTIONS_REGION, memory: '512MiB', secrets } as const;

  function createCallable(callableName: CallableName): Callable {
    return onCall({ ...options, timeoutSeconds: 120 }, async (request: CallableRequest<unknown>) => {
      const services = getServices();
      try {
        return await handleCall(services, {
          callableName,
          data: request.data,
          origin: getCallOrigin(request),
        });
      } catch (error) {
        throw toHttpsError(error);
      }
    });
  }

  return {
    publicApi: createCallable('publicApi'),
    customerApi: createCallable('customerApi'),
    driverApi: createCallable('driverApi'),
    adminApi: createCallable('adminApi'),
    scheduled: mapValues(SCHEDULES, (schedule) =>
      onSchedule({ ...options, schedule: schedule.cron, timeoutSeconds: 240 }, () =>
        runSchedule(getServices(), schedule),
      ),
    ),
  };
}
