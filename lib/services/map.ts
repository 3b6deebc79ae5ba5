import type { StyleProp, ViewStyle } from 'react-native';

import type { Tone } from '@/constants/theme';
import type { Coordinates } from '@/domain/model/carPark';

export interface MapMarker extends Coordinates {
  id: string;
  /** The accessibility label, also shown while the marker is selected. */
  title: string;
  /** Up to three characters drawn inside the marker, such as a stop number. */
  label?: string;
  tone?: Tone;
}

/** A route line, or the outer ring of an area. */
export interface MapPath {
  id: string;
  points: Coordinates[];
  tone?: Tone;
}

export interface MapContent {
  markers?: MapMarker[];
  routes?: MapPath[];
  outlines?: MapPath[];
  /** The point that the user placed. */
  pin?: Coordinates | null;
  /** The points that the viewport fits. Defaults to all markers, routes and outlines. */
  fitTo?: Coordinates[];
}

export interface MapViewProps extends MapContent {
  accessibilityLabel: string;
  selectedMarkerId?: string | null;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (point: Coordinates) => void;
  /** Must give the map a height or a flex value. */
  style?: StyleProp<ViewStyle>;
}

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const AUSTRALIA_BOUNDS: MapBounds = { south: -43, west: 113, north: -11, east: 154 };
const PADDING_RATIO = 0.15;
const MIN_PADDING_DEGREES = 0.004;

function getPaddedRange(values: number[]): [number, number] {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  const padding = Math.max((max - min) * PADDING_RATIO, MIN_PADDING_DEGREES);
  return [min - padding, max + padding];
}

/** Excludes `pin`, so that placing it does not move the viewport. */
export function getMapBounds({ markers = [], routes = [], outlines = [], fitTo }: MapContent): MapBounds {
  const points = fitTo ?? [...markers, ...[...routes, ...outlines].flatMap((path) => path.points)];
  if (points.length === 0) return AUSTRALIA_BOUNDS;
  const [south, north] = getPaddedRange(points.map((point) => point.lat));
  const [west, east] = getPaddedRange(points.map((point) => point.lng));
  return { south, west, north, east };
}
