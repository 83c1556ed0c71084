import {
  addTruncatingStations,
  disableWebGl,
  openMapNearDevice,
  pressCentrePin,
  waitForMap,
} from '../map/actions';
import { getButton } from '../support/actions';
import { seedSample, waitForText } from './steps';

async function showSampleMap({ page, server }) {
  seedSample(server);
  await openMapNearDevice(page);
}

export const MAP_STATES = {
  'map-first-launch': async ({ page }) => {
    await page.goto('/map');
    await waitForMap(page);
  },
  'map-result': showSampleMap,
  'map-card': async (fixtures) => {
    fixtures.seeder.addPricedStation({ name: 'Karee Motors', brand: 'Sasol', priceCents: 2129 });
    await showSampleMap(fixtures);
    await pressCentrePin(fixtures.page);
  },
  'map-empty': async ({ page }) => {
    await openMapNearDevice(page);
    await waitForText(page, 'No prices here yet');
  },
  'map-zoom-in': async ({ page, seeder }) => {
    addTruncatingStations(seeder);
    await page.goto('/map');
    await getButton(page, 'Search this area').click();
    await waitForText(page, 'Zoom in and search again');
  },
  'map-offline': async (fixtures) => {
    await showSampleMap(fixtures);
    await fixtures.context.setOffline(true);
    await waitForText(fixtures.page, 'Offline, showing data from');
  },
  'map-unavailable': async ({ page }) => {
    await disableWebGl(page);
    await page.goto('/map');
    await waitForText(page, "The map couldn't be shown");
  },
};
