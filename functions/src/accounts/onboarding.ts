import type { Firestore } from 'firebase-admin/firestore';
import minBy from 'lodash/minBy';

import type { OperationInput, OperationResult } from '@/domain/api';
import { CAPITAL_CITIES, type City } from '@/domain/cities';
import { calculateDistanceKm } from '@/domain/geo';
import type { User } from '@/domain/model/user';

import { getReference } from '../core/firestore';
import type { Services } from '../core/services';
import { findAreaContaining, readServiceAreas } from '../serviceAreas/readAreas';
import { lockProfile } from './profile';
import { isCityInArea, requireCity, saveWaitlistEntry } from './waitlist';

type OnboardingInput = OperationInput<'completeOnboarding'>;

/** Null when an active service area covers the user. */
async function findWaitlistCity(
  db: Firestore,
  { position, city: cityName }: OnboardingInput,
): Promise<City | null> {
  if (position) {
    if ((await findAreaContaining(db, position))?.active) return null;
    return minBy(CAPITAL_CITIES, (capital) => calculateDistanceKm(position, capital)) ?? null;
  }
  const city = requireCity(cityName);
  const areas = await readServiceAreas(db);
  return areas.some((area) => area.active && isCityInArea(city, area)) ? null : city;
}

export async function completeOnboarding(
  services: Services,
  input: OnboardingInput,
  caller: User,
): Promise<OperationResult<'completeOnboarding'>> {
  const { db } = services;
  const waitlistCity = caller.role === 'customer' ? await findWaitlistCity(db, input) : null;
  await db.runTransaction(async (transaction) => {
    const user = await lockProfile(db, transaction, caller.id);
    if (waitlistCity) await saveWaitlistEntry(services, transaction, user, waitlistCity);
    transaction.update(getReference(db, 'users', user.id), { name: input.name, mobile: input.mobile });
  });
  return { waitlistCity: waitlistCity?.name ?? null };
}
