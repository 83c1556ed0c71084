import { FUEL_TYPES } from '../../domain/fuel';
import { MS_PER_DAY } from '../../domain/time';
import { expectBadRequest } from '../../test/server/api-client';
import { setUpServer } from '../../test/server/set-up';

let client, clock, createClient, station;
beforeEach(async () => {
  ({ client, clock, createClient } = await setUpServer());
  station = await client.addStation();
});

/** Adds reports in groups of five with equal timestamps, and returns their ids newest first. */
async function addReports(reportCount) {
  const reportIds = [];
  for (let index = 0; index < reportCount; index++) {
    if (index % 5 === 0) clock.advanceMs(MS_PER_DAY);
    const report = await client.addReport(station, { fuelType: FUEL_TYPES[index % 5] });
    reportIds.unshift(report.id);
  }
  return reportIds;
}

function getIds(page) {
  return page.reports.map(({ id }) => id);
}

test("lists only this device's reports, with their stations and confirmations", async () => {
  const report = await client.addReport(station);
  await createClient().addReport(station);
  await createClient().confirmReport(report);
  expect((await client.getBody('/me/reports')).reports).toEqual([
    { ...report, confirmations: 1, station },
  ]);
});

test('is empty for a new device', async () => {
  await client.addReport(station);
  expect(await createClient().getBody('/me/reports')).toMatchObject({
    reports: [],
    nextCursor: null,
  });
});

test('has no next page with exactly 50 reports', async () => {
  await addReports(50);
  expect((await client.getBody('/me/reports')).nextCursor).toBeNull();
});

test("pages newest first, also after the cursor's report is deleted", async () => {
  const reportIds = await addReports(53);
  const firstPage = await client.getBody('/me/reports');
  await client.deleteReport(firstPage.reports.at(-1));
  const secondPage = await client.getBody(`/me/reports?cursor=${firstPage.nextCursor}`);

  expect(getIds(firstPage)).toEqual(reportIds.slice(0, 50));
  expect(getIds(secondPage)).toEqual(reportIds.slice(50));
  expect(secondPage.nextCursor).toBeNull();
});

test('refuses a malformed cursor', async () => {
  expectBadRequest(await client.get('/me/reports?cursor=abc'), 'cursor');
});
