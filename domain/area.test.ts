import fc from 'fast-check';

import { arbitraryPoint, assertProperty } from '../test/support/property';
import { containsArea, roundAreaOutwards } from './area';
import { computeBoundingBox } from './geo';

const arbitraryArea = fc
  .tuple(arbitraryPoint, fc.integer({ min: 1, max: 200 }), fc.boolean())
  .map(([centre, radiusKm, isBox]) =>
    isBox
      ? { kind: 'box', ...computeBoundingBox({ ...centre, radiusKm }) }
      : { kind: 'circle', ...centre, radiusKm },
  );

test('a rounded area contains the exact one', () => {
  assertProperty(
    fc.property(arbitraryArea, (area) => {
      expect(containsArea(roundAreaOutwards(area), area)).toBe(true);
    }),
  );
});

test('a rounded area has no coordinate with more than two decimals', () => {
  assertProperty(
    fc.property(arbitraryArea, (area) => {
      expect(JSON.stringify(roundAreaOutwards(area))).not.toMatch(/\.\d{3}/);
    }),
  );
});

test('a circle does not contain an equal one that is offset', () => {
  const circle = { kind: 'circle', lat: -26, lng: 28, radiusKm: 20 };
  expect(containsArea(circle, { ...circle, lat: -26.01 })).toBe(false);
});
