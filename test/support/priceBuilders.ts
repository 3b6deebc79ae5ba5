import { FUEL_GRADES } from '@/domain/model/fuel';

export const SYDNEY_CENTRE = { lat: -33.8688, lng: 151.2093 };
export const ADELAIDE_CENTRE = { lat: -34.9285, lng: 138.6007 };

const KM_PER_DEGREE_OF_LATITUDE = 111.19508;

export function moveNorth(distanceKm: number, { lat, lng } = SYDNEY_CENTRE) {
  return { lat: lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lng };
}

/** A GeoJSON Polygon that extends `radiusDegrees` from `centre` in each direction. */
export function buildSquare({ lat, lng } = SYDNEY_CENTRE, radiusDegrees = 0.25) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return {
    type: 'Polygon',
    coordinates: [corners.map(([x, y]) => [lng + x * radiusDegrees, lat + y * radiusDegrees])],
  };
}

/** Records as the feed sends them: for every grade, one station per price, 300 m apart. */
export function buildFeedBody(prices: number[], observedAt: number, centre = SYDNEY_CENTRE) {
  return FUEL_GRADES.flatMap((grade) =>
    prices.map((centsPerLitre, index) => ({
      stationId: `${centre.lng}/${index + 1}`,
      name: `Metro Fuel ${index + 1}`,
      ...moveNorth(0.3 * (index + 1), centre),
      grade,
      centsPerLitre,
      observedAt: new Date(observedAt).toISOString(),
    })),
  );
}

/** The input of `saveServiceArea`. */
export function buildAreaInput(overrides = {}) {
  return {
    serviceAreaId: 'sydney',
    city: 'Sydney',
    polygon: JSON.stringify(buildSquare()),
    timezone: 'Australia/Sydney',
    active: true,
    reason: 'Launch',
    ...overrides,
  };
}

export const ADELAIDE_AREA_INPUT = buildAreaInput({
  serviceAreaId: 'adelaide',
  city: 'Adelaide',
  polygon: JSON.stringify(buildSquare(ADELAIDE_CENTRE)),
  timezone: 'Australia/Adelaide',
});
