import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { mapInBatches } from '../core/concurrency';
import {
  addTimeToLive,
  getPrivateCollection,
  getReference,
  readDocument,
  type Writer,
} from '../core/firestore';
import { describeError } from '../core/logger';
import type { Services } from '../core/services';
import type { MailContent } from './mailTemplate';

const MESSAGES_PER_RUN = 200;
/** Longer than a scheduled run can last, so a lease expires only after a crash. */
const LEASE_MS = 5 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;
const RETENTION_MS = 90 * DAY_MS;

/** Holds no address: it is read from the profile at sending time. */
interface QueuedMail {
  userId: string;
  content: MailContent;
  attemptCount: number;
  /** Null while the user's address is unconfirmed. */
  nextAttemptAt: number | null;
}

function getMailQueue(db: Firestore): CollectionReference<QueuedMail> {
  return getPrivateCollection<QueuedMail>(db, 'mailQueue');
}

export function queryUserMail(db: Firestore, userId: string): Query<QueuedMail> {
  return getMailQueue(db).where('userId', '==', userId);
}

/** Pass the transaction or batch that makes the change which the message reports. */
export function queueMail(
  { db, clock }: Services,
  writer: Writer,
  userId: string,
  content: MailContent,
): void {
  const now = clock.now();
  const queuedMail: QueuedMail = { userId, content, attemptCount: 0, nextAttemptAt: now };
  writer.set(getMailQueue(db).doc(), addTimeToLive(queuedMail, now + RETENTION_MS));
}

/** Null when another run holds the lease or the message has no confirmed recipient. */
function leaseMail({ db, clock }: Services, mailId: string): Promise<(QueuedMail & { to: string }) | null> {
  const reference = getMailQueue(db).doc(mailId);
  return db.runTransaction(async (transaction) => {
    const now = clock.now();
    const queuedMail = await readDocument(reference, transaction);
    if (!queuedMail || queuedMail.nextAttemptAt === null || queuedMail.nextAttemptAt > now) return null;

    const user = await readDocument(getReference(db, 'users', queuedMail.userId), transaction);
    if (!user) {
      transaction.delete(reference);
      return null;
    }
    if (!user.emailVerified) {
      transaction.update(reference, { nextAttemptAt: null });
      return null;
    }
    transaction.update(reference, { nextAttemptAt: now + LEASE_MS });
    return { ...queuedMail, to: user.email };
  });
}

async function sendMail(services: Services, mailId: string): Promise<void> {
  const { db, clock, logger, mail } = services;
  const leasedMail = await leaseMail(services, mailId);
  if (!leasedMail) return;

  const { to, content, userId, attemptCount } = leasedMail;
  const reference = getMailQueue(db).doc(mailId);
  try {
    await mail.send({ to, ...content });
  } catch (error) {
    logger.warn('Mail delivery failed', { mailId, userId, attemptCount, ...describeError(error) });
    const retryDelayMs = Math.min(2 ** attemptCount * MINUTE_MS, MAX_RETRY_DELAY_MS);
    await reference.update({ attemptCount: attemptCount + 1, nextAttemptAt: clock.now() + retryDelayMs });
    return;
  }
  await reference.delete();
}

export async function sendQueuedMail(services: Services): Promise<void> {
  const dueMail = await getMailQueue(services.db)
    .where('nextAttemptAt', '<=', services.clock.now())
    .orderBy('nextAttemptAt')
    .limit(MESSAGES_PER_RUN)
    .select()
    .get();
  await mapInBatches(dueMail.docs, ({ id }) => sendMail(services, id));
}
