import { buildAssessedListings, getStationNames } from '../test/support/builders';
import { WORKED_EXAMPLE } from '../test/support/worked-example';
import { compareListings } from './comparison';
import { MS_PER_DAY } from './time';

describe('the worked example', () => {
  const inRadius = WORKED_EXAMPLE.filter(({ distanceKm }) => distanceKm <= 20).reverse();
  const comparison = compareListings(buildAssessedListings(inRadius, 3145));

  test('ranks by price, then distance, whatever the doubts', () => {
    expect(comparison.topTen.map(({ station, price }) => [station.name, price.doubt])).toEqual([
      ['Station Street Fuels', 'unusuallyLow'],
      ['Ridge Road Garage', 'beforePriceChange'],
      ['Midway Truck Stop', null],
      ['Acacia Motors', null],
      ['Willow Park', 'old'],
      ['Hillside Garage', null],
      ['Kloof Corner', null],
    ]);
  });

  test('has a frontier of three stations', () => {
    expect(getStationNames(comparison.frontier)).toEqual([
      'Kloof Corner',
      'Acacia Motors',
      'Midway Truck Stop',
    ]);
  });

  test('has a typical price of R31.72', () => {
    expect(comparison.typicalCents).toBe(3172);
  });
});

describe('the cheapest since a price change', () => {
  function compareAfterRise(oldPriceCount) {
    const oldPrices = Array(oldPriceCount).fill({ priceCents: 2700, ageMs: 4 * MS_PER_DAY });
    const newPrices = [3030, 3010, 3000, 3020].map((priceCents) => ({ priceCents }));
    return compareListings(buildAssessedListings([...oldPrices, ...newPrices]));
  }

  test('holds three prices when older ones displace any from the top ten', () => {
    const { cheapestSinceChange } = compareAfterRise(7);
    expect(cheapestSinceChange.map(({ price }) => price.priceCents)).toEqual([3000, 3010, 3020]);
  });

  test('is empty when the same three already hold the first ranks', () => {
    const newPrices = Array.from({ length: 12 }, (_, index) => ({ priceCents: 3000 + 10 * index }));
    const oldPrice = { priceCents: 3055, ageMs: 4 * MS_PER_DAY };
    const comparison = compareListings(buildAssessedListings([...newPrices, oldPrice]));
    expect(comparison.cheapestSinceChange).toEqual([]);
  });

  test('is empty when the top ten holds every newer price', () => {
    expect(compareAfterRise(6).cheapestSinceChange).toEqual([]);
  });
});

test('a stale price is not in the typical price', () => {
  const listings = buildAssessedListings([
    { priceCents: 3900, ageMs: 8 * MS_PER_DAY },
    { priceCents: 3000 },
  ]);
  expect(compareListings(listings).typicalCents).toBe(3000);
});
