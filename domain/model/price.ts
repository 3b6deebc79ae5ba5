import type { FuelGrade } from './fuel';

export interface StationEvidence {
  id: string;
  name: string;
  distanceKm: number;
  centsPerLitre: number;
}

/** The prices in force for one location, grade and time. Every price has one decimal. */
export interface LocalPrices {
  listCentsPerLitre: number | null;
  /** Null, with no stations, when fewer than three stations qualify. */
  avgCentsPerLitre: number | null;
  stations: StationEvidence[];
}

export interface PriceEvidence extends LocalPrices {
  /** The price charged. */
  centsPerLitre: number;
  computedAt: number;
}

export interface PriceQuote extends PriceEvidence {
  id: string;
  userId: string;
  carParkId: string;
  serviceAreaId: string;
  fuelGrade: FuelGrade;
  stationIds: string[];
  listCentsPerLitre: number;
  avgCentsPerLitre: number;
  expiresAt: number;
}

export interface FeedStatus {
  lastAttemptAt: number;
  lastSuccessAt: number | null;
  /** The cause of the last poll's failure, or null if it succeeded. */
  error: string | null;
  acceptedCount: number;
  rejectedCounts: Record<string, number>;
}
