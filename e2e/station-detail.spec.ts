import { MS_PER_DAY } from '../domain/time';
import {
  expectTextColor,
  getButton,
  getListItems,
  getPriceInput,
  getPriceTile,
  getThumbsUp,
  getVisibleText,
  reportPrice,
} from './support/actions';
import { expect, test } from './support/fixtures';

const ACACIA = { name: 'Acacia Motors', priceCents: 2980 };
const PUNCTUATED_NAME = "Tom's Place & Café (N1) #2";

test("a thumbs-up on one's own report says why it is refused", async ({ page, seeder }) => {
  await reportPrice(page, seeder.addStation(ACACIA), '21.45');
  await getThumbsUp(page).click();
  await expect(getVisibleText(page, "You can't confirm your own report")).toBeVisible();
  await expect(getPriceTile(page)).toContainText('0 confirmations');
});

test('a thumbs-up counts at once, and goes back when it is refused', async ({
  page,
  seeder,
  server,
}) => {
  await page.goto(`/station/${seeder.addPricedStation(ACACIA).id}`);
  const heldRoute = new Promise((resolve) => page.route('**/confirmations', resolve));
  await getThumbsUp(page).click();
  await expect(getPriceTile(page)).toContainText('1 confirmation');

  server.database.exec('DELETE FROM price_reports');
  await (await heldRoute).continue();

  await expect(getPriceTile(page)).toContainText('0 confirmations');
});

test('confirming a price from before the change asks, and "No" opens the report form', async ({
  page,
  seeder,
}) => {
  await page.goto(`/station/${seeder.addPricedStation({ ...ACACIA, ageMs: 4 * MS_PER_DAY }).id}`);
  await getThumbsUp(page).click();
  const question = page.getByRole('dialog', { name: 'Does the pump show R29.80 today?' });
  await getButton(question, /^No/).click();
  await expect(getPriceInput(page)).toBeVisible();
});

test('a fuel with no report shows a dash, and Report opens the form for it', async ({
  page,
  seeder,
}) => {
  await page.goto(`/station/${seeder.addPricedStation(ACACIA).id}`);
  const row = getListItems(page, 'Fuels with no price').filter({ hasText: 'Petrol 93' });
  await expect(row).toContainText('—');
  await getButton(row, /^Report/).click();
  await expect(page.getByRole('radio', { name: 'Petrol 93' })).toBeChecked();
});

test('a stale current price is hidden until stale prices are on', async ({ page, seeder }) => {
  await page.goto(`/station/${seeder.addPricedStation({ ...ACACIA, ageMs: 8 * MS_PER_DAY }).id}`);
  await expect(getListItems(page, 'Fuels with no price')).toHaveCount(5);
  await page.getByRole('switch', { name: 'Show stale prices' }).click();
  await expectTextColor(getPriceTile(page).getByText('R29.80'), 'grey');
});

test("the history holds the chosen fuel's last ten reports, with the price change marked", async ({
  page,
  seeder,
}) => {
  const station = seeder.addPricedStation(ACACIA);
  for (let dayCount = 0; dayCount < 12; dayCount++) {
    seeder.addReport(station, {
      fuelType: 'P95',
      priceCents: 2100 + dayCount,
      ageMs: dayCount * MS_PER_DAY,
    });
  }
  await page.goto(`/station/${station.id}`);

  await getButton(page, /^Petrol 95 R21\.00/).click();

  await expect(getListItems(page, 'Last reports')).toHaveText(
    Array.from({ length: 10 }, (_, index) => new RegExp(`R21\\.0${index}`)),
  );
  await expect(page.getByRole('img', { name: 'Reported prices' })).toContainText('6 Jan change');
});

test("without a share sheet, the chosen fuel's text is shown and copied whole", async ({
  page,
  context,
  seeder,
}) => {
  const station = seeder.addPricedStation({ name: PUNCTUATED_NAME, priceCents: 2145 });
  seeder.addReport(station, { fuelType: 'P95', priceCents: 2163 });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await page.goto(`/station/${station.id}`);

  await getButton(page, /^Petrol 95 R21\.63/).click();
  await getButton(page, /^Share/).click();

  const expectedText = `Petrol 95 R21.63/L at ${PUNCTUATED_NAME}, reported just now`;
  await expect(page.getByRole('dialog')).toContainText(expectedText);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(expectedText);
});

test('Back from a station that a link opened goes to Home', async ({ page, seeder }) => {
  await page.goto(`/station/${seeder.addStation(ACACIA).id}`);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Find cheapest near me')).toBeVisible();
});
