import { getButton, getPriceInput, getPriceTile, getTopTen } from './support/actions';
import { expect, test } from './support/fixtures';

async function moveFocusTo(page, target) {
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(target).toBeFocused({ timeout: 50 });
  }).toPass({ intervals: [0] });
}

test('a price can be found and reported by keyboard alone', async ({ page, seeder }) => {
  seeder.addPricedStation({ name: 'Acacia Motors', distanceKm: 3, priceCents: 2145 });
  await page.goto('/');
  for (const target of [
    getButton(page, 'Find cheapest near me'),
    getTopTen(page).getByRole('button'),
    getButton(page, 'Report price'),
  ]) {
    await moveFocusTo(page, target);
    await page.keyboard.press('Enter');
  }
  await expect(getPriceInput(page)).toBeFocused();
  await page.keyboard.type('2129\n');
  await expect(getPriceTile(page)).toContainText('R21.29');
});

test('Enter opens a tab, which sets the page title', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'List' }).press('Enter');
  await expect(page).toHaveTitle('List · Gooivol');
});

for (const key of ['Enter', 'Space']) {
  test(`${key} selects a chip`, async ({ page }) => {
    await page.goto('/');
    const chip = page.getByRole('radio', { name: 'Diesel 10ppm' });
    await chip.press(key);
    await expect(chip).toBeChecked();
  });
}

test('Escape closes a sheet, and returns the focus to its button', async ({ page }) => {
  await page.goto('/');
  await getButton(page, /^Filters/).press('Enter');
  await getButton(page, 'Done').hover();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, /^Filters/)).toBeFocused();
});
