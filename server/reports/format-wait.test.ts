import { formatWait } from './format-wait';

test.each([
  [1, '1 second'],
  [59, '59 seconds'],
  [60, '1 minute'],
  [61, '2 minutes'],
  [3599, '1 hour'],
  [3601, '1 hour 1 minute'],
  [12_000, '3 hours 20 minutes'],
  [86_400, '24 hours'],
])('formats %i seconds as %j', (waitSeconds, expectedText) => {
  expect(formatWait(waitSeconds)).toBe(expectedText);
});
