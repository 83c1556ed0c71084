import { getButton, getThumbsUp, stallRequests } from '../support/actions';
import {
  getSampleStation,
  seedSample,
  showSampleResult,
  waitForSkeleton,
  waitForText,
} from './steps';

async function openSampleStation({ page, server }, name) {
  seedSample(server);
  await page.goto(`/station/${getSampleStation(name).id}`);
  await waitForText(page, 'Last reports');
}

export const STATION_STATES = {
  station: async (fixtures) => {
    await showSampleResult(fixtures);
    await openSampleStation(fixtures, 'Acacia Motors');
  },
  'station-loading': async ({ page }) => {
    await stallRequests(page);
    await page.goto(`/station/${getSampleStation('Acacia Motors').id}`);
    await waitForSkeleton(page);
  },
  'station-missing': async ({ page }) => {
    await page.goto('/station/unknown');
    await waitForText(page, "We can't find this station");
  },
  'station-stale': async (fixtures) => {
    await openSampleStation(fixtures, 'Old Mill Garage');
    await fixtures.page.getByRole('switch').click();
  },
  'station-offline-pending': async (fixtures) => {
    await openSampleStation(fixtures, 'Ridge Road Garage');
    await fixtures.context.setOffline(true);
    await getThumbsUp(fixtures.page).click();
    await getButton(fixtures.page, 'Yes, it does').click();
    await waitForText(fixtures.page, 'Pending');
  },
  'station-confirm-question': async (fixtures) => {
    await openSampleStation(fixtures, 'Ridge Road Garage');
    await getThumbsUp(fixtures.page).click();
    await waitForText(fixtures.page, 'Does the pump show');
  },
  'station-share-copied': async (fixtures) => {
    await openSampleStation(fixtures, 'Acacia Motors');
    await getButton(fixtures.page, /^Share/).click();
    await waitForText(fixtures.page, 'R21.45/L at Acacia Motors');
  },
};
