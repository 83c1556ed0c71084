import { expectRefusal } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';
import towns from './data/towns.json';

let client;
beforeEach(async () => {
  ({ client } = await setUpServer({ towns }));
});

async function searchTowns(query) {
  return (await client.getBody(`/towns?q=${encodeURIComponent(query)}`)).towns;
}

test.each([
  ['joh', 'Johannesburg'],
  ['CAPETOWN', 'Cape Town'],
  ['Dúrban', 'Durban'],
  ['bettys bay', 'Betty’s Bay'],
  ['graaff reinet', 'Graaff-Reinet'],
  ['west beauf', 'Beaufort West'],
  ['Port Eliz', 'Gqeberha'],
  ['Grahamstown', 'Makhanda'],
  ['Nelspruit', 'Mbombela'],
  ['Pietersburg', 'Polokwane'],
])('ranks first for %j: %s', async (query, expectedName) => {
  expect((await searchTowns(query))[0].name).toBe(expectedName);
});

test('ranks the larger of two towns with one name first', async () => {
  expect((await searchTowns('Middelburg')).slice(0, 2)).toMatchObject([
    { name: 'Middelburg', province: 'Mpumalanga' },
    { name: 'Middelburg', province: 'Eastern Cape' },
  ]);
});

test('ranks a better match above a larger town', async () => {
  const names = ['Brits', 'Britstown', 'New Brits', 'Albrits'];
  const townsBySize = names.map((name, population) => ({
    ...towns[0],
    name,
    population,
    otherNames: [],
  }));
  ({ client } = await setUpServer({ towns: townsBySize }));
  expect((await searchTowns('brits')).map(({ name }) => name)).toEqual(names);
});

test('returns at most ten towns', async () => {
  expect(await searchTowns('burg')).toHaveLength(10);
});

test.each(['zzzz', '...'])('finds nothing for %j', async (query) => {
  expect(await searchTowns(query)).toEqual([]);
});

test('refuses a query of two characters', async () => {
  expectRefusal(await client.get('/towns?q=ab'), 400, 'bad_request');
});

test('finds the nearest town', async () => {
  expect((await client.getBody('/town?lat=-32.3&lng=22.6')).town).toEqual({
    name: 'Beaufort West',
    province: 'Western Cape',
    lat: expect.closeTo(-32.35, 1),
    lng: expect.closeTo(22.58, 1),
  });
});
