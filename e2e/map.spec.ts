import type { Page } from '@playwright/test';

import { JOHANNESBURG } from '../dev/coordinates';
import { computeCompassDirection } from '../domain/geo';
import { MS_PER_DAY, MS_PER_HOUR } from '../domain/time';
import { TERRAIN_COLORS } from '../src/components/map/style/base-style';
import { COLORS } from '../src/theme/colors';
import {
  addTruncatingStations,
  disableWebGl,
  getCanvas,
  getCard,
  openMapNearDevice,
  pressCentrePin,
  waitForMap,
} from './map/actions';
import { expectPixelCount } from './map/pixels';
import {
  changeFilter,
  chooseTown,
  denyLocation,
  getButton,
  getVisibleText,
  openTab,
} from './support/actions';
import { expect, test } from './support/fixtures';

/** The outline of a price pin has more pixels than this, and a dot has fewer. */
const PIN_PIXEL_COUNT = 100;
/** Text is thin, so nearly all of its pixels are antialiased. */
const TEXT_COLOR_TOLERANCE = 60;

test.beforeEach(async ({ context, server }) => {
  const isOtherHost = (url: URL) => url.origin !== server.origin;
  await context.route(isOtherHost, (route) => route.abort());
});

test.describe('with every other host blocked', () => {
  test('the map draws roads and town names', async ({ page }) => {
    await openMapNearDevice(page);

    await expectPixelCount(page, TERRAIN_COLORS.light.road).toBeGreaterThan(300);
    await expectPixelCount(page, COLORS.light.text, TEXT_COLOR_TOLERANCE).toBeGreaterThan(20);
  });

  test('the map and its pins follow a change to dark mode', async ({ page, seeder }) => {
    seeder.addPricedStation({ name: 'Acacia', priceCents: 2145 });
    await openMapNearDevice(page);

    await page.emulateMedia({ colorScheme: 'dark' });

    await expectPixelCount(page, TERRAIN_COLORS.dark.road).toBeGreaterThan(300);
    await expectPixelCount(page, COLORS.dark.greenDot).toBeGreaterThan(PIN_PIXEL_COUNT);
  });
});

test.describe('pins', () => {
  test('a pin opens its card, which opens Station detail', async ({ page, seeder }) => {
    const station = seeder.addPricedStation({ name: 'Acacia', priceCents: 2145 });
    await openMapNearDevice(page);

    await pressCentrePin(page);
    await getButton(getCard(page), /Acacia.*R21\.45/).click();

    await expect(page).toHaveURL(`/station/${station.id}`);
  });

  test('a tap on the empty map closes the card', async ({ page, seeder }) => {
    seeder.addPricedStation({ name: 'Acacia', priceCents: 2145 });
    await openMapNearDevice(page);
    await pressCentrePin(page);

    await getCanvas(page).click({ position: { x: 60, y: 300 } });

    await expect(getCard(page)).toBeHidden();
  });

  test('where two pins collide, the cheaper shows', async ({ page, seeder }) => {
    seeder.addPricedStation({ name: 'Protea', priceCents: 2190 });
    seeder.addPricedStation({
      name: 'Acacia',
      priceCents: 2145,
      distanceKm: 0.5,
      ageMs: 30 * MS_PER_HOUR,
    });

    await openMapNearDevice(page);

    await expectPixelCount(page, COLORS.light.amberDot).toBeGreaterThan(PIN_PIXEL_COUNT);
    await expectPixelCount(page, COLORS.light.greenDot).toBeLessThan(PIN_PIXEL_COUNT);
  });

  test('a stale price has a grey pin only while the filter shows it', async ({ page, seeder }) => {
    seeder.addPricedStation({ name: 'Old Mill', priceCents: 2145, ageMs: 8 * MS_PER_DAY });
    await openMapNearDevice(page);

    await changeFilter(page, 'switch', 'Show stale prices');
    await expectPixelCount(page, COLORS.light.greyDot).toBeGreaterThan(PIN_PIXEL_COUNT);

    await changeFilter(page, 'switch', 'Show stale prices');
    await expectPixelCount(page, COLORS.light.greyDot).toBeLessThan(PIN_PIXEL_COUNT);
  });
});

