import { Refusal } from '@/domain/refusal';
import { HOUR_MS } from '@/domain/time';

import { addTimeToLive, getPrivateCollection, readDocument } from './firestore';
import { hashText } from './hash';
import type { Services } from './services';

interface HourlyLimit {
  /** Names the action and who is counted, for example `quote:${userId}`. Stored hashed. */
  key: string;
  maxPerHour: number;
  message: string;
}

/** Counts one use in a sliding hour, or throws a `rateLimited` refusal. */
export async function consumeRateLimit({ db, clock }: Services, limit: HourlyLimit): Promise<void> {
  const reference = getPrivateCollection<{ usedAt: number[] }>(db, 'rateLimits').doc(hashText(limit.key));
  await db.runTransaction(async (transaction) => {
    const now = clock.now();
    const stored = await readDocument(reference, transaction);
    const usedAt = (stored?.usedAt ?? []).filter((timestamp) => timestamp > now - HOUR_MS);
    if (usedAt.length >= limit.maxPerHour) throw new Refusal('rateLimited', limit.message);
    transaction.set(reference, addTimeToLive({ usedAt: [...usedAt, now] }, now + HOUR_MS));
  });
}
