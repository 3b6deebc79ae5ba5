import type { Auth } from 'firebase/auth';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import noop from 'lodash/noop';

import {
  getCallableName,
  type CallEnvelope,
  type OperationInput,
  type OperationName,
  type OperationResult,
} from '@/domain/api';
import { Refusal, type RefusalDetails } from '@/domain/refusal';
import { UnreachableError } from '@/lib/errors';
import { rejectAfterTimeout } from '@/lib/timeout';

import type { CallOperation } from './types';

const DEFAULT_TIMEOUT_MS = 30_000;

function isRefusalDetails(details: unknown): details is RefusalDetails {
  return typeof details === 'object' && details !== null && 'code' in details && 'message' in details;
}

export function createCall(functions: Functions, auth: Auth, appVersion: string): CallOperation {
  async function sendRequest<Result>(envelope: CallEnvelope, timeout: number): Promise<Result> {
    // If it cannot refresh an expired token, the SDK omits it, and a network failure looks like a sign-out.
    await auth.authStateReady();
    await auth.currentUser?.getIdToken();

    const callable = httpsCallable<CallEnvelope, Result>(functions, getCallableName(envelope.operation), {
      timeout,
    });
    return (await callable(envelope)).data;
  }

  return async function callOperation<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
    { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
  ): Promise<OperationResult<Name>> {
    try {
      const request = sendRequest<OperationResult<Name>>({ operation, input, appVersion }, timeoutMs);
      return await rejectAfterTimeout(request, timeoutMs);
    } catch (error) {
      if (error instanceof FunctionsError) {
        const { code, details } = error;
        if (isRefusalDetails(details)) throw new Refusal(details.code, details.message, details.field);
        // The token expired without the SDK noticing, which happens when the device clock changes.
        if (code === 'functions/unauthenticated') await auth.currentUser?.getIdToken(true).catch(noop);
      }
      throw new UnreachableError(error);
    }
  };
}
