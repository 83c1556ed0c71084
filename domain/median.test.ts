import { computeMedianCents, computeNationalMedianCents } from './median';

test.each([
  [[], null],
  [[3000, 1000, 2000], 2000],
  [[2001, 2000], 2001],
  [[10000, 2000, 3000], 3000],
])('the median of %j is %s', (pricesCents, expected) => {
  expect(computeMedianCents(pricesCents)).toBe(expected);
});

test('there is no national median of fewer than three prices', () => {
  expect(computeNationalMedianCents([2000, 2100])).toBeNull();
});
