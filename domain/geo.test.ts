import fc from 'fast-check';

import { JOHANNESBURG, offsetCoordinates } from '../dev/coordinates';
import { arbitraryPoint, assertProperty } from '../test/support/property';
import { computeBoundingBox, computeCompassDirection, computeDistanceKm, isInsideBox } from './geo';

test('Cape Town is 1,262 km from Johannesburg', () => {
  expect(computeDistanceKm(JOHANNESBURG, { lat: -33.9249, lng: 18.4241 })).toBeCloseTo(1262, 0);
});

test.each([
  [0, 'north'],
  [350, 'north'],
  [45, 'north-east'],
  [100, 'east'],
  [180, 'south'],
  [225, 'south-west'],
  [270, 'west'],
])('a bearing of %i degrees is %s', (bearingDegrees, expected) => {
  const point = offsetCoordinates(JOHANNESBURG, 10, bearingDegrees);
  expect(computeCompassDirection(JOHANNESBURG, point)).toBe(expected);
});

test("a circle's bounding box contains every point on its edge", () => {
  assertProperty(
    fc.property(arbitraryPoint, arbitraryPoint, (centre, point) => {
      const radiusKm = computeDistanceKm(centre, point) + 1e-6;
      expect(isInsideBox(point, computeBoundingBox({ ...centre, radiusKm }))).toBe(true);
    }),
  );
});
