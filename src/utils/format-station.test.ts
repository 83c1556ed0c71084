import { JOHANNESBURG } from '../../dev/coordinates';
import { buildStation } from '../../test/support/builders';
import { describeStationBriefly, formatDistance } from './format-station';

test.each([
  [0.083, '80 m'],
  [0.8, '0.8 km'],
  [9.94, '9.9 km'],
  [9.96, '10 km'],
])('%d km reads %j', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

test.each([
  [{ name: 'Acacia Motors', brand: 'Engen', address: '1 Main Road' }, 'Engen · 2.6 km north'],
  [{ name: 'Engen Acacia', brand: 'Engen' }, '2.6 km north'],
  [{ name: 'Engen', brand: 'Engen', address: '69 Main Road' }, '69 Main Road · 2.6 km north'],
  [{ name: 'Astron Energy', brand: 'Caltex', town: 'Fish Hoek' }, 'Fish Hoek · 2.6 km north'],
  [{ name: 'Filling station', town: 'Fish Hoek' }, 'Fish Hoek · 2.6 km north'],
])('the row of %j reads %j', (fields, expected) => {
  const station = buildStation({ ...fields, distanceKm: 2.6 });
  expect(describeStationBriefly(station, JOHANNESBURG)).toBe(expected);
});
