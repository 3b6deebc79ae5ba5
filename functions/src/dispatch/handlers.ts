import type { dispatchOperations } from '@/domain/api/dispatch';

import type { Handlers } from '../core/handler';
import { sendHeartbeat } from './heartbeat';
import { applyPlan, previewPlan } from './manualPlan';
import { readOpenWindows } from './queries';
import { endShift, reloadTruck, startShift } from './shifts';
import { getShiftSuggestions } from './shiftSuggestions';

export const dispatchHandlers: Handlers<keyof typeof dispatchOperations> = {
  getShiftSuggestions: (services, _input, driver) => getShiftSuggestions(services, driver),
  startShift,
  reloadTruck,
  endShift: (services, _input, driver) => endShift(services, driver),
  sendHeartbeat,
  getDispatchWindows: ({ db }, { serviceAreaId }) => readOpenWindows(db, serviceAreaId),
  previewPlan,
  applyPlan,
};
