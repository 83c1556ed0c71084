import { MS_PER_SECOND } from '../domain/time';
import {
  findCheapest,
  getButton,
  getTopTen,
  moveDevice,
  openTab,
  recordApiRequests,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getBanner = (page, text) => page.getByRole('status').filter({ hasText: text });

async function searchWithoutAnswer(page) {
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => undefined;
  });
  await getButton(page, 'Find cheapest near me').click();
  await page.clock.fastForward(10 * MS_PER_SECOND);
}

test('location is not requested until a tap', async ({ page }) => {
  await page.addInitScript(() => {
    window.requestCount = 0;
    navigator.geolocation.getCurrentPosition = () => window.requestCount++;
  });
  await page.goto('/');
  await openTab(page, 'List');
  await getButton(page, 'Find cheapest near me').hover();
  expect(await page.evaluate(() => window.requestCount)).toBe(0);
});

test('the server is sent the position to two decimals only', async ({ page }) => {
  const request = page.waitForRequest(/\/stations/);
  await findCheapest(page);
  expect((await request).url()).toMatch(/\?fuelType=D50&lat=-26\.2&lng=28\.05&radiusKm=21$/);
});

test('with no answer in 10 s, the last known fix is used and named', async ({ page, seeder }) => {
  seeder.addPricedStation({ name: 'Acacia Motors', distanceKm: 3, priceCents: 2145 });
  await page.clock.install();
  await findCheapest(page);
  await expect(getTopTen(page)).toHaveCount(1);
  await page.reload();

  await searchWithoutAnswer(page);

  await expect(getBanner(page, 'last known position')).toBeVisible();
  await expect(getTopTen(page)).toHaveText([/3\.0 km/]);
});

test('with no answer and no last known fix, a town is offered', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await searchWithoutAnswer(page);
  await expect(getButton(getBanner(page, 'taking too long'), 'Choose a town')).toBeVisible();
});

test('with location switched off, a town is offered', async ({ page }) => {
  await page.context().setGeolocation(null);
  await findCheapest(page);
  await expect(getButton(getBanner(page, 'switched off'), 'Choose a town')).toBeVisible();
});

for (const position of [
  { lat: 0, lng: 0 },
  { lat: 51.5, lng: -0.12 },
]) {
  test(`there is no search from ${position.lat}, ${position.lng}`, async ({ page }) => {
    const requests = recordApiRequests(page);
    await moveDevice(page, position);
    await findCheapest(page);
    await expect(getButton(getBanner(page, 'outside South Africa'), 'Choose a town')).toBeVisible();
    expect(requests).toEqual(['GET /config']);
  });
}
