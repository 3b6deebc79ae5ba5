import type { Coordinates } from './carPark';
import type { ByGrade, FuelGrade } from './fuel';

export interface StationPrice extends Coordinates {
  stationId: string;
  name: string;
  centsPerLitre: number;
  /** When the price was last confirmed, not when it last changed. */
  observedAt: number;
}

/** A validated record of the price feed. */
export interface FeedRecord extends StationPrice {
  grade: FuelGrade;
}

export type RejectionCause =
  | 'malformedRecord'
  | 'noStationId'
  | 'noPrice'
  | 'priceOutOfRange'
  | 'badCoordinates'
  | 'badTime'
  | 'timeWithoutZone'
  | 'futureTime';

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
  rejectedCounts: Partial<Record<RejectionCause, number>>;
  /** The latest `observedAt` of the last successful poll. */
  newestObservedAt: number | null;
}

/** The area averages of one grade across a service area's active car parks. */
export interface AverageRange {
  lowestCentsPerLitre: number;
  meanCentsPerLitre: number;
  highestCentsPerLitre: number;
}

export interface PriceCoverage {
  /** Null for a grade that no active car park has an average for. */
  averages: ByGrade<AverageRange | null>;
  /** By car park id, the number of stations that qualify for its average. */
  stationCounts: Record<string, ByGrade<number>>;
}
