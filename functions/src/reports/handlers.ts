import type { reportOperations } from '@/domain/api/reports';

import type { Handlers } from '../core/handler';
import { exportReconciliation } from './exportReconciliation';
import { exportSpending } from './exportSpending';
import { getLaunchChecklist } from './launchChecklist';
import { getWaitlistCounts } from './waitlistCounts';

export const reportHandlers: Handlers<keyof typeof reportOperations> = {
  exportReconciliation,
  exportSpending,
  getLaunchChecklist,
  getWaitlistCounts,
};
