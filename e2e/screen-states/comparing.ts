import { MS_PER_HOUR } from '../../domain/time';
import {
  denyLocation,
  findCheapest,
  getButton,
  getVisibleText,
  moveDevice,
  openTab,
  stallRequests,
} from '../support/actions';
import { seedSample, showSampleResult, waitForSheet, waitForSkeleton, waitForText } from './steps';

const EVE_OF_PRICE_CHANGE_MS = Date.parse('2027-02-02T20:00+02:00');

async function typeQuery(page, text) {
  await page.getByRole('textbox', { name: 'Search for' }).fill(text);
}

export const COMPARING_STATES = {
  'home-first-launch': async ({ page }) => {
    await page.goto('/');
    await waitForText(page, 'See what other drivers paid');
  },
  'home-loading': async ({ page }) => {
    await stallRequests(page, /\/stations/);
    await findCheapest(page);
    await waitForSkeleton(page);
  },
  'home-result': showSampleResult,
  'home-chart': async (fixtures) => {
    await showSampleResult(fixtures);
    await getVisibleText(fixtures.page, 'Next price change').evaluate((line) =>
      line.scrollIntoView(),
    );
  },
  'home-offline': async (fixtures) => {
    await showSampleResult(fixtures);
    await fixtures.context.setOffline(true);
    await waitForText(fixtures.page, 'Offline, showing data from');
  },
  'home-never-loaded': async ({ page }) => {
    await page.route(/\/stations/, (route) => route.abort());
    await findCheapest(page);
    await waitForText(page, "This area hasn't been loaded");
  },
  'home-empty': async ({ page, server }) => {
    seedSample(server);
    await moveDevice(page, { lat: -26.6, lng: 27.7 });
    await findCheapest(page);
    await waitForText(page, 'Nearest known price');
  },
  'home-location-denied': async ({ page }) => {
    await denyLocation(page);
    await findCheapest(page);
    await waitForText(page, 'Location is denied');
  },
  'home-petrol-before-price-change': async (fixtures) => {
    fixtures.server.clock.setNowMs(EVE_OF_PRICE_CHANGE_MS);
    await showSampleResult(fixtures);
    await fixtures.page.getByRole('radio', { name: 'Petrol 95' }).click();
    await waitForText(fixtures.page, 'R21.63');
  },
  'home-after-price-change': async (fixtures) => {
    fixtures.server.clock.setNowMs(EVE_OF_PRICE_CHANGE_MS);
    await showSampleResult(fixtures);
    fixtures.server.clock.advanceMs(11 * MS_PER_HOUR);
    await getButton(fixtures.page, 'Refresh prices').click();
    await waitForText(fixtures.page, 'No best stop yet');
  },
  'vehicle-sheet': async (fixtures) => {
    await showSampleResult(fixtures);
    await getButton(fixtures.page, /^Your vehicle/).click();
    await waitForSheet(fixtures.page);
  },
  'filters-sheet': async (fixtures) => {
    await showSampleResult(fixtures);
    await getButton(fixtures.page, /^Filters/).click();
    await waitForSheet(fixtures.page);
  },
  'list-result': async (fixtures) => {
    await showSampleResult(fixtures);
    await openTab(fixtures.page, 'List');
    await waitForText(fixtures.page, 'Midway Truck Stop');
  },
  'list-unpriced': async ({ page, seeder }) => {
    seeder.addStation({ name: 'Engen', brand: 'Engen', address: '69 Main Road', distanceKm: 2 });
    await findCheapest(page);
    await openTab(page, 'List');
    await waitForText(page, 'No recent price');
  },
  'search-results': async ({ page, seeder }) => {
    seeder.addStation({ name: 'Middelburg Motors', brand: 'Sasol', lat: -25.77, lng: 29.46 });
    await page.goto('/search');
    await typeQuery(page, 'middelb');
    await waitForText(page, 'Middelburg Motors');
  },
  'search-empty': async ({ page }) => {
    await page.goto('/search');
    await typeQuery(page, 'xyzzy');
    await waitForText(page, 'Nothing found');
  },
  'search-offline': async ({ page }) => {
    await page.route('**/api/**', (route) => route.abort());
    await page.goto('/search');
    await typeQuery(page, 'durban');
    await waitForText(page, 'Offline');
  },
  'not-found': async ({ page }) => {
    await page.goto('/no-such-page');
    await waitForText(page, 'Page not found');
  },
  crash: async ({ page }) => {
    await page.addInitScript(() => {
      Storage.prototype.getItem = () => {
        throw new Error('Storage is not available');
      };
    });
    await page.goto('/');
    await waitForText(page, 'Something went wrong');
  },
};
