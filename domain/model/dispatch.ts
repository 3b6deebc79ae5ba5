import type { CarParkSummary, Coordinates } from './carPark';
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
  lastPosition: (Coordinates & { observedAt: number }) | null;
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

/** Consecutive fills of one window in one car park. */
export interface RouteVisit {
  carPark: Pick<CarParkSummary, 'id' | 'name' | 'lat' | 'lng'>;
  startAt: number;
  endAt: number;
  jobCount: number;
  /** How many of the jobs are planned for the driver but not yet assigned. */
  tentativeJobCount: number;
  isLate: boolean;
}

/** The rest of one driver's day, keyed by the driver's id. Exists while the driver has a shift or open jobs. */
export interface DriverRoute {
  id: string;
  serviceAreaId: string;
  updatedAt: number;
  utcOffsetMinutes: number;
  /** Where the driver last was. */
  origin: Coordinates;
  /** Assigned and tentative orders, in visiting order. */
  orderIds: string[];
  visits: RouteVisit[];
  /** Assigned jobs, those of later days included. */
  openJobCount: number;
  /** Null without a shift. */
  litresOnBoard: ByGrade<number> | null;
}

export interface DispatchCollections {
  driverStatuses: DriverStatus;
  routes: DriverRoute;
}
