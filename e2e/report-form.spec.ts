import { MS_PER_DAY, MS_PER_HOUR } from '../domain/time';
import { listStoredPrices } from '../test/support/stored-prices';
import {
  denyLocation,
  findCheapest,
  getButton,
  getListItems,
  getPriceInput,
  getPriceTile,
  getTopTen,
  getVisibleText,
  openReportForm,
  recordApiRequests,
  reportPrice,
  submitPrice,
} from './support/actions';
import { expect, test } from './support/fixtures';

const ACACIA = { name: 'Acacia Motors', brand: 'Engen' };

test.describe('the fast path', () => {
  test('a report at a station takes two taps and four digits', async ({ page, seeder, server }) => {
    seeder.addStation({ ...ACACIA, distanceKm: 0.05 });
    await page.goto('/');
    await page.evaluate(() => {
      window.tapCount = 0;
      document.addEventListener('pointerdown', () => window.tapCount++, true);
    });

    await getButton(page, 'Report').click();
    await expect(getPriceInput(page)).toBeFocused();
    await page.keyboard.type('2145');
    await expect(getVisibleText(page, 'you are here')).toBeVisible();
    await getButton(page, 'Submit Diesel 50ppm at R21.45').click();

    await expect(getPriceTile(page)).toContainText('R21.45');
    expect(await page.evaluate(() => window.tapCount)).toBe(2);
    expect(listStoredPrices(server)).toEqual([2145]);
  });

  test('the last reported fuel is remembered', async ({ page, seeder }) => {
    const station = seeder.addStation(ACACIA);
    await openReportForm(page, station);
    await page.getByRole('radio', { name: 'Diesel 500ppm' }).click();
    await submitPrice(page, '2145');
    await expect(getPriceTile(page, 'Diesel 500ppm')).toBeVisible();

    await openReportForm(page, station);

    await expect(page.getByRole('radio', { name: 'Diesel 500ppm' })).toBeChecked();
  });

  test('the price and Submit stay in view in the height that a keypad leaves', async ({
    page,
    seeder,
  }) => {
    await openReportForm(page, seeder.addStation(ACACIA));
    await page.setViewportSize({ width: 320, height: 330 });
    await expect(getPriceInput(page)).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, /^Submit/)).toBeInViewport({ ratio: 1 });
  });
});

test.describe('choosing the station', () => {
  test('two stations within 150 m are listed, nearest first', async ({ page, seeder }) => {
    seeder.addStation({ name: 'Shell', distanceKm: 0.12 });
    seeder.addStation({ name: 'BP', distanceKm: 0.06 });
    await page.goto('/report');
    await expect(getListItems(page, 'Nearest stations')).toHaveText([/BP/, /Shell/]);
  });

  test('a report from home, 5 km from the station, is accepted', async ({
    page,
    seeder,
    server,
  }) => {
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
});

test.describe('the price', () => {
  test('a decimal comma is saved as the same price', async ({ page, seeder, server }) => {
    await reportPrice(page, seeder.addStation(ACACIA), '21,45');
    expect(listStoredPrices(server)).toEqual([2145]);
  });

  test('four digits show as they will be saved, beside the current price', async ({
    page,
    seeder,
  }) => {
    await openReportForm(page, seeder.addPricedStation({ ...ACACIA, priceCents: 2161 }));
    await getPriceInput(page).pressSequentially('2145');
    await expect(getPriceInput(page)).toHaveValue('21.45');
    await expect(getVisibleText(page, '16c less than the current R21.61')).toBeVisible();
  });

  test("over 15% from the station's price, the question holds both prices", async ({
    page,
    seeder,
  }) => {
    await openReportForm(page, seeder.addPricedStation({ ...ACACIA, priceCents: 2000 }));
    await submitPrice(page, '23.01');
    await expect(page.getByRole('dialog')).toContainText(/R23\.01.*R20\.00/);
    await getButton(page, 'Yes, report R23.01').click();
    await expect(getPriceTile(page)).toContainText('R23.01');
  });

  test('declining the question sends nothing and keeps the price', async ({
    page,
    seeder,
    server,
  }) => {
    await openReportForm(page, seeder.addPricedStation({ ...ACACIA, priceCents: 2000 }));
    await submitPrice(page, '32.00');
    await getButton(page, 'No, change it').click();
    await expect(getPriceInput(page)).toHaveValue('32.00');
    expect(listStoredPrices(server)).toEqual([2000]);
  });

  test('at a station with no price, the question uses the national median', async ({
    page,
    seeder,
  }) => {
    for (const distanceKm of [30, 60, 90])
      seeder.addPricedStation({ name: 'Shell', distanceKm, priceCents: 3100 });
    await openReportForm(page, seeder.addStation(ACACIA));
    await submitPrice(page, '21.00');
    await expect(page.getByRole('dialog')).toContainText('the typical R31.00 nationally');
  });

  test('the question says when the compared price predates the price change', async ({
    page,
    seeder,
  }) => {
    await openReportForm(
      page,
      seeder.addPricedStation({ ...ACACIA, priceCents: 2000, ageMs: 4 * MS_PER_DAY }),
    );
    await submitPrice(page, '23.50');
    await expect(page.getByRole('dialog')).toContainText('from before the 6 Jan price change');
  });

  test('closing the form with a typed price asks first', async ({ page, seeder }) => {
    await openReportForm(page, seeder.addStation(ACACIA));
    await getPriceInput(page).fill('21.45');
    await getButton(page, 'Close').click();
    await getButton(page, 'Keep editing').click();
    await expect(getPriceInput(page)).toHaveValue('21.45');
  });
});

test.describe('a server with a raised price ceiling', () => {
  test.use({ serverOptions: { priceRange: { priceMinCents: 1500, priceMaxCents: 6000 } } });

  test('its range is remembered for when it cannot be reached', async ({ page, seeder }) => {
    await openReportForm(page, seeder.addStation(ACACIA));
    await page.waitForLoadState('networkidle');
    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await submitPrice(page, '61.00');
    await expect(page.getByRole('alert')).toHaveText('Enter a price between R15.00 and R60.00');
  });
});

test.describe('submitting', () => {
  test('a double tap sends one report', async ({ page, seeder }) => {
    await openReportForm(page, seeder.addStation(ACACIA));
    await getPriceInput(page).fill('21.45');
    const requests = recordApiRequests(page);

    await getButton(page, /^Submit/).evaluate((button) => {
      button.click();
      button.click();
    });

    await expect(getPriceTile(page)).toContainText('Yours');
    expect(requests.filter((request) => !request.startsWith('GET'))).toEqual(['POST /reports']);
  });

  test('Undo deletes the report and brings back the previous price', async ({
    page,
    seeder,
    server,
  }) => {
    const station = seeder.addPricedStation({ ...ACACIA, priceCents: 2161, ageMs: MS_PER_HOUR });
    await reportPrice(page, station, '21.45');
    await getButton(page, 'Undo').click();
    await expect(getPriceTile(page)).toContainText(/R21\.61.*1 h ago/);
    await expect.poll(() => listStoredPrices(server)).toEqual([2161]);
  });

  test('the ten-minute refusal offers to replace the earlier report', async ({
    page,
    seeder,
    server,
  }) => {
    await reportPrice(page, seeder.addStation(ACACIA), '21.45');
    await getButton(page, 'Report price').click();
    await submitPrice(page, '21.54');
    await getButton(page, 'Replace my earlier report').click();
    await expect(getPriceTile(page)).toContainText('R21.54');
    expect(listStoredPrices(server)).toEqual([2154]);
  });
});
