import type { PushMessage, User } from '@/domain/model/user';
import { DAY_MS } from '@/domain/time';

import { addTimeToLive, getCollection, type Writer } from '../core/firestore';
import { describeError } from '../core/logger';
import type { Services } from '../core/services';

const RETENTION_MS = 90 * DAY_MS;

/** Adds `message` to the user's inbox. Call `sendPush` once `writer` has committed. */
export function writeNotification(
  { db, clock }: Services,
  writer: Writer,
  user: User,
  message: PushMessage,
): void {
  const reference = getCollection(db, 'notifications').doc();
  const createdAt = clock.now();
  const notification = { ...message, id: reference.id, userId: user.id, read: false, createdAt };
  writer.set(reference, addTimeToLive(notification, createdAt + RETENTION_MS));
}

/** Never rejects: the inbox already holds the message. */
export async function sendPush(
  { pushSender, logger }: Services,
  user: User,
  message: PushMessage,
): Promise<void> {
  if (!pushSender || user.pushTokens.length === 0) return;
  try {
    await pushSender.send(user.pushTokens, message);
  } catch (error) {
    logger.warn('Push delivery failed', {
      userId: user.id,
      orderId: message.orderId,
      ...describeError(error),
    });
  }
}
