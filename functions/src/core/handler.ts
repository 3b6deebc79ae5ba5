import type { OperationAccess, OperationInput, OperationName, OperationResult } from '@/domain/api';
import type { Role, User } from '@/domain/model/user';

import type { Services } from './services';

/** What a verified ID token says. */
export interface Identity {
  userId: string;
  role: Role;
  signedInAt: number;
}

export interface CallOrigin {
  identity: Identity | null;
  ipAddress: string;
}

/** A public operation gets the call's origin. Every other gets the caller's current user document. */
type Caller<Name extends OperationName> = OperationAccess<Name> extends 'anyone' ? CallOrigin : User;

export type Handlers<Names extends OperationName = OperationName> = {
  [Name in Names]: (
    services: Services,
    input: OperationInput<Name>,
    caller: Caller<Name>,
  ) => Promise<OperationResult<Name>>;
};
