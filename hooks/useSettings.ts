import { DEFAULT_BUSINESS_SETTINGS, type BusinessSettings } from '@/domain/model/admin';
import { BUSINESS_SETTINGS_ID } from '@/domain/model/collections';

import { useLiveDocument } from './useLiveQuery';

/** The defaults stand in until the settings have loaded, or if no admin has saved any. */
export function useSettings(): BusinessSettings {
  const { data } = useLiveDocument('settings', BUSINESS_SETTINGS_ID);
  return { ...DEFAULT_BUSINESS_SETTINGS, ...data };
}
