import { randomUUID } from 'node:crypto';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time';
import { expectRefusal } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

let client, clock, createClient, seeder, station;
beforeEach(async () => {
  ({ client, clock, createClient, seeder } = await setUpServer());
  station = await client.addStation();
});

function countStatus(replies, expectedStatus) {
  return replies.filter(({ status }) => status === expectedStatus).length;
}

describe('the ten-minute limit', () => {
  test('gives the wait and the report that causes it', async () => {
    const report = await client.addReport(station);
    clock.advanceMs(3 * MS_PER_MINUTE);
    const reply = await client.postReport(station);
    expectRefusal(reply, 429, 'rate_limited', {
      message: 'You reported this fuel here a moment ago. Try again in 7 minutes.',
      retryAfterSeconds: 420,
      blockingReportId: report.id,
    });
    expect(reply.headers.get('Retry-After')).toBe('420');
  });

  test('lifts after exactly ten minutes', async () => {
    await client.addReport(station);
    clock.advanceMs(10 * MS_PER_MINUTE - 1);
    expectRefusal(await client.postReport(station), 429, 'rate_limited', { retryAfterSeconds: 1 });
    clock.advanceMs(1);
    expect((await client.postReport(station)).status).toBe(201);
  });

  test('applies to one device, station and fuel', async () => {
    await client.addReport(station);
    const replies = [
      await createClient().postReport(station),
      await client.postReport(seeder.addStation({ name: 'Engen', distanceKm: 1 })),
      await client.postReport(station, { fuelType: 'P95' }),
    ];
    expect(countStatus(replies, 201)).toBe(3);
  });

  test('lifts when the earlier report is deleted', async () => {
    await client.deleteReport(await client.addReport(station));
    expect((await client.postReport(station)).status).toBe(201);
  });

  test('holds under concurrent requests', async () => {
    const replies = await Promise.all(Array.from({ length: 10 }, () => client.postReport(station)));
    expect([countStatus(replies, 201), countStatus(replies, 429)]).toEqual([1, 9]);
  });
});

describe('the daily limit', () => {
  /** Advances the clock by ten minutes after each report. */
  async function addReports(reportCount) {
    const reports = [];
    while (reports.length < reportCount) {
      reports.push(await client.addReport(station));
      clock.advanceMs(10 * MS_PER_MINUTE);
    }
    return reports;
  }

  test('gives the wait until the oldest of 30 reports is a day old', async () => {
    await addReports(30);
    expectRefusal(await client.postReport(station), 429, 'rate_limited', {
      message: "You've reached the limit of 30 reports a day. Try again in 19 hours.",
      retryAfterSeconds: 19 * 3600,
    });
  });

  test('lifts after exactly that wait', async () => {
    await addReports(30);
    clock.advanceMs(19 * MS_PER_HOUR - 1);
    expect((await client.postReport(station)).status).toBe(429);
    clock.advanceMs(1);
    expect((await client.postReport(station)).status).toBe(201);
  });

  test('counts a deleted report, also after a repeated delete', async () => {
    const [report] = await addReports(30);
    await client.deleteReport(report);
    await client.deleteReport(report);
    expectRefusal(await client.postReport(station), 429, 'rate_limited', {
      retryAfterSeconds: 19 * 3600,
    });
  });

  test('does not count the delete of a report that never arrived', async () => {
    await addReports(29);
    await client.deleteReport({ id: randomUUID() });
    expect((await client.postReport(station)).status).toBe(201);
  });

  test('does not apply to a repeated request', async () => {
    const [{ id }] = await addReports(30);
    expect((await client.postReport(station, { id })).status).toBe(200);
  });

  test('gives the longer wait, and no blocking report, when both limits apply', async () => {
    const startMs = clock.getNowMs();
    await addReports(29);
    clock.setNowMs(startMs + MS_PER_DAY - MS_PER_MINUTE);
    await client.addReport(station);

    const { error } = (await client.postReport(station)).body;
    expect(error.retryAfterSeconds).toBe(600);
    expect(error).not.toHaveProperty('blockingReportId');
  });

  test('holds under concurrent requests', async () => {
    const stations = Array.from({ length: 40 }, (_, index) =>
      seeder.addStation({ name: 'Engen', distanceKm: index + 1 }),
    );
    const replies = await Promise.all(stations.map((target) => client.postReport(target)));
    expect([countStatus(replies, 201), countStatus(replies, 429)]).toEqual([30, 10]);
  });
});
