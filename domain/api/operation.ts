import * as yup from 'yup';

import type { Role } from '../model/user';

/** `signedIn` admits every role. `anyone` needs no account. */
export type Access = 'anyone' | 'signedIn' | Role;

/** Carries an operation's result type. It has no runtime content. */
interface ResultType<Result> {
  type?: Result;
}

export interface Operation {
  access: Access;
  input: yup.AnyObjectSchema;
  result: ResultType<unknown>;
}

export type OperationTable = Record<string, Operation>;

export function declareResult<Result>(): ResultType<Result> {
  return {};
}

export const NO_INPUT = yup.object({});
export const NO_RESULT = declareResult<void>();

export type ResultOf<Definition extends Operation> =
  Definition['result'] extends ResultType<infer Result> ? Result : never;
