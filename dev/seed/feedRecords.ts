import round from 'lodash/round';
import { FUEL_GRADES, type ByGrade } from '@/domain/model/fuel';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { SUBURBS } from './sydney';

const BRANDS = ['Southern Star', 'Redgum Fuel', 'Coastline', 'Kestrel', 'Waratah Petroleum', 'Fuel Depot'];
const BASE_CENTS_PER_LITRE: ByGrade<number> = { premium95: 199, premium98: 208, premiumDiesel: 196 };
const PRICE_CYCLE_MS = 23 * DAY_MS;
const GOLDEN_ANGLE = 2.39996;

/** One station of each brand per suburb, on a spiral within 2 km of the suburb's centre. */
const STATIONS = Object.entries(SUBURBS).flatMap(([suburb, centre], suburbIndex) =>
  BRANDS.map((brand, brandIndex) => {
    const index = suburbIndex * BRANDS.length + brandIndex;
    const radiusDegrees = 0.004 + 0.0025 * ((brandIndex + suburbIndex) % BRANDS.length);
    return {
      stationId: `syd-${index + 1}`,
      name: `${brand} ${suburb}`,
      lat: round(centre.lat + radiusDegrees * Math.sin(index * GOLDEN_ANGLE), 5),
      lng: round(centre.lng + radiusDegrees * Math.cos(index * GOLDEN_ANGLE), 5),
    };
  }),
);

/** Returns the price feed as it stands at `time`: a city-wide cycle, plus each station's margin and drift. */
export function getFeedRecords(time: number): object[] {
  const cycleCents = 4 * Math.sin((2 * Math.PI * time) / PRICE_CYCLE_MS);
  return STATIONS.flatMap((station, index) => {
    const marginCents = 7 * Math.sin(index * 1.7);
    const driftCents = 2 * Math.sin((2 * Math.PI * time) / DAY_MS + index);
    return FUEL_GRADES.map((grade) => ({
      ...station,
      grade,
      centsPerLitre: Math.floor(BASE_CENTS_PER_LITRE[grade] + cycleCents + marginCents + driftCents) + 0.9,
      observedAt: new Date(time - (index % 45) * MINUTE_MS).toISOString(),
    }));
  });
}
