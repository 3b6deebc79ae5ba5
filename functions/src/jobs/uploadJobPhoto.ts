import type { OperationInput } from '@/domain/api';
import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';
import { DAY_MS } from '@/domain/time';

import { addTimeToLive, getReference, readDocument } from '../core/firestore';
import type { Services } from '../core/services';
import { setOrderFlag } from '../orders/transition';
import { updateOrder } from '../orders/updateOrder';
import { getCompletionId, isActionApplied } from './jobAccess';

const PHOTO_RETENTION_MS = 90 * DAY_MS;

export async function uploadJobPhoto(
  services: Services,
  input: OperationInput<'uploadJobPhoto'>,
  driver: User,
): Promise<void> {
  const { db, clock } = services;
  const { orderId, actionId, jpegBase64 } = input;
  const photoReference = getReference(db, 'photos', getCompletionId(input));
  const conflictReference = getReference(db, 'conflicts', getCompletionId(input));

  await updateOrder(services, orderId, async ({ order, customer, transaction }) => {
    const isApplied = isActionApplied(order, { actionId, driverId: driver.id, status: 'delivered' });
    const conflict = isApplied ? null : await readDocument(conflictReference, transaction);
    if (!isApplied && conflict?.driverId !== driver.id) {
      throw new Refusal('notFound', 'We couldn’t find the fill that this photo belongs to.');
    }
    const isUploaded = (conflict ?? order).photoUrl !== null;
    if (isUploaded || !customer) return order;

    const photo = {
      id: photoReference.id,
      orderId,
      userId: order.userId,
      driverId: driver.id,
      jpegBase64,
      createdAt: clock.now(),
    };
    transaction.set(photoReference, addTimeToLive(photo, photo.createdAt + PHOTO_RETENTION_MS));
    if (conflict) {
      transaction.update(conflictReference, { photoUrl: photoReference.path });
      return order;
    }
    return setOrderFlag({ ...order, photoUrl: photoReference.path, photoDueAt: null }, 'noPhoto', false);
  });
}
