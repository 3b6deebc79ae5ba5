import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import type { MultiPolygon } from 'geojson';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';

import type { Coordinates } from './model/carPark';
import type { ServiceArea } from './model/serviceArea';

/** Rounded down, so that expanded bounds are never too small. */
const KM_PER_DEGREE = 110;

interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** To six decimal places, which is about 10 cm. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: round(lat, 6), lng: round(lng, 6) };
}

/** Great-circle distance. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  return distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** A box that contains every location within `marginKm` of any of `points`. */
export function calculateBounds(points: Coordinates[], marginKm = 0): Bounds {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const latitudeMargin = marginKm / KM_PER_DEGREE;
  const south = Math.max(Math.min(...latitudes) - latitudeMargin, -90);
  const north = Math.min(Math.max(...latitudes) + latitudeMargin, 90);
  const longitudeMargin = latitudeMargin / Math.cos((Math.max(-south, north) * Math.PI) / 180);
  return {
    south,
    north,
    west: Math.min(...longitudes) - longitudeMargin,
    east: Math.max(...longitudes) + longitudeMargin,
  };
}

export function isInBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function getBoundary(area: Pick<ServiceArea, 'polygon'>): MultiPolygon {
  return JSON.parse(area.polygon);
}

export function listOuterRings(boundary: MultiPolygon): Coordinates[][] {
  return boundary.coordinates.map(([outerRing = []]) =>
    outerRing.map(([lng = 0, lat = 0]) => ({ lat, lng })),
  );
}

export function calculateCentre(boundary: MultiPolygon): Coordinates {
  const { south, west, north, east } = calculateBounds(listOuterRings(boundary).flat());
  return roundCoordinates({ lat: (south + north) / 2, lng: (west + east) / 2 });
}

export function isInBoundary(point: Coordinates, boundary: MultiPolygon): boolean {
  return booleanPointInPolygon([point.lng, point.lat], boundary);
}

/** Returns a lookup for the area that contains a point. Where areas overlap, an active one is preferred. */
export function createAreaFinder(areas: ServiceArea[]): (point: Coordinates) => ServiceArea | null {
  const candidates = sortBy(areas, [(area) => !area.active, 'id']).map((area) => ({
    area,
    boundary: getBoundary(area),
  }));
  return (point) => candidates.find(({ boundary }) => isInBoundary(point, boundary))?.area ?? null;
}
