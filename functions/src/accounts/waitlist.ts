import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { OperationResult } from '@/domain/api';
import { CAPITAL_CITIES, type City } from '@/domain/cities';
import { formatCount } from '@/domain/format';
import { getBoundary, isInBoundary } from '@/domain/geo';
import type { ServiceArea } from '@/domain/model/serviceArea';
import type { User } from '@/domain/model/user';
import { Refusal } from '@/domain/refusal';

import { recordStaffAction } from '../core/auditLog';
import { getCollection, getReference, readDocument, readQuery } from '../core/firestore';
import type { Services } from '../core/services';
import { queueMail } from '../mail/mailQueue';
import { renderMail, type MailContent } from '../mail/mailTemplate';
import { readServiceArea } from '../serviceAreas/readAreas';
import { lockProfile } from './profile';

const ENTRIES_PER_TRANSACTION = 200;

export function requireCity(name: string): City {
  const city = CAPITAL_CITIES.find((capital) => capital.name.toLowerCase() === name.toLowerCase());
  if (!city) throw new Refusal('invalidInput', 'Choose your nearest capital city.', 'city');
  return city;
}

/** The boundary is checked too, as an admin may name an area "Greater Adelaide". */
export function isCityInArea(city: City, area: ServiceArea): boolean {
  return area.city.toLowerCase() === city.name.toLowerCase() || isInBoundary(city, getBoundary(area));
}

/** Reads, then writes, so call it between the transaction's other reads and writes. */
export async function saveWaitlistEntry(
  { db, clock }: Services,
  transaction: Transaction,
  user: User,
  city: City,
): Promise<void> {
  const reference = getReference(db, 'waitlist', user.id);
  if ((await readDocument(reference, transaction))?.city === city.name) return;
  transaction.set(reference, {
    id: user.id,
    userId: user.id,
    email: user.email,
    city: city.name,
    notifiedAt: null,
    createdAt: clock.now(),
  });
}

export async function joinWaitlist(services: Services, userId: string, cityName: string): Promise<void> {
  const city = requireCity(cityName);
  await services.db.runTransaction(async (transaction) => {
    await saveWaitlistEntry(services, transaction, await lockProfile(services.db, transaction, userId), city);
  });
}

export async function leaveWaitlist(db: Firestore, userId: string): Promise<void> {
  await getReference(db, 'waitlist', userId).delete();
}

function renderLaunchMail(cityName: string): MailContent {
  return renderMail({
    subject: `Brimful is now in ${cityName}`,
    heading: `We’ve arrived in ${cityName}`,
    paragraphs: [
      'We now fill cars with premium fuel in secure and workplace car parks near you, never above the local average price.',
      'Open the Brimful app, add your car and choose where it’s parked.',
      'You’re getting this one email because you joined our waitlist.',
    ],
  });
}

/** Returns the number of entries that it notified, which is zero once none remain. */
function notifyNextEntries(services: Services, cityName: string, admin: User): Promise<number> {
  const { db, clock } = services;
  const query = getCollection(db, 'waitlist')
    .where('city', '==', cityName)
    .where('notifiedAt', '==', null)
    .limit(ENTRIES_PER_TRANSACTION);
  const content = renderLaunchMail(cityName);
  return db.runTransaction(async (transaction) => {
    const entries = await readQuery(query, transaction);
    if (entries.length === 0) return 0;
    for (const { id, userId } of entries) {
      transaction.update(getReference(db, 'waitlist', id), { notifiedAt: clock.now() });
      queueMail(services, transaction, userId, content);
    }
    const summary = `Emailed ${formatCount(entries.length, 'person', 'people')} on the ${cityName} waitlist`;
    recordStaffAction(services, transaction, { actor: admin, summary, reason: `${cityName} opened.` });
    return entries.length;
  });
}

export async function emailWaitlist(
  services: Services,
  serviceAreaId: string,
  admin: User,
): Promise<OperationResult<'emailWaitlist'>> {
  const area = await readServiceArea(services.db, serviceAreaId);
  if (!area.active) throw new Refusal('invalidState', `Open ${area.city} before you email its waitlist.`);

  let recipientCount = 0;
  for (const city of CAPITAL_CITIES.filter((capital) => isCityInArea(capital, area))) {
    let notifiedCount: number;
    do {
      notifiedCount = await notifyNextEntries(services, city.name, admin);
      recipientCount += notifiedCount;
    } while (notifiedCount === ENTRIES_PER_TRANSACTION);
  }
  return { recipientCount };
}
