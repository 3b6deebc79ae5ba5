import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { AttentionItem } from '@/domain/model/admin';

import { getReference, type Writer } from './firestore';
import type { Services } from './services';

export type AttentionContent = Omit<AttentionItem, 'id' | 'createdAt'>;
type AttentionKey = Pick<AttentionItem, 'kind' | 'subjectId'>;

export function getAttentionReference(db: Firestore, key: AttentionKey): DocumentReference<AttentionItem> {
  return getReference(db, 'attention', `${key.kind}_${key.subjectId}`);
}

/** Replaces any item with the same `kind` and `subjectId`. */
export function raiseAttention({ db, clock }: Services, writer: Writer, content: AttentionContent): void {
  const reference = getAttentionReference(db, content);
  writer.set(reference, { ...content, id: reference.id, createdAt: clock.now() });
}

export function clearAttention({ db }: Services, writer: Writer, key: AttentionKey): void {
  writer.delete(getAttentionReference(db, key));
}
