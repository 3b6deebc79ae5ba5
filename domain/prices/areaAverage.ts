import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { calculateBounds, calculateDistanceKm, isInBounds } from '../geo';
import type { Coordinates } from '../model/carPark';
import type { LocalPrices, StationEvidence, StationPrice } from '../model/price';
import { divideRoundingHalfUp, toTenthsOfCent } from '../money';
import { DAY_MS } from '../time';

export const STATION_RADIUS_KM = 5;
export const MIN_STATION_COUNT = 3;
const MAX_STATION_COUNT = 8;
/** Searched first, so that a dense area does not measure and sort every station in the full radius. */
const NEARBY_RADIUS_KM = 1.5;

export type AreaAverage = Pick<LocalPrices, 'avgCentsPerLitre' | 'stations'>;

export function isPriceFresh(price: StationPrice, at: number): boolean {
  return at - price.observedAt < DAY_MS;
}

/** Distances are compared to the millimetre, so that floating-point error does not break a tie. */
function toMillimetres(distanceKm: number): number {
  return Math.round(distanceKm * 1e6);
}

function listStationsWithin(
  prices: StationPrice[],
  location: Coordinates,
  radiusKm: number,
  at: number,
): StationEvidence[] {
  // The bounds check is much cheaper than a distance, and excludes most of a city's stations.
  const bounds = calculateBounds([location], radiusKm);
  return prices
    .filter((price) => isInBounds(price, bounds) && isPriceFresh(price, at))
    .map((price) => ({
      id: price.stationId,
      name: price.name,
      distanceKm: calculateDistanceKm(location, price),
      centsPerLitre: price.centsPerLitre,
    }))
    .filter((station) => toMillimetres(station.distanceKm) <= toMillimetres(radiusKm));
}

/** The stations that count towards the average at `location`, nearest first. `prices` has one per station. */
export function selectStations(prices: StationPrice[], location: Coordinates, at: number): StationEvidence[] {
  const nearbyStations = listStationsWithin(prices, location, NEARBY_RADIUS_KM, at);
  const candidates =
    nearbyStations.length >= MAX_STATION_COUNT
      ? nearbyStations
      : listStationsWithin(prices, location, STATION_RADIUS_KM, at);
  return sortBy(candidates, [(station) => toMillimetres(station.distanceKm), 'centsPerLitre', 'id'])
    .slice(0, MAX_STATION_COUNT)
    .map((station) => ({ ...station, distanceKm: round(station.distanceKm, 2) }));
}

/** The mean of a non-empty list, rounded half up to 0.1 c/L. */
export function calculateMeanPrice(centsPerLitre: number[]): number {
  return divideRoundingHalfUp(sumBy(centsPerLitre, toTenthsOfCent), centsPerLitre.length) / 10;
}

/** `stations` is a result of `selectStations`. */
export function calculateAreaAverage(stations: StationEvidence[]): AreaAverage {
  if (stations.length < MIN_STATION_COUNT) return { avgCentsPerLitre: null, stations: [] };
  return { avgCentsPerLitre: calculateMeanPrice(stations.map((station) => station.centsPerLitre)), stations };
}
