import type { InferType } from 'yup';

import type { Role } from '../model/user';
import { accountOperations } from './accounts';
import { cardOperations } from './cards';
import { carParkOperations } from './carParks';
import { carOperations } from './cars';
import { companyOperations } from './companies';
import { creditOperations } from './credits';
import { dispatchOperations } from './dispatch';
import { jobOperations } from './jobs';
import type { ResultOf } from './operation';
import { orderAdminOperations } from './orderAdmin';
import { orderOperations } from './orders';
import { priceOperations } from './prices';
import { reportOperations } from './reports';
import { searchOperations } from './search';
import { serviceAreaOperations } from './serviceAreas';
import { settingsOperations } from './settings';

/** Every server operation. Forms, the typed client and the server all read this table. */
export const OPERATIONS = {
  ...accountOperations,
  ...cardOperations,
  ...carOperations,
  ...carParkOperations,
  ...companyOperations,
  ...creditOperations,
  ...dispatchOperations,
  ...jobOperations,
  ...orderAdminOperations,
  ...orderOperations,
  ...priceOperations,
  ...reportOperations,
  ...searchOperations,
  ...serviceAreaOperations,
  ...settingsOperations,
};

export type OperationName = keyof typeof OPERATIONS;
export type OperationAccess<Name extends OperationName> = (typeof OPERATIONS)[Name]['access'];
export type OperationInput<Name extends OperationName> = InferType<(typeof OPERATIONS)[Name]['input']>;
export type OperationResult<Name extends OperationName> = ResultOf<(typeof OPERATIONS)[Name]>;

/** The `data` of every callable request. */
export interface CallEnvelope {
  operation: OperationName;
  input: unknown;
  appVersion: string;
}

export type CallableName = `${'public' | Role}Api`;

export function getCallableName(operation: OperationName): CallableName {
  const { access } = OPERATIONS[operation];
  return access === 'anyone' || access === 'signedIn' ? 'publicApi' : `${access}Api`;
}

export const FUNCTIONS_REGION = 'australia-southeast1';
