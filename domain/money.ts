/** The smallest amount that a card processor collects. */
export const MINIMUM_CHARGE_CENTS = 50;

export function toTenthsOfCent(centsPerLitre: number): number {
  return Math.round(centsPerLitre * 10);
}

export function toCentilitres(litres: number): number {
  return Math.round(litres * 100);
}

/** Both parameters are non-negative integers. */
export function divideRoundingHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function calculateFuelCents(litres: number, centsPerLitre: number): number {
  return divideRoundingHalfUp(toCentilitres(litres) * toTenthsOfCent(centsPerLitre), 1000);
}

/** Prices include GST of 10%, which is one eleventh of the total. */
export function calculateGstCents(totalCents: number): number {
  return divideRoundingHalfUp(totalCents, 11);
}
