import deburr from 'lodash/deburr';

import type { CarParkSummary } from '../model/carPark';

type SearchableCarPark = Pick<CarParkSummary, 'name' | 'address' | 'companyName'>;

/** Lower case with single spaces, and without accents or punctuation. */
export function normalizeText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['‘’]/g, '')
    .replace(/[\s.,;:()/"“”–—-]+/g, ' ')
    .trim();
}

/** Keeps the car parks whose name, address or company contains every word of `query`. */
export function filterCarParks<Item extends SearchableCarPark>(carParks: Item[], query: string): Item[] {
  const words = normalizeText(query).split(' ').filter(Boolean);
  if (words.length === 0) return carParks;
  return carParks.filter(({ name, address, companyName }) => {
    const text = normalizeText(`${name} ${address} ${companyName ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}
