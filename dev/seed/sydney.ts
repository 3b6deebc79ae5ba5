import type { MultiPolygon } from 'geojson';
import type { Coordinates } from '@/domain/model/carPark';

export const SERVICE_AREA_ID = 'sydney';

/** Open around the clock, so that drivers have current jobs at any hour. */
export const OPENING_HOURS = { timezone: 'Australia/Sydney', openingHour: 0, closingHour: 24 };

export const SYDNEY_OUTLINE: MultiPolygon = {
  type: 'MultiPolygon',
  coordinates: [
    [
      [
        [150.86, -33.68],
        [151.1, -33.66],
        [151.34, -33.64],
        [151.32, -33.85],
        [151.26, -34.0],
        [151.16, -34.09],
        [150.98, -34.05],
        [150.85, -33.96],
        [150.86, -33.68],
      ],
    ],
  ],
};

export const DEPOT: Coordinates = { lat: -33.9105, lng: 151.1925 };

export const SUBURBS = {
  Sydney: { lat: -33.868, lng: 151.207 },
  'Surry Hills': { lat: -33.886, lng: 151.211 },
  Alexandria: { lat: -33.906, lng: 151.196 },
  Mascot: { lat: -33.925, lng: 151.19 },
  Randwick: { lat: -33.915, lng: 151.241 },
  'Bondi Junction': { lat: -33.893, lng: 151.25 },
  Leichhardt: { lat: -33.884, lng: 151.157 },
  Marrickville: { lat: -33.911, lng: 151.155 },
  Burwood: { lat: -33.877, lng: 151.104 },
  Rhodes: { lat: -33.831, lng: 151.087 },
  Auburn: { lat: -33.849, lng: 151.033 },
  Parramatta: { lat: -33.816, lng: 151.004 },
  Blacktown: { lat: -33.77, lng: 150.907 },
  Norwest: { lat: -33.733, lng: 150.962 },
  Hornsby: { lat: -33.704, lng: 151.1 },
  'Macquarie Park': { lat: -33.781, lng: 151.125 },
  Chatswood: { lat: -33.797, lng: 151.183 },
  'St Leonards': { lat: -33.823, lng: 151.195 },
  'North Sydney': { lat: -33.838, lng: 151.207 },
  Brookvale: { lat: -33.765, lng: 151.27 },
  Bankstown: { lat: -33.917, lng: 151.035 },
  Liverpool: { lat: -33.921, lng: 150.924 },
  Hurstville: { lat: -33.966, lng: 151.103 },
  Rockdale: { lat: -33.952, lng: 151.138 },
  Miranda: { lat: -34.034, lng: 151.102 },
} satisfies Record<string, Coordinates>;
