import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../domain/time';
import { listStoredPrices } from '../test/support/stored-prices';
import {
  advanceClocks,
  getButton,
  getPriceTile,
  getVisibleText,
  openReportForm,
  openTab,
  reportPrice,
  stallRequests,
  submitPrice,
} from './support/actions';
import { expect, test } from './support/fixtures';

const ACACIA = { name: 'Acacia Motors' };

const readDeviceId = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('gooivol.settings')).state.deviceId);

async function reportAndOpenMyReports(page) {
  await submitPrice(page, '21.45');
  await getButton(page, 'Back').click();
  await openTab(page, 'My reports');
  await expect(getButton(page, /^Acacia Motors.*R21\.45.*Pending/)).toBeVisible();
}

test('a report queued before the app ended is sent at the next start', async ({
  page,
  context,
  seeder,
  server,
}) => {
  await page.route('**/api/v1/reports', (route) => route.abort());
  await reportPrice(page, seeder.addStation(ACACIA), '21.45');
  await page.close();

  await (await context.newPage()).goto('/');

  await expect.poll(() => listStoredPrices(server)).toEqual([2145]);
});

test('a report whose request hangs goes on as pending', async ({ page, seeder }) => {
  await stallRequests(page, '**/api/v1/reports');
  await reportPrice(page, seeder.addStation(ACACIA), '21.45');
  await expect(getPriceTile(page)).toContainText('Pending');
});

test('a failed report puts a badge on the tab, and can be retried', async ({
  page,
  seeder,
  server,
}) => {
  await page.clock.install();
  await page.route('**/api/v1/reports', (route) => route.fulfill({ status: 502 }));
  await openReportForm(page, seeder.addStation(ACACIA));
  await reportAndOpenMyReports(page);
  await expect(async () => {
    await advanceClocks(page, server, 10 * MS_PER_MINUTE);
    await expect(page.getByRole('link', { name: 'My reports, 1 to check' })).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });

  await page.unrouteAll();
  await getButton(page.getByRole('group').filter({ hasText: 'Failed' }), 'Retry').click();

  await expect.poll(() => listStoredPrices(server)).toEqual([2145]);
});

test('a report that waited over 24 h is sent only once the driver says it holds', async ({
  page,
  context,
  seeder,
  server,
}) => {
  await page.clock.install();
  await openReportForm(page, seeder.addStation(ACACIA));
  await context.setOffline(true);
  await reportAndOpenMyReports(page);
  await advanceClocks(page, server, 25 * MS_PER_HOUR);
  await context.setOffline(false);
  await expect(getVisibleText(page, 'Does it still hold?')).toBeVisible();
  await expect(getVisibleText(page, 'No reports yet')).toBeVisible();

  await getButton(page, 'Yes, send it').click();

  await expect.poll(() => listStoredPrices(server)).toEqual([2145]);
});

test('reports queued offline in two tabs are both kept', async ({
  page,
  context,
  seeder,
  server,
}) => {
  const secondTab = await context.newPage();
  await openReportForm(page, seeder.addStation(ACACIA));
  await openReportForm(secondTab, seeder.addStation({ name: 'Hillside', distanceKm: 3 }));
  await context.setOffline(true);
  for (const tab of [page, secondTab]) {
    await submitPrice(tab, '21.45');
    await expect(getPriceTile(tab)).toContainText('Pending');
    await tab.close();
  }

  await context.setOffline(false);
  await (await context.newPage()).goto('/');

  await expect.poll(() => listStoredPrices(server)).toEqual([2145, 2145]);
});

test('a report can be deleted', async ({ page, seeder, server }) => {
  await reportPrice(page, seeder.addStation(ACACIA), '21.45');
  await page.goto('/my-reports');
  await getButton(page, 'Delete Diesel 50ppm R21.45 at Acacia Motors').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No reports yet')).toBeVisible();
  await expect.poll(() => listStoredPrices(server)).toEqual([]);
});

test('scrolling loads the reports past the first fifty', async ({ page, seeder }) => {
  await page.goto('/');
  await expect(getButton(page, 'Report')).toBeVisible();
  const deviceId = await readDeviceId(page);
  const station = seeder.addStation(ACACIA);
  for (let index = 0; index < 55; index++) {
    seeder.addReport(station, {
      deviceId,
      priceCents: 2100 + index,
      ageMs: (55 - index) * MS_PER_DAY,
    });
  }
  await openTab(page, 'My reports');
  await getVisibleText(page, 'R21.54').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getVisibleText(page, 'R21.00')).toBeVisible({ timeout: 200 });
  }).toPass();
});

test('deleting all data offline says that it waits, and completes on reconnection', async ({
  page,
  context,
  seeder,
  server,
}) => {
  await reportPrice(page, seeder.addStation(ACACIA), '21.45');
  const oldDeviceId = await readDeviceId(page);
  await page.goto('/my-reports');
  await getButton(page, 'Delete all my data').click();
  await context.setOffline(true);
  await getButton(page, 'Delete everything').click();
  const notice = getVisibleText(page, "We'll delete it from the server as soon as there's signal");
  await expect(notice).toBeVisible();

  await context.setOffline(false);

  await expect(notice).toBeHidden();
  expect(listStoredPrices(server)).toEqual([]);
  expect(await readDeviceId(page)).not.toBe(oldDeviceId);
});

test('on a short screen, the privacy sheet opens at its title and scrolls to the credits', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await page.goto('/my-reports');
  await getButton(page, 'Privacy').click();
  await getVisibleText(page, /^No account, name or number$/).hover();
  await expect(page.getByRole('heading', { name: 'Privacy' })).toBeInViewport({ ratio: 1 });

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getVisibleText(page, 'SIL Open Font License')).toBeInViewport({ timeout: 300 });
  }).toPass();
});
