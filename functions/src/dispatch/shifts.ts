import type { OperationInput } from '@/domain/api';
import type { Shift } from '@/domain/model/dispatch';
import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';
import { HOUR_MS } from '@/domain/time';

import { getReference, readDocument } from '../core/firestore';
import type { Services } from '../core/services';
import { getUtcOffsetMinutes } from '../core/timeZone';
import { readServiceArea } from '../serviceAreas/readAreas';
import { updateRoute } from './updateRoute';

export const MAX_SHIFT_HOURS = 16;

/** Replaces the driver's shift with the result of `getShift`, which may run more than once. */
async function replaceShift(
  services: Services,
  driverId: string,
  getShift: (current: Shift | null) => Shift | null,
): Promise<void> {
  const { db, clock } = services;
  const reference = getReference(db, 'driverStatuses', driverId);
  await db.runTransaction(async (transaction) => {
    const status = await readDocument(reference, transaction);
    const shift = getShift(status?.shift ?? null);
    // A driver's position is stored only during a shift.
    const lastPosition = shift ? (status?.lastPosition ?? null) : null;
    transaction.set(reference, { id: driverId, lastContactAt: clock.now(), lastPosition, shift });
  });
  await updateRoute(services, driverId);
}

export async function startShift(
  services: Services,
  input: OperationInput<'startShift'>,
  driver: User,
): Promise<void> {
  const { serviceAreaId, endsAt, litres } = input;
  const now = services.clock.now();
  if (!driver.serviceAreaIds.includes(serviceAreaId)) {
    throw new Refusal('notFound', 'You don’t work in that area.', 'serviceAreaId');
  }
  if (endsAt <= now || endsAt > now + MAX_SHIFT_HOURS * HOUR_MS) {
    throw new Refusal('invalidInput', `Choose a finish time in the next ${MAX_SHIFT_HOURS} hours.`, 'endsAt');
  }
  const { timezone } = await readServiceArea(services.db, serviceAreaId);
  await replaceShift(services, driver.id, () => ({
    serviceAreaId,
    startedAt: now,
    endsAt,
    utcOffsetMinutes: getUtcOffsetMinutes(timezone, endsAt),
    loadedLitres: litres,
    loadedAt: now,
    tentativeJobCount: 0,
  }));
}

export function reloadTruck(
  services: Services,
  { litres }: OperationInput<'reloadTruck'>,
  driver: User,
): Promise<void> {
  return replaceShift(services, driver.id, (shift) => {
    if (!shift) throw new Refusal('invalidState', 'Start a shift before you reload.');
    return { ...shift, loadedLitres: litres, loadedAt: services.clock.now() };
  });
}

/** The driver keeps their assigned jobs. The next plan gives their tentative ones to others. */
export function endShift(services: Services, driver: User): Promise<void> {
  return replaceShift(services, driver.id, () => null);
}
