import { randomUUID } from 'node:crypto';

import { JOHANNESBURG, offsetCoordinates } from '../../dev/coordinates';
import { expectBadRequest, expectRefusal } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

let client, createClient;
beforeEach(async () => {
  ({ client, createClient } = await setUpServer());
});

test('stores a station with the nearest town', async () => {
  const fields = {
    id: randomUUID(),
    name: 'Kloof Corner',
    brand: 'Engen',
    lat: -33.93,
    lng: 18.41,
  };
  expect(await client.addStation(fields)).toEqual({ ...fields, town: 'Cape Town', address: null });
});

test.each([
  ['  Acacia \n\t Motors ', 'Acacia Motors'],
  ['Acacia\u202E Motors\u0000\u001B', 'Acacia Motors'],
  ["Tom's Place & Café (N1) #2", "Tom's Place & Café (N1) #2"],
  ['"},{"<b>\\\'); DROP TABLE stations', '"},{"<b>\\\'); DROP TABLE stations'],
])('lists the name %j as %j', async (name, expectedName) => {
  await client.addStation({ name });
  expect((await client.getAllListings()).listings).toMatchObject([
    { station: { name: expectedName } },
  ]);
});

test.each([
  ['name', { name: 'A\u200B ' }],
  ['name', { name: 'A'.repeat(81) }],
  ['brand', { brand: 'B'.repeat(41) }],
  ['lat', { lat: '-26.2' }],
  ['lng', { lng: 181 }],
  ['id', { id: '1' }],
])('names the invalid field %s in %j', async (field, fields) => {
  expectBadRequest(await client.postStation(fields), field);
});

test.each([
  ['Lesotho', -29.31, 27.48],
  ['Botswana', -24.65, 25.91],
  ['the open sea', -36, 20],
  ['(0, 0)', 0, 0],
  ['swapped coordinates', 28.0473, -26.2041],
])('refuses a station at %s', async (_label, lat, lng) => {
  expectRefusal(await client.postStation({ lat, lng }), 422, 'outside_country');
});

describe('duplicates', () => {
  test.each([0, 90, 180, 270])(
    'offers a similar station 99 m away at bearing %i',
    async (bearing) => {
      const station = await client.addStation({ name: 'Engen' });
      const reply = await client.postStation({
        name: 'ENGEN',
        ...offsetCoordinates(JOHANNESBURG, 0.099, bearing),
      });
      expectRefusal(reply, 409, 'duplicate_station', { station });
    },
  );

  test('accepts the same name 101 m away', async () => {
    await client.addStation({ name: 'Engen' });
    const reply = await client.postStation({
      name: 'Engen',
      ...offsetCoordinates(JOHANNESBURG, 0.101, 45),
    });
    expect(reply.status).toBe(201);
  });

  test('accepts another brand at the same position', async () => {
    await client.addStation({ name: 'Shell Main Road' });
    expect((await client.postStation({ name: 'BP Main Road' })).status).toBe(201);
  });

  test('stores one of several concurrent duplicates', async () => {
    const replies = await Promise.all(
      Array.from({ length: 4 }, () => createClient().postStation()),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });
});

describe('a repeated id', () => {
  test('returns the stored station for the same request', async () => {
    const station = await client.addStation();
    expect(await client.postStation({ id: station.id })).toMatchObject({
      status: 200,
      body: { station },
    });
  });

  test('is refused with other content', async () => {
    const { id } = await client.addStation();
    expectRefusal(await client.postStation({ id, brand: 'Shell' }), 409, 'id_taken');
  });

  test('is refused from another device', async () => {
    const { id } = await client.addStation();
    expectRefusal(await createClient().postStation({ id }), 409, 'id_taken');
  });
});
