import { JOHANNESBURG } from '../dev/coordinates';
import { buildStation, NOW_MS } from '../test/support/builders';
import { findStationAtFix } from './station-at-fix';
import { MS_PER_MINUTE } from './time';

const GOOD_FIX = { ...JOHANNESBURG, accuracyMetres: 100, timestampMs: NOW_MS };
const nearStation = buildStation({ distanceKm: 0.149 });

test('selects the only station within 150 m', () => {
  const stations = [buildStation({ distanceKm: 0.151 }), nearStation];
  expect(findStationAtFix(GOOD_FIX, stations, NOW_MS)).toBe(nearStation);
});

test('selects none when two stations are within 150 m', () => {
  expect(findStationAtFix(GOOD_FIX, [buildStation(), nearStation], NOW_MS)).toBeUndefined();
});

test.each([
  { accuracyMetres: 101 },
  { accuracyMetres: null },
  { timestampMs: NOW_MS - 2 * MS_PER_MINUTE },
])('selects none from a fix with %j', (fields) => {
  expect(findStationAtFix({ ...GOOD_FIX, ...fields }, [nearStation], NOW_MS)).toBeUndefined();
});
