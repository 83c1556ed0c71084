import { expectBadRequest } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

let client, seeder;
beforeEach(async () => {
  ({ client, seeder } = await setUpServer());
});

async function searchNames(parameters) {
  const { stations } = await client.getBody(`/stations/search?${new URLSearchParams(parameters)}`);
  return stations.map(({ name }) => name);
}

test.each([
  ['HOEVELD', ['Hoëveld Motors']],
  ['toms cafe', ["Tom's Place & Café (N1) #2"]],
  ["Tom's Place & Café (N1) #2", ["Tom's Place & Café (N1) #2"]],
  ['durban bp', ['Hoëveld Motors']],
  ['marine parade', ['Hoëveld Motors']],
  ['bp johannesburg', []],
  ['%%%', []],
  ["' OR 99=99 --", []],
])('matches every word of %j in the name, brand, address and town', async (q, expectedNames) => {
  seeder.addStation({ name: "Tom's Place & Café (N1) #2" });
  seeder.addStation({
    name: 'Hoëveld Motors',
    brand: 'BP',
    address: '1 Marine Parade',
    lat: -29.85,
    lng: 31.02,
  });
  expect(await searchNames({ q })).toEqual(expectedNames);
});

test('returns the nearest 20 matches, nearest first', async () => {
  for (let distanceKm = 25; distanceKm >= 1; distanceKm--) {
    seeder.addStation({ name: `Engen ${distanceKm}`, distanceKm });
  }
  expect(await searchNames({ q: 'engen', lat: -26.2041, lng: 28.0473 })).toEqual(
    Array.from({ length: 20 }, (_, index) => `Engen ${index + 1}`),
  );
});

test('sorts alphabetically without a position', async () => {
  seeder.addStation({ name: 'Willow Garage', distanceKm: 1 });
  seeder.addStation({ name: 'acacia Garage', distanceKm: 2 });
  expect(await searchNames({ q: 'garage' })).toEqual(['acacia Garage', 'Willow Garage']);
});

test.each([
  ['q', 'q=ab'],
  ['q', 'q=%20ab%20'],
  ['q', `q=${'a'.repeat(101)}`],
  ['lng', 'q=engen&lat=-26'],
])('names the invalid parameter %s in %s', async (parameter, query) => {
  expectBadRequest(await client.get(`/stations/search?${query}`), parameter);
});
