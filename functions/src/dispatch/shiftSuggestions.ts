import type { Firestore } from 'firebase-admin/firestore';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { MAX_STOCK_LITRES, type ShiftSuggestion } from '@/domain/api/dispatch';
import { mapGrades, type ByGrade } from '@/domain/model/fuel';
import type { User } from '@/domain/model/user';
import { formatTime, HOUR_MS, MINUTE_MS } from '@/domain/time';

import type { Services } from '../core/services';
import { getUtcOffsetMinutes } from '../core/timeZone';
import { readServiceArea } from '../serviceAreas/readAreas';
import { readAreaDemand, sumGradeLitres } from './demand';
import { getPlanningHorizon, type DispatchContext } from './horizon';
import { readOpenJobs } from './queries';
import { MAX_SHIFT_HOURS } from './shifts';

/** Extra stock for the orders that are placed during the shift. */
const STOCK_MARGIN = 1.1;
const MIN_SUGGESTED_LITRES = 100;
const LITRES_STEP = 10;

/** The local whole hours at which a shift that starts now may end. */
function listEndOptions({ area, now }: DispatchContext): ShiftSuggestion['endOptions'] {
  const offsetMs = getUtcOffsetMinutes(area.timezone, now) * MINUTE_MS;
  const firstEndAt = Math.ceil((now + offsetMs) / HOUR_MS + 1) * HOUR_MS - offsetMs;
  return range(firstEndAt, now + MAX_SHIFT_HOURS * HOUR_MS + 1, HOUR_MS).map((endsAt) => ({
    endsAt,
    label: formatTime(endsAt, getUtcOffsetMinutes(area.timezone, endsAt)),
  }));
}

/** Covers the driver's own jobs, plus an equal share of the unassigned orders or all that no route has. */
async function suggestLitres(
  db: Firestore,
  context: DispatchContext,
  driverId: string,
): Promise<ByGrade<number>> {
  const [openJobs, demand] = await Promise.all([
    readOpenJobs(db, [driverId]),
    readAreaDemand(db, context.area.id),
  ]);
  const horizon = getPlanningHorizon(context);
  const ownJobs = openJobs.filter(
    (job) => job.serviceAreaId === context.area.id && job.windowStart <= horizon,
  );
  const otherRoutes = demand.routes.filter((route) => route.driverId !== driverId);

  return mapGrades((grade) => {
    const totalLitres = demand.litres[grade];
    const unplannedLitres = totalLitres - sumBy(otherRoutes, (route) => route.litres[grade]);
    const shareLitres = Math.max(totalLitres / (otherRoutes.length + 1), unplannedLitres);
    const litres =
      sumGradeLitres(ownJobs, grade) + Math.min(shareLitres, totalLitres * demand.workableFraction);
    const roundedLitres = Math.ceil(Math.round(litres * STOCK_MARGIN) / LITRES_STEP) * LITRES_STEP;
    return clamp(roundedLitres, MIN_SUGGESTED_LITRES, MAX_STOCK_LITRES);
  });
}

export function getShiftSuggestions({ db, clock }: Services, driver: User): Promise<ShiftSuggestion[]> {
  return Promise.all(
    driver.serviceAreaIds.map(async (serviceAreaId) => {
      const context = { area: await readServiceArea(db, serviceAreaId), now: clock.now() };
      return {
        serviceAreaId,
        city: context.area.city,
        litres: await suggestLitres(db, context, driver.id),
        endOptions: listEndOptions(context),
      };
    }),
  );
}
