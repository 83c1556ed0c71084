import { buildPrice, NOW_MS } from '../test/support/builders';
import { assessPrice } from './assessment';
import { MS_PER_DAY, MS_PER_HOUR } from './time';

function assessSeed(seed, nationalMedianCents = 3000) {
  return assessPrice(buildPrice(seed), { nowMs: NOW_MS, nationalMedianCents });
}

test.each([
  [0, 'green'],
  [24 * MS_PER_HOUR - 1, 'green'],
  [24 * MS_PER_HOUR, 'amber'],
  [72 * MS_PER_HOUR - 1, 'amber'],
  [72 * MS_PER_HOUR, 'red'],
  [7 * MS_PER_DAY, 'red'],
  [7 * MS_PER_DAY + 1, 'stale'],
])('an age of %i ms is %s', (ageMs, expected) => {
  expect(assessSeed({ ageMs }).freshness).toBe(expected);
});

test.each([
  ['exactly 10% below the median', { priceCents: 2700 }, null],
  ['over 10% below the median', { priceCents: 2699 }, 'unusuallyLow'],
  ['over 10% above the median', { priceCents: 3301 }, 'unusuallyHigh'],
  ['an outlier with one confirmation', { priceCents: 2000, confirmations: 1 }, 'unusuallyLow'],
  ['an outlier with two confirmations', { priceCents: 2000, confirmations: 2 }, null],
  ['red', { ageMs: 75 * MS_PER_HOUR }, 'old'],
  ['a red outlier', { priceCents: 2000, ageMs: 75 * MS_PER_HOUR }, 'unusuallyLow'],
  [
    'an outlier from before the change',
    { priceCents: 2000, ageMs: 4 * MS_PER_DAY },
    'beforePriceChange',
  ],
])('a price that is %s has the first doubt that applies', (_description, seed, expected) => {
  expect(assessSeed(seed).doubt).toBe(expected);
});

test('no price is unusual without a national median', () => {
  expect(assessSeed({ priceCents: 1000 }, null).doubt).toBeNull();
});
