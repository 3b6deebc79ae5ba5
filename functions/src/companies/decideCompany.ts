import type { Company } from '@/domain/model/carPark';
import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';

import { createWorkplaceCarPark } from '../carParks/writeCarParks';
import { clearAttention } from '../core/attention';
import { recordStaffAction } from '../core/auditLog';
import { getReference, readDocument } from '../core/firestore';
import type { Services } from '../core/services';
import { queueMail } from '../mail/mailQueue';
import { sendPush, writeNotification } from '../notifications/notify';
import { findAreaContaining } from '../serviceAreas/readAreas';
import { buildDecisionNotification, renderDecisionMail } from './decisionMessages';

interface CompanyDecision {
  companyId: string;
  status: 'approved' | 'rejected';
  reason: string;
}

/** Tells the account that registered the company, never `workEmail`, which nobody has proven. */
export async function decideCompany(
  services: Services,
  { companyId, status, reason }: CompanyDecision,
  admin: User,
): Promise<void> {
  const { db } = services;
  const reference = getReference(db, 'companies', companyId);
  const isApproved = status === 'approved';

  const pendingPush = await db.runTransaction(async (transaction) => {
    const stored = await readDocument(reference, transaction);
    if (!stored) throw new Refusal('notFound', 'We couldn’t find that company.');
    if (stored.status === status) return null;
    if (stored.status !== 'pending')
      throw new Refusal('invalidState', `This company was already ${stored.status}.`);
    const contact = await readDocument(getReference(db, 'users', stored.userId), transaction);

    const company: Company = { ...stored, status, rejectionReason: isApproved ? null : reason };
    if (isApproved) {
      const area = await findAreaContaining(db, company);
      if (!area) throw new Refusal('invalidState', 'This car park is outside every service area.');
      createWorkplaceCarPark(db, transaction, company, area.id);
    }
    transaction.set(reference, company);
    clearAttention(services, transaction, { kind: 'pendingCompany', subjectId: companyId });
    recordStaffAction(services, transaction, {
      actor: admin,
      summary: `${isApproved ? 'Approved' : 'Rejected'} the workplace ${company.name}`,
      reason,
      subjectUserId: company.userId,
    });
    if (!contact) return null;

    const message = buildDecisionNotification(company);
    writeNotification(services, transaction, contact, message);
    queueMail(services, transaction, contact.id, renderDecisionMail(company));
    return { contact, message };
  });
  if (pendingPush) await sendPush(services, pendingPush.contact, pendingPush.message);
}
