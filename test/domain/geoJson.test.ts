import fc from 'fast-check';
import attempt from 'lodash/attempt';
import range from 'lodash/range';

import { createAreaFinder, isInBoundary } from '@/domain/geo';
import { parseBoundary } from '@/domain/geoJson';
import { Refusal } from '@/domain/refusal';
import { buildSquare, SYDNEY_CENTRE } from '@/test/support/priceBuilders';

const RING = [
  [151, -34],
  [152, -34],
  [152, -33],
  [151, -34],
];
const POLYGON = { type: 'Polygon', coordinates: [RING] };
const MULTI_POLYGON = { type: 'MultiPolygon', coordinates: [[RING]] };

const parseValue = (value) => parseBoundary(JSON.stringify(value));
const buildPolygon = (ring) => ({ type: 'Polygon', coordinates: [ring] });
const buildRing = (pointCount) => range(pointCount).map((index) => RING[index % 3]);

test.each([
  ['a Polygon', POLYGON],
  ['a MultiPolygon', MULTI_POLYGON],
  ['a Feature', { type: 'Feature', properties: {}, geometry: MULTI_POLYGON }],
  ['a FeatureCollection', { type: 'FeatureCollection', features: [{ type: 'Feature', geometry: POLYGON }] }],
  ['an unclosed ring', buildPolygon(RING.slice(0, 3))],
  ['positions with an altitude', buildPolygon(RING.map((position) => [...position, 12]))],
])('normalises %s', (_description, value) => {
  expect(parseValue(value)).toEqual(MULTI_POLYGON);
});

test.each([
  ['a Point', { type: 'Point', coordinates: [151, -34] }, 'Polygon or MultiPolygon'],
  ['a Feature with no geometry', { type: 'Feature', geometry: null }, 'Polygon or MultiPolygon'],
  ['latitude first', buildPolygon(RING.map(([lng, lat]) => [lat, lng])), 'longitude first'],
  ['a line', buildPolygon([RING[0], RING[1], RING[0]]), 'three different points'],
  ['a missing level of nesting', { type: 'Polygon', coordinates: RING }, 'wrongly nested'],
])('refuses %s with its cause', (_description, value, expectedMessage) => {
  expect(() => parseValue(value)).toThrow(expectedMessage);
});

test('refuses truncated JSON', () => {
  expect(() => parseBoundary('{"type":"Polygon","coordinates":[[')).toThrow('isn’t valid GeoJSON');
});

test('accepts 10,000 points', () => {
  expect(parseValue(buildPolygon(buildRing(10_000))).coordinates.flat(2)).toHaveLength(10_000);
});

test('refuses 10,001 points', () => {
  expect(() => parseValue(buildPolygon([...buildRing(10_000), RING[0]]))).toThrow('10,000 points or fewer');
});

test('a hole is outside the boundary', () => {
  const coordinates = [...buildSquare().coordinates, ...buildSquare(SYDNEY_CENTRE, 0.01).coordinates];
  expect(isInBoundary(SYDNEY_CENTRE, parseValue({ type: 'Polygon', coordinates }))).toBe(false);
});

test('where areas overlap, the active one is found', () => {
  const polygon = JSON.stringify(parseValue(buildSquare()));
  const findArea = createAreaFinder([
    { id: 'a', polygon, active: false },
    { id: 'b', polygon, active: true },
  ]);
  expect(findArea(SYDNEY_CENTRE).id).toBe('b');
});

test('any text gives a usable boundary or a refusal', () => {
  const ring = fc.array(fc.array(fc.integer({ min: -95, max: 95 }), { minLength: 2, maxLength: 3 }));
  const geometry = fc.record({
    type: fc.constantFrom('Polygon', 'MultiPolygon', 'Feature', 'FeatureCollection'),
    coordinates: fc.oneof(fc.jsonValue(), fc.array(ring, { maxLength: 2 })),
    geometry: fc.jsonValue(),
    features: fc.jsonValue(),
  });
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string(),
        fc.json(),
        geometry.map((value) => JSON.stringify(value)),
      ),
      (text) => {
        const result = attempt(() => isInBoundary({ lat: 0, lng: 0 }, parseBoundary(text)));
        return result instanceof Refusal || typeof result === 'boolean';
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
