import { MS_PER_HOUR, toIsoTimestamp } from '../../domain/time';
import { buildPrice, buildStation, NOW_MS } from '../../test/support/builders';
import { formatShareText } from './format-price';

const report = { fuelType: 'D50', ...buildPrice({ priceCents: 2145, ageMs: 2 * MS_PER_HOUR }) };

test('the share text locates a station whose name is only a brand', () => {
  const station = buildStation({ name: 'Engen', address: '69 Main Road', town: 'Fish Hoek' });
  expect(formatShareText(station, report, NOW_MS)).toBe(
    'Diesel 50ppm R21.45/L at Engen (69 Main Road, Fish Hoek), reported 2 h ago',
  );
});

test('the share text gives the age of the last confirmation too', () => {
  const confirmed = { ...report, confirmations: 1, lastActivityAt: toIsoTimestamp(NOW_MS) };
  expect(formatShareText(buildStation(), confirmed, NOW_MS)).toBe(
    'Diesel 50ppm R21.45/L at Acacia Motors, reported 2 h ago, confirmed just now',
  );
});
