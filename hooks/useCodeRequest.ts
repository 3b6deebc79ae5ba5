import noop from 'lodash/noop';
import { useState } from 'react';

import { isRefusal } from '@/lib/errors';

import { useOperationMutation } from './useOperation';

export interface SentCode {
  email: string;
  /** Epoch milliseconds from which another code may be requested. */
  resendAt: number;
}

export interface CodeRequest {
  /** Null until a code is on its way. */
  sentCode: SentCode | null;
  isSending: boolean;
  sendError: Error | null;
  /** Never rejects: a failure becomes `sendError`. */
  sendCode: (email: string) => Promise<unknown>;
  resetRequest: () => void;
}

export function useCodeRequest(): CodeRequest {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const { mutateAsync, isPending, error, reset } = useOperationMutation('requestSignInCode', {
    onSuccess: ({ resendAfterSeconds }, { email }) =>
      setSentCode({ email, resendAt: Date.now() + resendAfterSeconds * 1000 }),
    onError: (failure, { email }) => {
      // The user may still hold a valid code from the request that reached the limit.
      if (isRefusal(failure, 'rateLimited')) setSentCode({ email, resendAt: 0 });
    },
  });

  return {
    sentCode,
    isSending: isPending,
    sendError: error,
    sendCode: (email) => mutateAsync({ email }).catch(noop),
    resetRequest: () => {
      setSentCode(null);
      reset();
    },
  };
}
