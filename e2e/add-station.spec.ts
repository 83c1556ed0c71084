import { JOHANNESBURG } from '../dev/coordinates';
import { listStoredPrices } from '../test/support/stored-prices';
import {
  chooseTown,
  denyLocation,
  getButton,
  getPriceTile,
  getVisibleText,
  moveDevice,
  submitPrice,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function saveStation(page, name) {
  await page.getByRole('textbox', { name: 'Station name' }).fill(name);
  await getButton(page, 'Save station').click();
}

test('"ENGEN" 30 m from "Engen" offers the existing station for the report', async ({
  page,
  seeder,
}) => {
  const existing = seeder.addStation({ name: 'Engen', distanceKm: 0.03 });
  await page.goto('/add-station');
  await saveStation(page, 'ENGEN');

  await getButton(page.getByRole('dialog', { name: 'Is it this one?' }), /^Yes/).click();

  await expect(page).toHaveURL(`/report?stationId=${existing.id}`);
});

test('a one-letter name is refused beside its field', async ({ page }) => {
  await page.goto('/add-station');
  await saveStation(page, ' A ');
  await expect(page.getByRole('alert')).toHaveText('Enter a name of 2 to 80 characters');
});

test('a vague fix does not locate a station', async ({ page }) => {
  await moveDevice(page, JOHANNESBURG, 900);
  await page.goto('/add-station');
  await saveStation(page, 'Acacia Motors');
  await expect(page.getByRole('alert')).toContainText(['too vague', 'Place the pin']);
});

test('a fix outside South Africa gets a message that says so', async ({ page }) => {
  await moveDevice(page, { lat: -29.31, lng: 27.48 });
  await page.goto('/add-station');
  await expect(getVisibleText(page, 'outside South Africa')).toBeVisible();
});

test("a pin still at a town's centre cannot be saved", async ({ page }) => {
  await denyLocation(page);
  await page.goto('/add-station');
  await getButton(page, 'Choose a town').click();
  await chooseTown(page, 'Durban');
  await saveStation(page, 'Acacia Motors');
  await expect(page.getByRole('alert')).toContainText(['centre of Durban', 'Place the pin']);
});

test.describe('offline', () => {
  async function addAndReportOffline(page, name) {
    await page.goto('/');
    await expect(getButton(page, 'Report')).toBeVisible();
    await page.context().setOffline(true);
    await getButton(page, 'Report').click();
    await getButton(page, 'Add a station').click();
    await saveStation(page, name);
    await submitPrice(page, '21.45');
    await expect(getPriceTile(page)).toContainText('Pending');
  }

  test('a new station and its report upload on reconnection', async ({ page, context, server }) => {
    await addAndReportOffline(page, 'Karoo Diesel');
    await context.setOffline(false);
    await expect(getPriceTile(page)).toContainText('Yours');
    expect(listStoredPrices(server)).toEqual([2145]);
  });

  test('the driver is told when the station turns out to be a duplicate', async ({
    page,
    context,
    seeder,
  }) => {
    seeder.addStation({ name: 'Engen Acacia', distanceKm: 0.03 });
    await addAndReportOffline(page, 'ENGEN');
    await context.setOffline(false);
    await expect(getVisibleText(page, 'ENGEN was already listed as Engen Acacia')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Engen Acacia' })).toBeVisible();
    await expect(getPriceTile(page)).toContainText(/R21\.45.*Yours/);
  });
});
