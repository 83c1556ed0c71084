import { MS_PER_DAY, MS_PER_HOUR } from '../domain/time';
import {
  changeFilter,
  chooseTown,
  findCheapest,
  getButton,
  getTopTen,
  getVisibleText,
  openTab,
  recordApiRequests,
} from './support/actions';
import { expect, test } from './support/fixtures';

/** FlashList recycles its rows, so their order in the DOM is not their order on the screen. */
function readRowNames(page) {
  return getButton(page, /km north/).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.innerText.split('\n')[0]),
  );
}

test.describe('with a few stations', () => {
  test.beforeEach(async ({ page, seeder }) => {
    seeder.addStation({ name: 'Unpriced', distanceKm: 0.6 });
    seeder.addPricedStation({
      name: 'Nearest',
      distanceKm: 1,
      priceCents: 2250,
      ageMs: MS_PER_HOUR,
    });
    seeder.addPricedStation({ name: 'Newest', distanceKm: 4, priceCents: 2200 });
    seeder.addPricedStation({
      name: 'Cheapest',
      distanceKm: 8,
      priceCents: 2150,
      ageMs: MS_PER_DAY,
    });
    await findCheapest(page);
    await openTab(page, 'List');
  });

  for (const [sortLabel, expectedNames] of Object.entries({
    Price: ['Cheapest', 'Newest', 'Nearest', 'Unpriced'],
    Distance: ['Nearest', 'Newest', 'Cheapest', 'Unpriced'],
    Freshness: ['Newest', 'Nearest', 'Cheapest', 'Unpriced'],
  })) {
    test(`sorting by ${sortLabel} puts the unpriced station last`, async ({ page }) => {
      await page.getByRole('radio', { name: sortLabel }).click();
      await expect.poll(() => readRowNames(page)).toEqual(expectedNames);
    });
  }

  test('a smaller radius needs no request', async ({ page }) => {
    await expect.poll(() => readRowNames(page)).toHaveLength(4);
    const requests = recordApiRequests(page);
    await changeFilter(page, 'radio', '5 km');
    await expect.poll(() => readRowNames(page)).toEqual(['Newest', 'Nearest', 'Unpriced']);
    expect(requests).toEqual([]);
  });

  test('a filter set on List applies to Home after a restart', async ({ page }) => {
    await changeFilter(page, 'radio', '5 km');
    await page.goto('/');
    await expect(getTopTen(page)).toHaveText([/Newest/, /Nearest/]);
  });

  test('the Filters sheet changes between a town and "Near me"', async ({ page }) => {
    await getButton(page, /^Filters/).click();
    await page.getByRole('radio', { name: 'Choose a town' }).click();
    await chooseTown(page, 'Durban');
    await expect(getVisibleText(page, 'No prices here yet')).toBeVisible();

    await getButton(page, 'Filters: Durban · 20 km').click();
    await page.getByRole('radio', { name: 'Near me' }).click();

    await expect.poll(() => readRowNames(page)).toHaveLength(4);
  });
});

test.describe('with 1,500 stations', () => {
  const getRows = (page) => getButton(page, /^Station \d+/);
  const getLastRow = (page) => getButton(page, /^Station 1500 /);

  test.beforeEach(async ({ page, seeder }) => {
    for (let index = 1; index <= 1500; index++) {
      const position = { distanceKm: 1 + index / 100, bearingDegrees: index * 137 };
      seeder.addPricedStation({ name: `Station ${index}`, ...position, priceCents: 2145 });
    }
    await findCheapest(page);
    await openTab(page, 'List');
    await getRows(page).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 100_000);
      await expect(getLastRow(page)).toBeInViewport({ timeout: 500 });
    }).toPass();
  });

  test('only the rows near the viewport are mounted', async ({ page }) => {
    expect(await getRows(page).count()).toBeLessThan(40);
  });

  test('going back from a station returns to the same rows', async ({ page }) => {
    await getLastRow(page).click();
    await expect(getVisibleText(page, 'Last reports')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getLastRow(page)).toBeInViewport();
    expect(await getRows(page).count()).toBeLessThan(40);
  });
});
