import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useRef } from 'react';

export type Mutation<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

/** Like `useMutation`, but a call made while one is pending shares its result instead of running again. */
export function useSingleFlightMutation<Input = void, Result = void>(
  options: UseMutationOptions<Result, Error, Input>,
): Mutation<Input, Result> {
  const mutation = useMutation(options);
  // `isPending` changes only on the next render, which is too late for a double tap.
  const pendingResultRef = useRef<Promise<Result> | null>(null);

  const mutateAsync: typeof mutation.mutateAsync = (...args) => {
    if (pendingResultRef.current) return pendingResultRef.current;
    const pendingResult = mutation.mutateAsync(...args).finally(() => {
      pendingResultRef.current = null;
    });
    pendingResultRef.current = pendingResult;
    return pendingResult;
  };

  // The rejection is reported through `error` and `onError`.
  const mutate: typeof mutation.mutate = (...args) => void mutateAsync(...args).catch(noop);

  return { ...mutation, mutate, mutateAsync };
}
