import type { settingsOperations } from '@/domain/api/settings';

import type { Handlers } from '../core/handler';
import { saveBusinessSettings } from './saveBusinessSettings';

export const settingsHandlers: Handlers<keyof typeof settingsOperations> = {
  ping: ({ clock }) => Promise.resolve({ serverTime: clock.now() }),
  saveBusinessSettings,
};
