import fc from 'fast-check';

import { assertProperty } from '../test/support/property';
import { DEFAULT_PRICE_RANGE, formatAmount, formatPrice } from './money';
import { createPriceTextSchema, isLargeDifference, punctuatePriceText } from './price-entry';

const schema = createPriceTextSchema(DEFAULT_PRICE_RANGE);
const getErrorMessage = (text) => schema.safeParse(text).error?.issues[0].message;

describe('price text', () => {
  test.each([
    ['21.45', 2145],
    ['21,45', 2145],
    ['R21.45', 2145],
    [' r 21,45 ', 2145],
    ['R21.45/L', 2145],
    ['2145', 2145],
    ['R\u00a021,45 per litre', 2145],
    ['\u200e21.45/ℓ\n', 2145],
    ['21.4', 2140],
    ['21', 2100],
    ['21.', 2100],
    ['32.80', 3280],
    ['19.99', 1999],
    ['10.00', 1000],
    ['40.00', 4000],
  ])('parses %j as %i cents', (text, expectedCents) => {
    expect(schema.parse(text)).toBe(expectedCents);
  });

  test.each(['4.50', '450', '215', '9.99', '40.01', '-21.45', '2e1', 'abc', '', '21.4.5'])(
    'rejects %j with the range',
    (text) => {
      expect(getErrorMessage(text)).toBe('Enter a price between R10.00 and R40.00');
    },
  );

  test('rejects a third decimal', () => {
    expect(getErrorMessage('21.456')).toBe('Use at most two decimals');
  });

  test('accepts a price above R40 when the range allows it', () => {
    const raisedSchema = createPriceTextSchema({ priceMinCents: 1000, priceMaxCents: 6000 });
    expect(raisedSchema.parse('45,10')).toBe(4510);
  });

  test('every spelling of every price in the range parses to the same cents', () => {
    assertProperty(
      fc.property(fc.integer({ min: 1000, max: 4000 }), (cents) => {
        const spellings = [
          String(cents),
          formatPrice(cents),
          formatAmount(cents).replace('.', ','),
          punctuatePriceText(String(cents), DEFAULT_PRICE_RANGE),
        ];
        expect(spellings.map((text) => schema.parse(text))).toEqual(spellings.map(() => cents));
      }),
    );
  });
});

describe('punctuatePriceText', () => {
  test.each([
    ['2145', '21.45'],
    ['214', '214'],
    ['21,4', '21,4'],
  ])('turns %j into %j', (text, expected) => {
    expect(punctuatePriceText(text, DEFAULT_PRICE_RANGE)).toBe(expected);
  });

  test('leaves four digits alone when a fifth could still be in the range', () => {
    expect(punctuatePriceText('1045', { priceMinCents: 1000, priceMaxCents: 12000 })).toBe('1045');
  });
});

test.each([
  [2300, false],
  [2301, true],
  [1700, false],
  [1699, true],
])('isLargeDifference(%i, 2000) is %s', (priceCents, expected) => {
  expect(isLargeDifference(priceCents, 2000)).toBe(expected);
});
