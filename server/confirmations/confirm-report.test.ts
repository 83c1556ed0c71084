import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '../../domain/time';
import { expectRefusal } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

let author, client, clock, createClient, report, station;
beforeEach(async () => {
  ({ client, clock, createClient } = await setUpServer());
  author = createClient();
  station = await author.addStation();
  report = await author.addReport(station);
});

test('counts a confirmation from another device', async () => {
  expect(await client.confirmReport(report)).toEqual({
    ...report,
    confirmations: 1,
    mine: false,
    confirmedByMe: true,
  });
});

test('refreshes the last activity of a stale price', async () => {
  clock.advanceMs(8 * MS_PER_DAY);
  await client.confirmReport(report);
  expect(await client.getCurrentPrice(station)).toMatchObject({
    reportedAt: '2027-01-09T10:00:00.000Z',
    lastActivityAt: '2027-01-17T10:00:00.000Z',
  });
});

test('counts for a replaced report without making it current', async () => {
  const newerReport = await createClient().addReport(station);
  clock.advanceMs(MS_PER_DAY);
  expect((await client.confirmReport(report)).confirmations).toBe(1);
  expect(await client.getCurrentPrice(station)).toMatchObject({
    reportId: newerReport.id,
    confirmations: 0,
  });
});

test("refuses the report's author", async () => {
  expectRefusal(await author.postConfirmation(report), 403, 'own_report');
});

test('refuses the second of two concurrent confirmations', async () => {
  const replies = await Promise.all([
    client.postConfirmation(report),
    client.postConfirmation(report),
  ]);
  const [accepted, refused] = replies.sort((a, b) => a.status - b.status);
  expect(accepted.status).toBe(201);
  expectRefusal(refused, 409, 'already_confirmed');
});

test('refuses an unknown report', async () => {
  expectRefusal(await client.postConfirmation({ id: randomUUID() }), 404, 'not_found');
});

describe('a repeated id', () => {
  const id = randomUUID();
  let confirmedReport;
  beforeEach(async () => {
    confirmedReport = await client.confirmReport(report, id);
  });

  test('changes neither the count nor the last activity', async () => {
    clock.advanceMs(MS_PER_DAY);
    expect(await client.postConfirmation(report, id)).toMatchObject({
      status: 200,
      body: { report: confirmedReport },
    });
  });

  test('is refused for another report', async () => {
    const otherReport = await author.addReport(station, { fuelType: 'P95' });
    expectRefusal(await client.postConfirmation(otherReport, id), 409, 'id_taken');
  });

  test('is refused from another device', async () => {
    expectRefusal(await createClient().postConfirmation(report, id), 409, 'id_taken');
  });
});
