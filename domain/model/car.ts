import type { CarParkSummary } from './carPark';
import type { FuelGrade } from './fuel';

export interface CarDetails {
  make: string;
  model: string;
  year: number;
  colour: string;
  plate: string;
  fuelGrade: FuelGrade;
  tankLitres: number | null;
}

export interface ParkingSpot {
  level: string;
  bay: string;
  notes: string;
}

export interface Car extends CarDetails {
  id: string;
  userId: string;
  /** The car lock: set from the hold attempt until the order is final or the hold is declined. */
  openOrderId: string | null;
  lastSpot: (ParkingSpot & { carPark: CarParkSummary }) | null;
  createdAt: number;
  deletedAt: number | null;
}

export interface CarCatalogue {
  makes: { name: string; models: string[] }[];
  years: number[];
}
