import type { CarDetails, ParkingSpot } from './model/car';
import type { Card } from './model/user';

function groupThousands(decimal: string): string {
  return decimal.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** "$1,085.92", or "−$5.00". */
export function formatCents(cents: number): string {
  return `${cents < 0 ? '−' : ''}$${groupThousands((Math.abs(cents) / 100).toFixed(2))}`;
}

/** "208.0 c/L". */
export function formatPrice(centsPerLitre: number): string {
  return `${centsPerLitre.toFixed(1)} c/L`;
}

/** "38.5 L". */
export function formatLitres(litres: number): string {
  return `${groupThousands(String(Number(litres.toFixed(2))))} L`;
}

/** "1 job", "2 jobs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupThousands(String(count))} ${count === 1 ? singular : plural}`;
}

/** "0412 345 678" for +61412345678. */
export function formatMobile(mobile: string): string {
  return mobile.replace(/^\+61(\d{3})(\d{3})(\d{3})$/, '0$1 $2 $3');
}

export function formatCard(card: Pick<Card, 'brand' | 'last4'>): string {
  return `${card.brand} •••• ${card.last4}`;
}

export function formatCarName(car: Pick<CarDetails, 'make' | 'model'>): string {
  return `${car.make} ${car.model}`;
}

function formatLabelledValue(label: string, value: string): string {
  const isLabelled = value.toLowerCase().startsWith(label.toLowerCase());
  return value === '' || isLabelled ? value : `${label} ${value}`;
}

/** "Level B2 · Bay 14", without the parts that are empty. */
export function formatSpot(spot: Pick<ParkingSpot, 'level' | 'bay'>): string {
  return [formatLabelledValue('Level', spot.level), formatLabelledValue('Bay', spot.bay)]
    .filter(Boolean)
    .join(' · ');
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}
