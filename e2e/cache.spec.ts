import { JOHANNESBURG, offsetCoordinates } from '../dev/coordinates';
import { MS_PER_HOUR } from '../domain/time';
import {
  advanceClocks,
  expectTextColor,
  findCheapest,
  getButton,
  getPriceTile,
  getTopTen,
  getVisibleText,
  moveDevice,
  openTab,
  stallRequests,
  submitPrice,
} from './support/actions';
import { expect, test } from './support/fixtures';

const ACACIA = { name: 'Acacia Motors', distanceKm: 3, priceCents: 2145, ageMs: 20 * MS_PER_HOUR };
const CAPE_TOWN = { lat: -33.9249, lng: 18.4241 };

/** Searches, and waits for the background load of the 200 km around a sparse result. */
async function loadResultAndSurroundings(page) {
  const surroundings = page.waitForResponse(/radiusKm=201/);
  await findCheapest(page);
  await surroundings;
  await page.waitForFunction(() => localStorage['gooivol.area-cache'].includes('"radiusKm":201'));
}

async function setVisibility(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, visibilityState);
}

test('Home opens on the last result before any reply, saying where and when', async ({
  page,
  seeder,
  server,
}) => {
  seeder.addPricedStation(ACACIA);
  await page.clock.install();
  await loadResultAndSurroundings(page);
  await advanceClocks(page, server, 2.5 * MS_PER_HOUR);
  await stallRequests(page);

  await page.reload();

  await expect(getTopTen(page)).toHaveText([/Acacia Motors.*22 h ago/]);
  await expect(
    getVisibleText(page, 'Near Johannesburg, where you were 2 h ago · updated 12:00'),
  ).toBeVisible();
});

test('when requests hang, the cache gets the offline banner after 10 s', async ({
  page,
  seeder,
}) => {
  seeder.addPricedStation(ACACIA);
  await loadResultAndSurroundings(page);
  await stallRequests(page);
  await getButton(page, 'Refresh prices').click();
  await expect(getVisibleText(page, 'Offline, showing data from 12:00')).toBeVisible({
    timeout: 20_000,
  });
});

test("a captive portal's page counts as unreachable", async ({ page, seeder }) => {
  seeder.addPricedStation(ACACIA);
  await loadResultAndSurroundings(page);
  await page.route('**/api/**', (route) => route.fulfill({ body: '<html>Sign in</html>' }));
  await getButton(page, 'Find cheapest near me').click();
  await expect(getVisibleText(page, 'Offline, showing data from 12:00')).toBeVisible();
  await expect(getTopTen(page)).toHaveCount(1);
});

test('offline and 150 km on, a trucker gets prices ranked from the present position', async ({
  page,
  context,
  seeder,
}) => {
  seeder.addPricedStation({ name: 'Long Haul Depot', distanceKm: 154, priceCents: 2079 });
  await loadResultAndSurroundings(page);
  await context.setOffline(true);
  await moveDevice(page, offsetCoordinates(JOHANNESBURG, 150));

  await getButton(page, 'Find cheapest near me').click();

  await expect(getTopTen(page)).toHaveText([/Long Haul Depot.*4\.0 km north/]);
  await expect(getVisibleText(page, 'Offline, showing data from 12:00')).toBeVisible();
});

test('offline, an area that was never loaded does not claim to have no prices', async ({
  page,
  context,
}) => {
  await loadResultAndSurroundings(page);
  await context.setOffline(true);
  await moveDevice(page, CAPE_TOWN);

  await getButton(page, 'Find cheapest near me').click();

  await expect(getVisibleText(page, "This area hasn't been loaded")).toBeVisible();
  await expect(getVisibleText(page, 'No prices here yet')).toBeHidden();
});

test('offline, a station that was never opened shows its cached price', async ({
  page,
  context,
  seeder,
}) => {
  seeder.addPricedStation(ACACIA);
  await loadResultAndSurroundings(page);
  await context.setOffline(true);
  await getTopTen(page).getByRole('button').click();
  await expect(getPriceTile(page)).toContainText(/R21\.45.*20 h ago/);
});

test('ages are right on a device whose clock is years out', async ({ page, seeder }) => {
  seeder.addPricedStation(ACACIA);
  await page.clock.install({ time: new Date('2019-06-01') });
  await findCheapest(page);
  await expect(getTopTen(page)).toHaveText([/20 h ago/]);
});

test('ages and colours move on while the screen is open', async ({ page, seeder, server }) => {
  seeder.addPricedStation(ACACIA);
  await page.clock.install();
  await loadResultAndSurroundings(page);
  await advanceClocks(page, server, 5 * MS_PER_HOUR);
  await expectTextColor(getTopTen(page).getByText('25 h ago'), 'amber');
});

test('after 12 h in the background, prices reload and no age is reset', async ({
  page,
  seeder,
  server,
}) => {
  seeder.addPricedStation(ACACIA);
  await page.clock.install();
  await loadResultAndSurroundings(page);
  await setVisibility(page, 'hidden');
  await advanceClocks(page, server, 12 * MS_PER_HOUR);
  seeder.addPricedStation({ name: 'Hillside Garage', distanceKm: 8, priceCents: 2190 });

  await setVisibility(page, 'visible');

  await expect(getTopTen(page)).toHaveText([/Acacia Motors.*32 h ago/, /Hillside Garage/]);
});

test('a late reply does not overwrite a newer search', async ({ page, seeder }) => {
  seeder.addPricedStation(ACACIA);
  seeder.addPricedStation({ name: 'Harbour Motors', ...CAPE_TOWN, priceCents: 2190 });
  const heldRoute = new Promise((resolve) => page.route(/lat=-26\.2&/, resolve));
  await findCheapest(page);
  const lateRoute = await heldRoute;
  await moveDevice(page, CAPE_TOWN);
  await getButton(page, 'Find cheapest near me').click();
  await expect(getTopTen(page)).toHaveText([/Harbour Motors/]);

  await lateRoute.fulfill({ response: await lateRoute.fetch() });
  await openTab(page, 'List');

  await expect(getButton(page, /Motors/)).toHaveText([/Harbour Motors/]);
});

test("one's own pending report shows in the result at once", async ({ page, context, seeder }) => {
  seeder.addPricedStation(ACACIA);
  await loadResultAndSurroundings(page);
  await context.setOffline(true);
  await getTopTen(page).getByRole('button').click();
  await getButton(page, 'Report price').click();
  await submitPrice(page, '21.29');
  await getButton(page, 'Back').click();
  await expect(getTopTen(page)).toHaveText([/R21\.29.*just now/]);
});

test("a reply from before one's own report does not remove it from the result", async ({
  page,
  seeder,
}) => {
  seeder.addPricedStation(ACACIA);
  await loadResultAndSurroundings(page);
  const heldRoute = new Promise((resolve) => page.route(/radiusKm=21$/, resolve, { times: 1 }));
  await getButton(page, 'Refresh prices').click();
  const outdatedResponse = await (await heldRoute).fetch();
  await getTopTen(page).getByRole('button').click();
  await getButton(page, 'Report price').click();
  await submitPrice(page, '21.29');
  await expect(getPriceTile(page)).toContainText('Yours');

  await (await heldRoute).fulfill({ response: outdatedResponse });
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Refresh prices')).toBeVisible();
  await expect(getTopTen(page)).toHaveText([/R21\.29/]);
});
