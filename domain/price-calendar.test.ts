import fc from 'fast-check';

import { assertProperty } from '../test/support/property';
import {
  countDaysToPriceChange,
  getLastPriceChangeMs,
  getNextPriceChangeMs,
} from './price-calendar';

const parseSast = (text) => Date.parse(`${text}+02:00`);

test.each([
  ['2027-01-09T12:00', '2027-01-06T00:01', '2027-02-03T00:01'],
  ['2027-01-06T00:00:59', '2026-12-02T00:01', '2027-01-06T00:01'],
  ['2027-01-06T00:01', '2027-01-06T00:01', '2027-02-03T00:01'],
  ['2027-09-01T00:30', '2027-09-01T00:01', '2027-10-06T00:01'],
])('at %s SAST, the last change is %s and the next is %s', (now, last, next) => {
  expect(getLastPriceChangeMs(parseSast(now))).toBe(parseSast(last));
  expect(getNextPriceChangeMs(parseSast(now))).toBe(parseSast(next));
});

test.each([
  ['2027-01-31T23:59', 3],
  ['2027-02-01T00:00', 2],
  ['2027-02-02T23:59', 1],
])('at %s SAST, the next change is %i days away', (now, expected) => {
  expect(countDaysToPriceChange(parseSast(now))).toBe(expected);
});

const arbitraryTimeMs = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2060, 0) });

test('every change is at 00:01 SAST on one of the first seven days that is a Wednesday', () => {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Africa/Johannesburg',
    weekday: 'long',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
  assertProperty(
    fc.property(arbitraryTimeMs, (nowMs) => {
      expect(format.format(getLastPriceChangeMs(nowMs))).toMatch(/^Wednesday [1-7]\D+00:01$/);
    }),
  );
});

test('every instant lies between two consecutive changes', () => {
  assertProperty(
    fc.property(arbitraryTimeMs, (nowMs) => {
      const lastMs = getLastPriceChangeMs(nowMs);
      expect(lastMs).toBeLessThanOrEqual(nowMs);
      expect(getNextPriceChangeMs(nowMs)).toBeGreaterThan(nowMs);
      expect(getNextPriceChangeMs(lastMs)).toBe(getNextPriceChangeMs(nowMs));
    }),
  );
});
