import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../domain/time';
import { listStoredPrices } from '../test/support/stored-prices';
import {
  changeFilter,
  chooseTown,
  denyLocation,
  expectTextColor,
  findCheapest,
  getButton,
  getPriceTile,
  getThumbsUp,
  getTopTen,
  getVisibleText,
  openReportForm,
  openTab,
  reportPrice,
  submitPrice,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('1. a price reported at a new station shows green, just now, unconfirmed', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Report').click();
  await getButton(page, 'Add a station').click();
  await page.getByRole('textbox', { name: 'Station name' }).fill('Acacia Motors');
  await expect(getVisibleText(page, 'Location: Johannesburg')).toBeVisible();
  await getButton(page, 'Save station').click();
  await submitPrice(page, '21.45');

  await expect(page.getByRole('heading', { name: 'Acacia Motors' })).toBeVisible();
  await expect(getPriceTile(page)).toContainText(/R21\.45.*just now.*0 confirmations/);
  await expectTextColor(getPriceTile(page).getByText('just now'), 'green');
});

test('2. a price out of range is blocked', async ({ page, seeder, server }) => {
  await openReportForm(page, seeder.addStation({ name: 'Acacia Motors' }));
  await submitPrice(page, '4.50');

  await expect(page.getByRole('alert')).toHaveText('Enter a price between R10.00 and R40.00');
  expect(listStoredPrices(server)).toEqual([]);
});

test('3. another device can confirm a report, once', async ({ page, deviceB, seeder }) => {
  const station = seeder.addStation({ name: 'Acacia Motors' });
  await reportPrice(page, station, '21.45');

  await deviceB.goto(`/station/${station.id}`);
  await getThumbsUp(deviceB).click();
  await expect(getPriceTile(deviceB)).toContainText('1 confirmation');
  await expect(getPriceTile(deviceB)).not.toContainText('Pending');
  await getThumbsUp(deviceB).click();

  await expect(getVisibleText(deviceB, "You've already confirmed this price")).toBeVisible();
  await page.reload();
  await expect(getPriceTile(page)).toContainText('1 confirmation');
});

test('4. a 30 h old report is amber, and green once confirmed', async ({ page, seeder }) => {
  const station = seeder.addPricedStation({
    name: 'Acacia Motors',
    priceCents: 2145,
    ageMs: 30 * MS_PER_HOUR,
  });
  await page.goto(`/station/${station.id}`);
  await expectTextColor(getPriceTile(page).getByText('30 h ago'), 'amber');

  await getThumbsUp(page).click();

  await expectTextColor(getPriceTile(page).getByText('just now'), 'green');
});

test('5. an 8-day-old price is hidden from the list, and grey with stale prices on', async ({
  page,
  seeder,
}) => {
  seeder.addPricedStation({ name: 'Old Mill Garage', priceCents: 2145, ageMs: 8 * MS_PER_DAY });
  await findCheapest(page);
  await openTab(page, 'List');
  await expect(getVisibleText(page, 'No recent price')).toBeVisible();
  await expect(getVisibleText(page, 'R21.45')).toBeHidden();

  await changeFilter(page, 'switch', 'Show stale prices');

  await expectTextColor(getVisibleText(page, 'R21.45'), 'grey');
  await expectTextColor(getVisibleText(page, '8 d ago'), 'grey');
});

test('6. the cheapest are ranked by price, then distance', async ({ page, seeder }) => {
  seeder.addPricedStation({ name: 'Protea', priceCents: 2190, distanceKm: 1 });
  seeder.addPricedStation({ name: 'Hillside', priceCents: 2145, distanceKm: 8 });
  seeder.addPricedStation({ name: 'Acacia', priceCents: 2145, distanceKm: 3 });

  await findCheapest(page);

  await expect(getTopTen(page)).toHaveText([
    /Acacia.*3\.0 km north.*R21\.45/,
    /Hillside.*8\.0 km north.*R21\.45/,
    /Protea.*1\.0 km north.*R21\.90/,
  ]);
});