test.describe('"Search this area"', () => {
  test('shows a station beyond the radius on Map and on List', async ({ page, seeder }) => {
    seeder.addPricedStation({
      name: 'Farside',
      priceCents: 2145,
      distanceKm: 21,
      bearingDegrees: 315,
    });
    await openMapNearDevice(page);
    await expect(getVisibleText(page, 'No prices here yet')).toBeVisible();

    await getButton(page, 'Search this area').click();

    await expectPixelCount(page, COLORS.light.greenDot).toBeGreaterThan(PIN_PIXEL_COUNT);
    await openTab(page, 'List');
    await expect(getButton(page, /Farside.*R21\.45/)).toBeVisible();
  });

  test('asks to zoom in when the reply is truncated', async ({ page, seeder }) => {
    addTruncatingStations(seeder);
    await page.goto('/map');

    await getButton(page, 'Search this area').click();

    await expect(getVisibleText(page, 'Zoom in and search again')).toBeVisible();
  });
});

test.describe('the pin in Add station', () => {
  const getCoordinates = (page: Page) => getVisibleText(page, /^-\d+\.\d{5}, \d+\.\d{5}/);

  /** Hovering waits until the pin is in view and has stopped moving. */
  const waitForCamera = (page: Page) => getButton(page, 'Station pin').hover();

  async function saveStation(page: Page) {
    await page.getByRole('textbox', { name: 'Station name' }).fill('Acacia');
    await getButton(page, 'Save station').click();
    await expect(page).toHaveURL(/\/report\?stationId=/);
    const reply = await page.request.get('/api/v1/stations/search?q=Acacia');
    return (await reply.json()).stations[0];
  }

  test('saves the station where the pin was dragged', async ({ page }) => {
    await page.goto('/add-station');
    await waitForMap(page);

    await getButton(page, 'Station pin').dragTo(getCanvas(page), {
      targetPosition: { x: 60, y: 80 },
      steps: 5,
    });
    const shownCoordinates = await getCoordinates(page).textContent();
    const station = await saveStation(page);

    expect(computeCompassDirection(JOHANNESBURG, station)).toBe('north-west');
    expect(shownCoordinates).toContain(`${station.lat.toFixed(5)}, ${station.lng.toFixed(5)}`);
  });

  test('moves by keyboard', async ({ page }) => {
    await page.goto('/add-station');
    await waitForMap(page);

    await getCanvas(page).press('ArrowRight');
    await waitForCamera(page);
    await getButton(page, 'Move the pin to the centre of the map').press('Enter');

    expect(computeCompassDirection(JOHANNESBURG, await saveStation(page))).toBe('east');
  });

  test('without a location, a tap places the pin in the chosen town', async ({ page }) => {
    await denyLocation(page);
    await page.goto('/add-station');
    for (const townName of ['Durban', 'Cape Town']) {
      await getButton(page, 'Choose a town').click();
      await chooseTown(page, townName);
      await waitForMap(page);
    }
    await waitForCamera(page);

    await getCanvas(page).click({ position: { x: 60, y: 200 } });

    expect((await saveStation(page)).town).toBe('Cape Town');
  });
});

test.describe('loading', () => {
  test('the first screen downloads neither MapLibre nor its assets', async ({ page }) => {
    const responses = [];
    page.on('response', (response) => responses.push(response));

    await page.goto('/');
    await expect(getButton(page, 'Find cheapest near me')).toBeVisible();

    for (const response of responses) {
      expect(response.url()).not.toContain('/assets/map/');
      expect((await response.text()).includes('maplibregl-canvas'), response.url()).toBe(false);
    }
  });

  test('without WebGL, the map points to List', async ({ page }) => {
    await disableWebGl(page);

    await page.goto('/map');

    await expect(getVisibleText(page, "The map couldn't be shown. List has")).toBeVisible();
  });

  for (const urlPattern of ['**/*.pmtiles', '**/MapCanvas-*.js', '**/maplibre-gl-*.js']) {
    test(`"Try again" loads the map after ${urlPattern} failed`, async ({ page }) => {
      await page.route(urlPattern, (route) => route.abort());
      await page.goto('/map');
      await expect(getVisibleText(page, "The map couldn't be shown")).toBeVisible();

      await page.unroute(urlPattern);
      await getButton(page, 'Try again').click();

      await expectPixelCount(page, TERRAIN_COLORS.light.water).toBeGreaterThan(500);
    });
  }
});
