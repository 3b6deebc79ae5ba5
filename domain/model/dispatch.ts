import type { Coordinates } from './carPark';
import type { ByGrade } from './fuel';

export interface DispatchSettings {
  automatic: boolean;
  depot: Coordinates;
  /** Road distance divided by great-circle distance. */
  roadFactor: number;
  speedKmh: number;
  minutesPerFill: number;
  entryMinutes: number;
  /** Orders are assigned when their window starts within this many minutes. */
  assignLeadMinutes: number;
}

/** One document per driver, keyed by the driver's id. */
export interface DriverStatus {
  id: string;
  lastContactAt: number;
  lastPosition: Coordinates | null;
  shift: Shift | null;
}

export interface Shift {
  serviceAreaId: string;
  startedAt: number;
  endsAt: number;
  utcOffsetMinutes: number;
  /** Litres on board at `loadedAt`. Stock is this less the litres delivered since. */
  loadedLitres: ByGrade<number>;
  loadedAt: number;
  /** Jobs planned for the driver but not yet assigned. */
  tentativeJobCount: number;
}

export interface DispatchCollections {
  driverStatuses: DriverStatus;
}
