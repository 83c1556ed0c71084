import { expect, type Locator, type Page } from '@playwright/test';

import type { TestServer } from '../../dev/test-server';
import type { Station } from '../../domain/contract';
import type { Coordinates } from '../../domain/geo';
import { COLORS, type ColorName } from '../../src/theme/colors';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Ignores the screens beneath the current one, which stay in the DOM. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true });
}

export function getListItems(page: Page, listName: string) {
  return page.getByRole('list', { name: listName, exact: true }).getByRole('listitem');
}

export const getTopTen = (page: Page) => getListItems(page, 'Cheapest stations');
export const getBestStop = (page: Page) => page.getByRole('region', { name: 'Best stop' });
export const getPriceInput = (page: Page) => page.getByRole('textbox', { name: 'Price in rand' });

export function getPriceTile(page: Page, fuelName = 'Diesel 50ppm') {
  return page.getByRole('group', { name: fuelName, exact: true });
}

export const getThumbsUp = (page: Page) => getButton(getPriceTile(page), /^Confirm/);

export async function openTab(page: Page, name: 'Cheapest' | 'Map' | 'List' | 'My reports') {
  await page.getByRole('link', { name }).click();
}

export async function findCheapest(page: Page) {
  await page.goto('/');
  await getButton(page, 'Find cheapest near me').click();
}

/** Expects the Search screen to be open. */
export async function chooseTown(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Search for a town' }).fill(name);
  await getListItems(page, 'Towns').first().getByRole('button').click();
}

/** Opens the Filters sheet, taps one of its controls, and closes it. */
export async function changeFilter(page: Page, role: 'radio' | 'switch', name: string) {
  await getButton(page, /^Filters/).click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole(role, { name: new RegExp(`^${name}`) }).click();
  await closeSheet(page);
}

async function closeSheet(page: Page) {
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function submitPrice(page: Page, priceText: string) {
  await getPriceInput(page).fill(priceText);
  await getButton(page, /^Submit/).click();
}

export async function openReportForm(page: Page, station: Station) {
  await page.goto(`/report?stationId=${station.id}`);
  await expect(getButton(page, 'Change station')).toBeVisible();
}

/** Reports a price and waits for Station detail. */
export async function reportPrice(page: Page, station: Station, priceText: string) {
  await openReportForm(page, station);
  await submitPrice(page, priceText);
  await expect(getVisibleText(page, 'Thanks!')).toBeVisible();
}

export async function moveDevice(page: Page, { lat, lng }: Coordinates, accuracy = 10) {
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

export async function denyLocation(page: Page) {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

export async function expectTextColor(locator: Locator, colorName: ColorName) {
  const channels = Buffer.from(COLORS.light[colorName].slice(1), 'hex');
  await expect(locator).toHaveCSS('color', `rgb(${channels.join(', ')})`);
}

/** Leaves the requests that match `url` unanswered. */
export async function stallRequests(page: Page, url: string | RegExp = '**/api/**') {
  await page.route(url, () => undefined);
}

/** Returns an array that collects the API requests from now on, as "GET /stations?…". */
export function recordApiRequests(page: Page) {
  const requests: string[] = [];
  page.on('request', (request) => {
    const [, apiPath] = request.url().split('/api/v1');
    if (apiPath) requests.push(`${request.method()} ${apiPath}`);
  });
  return requests;
}

/** Advances the server's clock and the page's, which the test must have installed. */
export async function advanceClocks(page: Page, server: TestServer, durationMs: number) {
  server.clock.advanceMs(durationMs);
  await page.clock.fastForward(durationMs);
}
