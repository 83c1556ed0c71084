import { expect } from '@playwright/test';

import { seedSampleData } from '../../dev/sample-data';
import { SAMPLE_STATIONS } from '../../dev/sample-stations';
import { TEST_TOWNS } from '../../dev/test-towns';
import { findCheapest, getTopTen, getVisibleText } from '../support/actions';

export function seedSample(server) {
  seedSampleData({ ...server, towns: TEST_TOWNS });
}

export function getSampleStation(name) {
  return SAMPLE_STATIONS.find(({ station }) => station.name === name).station;
}

export async function showSampleResult({ page, server }) {
  seedSample(server);
  const surroundings = page.waitForResponse(/radiusKm=201/);
  await findCheapest(page);
  await expect(getTopTen(page)).toHaveCount(10);
  await (await surroundings).finished();
}

export async function waitForText(page, text) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
}

export async function waitForSkeleton(page) {
  await expect(page.getByRole('progressbar')).toBeVisible();
}

/** A trial click waits until its target has stopped moving. */
export async function waitForSheet(page) {
  await page.getByRole('button', { name: 'Done' }).click({ trial: true });
}
