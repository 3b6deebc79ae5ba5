import {
  skipToken,
  useQuery,
  type QueryKey,
  type UseMutationOptions,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { OperationInput, OperationName, OperationResult } from '@/domain/api';
import { getCacheOptions } from '@/lib/queryCache';

import { useServices } from './useServices';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

export type OperationQuery<Name extends OperationName> = UseQueryResult<OperationResult<Name>>;
export type OperationMutation<Name extends OperationName> = Mutation<
  OperationInput<Name>,
  OperationResult<Name>
>;

interface OperationQueryOptions<Name extends OperationName> extends Omit<
  UseQueryOptions<OperationResult<Name>>,
  'queryKey' | 'queryFn'
> {
  /** Pass `true` to include the result in the cache that is saved on the phone. */
  persist?: boolean;
}

interface OperationMutationOptions<Name extends OperationName> extends Omit<
  UseMutationOptions<OperationResult<Name>, Error, OperationInput<Name>>,
  'mutationFn'
> {
  timeoutMs?: number;
}

/** The key prefix of every query of `operation`, for invalidation. */
export function getOperationKey(operation: OperationName): QueryKey {
  return ['operation', operation];
}

/** A null `input` disables the query. */
export function useOperationQuery<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name> | null,
  { persist = false, ...options }: OperationQueryOptions<Name> = {},
): OperationQuery<Name> {
  const { backend } = useServices();
  return useQuery({
    queryKey: [...getOperationKey(operation), input],
    queryFn: input === null ? skipToken : () => backend.call(operation, input),
    ...getCacheOptions(persist),
    ...options,
  });
}

/** Repeat calls are ignored while one is pending. */
export function useOperationMutation<Name extends OperationName>(
  operation: Name,
  { timeoutMs, ...options }: OperationMutationOptions<Name> = {},
): OperationMutation<Name> {
  const { backend } = useServices();
  return useSingleFlightMutation({
    mutationFn: (input: OperationInput<Name>) => backend.call(operation, input, { timeoutMs }),
    ...options,
  });
}
