import orderBy from 'lodash/orderBy';

import type { WaitlistCount } from '@/domain/api/reports';

import { getCollection, readQuery } from '../core/firestore';
import type { Services } from '../core/services';

/** Firestore has no GROUP BY, so this seeks to each distinct city in the index and counts its entries. */
export async function getWaitlistCounts({ db }: Services): Promise<WaitlistCount[]> {
  const waitlist = getCollection(db, 'waitlist');
  const firstByCity = waitlist.orderBy('city').limit(1);
  const counts: WaitlistCount[] = [];

  let [entry] = await readQuery(firstByCity);
  while (entry) {
    const { city } = entry;
    const aggregate = await waitlist.where('city', '==', city).count().get();
    counts.push({ city, entryCount: aggregate.data().count });
    [entry] = await readQuery(firstByCity.startAfter(city));
  }
  return orderBy(counts, 'entryCount', 'desc');
}
