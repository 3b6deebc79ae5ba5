import type { OperationInput } from '@/domain/api';
import { DEFAULT_BUSINESS_SETTINGS, type BusinessSettings } from '@/domain/model/admin';
import type { User } from '@/domain/model/user';

import { recordStaffAction } from '../core/auditLog';
import { getBusinessSettingsReference } from '../core/businessSettings';
import { readDocument } from '../core/firestore';
import type { Services } from '../core/services';

const FIELD_LABELS: [keyof BusinessSettings, string][] = [
  ['sellerName', 'seller'],
  ['sellerAbn', 'ABN'],
  ['supportEmail', 'support email'],
  ['supportPhone', 'support phone'],
  ['partnerBrand', 'fuel brand'],
  ['minimumAppVersion', 'minimum app version'],
];

function describeChanges(previous: BusinessSettings, next: BusinessSettings): string[] {
  return FIELD_LABELS.filter(([field]) => previous[field] !== next[field]).map(
    ([field, label]) => `${label} to ${next[field] || 'none'}`,
  );
}

export async function saveBusinessSettings(
  services: Services,
  { reason, callerAppVersion, ...settings }: OperationInput<'saveBusinessSettings'>,
  admin: User,
): Promise<void> {
  const reference = getBusinessSettingsReference(services.db);
  await services.db.runTransaction(async (transaction) => {
    const previous = (await readDocument(reference, transaction)) ?? DEFAULT_BUSINESS_SETTINGS;
    const changes = describeChanges(previous, settings);
    if (changes.length === 0) return;
    transaction.set(reference, settings);
    recordStaffAction(services, transaction, { actor: admin, summary: `Set ${changes.join(', ')}`, reason });
  });
}
