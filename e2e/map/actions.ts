import { expect, type Page } from '@playwright/test';

import type { Seeder } from '../../dev/seeder';
import { MAX_LISTING_COUNT } from '../../domain/contract';
import { findCheapest, getButton, openTab } from '../support/actions';

/** From the centre of the map to the pin of a station at the search origin. */
const CENTRE_PIN_OFFSET_Y = -14;

export const getCanvas = (page: Page) => page.getByRole('region', { name: /^Map of/ });
export const getCard = (page: Page) => page.getByRole('region', { name: 'Selected station' });

/** The controls appear once the base map has been drawn. */
export async function waitForMap(page: Page) {
  await expect(getButton(page, 'Zoom in')).toBeVisible();
}

export async function openMapNearDevice(page: Page) {
  await Promise.all([page.waitForResponse(/\/stations\?/), findCheapest(page)]);
  await openTab(page, 'Map');
  await waitForMap(page);
}

/** Retries until the card opens, because the pins are drawn after the base map. */
export async function pressCentrePin(page: Page) {
  const { width, height } = page.viewportSize();
  await expect(async () => {
    await getCanvas(page).click({
      position: { x: width / 2, y: height / 2 + CENTRE_PIN_OFFSET_Y },
    });
    await expect(getCard(page)).toBeVisible({ timeout: 1000 });
  }).toPass();
}

/** Adds one station more than a reply holds, within 200 km of Johannesburg. */
export function addTruncatingStations(seeder: Seeder) {
  for (let index = 0; index <= MAX_LISTING_COUNT; index++) {
    seeder.addStation({ name: 'Engen', distanceKm: index / 10, bearingDegrees: index * 10 });
  }
}

export async function disableWebGl(page: Page) {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
}
