import isEqual from 'lodash/isEqual';

import type { OperationInput } from '@/domain/api';
import { resolveCompanyName, type CarPark } from '@/domain/model/carPark';
import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';

import { recordStaffAction } from '../core/auditLog';
import { getReference, readDocument } from '../core/firestore';
import type { Services } from '../core/services';
import { describeChange } from '../serviceAreas/describeChange';
import { findAreaContaining } from '../serviceAreas/readAreas';
import { applyCarParkChanges } from './writeCarParks';

export async function saveCarPark(
  services: Services,
  { carParkId, reason, ...fields }: OperationInput<'saveCarPark'>,
  admin: User,
): Promise<void> {
  const { db } = services;
  const area = await findAreaContaining(db, fields);
  await db.runTransaction(async (transaction) => {
    const previous = await readDocument(getReference(db, 'carParks', carParkId), transaction);
    // A car park that a smaller boundary excluded stays editable, because it may have open jobs.
    const isUnmoved = previous?.lat === fields.lat && previous.lng === fields.lng;
    const serviceAreaId = area?.id ?? (isUnmoved ? previous.serviceAreaId : null);
    if (serviceAreaId === null)
      throw new Refusal('invalidInput', 'That position is outside every service area.', 'lat');

    const next: CarPark = {
      ...fields,
      id: carParkId,
      serviceAreaId,
      companyId: previous?.companyId ?? null,
      companyName: resolveCompanyName(fields),
    };
    if (isEqual(next, previous)) return;
    await applyCarParkChanges(db, transaction, [{ previous, next }]);
    const summary = describeChange(`the car park ${next.name}`, previous, next);
    recordStaffAction(services, transaction, { actor: admin, summary, reason });
  });
}
