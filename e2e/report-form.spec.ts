import { MS_PER_DAY, MS_PER_HOUR } from '../domain/time';
import { listStoredPrices } from '../test/support/stored-prices';
import {
  getButton,
  getPriceInput,
  getPriceTile,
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
