import type { LocalPrices, PriceEvidence, PriceQuote } from '../model/price';
import { MINUTE_MS } from '../time';

export const MIN_CENTS_PER_LITRE = 80;
export const MAX_CENTS_PER_LITRE = 600;
export const QUOTE_LIFETIME_MS = 30 * MINUTE_MS;
export const PRICE_UNAVAILABLE_MESSAGE = 'Price unavailable for this area, try later';

type QuotedPrice = Pick<PriceQuote, keyof PriceEvidence>;

function capPrice(centsPerLitre: number, { listCentsPerLitre, avgCentsPerLitre }: LocalPrices): number {
  return Math.min(centsPerLitre, listCentsPerLitre ?? Infinity, avgCentsPerLitre ?? Infinity);
}

/** The lower of the list price and the area average, or null when either is missing. */
export function calculateQuotedPrice(localPrices: LocalPrices, at: number): QuotedPrice | null {
  const { listCentsPerLitre, avgCentsPerLitre, stations } = localPrices;
  if (listCentsPerLitre === null || avgCentsPerLitre === null) return null;
  const centsPerLitre = capPrice(listCentsPerLitre, localPrices);
  return { listCentsPerLitre, avgCentsPerLitre, stations, centsPerLitre, computedAt: at };
}

/** The lowest of the quote, the list price and the area average. A missing price never blocks a delivery. */
export function calculateDeliveryPrice(
  localPrices: LocalPrices,
  quotedCentsPerLitre: number,
  at: number,
): PriceEvidence {
  return { ...localPrices, centsPerLitre: capPrice(quotedCentsPerLitre, localPrices), computedAt: at };
}
