import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { DEFAULT_BUSINESS_SETTINGS, type BusinessSettings } from '@/domain/model/admin';
import { BUSINESS_SETTINGS_ID } from '@/domain/model/collections';

import { getReference, readDocument } from './firestore';

export function getBusinessSettingsReference(db: Firestore): DocumentReference<BusinessSettings> {
  return getReference(db, 'settings', BUSINESS_SETTINGS_ID);
}

export async function readBusinessSettings(db: Firestore): Promise<BusinessSettings> {
  return (await readDocument(getBusinessSettingsReference(db))) ?? DEFAULT_BUSINESS_SETTINGS;
}
