import fc from 'fast-check';

import { buildAssessedListings } from '../test/support/builders';
import { assertProperty } from '../test/support/property';
import { WORKED_EXAMPLE } from '../test/support/worked-example';
import { DEFAULT_FILL_PROFILE } from './best-stop';
import { compareListings } from './comparison';
import { recommendStop } from './recommendation';
import { MS_PER_DAY, MS_PER_HOUR } from './time';

function recommendFromSeeds(seeds, profile = DEFAULT_FILL_PROFILE) {
  return recommendStop(compareListings(buildAssessedListings(seeds, 3145)), profile);
}

test.each([
  [60, 9, 'Acacia Motors', 49],
  [400, 35, 'Midway Truck Stop', 507],
  [10, 9, 'Kloof Corner', 0],
])(
  'in the worked example, %i L at %i L/100 km goes to %s and saves R%i',
  (litres, litresPer100Km, name, savingRand) => {
    const inRadius = WORKED_EXAMPLE.filter(({ distanceKm }) => distanceKm <= 20);
    const { listing, savingCents } = recommendFromSeeds(inRadius, { litres, litresPer100Km });
    expect([listing.station.name, Math.round(savingCents / 100)]).toEqual([name, savingRand]);
  },
);

test('a stale price nearby is in no saving', () => {
  const recommendation = recommendFromSeeds([
    { distanceKm: 1, priceCents: 3400, ageMs: 8 * MS_PER_DAY },
    { distanceKm: 2, priceCents: 3000 },
  ]);
  expect(recommendation.savingCents).toBe(0);
});

test('there is no best stop without a trusted price', () => {
  expect(recommendFromSeeds([{ ageMs: 75 * MS_PER_HOUR }]).kind).toBe('noTrustedPrice');
});

test.each([
  [2, 'bestStop'],
  [3, 'pricesJustChanged'],
])('with two new prices and %i from before the change, the result is %s', (oldCount, expected) => {
  const oldPrices = Array(oldCount).fill({ ageMs: 4 * MS_PER_DAY });
  expect(recommendFromSeeds([{}, {}, ...oldPrices]).kind).toBe(expected);
});

test('no trusted price costs less than the best stop, for any vehicle', () => {
  const arbitrarySeed = fc.record({
    distanceKm: fc.integer({ min: 0, max: 500 }).map((tenths) => tenths / 10),
    priceCents: fc.integer({ min: 2700, max: 3600 }),
    ageMs: fc.integer({ min: 0, max: 80 * MS_PER_HOUR }),
    confirmations: fc.nat(3),
  });
  const arbitraryProfile = fc.record({
    litres: fc.integer({ min: 1, max: 2000 }),
    litresPer100Km: fc.integer({ min: 1, max: 100 }),
  });
  assertProperty(
    fc.property(
      fc.array(arbitrarySeed, { size: 'medium' }),
      arbitraryProfile,
      (randomSeeds, profile) => {
        const seeds = [...randomSeeds, { distanceKm: 25, priceCents: 3145 }];
        const computeCost = ({ price, distanceKm }) =>
          price.priceCents *
          (profile.litres + (2 * distanceKm * 1.3 * profile.litresPer100Km) / 100);
        const trusted = buildAssessedListings(seeds, 3145).filter(({ price }) => !price.doubt);

        const { listing } = recommendFromSeeds(seeds, profile);

        expect(computeCost(listing)).toBe(Math.min(...trusted.map(computeCost)));
      },
    ),
  );
});
