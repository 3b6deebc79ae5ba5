import type { Tone } from '@/constants/theme';
import type { CarParkListing } from '@/domain/model/carPark';
import { FUEL_GRADE_LABELS, FUEL_GRADES } from '@/domain/model/fuel';
import type { PriceCoverage } from '@/domain/model/price';
import { listUnpricedGrades } from '@/domain/prices/coverage';

export interface CarParkStatus {
  label: string;
  tone: Tone;
}

/** `coverage` is undefined while it loads. */
export function getCarParkStatus(
  carPark: CarParkListing,
  coverage: PriceCoverage | undefined,
): CarParkStatus {
  if (!carPark.active) return { label: 'Closed', tone: 'neutral' };
  const stationCounts = coverage?.stationCounts[carPark.id];
  if (!stationCounts) return { label: 'Open', tone: 'neutral' };

  const unpricedLabels = listUnpricedGrades(stationCounts).map((grade) => FUEL_GRADE_LABELS[grade]);
  if (unpricedLabels.length === FUEL_GRADES.length) return { label: 'Too few stations', tone: 'error' };
  if (unpricedLabels.length > 0) return { label: `No ${unpricedLabels.join(' or ')} price`, tone: 'warning' };
  return { label: `${Math.min(...Object.values(stationCounts))} stations nearby`, tone: 'success' };
}
