import type { Coordinates } from './model/carPark';

export interface City extends Coordinates {
  name: string;
}

/** The cities that have a waitlist, each at its centre. */
export const CAPITAL_CITIES: City[] = [
  { name: 'Adelaide', lat: -34.9285, lng: 138.6007 },
  { name: 'Brisbane', lat: -27.4698, lng: 153.0251 },
  { name: 'Canberra', lat: -35.2809, lng: 149.13 },
  { name: 'Darwin', lat: -12.4634, lng: 130.8456 },
  { name: 'Hobart', lat: -42.8821, lng: 147.3272 },
  { name: 'Melbourne', lat: -37.8136, lng: 144.9631 },
  { name: 'Perth', lat: -31.9523, lng: 115.8613 },
  { name: 'Sydney', lat: -33.8688, lng: 151.2093 },
];
