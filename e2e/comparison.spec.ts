import { MS_PER_HOUR } from '../domain/time';
import { WORKED_EXAMPLE } from '../test/support/worked-example';
import {
  findCheapest,
  getBestStop,
  getButton,
  getListItems,
  getTopTen,
  getVisibleText,
  recordApiRequests,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.describe('the worked example', () => {
  test.beforeEach(async ({ page, seeder }) => {
    WORKED_EXAMPLE.forEach(seeder.addPricedStation);
    await findCheapest(page);
  });

  test('is ranked with its doubts, under the count and the typical price', async ({ page }) => {
    await expect(getTopTen(page)).toHaveText([
      /^1Station Street Fuels.*4\.4 km north.*R21\.45.*20 min ago.*Unusually low$/,
      /^2Ridge Road Garage.*R29\.80.*4 d ago.*Before the 6 Jan price change$/,
      /^3Midway Truck Stop.*R30\.45.*30 h ago$/,
      /^4Acacia Motors.*R31\.45.*3 h ago.*Best stop$/,
      /^5Willow Park.*R31\.45.*3 d ago$/,
      /^6Hillside Garage.*R31\.99.*10 h ago$/,
      /^7Kloof Corner.*R32\.49.*2 h ago$/,
    ]);
    await expect(page.getByRole('main')).toContainText(/Cheapest of 7.*Typical R31\.72/);
  });

  test('sends a car to Acacia Motors, saving R49', async ({ page }) => {
    await expect(getBestStop(page)).toContainText(/Acacia Motors.*Save about R49 /);
  });

  test('sends a truck to Midway Truck Stop, saving R507, with no request', async ({ page }) => {
    await getButton(page, /^Your vehicle/).click();
    await page.getByRole('radio', { name: 'Truck' }).hover();
    const requests = recordApiRequests(page);
    await page.getByRole('radio', { name: 'Truck' }).click();
    await expect(getBestStop(page)).toContainText(/Midway Truck Stop.*Save about R507 /);
    expect(requests).toEqual([]);
  });

  test('keeps a 10 L fill at the nearest trusted price', async ({ page }) => {
    await getButton(page, /^Your vehicle/).click();
    await page.getByRole('textbox', { name: 'Litres to fill' }).fill('10');
    await expect(getBestStop(page)).toContainText(
      /Kloof Corner.*This is the nearest trusted price/,
    );
  });

  test("keeps the unusual price off the chart's scale", async ({ page }) => {
    await expect(page.getByRole('img', { name: 'Price against distance' })).toHaveText(
      /^R29\.\d\d/,
    );
  });

  test('gives a screen reader the chart as a sentence', async ({ page }) => {
    await expect(page.getByRole('img', { name: 'Price against distance' })).toHaveAccessibleName(
      /R32\.49 at Kloof Corner, 0\.8 km away; then R31\.45 at Acacia Motors.*; then R30\.45 at Midway/,
    );
  });

  test('opens a station from its dot', async ({ page }) => {
    const chart = page.getByRole('img', { name: 'Price against distance' });
    await chart.evaluate((element) => element.scrollIntoView());
    const { x, y, width, height } = await chart.locator('circle').boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
    await expect(page.getByRole('heading', { name: 'Acacia Motors' })).toBeVisible();
  });
});

test.describe('the Wednesday morning of a price change', () => {
  async function searchAfterChange({ page, seeder, server }, changeCents) {
    server.clock.setNowMs(Date.parse('2027-02-03T08:00+02:00'));
    for (let index = 1; index <= 12; index++) {
      seeder.addPricedStation({
        name: `Tuesday ${index}`,
        distanceKm: index,
        priceCents: 2800 + index,
        ageMs: 12 * MS_PER_HOUR,
      });
    }
    for (let index = 1; index <= 4; index++) {
      seeder.addPricedStation({
        name: `Wednesday ${index}`,
        distanceKm: 12 + index,
        priceCents: 2800 + changeCents + index,
      });
    }
    await findCheapest(page);
    await expect(
      getVisibleText(page, 'the garage next door has probably changed too'),
    ).toBeVisible();
    await expect(getBestStop(page)).toBeHidden();
  }

  test('after a R3 rise, the three cheapest new prices stand above the top ten', async ({
    page,
    seeder,
    server,
  }) => {
    await searchAfterChange({ page, seeder, server }, 300);
    await expect(getListItems(page, 'Since the price change')).toHaveText([
      /Wednesday 1.*R31\.01just now$/,
      /Wednesday 2/,
      /Wednesday 3/,
    ]);
    await expect(getTopTen(page)).toHaveText(Array(10).fill(/Before the 3 Feb price change/));
  });

  test('after a R3 cut, the new prices lead the top ten and are not called unusual', async ({
    page,
    seeder,
    server,
  }) => {
    await searchAfterChange({ page, seeder, server }, -300);
    await expect(getTopTen(page)).toHaveText([
      ...Array(4).fill(/Wednesday.*just now$/),
      ...Array(6).fill(/Tuesday.*Before the 3 Feb price change/),
    ]);
  });
});

test('a typo in a two-station town ranks first, but is not the best stop', async ({
  page,
  seeder,
}) => {
  for (const distanceKm of [250, 300])
    seeder.addPricedStation({ name: 'Shell', distanceKm, priceCents: 3150 });
  seeder.addPricedStation({ name: 'Typo Motors', distanceKm: 1, priceCents: 2145 });
  seeder.addPricedStation({ name: 'Acacia Motors', distanceKm: 2, priceCents: 3160 });

  await findCheapest(page);

  await expect(getTopTen(page).first()).toHaveText(/Typo Motors.*Unusually low/);
  await expect(getBestStop(page)).toContainText('Acacia Motors');
});

test('the next price change is above the result on the Monday before it', async ({
  page,
  server,
}) => {
  server.clock.setNowMs(Date.parse('2027-02-01T08:00+02:00'));
  await page.goto('/');
  await expect(page.getByRole('main').getByRole('status')).toContainText(
    'Next price change: Wednesday 3 February. These prices end at midnight tomorrow.',
  );
});

test('an empty result offers stations to report on, and the nearest price beyond the radius', async ({
  page,
  seeder,
}) => {
  seeder.addStation({ name: 'Weaver Lane Motors', distanceKm: 3 });
  seeder.addPricedStation({ name: 'Long Haul Depot', distanceKm: 120, priceCents: 2079 });
  seeder.addPricedStation({ name: 'Farside Fuels', distanceKm: 85, priceCents: 2195 });

  await findCheapest(page);

  await expect(getVisibleText(page, 'No prices here yet. Be the first to report')).toBeVisible();
  await expect(getListItems(page, 'Nearest known price')).toHaveText([/Farside.*85 km.*R21\.95/]);
  await expect(getListItems(page, 'Nearest stations to report on')).toHaveText([/Weaver.*Report/]);
});
