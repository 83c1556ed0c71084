import fc from 'fast-check';

import { JOHANNESBURG, offsetCoordinates } from '../../dev/coordinates';
import { compareListings } from '../../domain/comparison';
import { assessListings } from '../../domain/ranking';
import { MS_PER_HOUR } from '../../domain/time';
import { startTestDevice } from '../../test/runtime/test-device';
import { NOW_MS } from '../../test/support/builders';
import { assertProperty } from '../../test/support/property';
import { createAreaQuery } from './queries';
import { selectAreaSnapshot } from './select-area';

const arbitraryBearing = fc.integer({ min: 0, max: 359 });

const arbitraryStation = fc.record({
  // In thousandths of the radius. Many are near the edge, where the rounded request could miss one.
  distancePerMille: fc.oneof(fc.integer({ min: 1, max: 999 }), fc.constantFrom(990, 995, 1005)),
  bearingDegrees: arbitraryBearing,
  reports: fc.array(
    fc.record({
      fuelType: fc.constantFrom('D50', 'D50', 'P95'),
      priceCents: fc.constantFrom(2100, 2145, 2190, 2250),
      ageMs: fc.constantFrom(0, 30, 168, 169).map((hours) => hours * MS_PER_HOUR),
    }),
    { maxLength: 3 },
  ),
});

/** Measures along the chord between unit vectors, independently of the app's haversine. */
function measureDistanceKm(from, to) {
  const [a, b] = [from, to].map((point) => {
    const [lat, lng] = [point.lat, point.lng].map((degrees) => (degrees * Math.PI) / 180);
    return [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
  });
  return 2 * 6371 * Math.asin(Math.hypot(...a.map((value, axis) => value - b[axis])) / 2);
}

function rankByBruteForce(seeded, circle) {
  return seeded
    .flatMap(({ station, reports }) => {
      const dieselReports = reports.filter(({ fuelType }) => fuelType === 'D50');
      const [latest] = dieselReports.reverse().sort((a, b) => a.ageMs - b.ageMs);
      return latest ? { ...latest, station, distanceKm: measureDistanceKm(circle, station) } : [];
    })
    .filter(({ distanceKm, ageMs }) => distanceKm <= circle.radiusKm && ageMs <= 168 * MS_PER_HOUR)
    .sort((a, b) => a.priceCents - b.priceCents || a.distanceKm - b.distanceKm || a.ageMs - b.ageMs)
    .slice(0, 10)
    .map(({ station, priceCents }) => [station.name, priceCents]);
}

async function rankThroughServer({ runtime }, circle) {
  await runtime.queryClient.fetchQuery(createAreaQuery(runtime, 'D50', circle));
  const { listings } = selectAreaSnapshot(
    runtime.stores.areaCache.getState().entries,
    'D50',
    circle,
  );
  const assessed = assessListings(listings, circle, { nowMs: NOW_MS, nationalMedianCents: null });
  return compareListings(assessed).topTen.map(({ station, price }) => [
    station.name,
    price.priceCents,
  ]);
}

test('the top ten through the rounded request equals a brute-force ranking', async () => {
  const arbitraryStations = fc.uniqueArray(arbitraryStation, {
    minLength: 10,
    maxLength: 40,
    // Mirrored bearings can give equal distances, whose order would depend on rounding error.
    selector: ({ bearingDegrees }) => Math.min(bearingDegrees, 360 - bearingDegrees),
  });
  const arbitraryCircle = fc
    .tuple(fc.integer({ min: 0, max: 3000 }), arbitraryBearing, fc.constantFrom(5, 10, 20, 50))
    .map(([offsetMetres, bearingDegrees, radiusKm]) => ({
      kind: 'circle',
      ...offsetCoordinates(JOHANNESBURG, offsetMetres / 1000, bearingDegrees),
      radiusKm,
    }));

  await assertProperty(
    fc.asyncProperty(arbitraryStations, arbitraryCircle, async (seeds, circle) => {
      const device = await startTestDevice();
      try {
        const seeded = seeds.map(({ distancePerMille, bearingDegrees, reports }, index) => {
          const distanceKm = (circle.radiusKm * distancePerMille) / 1000;
          const position = offsetCoordinates(circle, distanceKm, bearingDegrees);
          const station = device.seeder.addStation({ name: `Station ${index}`, ...position });
          reports.forEach((report) => device.seeder.addReport(station, report));
          return { station, reports };
        });
        expect(await rankThroughServer(device, circle)).toEqual(rankByBruteForce(seeded, circle));
      } finally {
        await device.close();
      }
    }),
    60,
  );
});
