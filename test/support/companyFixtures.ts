import { randomUUID } from 'node:crypto';

import type { BackendClient } from './backendClient';
import { CAR_PARK_POSITION } from './fixtures';

export function buildWorkplaceInput(overrides = {}) {
  return {
    companyId: randomUUID(),
    name: 'Wattle Labs',
    carParkAddress: '12 Pitt Street, Sydney',
    ...CAR_PARK_POSITION,
    contactName: 'Mia Tran',
    workEmail: 'mia@wattle.test',
    estUsers: 40,
    ...overrides,
  };
}

export async function registerWorkplace(backend: BackendClient, customer, overrides = {}) {
  const input = buildWorkplaceInput(overrides);
  await backend.call(customer, 'registerWorkplace', input);
  return backend.readDocument('companies', input.companyId);
}
