import orderBy from 'lodash/orderBy';

import type { WaitlistCount } from '@/domain/api/reports';
import { CAPITAL_CITIES } from '@/domain/cities';

import { getCollection } from '../core/firestore';
import type { Services } from '../core/services';

export async function getWaitlistCounts({ db }: Services): Promise<WaitlistCount[]> {
  const counts = await Promise.all(
    CAPITAL_CITIES.map(async ({ name }) => {
      const aggregate = await getCollection(db, 'waitlist').where('city', '==', name).count().get();
      return { city: name, entryCount: aggregate.data().count };
    }),
  );
  return orderBy(counts, 'entryCount', 'desc').filter(({ entryCount }) => entryCount > 0);
}
