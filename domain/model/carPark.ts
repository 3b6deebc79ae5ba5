export interface Coordinates {
  lat: number;
  lng: number;
}

export const CAR_PARK_TYPES = ['secure', 'workplace'] as const;
export type CarParkType = (typeof CAR_PARK_TYPES)[number];

/** The fields of a car park that a customer may see. */
export interface CarParkSummary extends Coordinates {
  id: string;
  serviceAreaId: string;
  name: string;
  address: string;
  type: CarParkType;
  companyName: string | null;
  clearanceMetres: number | null;
  accessNotes: string;
}

export interface CarPark extends CarParkSummary {
  companyId: string | null;
  /** May hold gate codes, so it never reaches a customer. */
  driverNotes: string;
  active: boolean;
}

/** The fields of a car park that the admin's list shows. Only a workplace has a `companyName`. */
export type CarParkListing = Pick<
  CarPark,
  'id' | 'name' | 'address' | 'companyName' | 'lat' | 'lng' | 'active'
>;

export interface Company extends Coordinates {
  id: string;
  /** The account that registered the company and receives the decision. */
  userId: string;
  name: string;
  contactName: string;
  workEmail: string;
  carParkAddress: string;
  estUsers: number;
  status: 'pending' | 'approved' | 'rejected';
  rejectionReason: string | null;
  createdAt: number;
}

export function toCarParkSummary(carPark: CarPark): CarParkSummary {
  const { id, serviceAreaId, name, address, type, lat, lng, companyName, clearanceMetres, accessNotes } =
    carPark;
  return { id, serviceAreaId, name, address, type, lat, lng, companyName, clearanceMetres, accessNotes };
}

/** Customers see a workplace as "Staff of" its company, so one with no `companyName` uses its own name. */
export function resolveCompanyName(carPark: Pick<CarPark, 'type' | 'name' | 'companyName'>): string | null {
  return carPark.type === 'workplace' ? carPark.companyName || carPark.name : null;
}
