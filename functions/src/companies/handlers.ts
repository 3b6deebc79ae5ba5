import type { companyOperations } from '@/domain/api/companies';

import type { Handlers } from '../core/handler';
import { decideCompany } from './decideCompany';
import { registerWorkplace } from './registerWorkplace';

export const companyHandlers: Handlers<keyof typeof companyOperations> = {
  registerWorkplace,
  approveCompany: (services, input, admin) =>
    decideCompany(services, { ...input, status: 'approved' }, admin),
  rejectCompany: (services, input, admin) => decideCompany(services, { ...input, status: 'rejected' }, admin),
};