test('7. with location denied, a chosen town ranks from its centre', async ({ page, seeder }) => {
  seeder.addPricedStation({ name: 'Hillside', priceCents: 2145, distanceKm: 8 });
  seeder.addPricedStation({ name: 'Acacia', priceCents: 2145, distanceKm: 3 });
  await denyLocation(page);
  await findCheapest(page);

  const banner = page.getByRole('status').filter({ hasText: 'Location is denied' });
  await getButton(banner, 'Choose a town').click();
  await chooseTown(page, 'johannesburg');

  await expect(getTopTen(page)).toHaveText([/Acacia.*3\.0 km/, /Hillside.*8\.0 km/]);
  await expect(getVisibleText(page, 'From the centre of Johannesburg')).toBeVisible();
});

test('8. an offline report is pending, and uploads on reconnection', async ({
  page,
  context,
  seeder,
  server,
}) => {
  await openReportForm(page, seeder.addStation({ name: 'Acacia Motors' }));
  await context.setOffline(true);
  await submitPrice(page, '21.45');
  await expect(getPriceTile(page)).toContainText(/R21\.45.*Pending/);

  await context.setOffline(false);

  await expect(getPriceTile(page)).not.toContainText('Pending');
  expect(listStoredPrices(server)).toEqual([2145]);
});

test('9. a second report within ten minutes is refused with the wait', async ({
  page,
  seeder,
  server,
}) => {
  await reportPrice(page, seeder.addStation({ name: 'Acacia Motors' }), '21.45');
  server.clock.advanceMs(3 * MS_PER_MINUTE);

  await getButton(page, 'Report price').click();
  await submitPrice(page, '21.50');

  await expect(page.getByRole('alert')).toContainText('Try again in 7 minutes');
  expect(listStoredPrices(server)).toEqual([2145]);
});

test('10. deleting all data removes both reports for every device', async ({
  page,
  deviceB,
  seeder,
}) => {
  await reportPrice(page, seeder.addStation({ name: 'Acacia', distanceKm: 3 }), '21.45');
  await reportPrice(page, seeder.addStation({ name: 'Hillside', distanceKm: 8 }), '21.90');
  await findCheapest(deviceB);
  await expect(getTopTen(deviceB)).toHaveCount(2);
  await page.goto('/my-reports');
  await expect(getButton(page, /^Delete Diesel/)).toHaveCount(2);

  await getButton(page, 'Delete all my data').click();
  const erasure = page.waitForResponse('**/api/v1/me');
  await getButton(page, 'Delete everything').click();
  await erasure;

  await expect(getVisibleText(page, 'No reports yet')).toBeVisible();
  await deviceB.reload();
  await expect(getVisibleText(deviceB, 'No prices here yet. Be the first to report')).toBeVisible();
});

test('11. Share passes the fuel, price, station and age to the share sheet', async ({
  page,
  seeder,
}) => {
  const station = seeder.addPricedStation({
    name: 'Station X',
    priceCents: 2145,
    ageMs: 2 * MS_PER_HOUR,
  });
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => sessionStorage.setItem('sharedText', text);
  });
  await page.goto(`/station/${station.id}`);

  await getButton(page, /^Share/).click();

  expect(await page.evaluate(() => sessionStorage.getItem('sharedText'))).toBe(
    'Diesel 50ppm R21.45/L at Station X, reported 2 h ago',
  );
});

test("12. Directions opens a maps URL with the station's coordinates", async ({ page, seeder }) => {
  const station = seeder.addStation({ name: 'Acacia Motors', lat: -26.1234567, lng: 28.0123456 });
  await page.addInitScript(() => {
    window.open = (url) => sessionStorage.setItem('openedUrl', url);
  });
  await page.goto(`/station/${station.id}`);

  await getButton(page, 'Directions').click();

  expect(await page.evaluate(() => sessionStorage.getItem('openedUrl'))).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=-26.1234567,28.0123456',
  );
});
