import type { TownRecord } from '../server/towns/towns';

type TownRow = [
  name: string,
  province: string,
  lat: number,
  lng: number,
  population: number,
  ...otherNames: string[],
];

const TOWN_ROWS: TownRow[] = [
  ['Johannesburg', 'Gauteng', -26.2041, 28.0473, 4_400_000],
  ['Randburg', 'Gauteng', -26.0941, 28.0012, 337_000],
  ['Sandton', 'Gauteng', -26.1076, 28.0567, 222_000],
  ['Pretoria', 'Gauteng', -25.7449, 28.1878, 1_600_000],
  ['Cape Town', 'Western Cape', -33.9258, 18.4232, 3_400_000],
  ['Durban', 'KwaZulu-Natal', -29.8579, 31.0292, 3_100_000],
  ['Gqeberha', 'Eastern Cape', -33.9611, 25.6149, 970_000, 'Port Elizabeth'],
  ['Beaufort West', 'Western Cape', -32.3567, 22.583, 45_000],
  ['Middelburg', 'Eastern Cape', -31.4928, 25.0063, 19_000],
  ['Middelburg', 'Mpumalanga', -25.7751, 29.4648, 155_000],
];

export const TEST_TOWNS: readonly TownRecord[] = TOWN_ROWS.map(
  ([name, province, lat, lng, population, ...otherNames]) => ({
    name,
    province,
    lat,
    lng,
    population,
    otherNames,
  }),
);
