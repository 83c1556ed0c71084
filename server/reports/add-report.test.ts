import { randomUUID } from 'node:crypto';

import { MS_PER_HOUR } from '../../domain/time';
import { expectBadRequest, expectRefusal } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

let client, clock, createClient, station;
beforeEach(async () => {
  ({ client, clock, createClient } = await setUpServer());
  station = await client.addStation();
});

test("stamps a report with the server's time", async () => {
  const id = randomUUID();
  expect(await client.addReport(station, { id, reportedAt: '2030-01-01T00:00:00Z' })).toEqual({
    id,
    stationId: station.id,
    fuelType: 'D50',
    priceCents: 2145,
    reportedAt: '2027-01-09T10:00:00.000Z',
    lastActivityAt: '2027-01-09T10:00:00.000Z',
    confirmations: 0,
    mine: true,
    confirmedByMe: false,
  });
});

test('makes the later of two reports with one timestamp current', async () => {
  await client.addReport(station);
  const laterReport = await createClient().addReport(station);
  expect((await client.getCurrentPrice(station)).reportId).toBe(laterReport.id);
});

test.each([1000, 4000])('accepts %i cents', async (priceCents) => {
  expect((await client.postReport(station, { priceCents })).status).toBe(201);
});

test.each([999, 4001, 2145.5, 21.45, -2145, 1e300])('refuses %d cents', async (priceCents) => {
  expectRefusal(await client.postReport(station, { priceCents }), 422, 'bad_price', {
    message: 'Enter a price between R10.00 and R40.00',
  });
});

test('refuses a price that is not a number', async () => {
  expectBadRequest(await client.postReport(station, { priceCents: '2145' }), 'priceCents');
});

test('refuses an unknown station', async () => {
  expectRefusal(await client.postReport({ id: randomUUID() }), 404, 'not_found');
});

describe('a repeated id', () => {
  test('returns the stored report, with its original time', async () => {
    const report = await client.addReport(station);
    clock.advanceMs(MS_PER_HOUR);
    expect(await client.postReport(station, { id: report.id })).toMatchObject({
      status: 200,
      body: { report },
    });
  });

  test('is stored once when the requests are concurrent', async () => {
    const id = randomUUID();
    const replies = await Promise.all([1, 2, 3].map(() => client.postReport(station, { id })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect((await client.getStationDetail(station)).reports).toHaveLength(1);
  });

  test('is recognized in upper case', async () => {
    const { id } = await client.addReport(station);
    const sameDevice = createClient({ deviceId: client.deviceId.toUpperCase() });
    expect((await sameDevice.postReport(station, { id: id.toUpperCase() })).status).toBe(200);
  });

  test('is refused with another price', async () => {
    const { id } = await client.addReport(station);
    expectRefusal(await client.postReport(station, { id, priceCents: 2200 }), 409, 'id_taken');
  });

  test('is refused from another device', async () => {
    const { id } = await client.addReport(station);
    expectRefusal(await createClient().postReport(station, { id }), 409, 'id_taken');
  });
});
