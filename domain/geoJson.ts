import type { MultiPolygon, Position } from 'geojson';

import { formatCount } from './format';
import { roundCoordinates } from './geo';
import { Refusal } from './refusal';

/** Keeps a service area's document, which every quote reads, under 250 KB. */
const MAX_BOUNDARY_POINTS = 10_000;

const NO_POLYGON_MESSAGE = 'Use a GeoJSON Polygon or MultiPolygon, or a Feature that holds one.';

function throwInvalidBoundary(message: string): never {
  throw new Refusal('invalidInput', message, 'polygon');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    return throwInvalidBoundary('That isn’t valid GeoJSON. Check that all of it was copied.');
  }
}

function requireItems(value: unknown): unknown[] {
  if (Array.isArray(value) && value.length > 0) return value;
  return throwInvalidBoundary('The boundary’s coordinates are missing or wrongly nested.');
}

function parsePosition(value: unknown): Position {
  const [lng, lat] = requireItems(value);
  if (typeof lng !== 'number' || typeof lat !== 'number' || Math.abs(lng) > 180 || Math.abs(lat) > 90) {
    throwInvalidBoundary('Give each point in degrees with the longitude first, like [151.21, -33.87].');
  }
  const rounded = roundCoordinates({ lat, lng });
  return [rounded.lng, rounded.lat];
}

function parseRing(value: unknown): Position[] {
  const ring = requireItems(value).map(parsePosition);
  const keys = ring.map(String);
  if (new Set(keys).size < 3) throwInvalidBoundary('A boundary needs at least three different points.');
  return keys[0] === keys[keys.length - 1] ? ring : [...ring, ...ring.slice(0, 1)];
}

function parsePolygon(value: unknown): Position[][] {
  return requireItems(value).map(parseRing);
}

/** `value` is a geometry, or a Feature that holds one. */
function parsePolygons(value: unknown): Position[][][] {
  const node: Record<string, unknown> = Object(value);
  const geometry: Record<string, unknown> = node.type === 'Feature' ? Object(node.geometry) : node;
  if (geometry.type === 'Polygon') return [parsePolygon(geometry.coordinates)];
  if (geometry.type === 'MultiPolygon') return requireItems(geometry.coordinates).map(parsePolygon);
  return throwInvalidBoundary(NO_POLYGON_MESSAGE);
}

/** Normalises GeoJSON `text` to a MultiPolygon with closed rings, or throws an `invalidInput` refusal. */
export function parseBoundary(text: string): MultiPolygon {
  const root: Record<string, unknown> = Object(parseJson(text));
  const nodes = root.type === 'FeatureCollection' ? requireItems(root.features) : [root];
  const coordinates = nodes.flatMap(parsePolygons);
  if (coordinates.flat(2).length > MAX_BOUNDARY_POINTS) {
    throwInvalidBoundary(`Simplify the boundary to ${formatCount(MAX_BOUNDARY_POINTS, 'point')} or fewer.`);
  }
  return { type: 'MultiPolygon', coordinates };
}
