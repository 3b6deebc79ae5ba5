import type { OperationInput } from '@/domain/api';
import { formatCount } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import type { Company } from '@/domain/model/carPark';
import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';

import { lockProfile } from '../accounts/profile';
import { raiseAttention } from '../core/attention';
import { getReference, readDocument } from '../core/firestore';
import { consumeRateLimit } from '../core/rateLimit';
import type { Services } from '../core/services';

function isReplay(existingCompany: Company | null, userId: string): boolean {
  if (existingCompany && existingCompany.userId !== userId) {
    throw new Refusal('alreadyExists', 'That registration can’t be saved. Start a new one.');
  }
  return existingCompany !== null;
}

export async function registerWorkplace(
  services: Services,
  { companyId, ...details }: OperationInput<'registerWorkplace'>,
  caller: User,
): Promise<void> {
  const { db, clock } = services;
  const reference = getReference(db, 'companies', companyId);
  // Checked before the hourly limit as well, so that a replay does not count towards it.
  if (isReplay(await readDocument(reference), caller.id)) return;
  await consumeRateLimit(services, {
    key: `workplace:${caller.id}`,
    maxPerHour: LIMITS.workplaceRegistrationsPerHour,
    message: `You can register up to ${LIMITS.workplaceRegistrationsPerHour} workplaces an hour. Try again later.`,
  });

  await db.runTransaction(async (transaction) => {
    await lockProfile(db, transaction, caller.id);
    if (isReplay(await readDocument(reference, transaction), caller.id)) return;
    transaction.create(reference, {
      ...details,
      id: companyId,
      userId: caller.id,
      status: 'pending',
      rejectionReason: null,
      createdAt: clock.now(),
    });
    raiseAttention(services, transaction, {
      kind: 'pendingCompany',
      subjectId: companyId,
      orderId: null,
      userId: caller.id,
      title: details.name,
      detail: `${details.carParkAddress} · about ${formatCount(details.estUsers, 'person', 'people')}`,
    });
  });
}
