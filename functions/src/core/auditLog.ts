import type { User } from '@/domain/model/user';

import { getCollection, type Writer } from './firestore';
import type { Services } from './services';

export interface StaffAction {
  actor: Pick<User, 'id' | 'name' | 'email'>;
  summary: string;
  reason: string;
  orderId?: string;
  subjectUserId?: string;
}

/** Pass the transaction or batch that makes the change, so that neither is stored without the other. */
export function recordStaffAction({ db, clock }: Services, writer: Writer, action: StaffAction): void {
  const reference = getCollection(db, 'auditLog').doc();
  writer.set(reference, {
    id: reference.id,
    actorId: action.actor.id,
    actorName: action.actor.name || action.actor.email,
    summary: action.summary,
    reason: action.reason,
    orderId: action.orderId ?? null,
    subjectUserId: action.subjectUserId ?? null,
    createdAt: clock.now(),
  });
}
