import rangeRight from 'lodash/rangeRight';

import { getLatestCarYear } from '@/domain/api/cars';
import { LIMITS } from '@/domain/limits';
import type { CarCatalogue } from '@/domain/model/car';

import modelsByMake from './modelsByMake.json';

/** Petrol, diesel and hybrid models sold in Australia, and years from the newest. */
export function getCarCatalogue(now: number): CarCatalogue {
  return {
    makes: Object.entries(modelsByMake).map(([name, models]) => ({ name, models })),
    years: rangeRight(LIMITS.minCarYear, getLatestCarYear(now) + 1),
  };
}
