import { waitForMap } from '../map/actions';
import {
  denyLocation,
  getButton,
  getPriceInput,
  moveDevice,
  openReportForm,
  openTab,
  reportPrice,
  stallRequests,
  submitPrice,
} from '../support/actions';
import { getSampleStation, seedSample, waitForSheet, waitForSkeleton, waitForText } from './steps';

const ACACIA = getSampleStation('Acacia Motors');

async function reportTwoPrices({ page, server }) {
  seedSample(server);
  await reportPrice(page, getSampleStation('Kloof Corner'), '22.39');
  await reportPrice(page, ACACIA, '21.29');
}

async function typeStationName({ page, server }, name) {
  seedSample(server);
  await page.goto('/add-station');
  await page.getByRole('textbox', { name: 'Station name' }).fill(name);
  await waitForText(page, 'from you');
  await waitForMap(page);
}

export const REPORTING_STATES = {
  'report-finding-station': async ({ page }) => {
    await stallRequests(page);
    await page.goto('/report');
    await waitForText(page, 'Finding the station');
  },
  report: async ({ page, server }) => {
    seedSample(server);
    await page.goto('/report');
    await waitForText(page, 'you are here');
    await getPriceInput(page).pressSequentially('2233');
  },
  'report-station-picker': async ({ page, server }) => {
    seedSample(server);
    await moveDevice(page, { lat: -26.19, lng: 28.03 });
    await page.goto('/report');
    await waitForText(page, 'Nearest stations');
  },
  'report-location-denied': async ({ page }) => {
    await denyLocation(page);
    await page.goto('/report');
    await waitForText(page, 'Location is denied');
  },
  'report-invalid': async ({ page, server }) => {
    seedSample(server);
    await openReportForm(page, ACACIA);
    await submitPrice(page, '4.50');
    await waitForText(page, 'Enter a price between');
  },
  'report-large-difference': async ({ page, server }) => {
    seedSample(server);
    await openReportForm(page, ACACIA);
    await submitPrice(page, '31.45');
    await waitForText(page, 'Is R31.45 right?');
  },
  'report-thanks': reportTwoPrices,
  'report-refused': async (fixtures) => {
    await reportTwoPrices(fixtures);
    await getButton(fixtures.page, 'Report price').click();
    await submitPrice(fixtures.page, '21.39');
    await waitForText(fixtures.page, 'Try again in');
  },
  'add-station': (fixtures) => typeStationName(fixtures, 'Karee Motors'),
  'add-station-vague-fix': async (fixtures) => {
    await moveDevice(fixtures.page, ACACIA, 900);
    await typeStationName(fixtures, 'Karee Motors');
  },
  'add-station-duplicate': async (fixtures) => {
    await typeStationName(fixtures, 'KLOOF CORNER');
    await getButton(fixtures.page, 'Save station').click();
    await waitForText(fixtures.page, 'Is it this one?');
  },
  'add-station-location-denied': async ({ page }) => {
    await denyLocation(page);
    await page.goto('/add-station');
    await waitForText(page, 'Location is denied');
  },
  'my-reports': async (fixtures) => {
    await reportTwoPrices(fixtures);
    await fixtures.page.goto('/my-reports');
    await waitForText(fixtures.page, 'Kloof Corner');
  },
  'my-reports-loading': async ({ page }) => {
    await stallRequests(page);
    await page.goto('/my-reports');
    await waitForSkeleton(page);
  },
  'my-reports-refused': async (fixtures) => {
    const { page, context } = fixtures;
    await reportTwoPrices(fixtures);
    await context.setOffline(true);
    await getButton(page, 'Report price').click();
    await submitPrice(page, '21.39');
    await getButton(page, 'Back').click();
    await openTab(page, 'My reports');
    await context.setOffline(false);
    await waitForText(page, 'Refused');
  },
  'my-reports-erasure-pending': async ({ page, context }) => {
    await page.goto('/my-reports');
    await waitForText(page, 'No reports yet');
    await context.setOffline(true);
    await getButton(page, 'Delete all my data').click();
    await getButton(page, 'Delete everything').click();
    await waitForText(page, 'Your data is gone from this device');
  },
  'privacy-sheet': async ({ page }) => {
    await page.goto('/my-reports');
    await getButton(page, 'Privacy').click();
    await waitForSheet(page);
  },
};
