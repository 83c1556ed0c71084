import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time';
import { NOW_MS } from '../../test/support/builders';
import { formatAge, formatTime } from './format-time';

test.each([
  [-5000, 'just now'],
  [MS_PER_MINUTE - 1, 'just now'],
  [20 * MS_PER_MINUTE, '20 min ago'],
  [MS_PER_HOUR, '1 h ago'],
  [48 * MS_PER_HOUR - 1, '47 h ago'],
  [48 * MS_PER_HOUR, '2 d ago'],
])('an age of %i ms reads %j', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test('a time today is in SAST, with no date', () => {
  expect(formatTime(NOW_MS - 18 * MS_PER_MINUTE, NOW_MS)).toBe('11:42');
});

test('a time on another day includes its date', () => {
  expect(formatTime(NOW_MS - MS_PER_DAY, NOW_MS)).toBe('8 Jan, 12:00');
});
