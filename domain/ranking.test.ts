import { buildAssessedListings, getStationNames } from '../test/support/builders';
import { hideStalePrices, sortListings } from './ranking';
import { MS_PER_DAY, MS_PER_HOUR } from './time';

const listings = buildAssessedListings([
  { name: 'Unpriced', distanceKm: 0.5, priceCents: null },
  { name: 'Nearest', distanceKm: 1, priceCents: 2300, ageMs: 2 * MS_PER_HOUR },
  { name: 'Newest', distanceKm: 2, priceCents: 2200, ageMs: MS_PER_HOUR },
  { name: 'Stale', distanceKm: 3, priceCents: 2100, ageMs: 8 * MS_PER_DAY },
]);

test.each([
  ['price', ['Stale', 'Newest', 'Nearest', 'Unpriced']],
  ['distance', ['Nearest', 'Newest', 'Stale', 'Unpriced']],
  ['freshness', ['Newest', 'Nearest', 'Stale', 'Unpriced']],
])('sorting by %s puts a station with no price last', (sortOrder, expected) => {
  expect(getStationNames(sortListings(listings, sortOrder))).toEqual(expected);
});

test('a station whose stale price is hidden sorts among the unpriced ones', () => {
  const sorted = sortListings(hideStalePrices(listings), 'price');
  expect(getStationNames(sorted)).toEqual(['Newest', 'Nearest', 'Unpriced', 'Stale']);
});

test('a tie on price goes to the nearer station, although the farther was stored first', () => {
  const tied = buildAssessedListings([
    { name: 'Farther', distanceKm: 8 },
    { name: 'Nearer', distanceKm: 3 },
  ]);
  expect(getStationNames(sortListings(tied, 'price'))).toEqual(['Nearer', 'Farther']);
});

test('a tie on price and distance goes to the later activity', () => {
  const tied = buildAssessedListings([
    { name: 'Earlier', distanceKm: 3, ageMs: MS_PER_HOUR },
    { name: 'Later', distanceKm: 3 },
  ]);
  expect(getStationNames(sortListings(tied, 'price'))).toEqual(['Later', 'Earlier']);
});
