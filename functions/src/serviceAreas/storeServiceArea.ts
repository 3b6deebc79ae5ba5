import isEqual from 'lodash/isEqual';

import type { OperationInput } from '@/domain/api';
import { normalizeText } from '@/domain/carParks/search';
import { calculateCentre } from '@/domain/geo';
import { parseBoundary } from '@/domain/geoJson';
import { mapGrades } from '@/domain/model/fuel';
import type { ServiceArea } from '@/domain/model/serviceArea';
import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';

import { recordStaffAction } from '../core/auditLog';
import { getReference } from '../core/firestore';
import type { Services } from '../core/services';
import { describeChange } from './describeChange';
import { readServiceAreas } from './readAreas';

export async function storeServiceArea(
  services: Services,
  { serviceAreaId, reason, polygon, dispatch, ...settings }: OperationInput<'saveServiceArea'>,
  admin: User,
): Promise<{ hasNewBoundary: boolean }> {
  const { db } = services;
  const boundary = parseBoundary(polygon);
  return db.runTransaction(async (transaction) => {
    const areas = await readServiceAreas(db, transaction);
    if (
      areas.some(
        ({ id, city }) => id !== serviceAreaId && normalizeText(city) === normalizeText(settings.city),
      )
    ) {
      throw new Refusal('alreadyExists', 'That city already has a service area. Edit it instead.', 'city');
    }

    const previous = areas.find(({ id }) => id === serviceAreaId) ?? null;
    const area: ServiceArea = {
      ...settings,
      id: serviceAreaId,
      polygon: JSON.stringify(boundary),
      listPrices: previous?.listPrices ?? mapGrades(() => null),
      dispatch: { ...dispatch, depot: dispatch.depot ?? calculateCentre(boundary) },
    };
    if (!isEqual(area, previous)) {
      transaction.set(getReference(db, 'serviceAreas', area.id), area);
      const summary = describeChange(`the ${area.city} service area`, previous, area);
      recordStaffAction(services, transaction, { actor: admin, summary, reason });
    }
    return { hasNewBoundary: area.polygon !== previous?.polygon };
  });
}
