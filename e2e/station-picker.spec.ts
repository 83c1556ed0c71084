import { listStoredPrices } from '../test/support/stored-prices';
import {
  denyLocation,
  findCheapest,
  getButton,
  getListItems,
  getPriceInput,
  getTopTen,
  getVisibleText,
  moveDevice,
  openReportForm,
  stallRequests,
  submitPrice,
} from './support/actions';
import { expect, test } from './support/fixtures';

const ACACIA = { name: 'Acacia Motors', brand: 'Engen' };

test('two stations within 150 m are listed, nearest first', async ({ page, seeder }) => {
  seeder.addStation({ name: 'Shell', distanceKm: 0.12 });
  seeder.addStation({ name: 'BP', distanceKm: 0.06 });
  await page.goto('/report');
  await expect(getListItems(page, 'Nearest stations')).toHaveText([/BP/, /Shell/]);
});

test('a report from home, 5 km from the station, is accepted', async ({ page, seeder, server }) => {
  seeder.addStation({ ...ACACIA, distanceKm: 5 });
  await page.goto('/report');
  await getButton(page, /Acacia Motors/).click();
  await submitPrice(page, '21.45');
  await expect.poll(() => listStoredPrices(server)).toEqual([2145]);
});

test('without location, a station can be searched for', async ({ page, seeder }) => {
  const station = seeder.addStation(ACACIA);
  await denyLocation(page);
  await page.goto('/report');
  await page.getByRole('textbox', { name: 'Search for a station' }).fill('acacia');
  await getButton(page, /Acacia Motors/).click();
  await expect(page).toHaveURL(new RegExp(`stationId=${station.id}`));
});

test('without network, a cached station is preselected', async ({ page, context, seeder }) => {
  seeder.addPricedStation({ ...ACACIA, priceCents: 2145 });
  await findCheapest(page);
  await expect(getTopTen(page)).toHaveCount(1);
  await context.setOffline(true);
  await getButton(page, 'Report').click();
  await expect(getVisibleText(page, 'Engen · you are here')).toBeVisible();
});

test('while requests hang, a station at the edge of the cache is preselected', async ({
  page,
  seeder,
}) => {
  const station = seeder.addPricedStation({ ...ACACIA, distanceKm: 18, priceCents: 2145 });
  await stallRequests(page, /radiusKm=(11|201)$/);
  await findCheapest(page);
  await expect(getTopTen(page)).toHaveCount(1);
  await moveDevice(page, station);
  const request = page.waitForRequest(/radiusKm=11$/);

  await getButton(page, 'Report').click();

  await expect(getVisibleText(page, 'you are here')).toBeVisible();
  expect((await request).failure()).toBeNull();
});

test('changing the station keeps the typed price', async ({ page, seeder }) => {
  seeder.addStation({ name: 'Hillside Garage', distanceKm: 2 });
  await openReportForm(page, seeder.addStation(ACACIA));
  await getPriceInput(page).fill('21.45');
  await getButton(page, 'Change station').click();
  await getButton(page, /Hillside Garage/).click();
  await expect(getPriceInput(page)).toHaveValue('21.45');
});
