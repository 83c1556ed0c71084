import { screen, waitFor } from '@testing-library/react-native';

import { JOHANNESBURG } from '../../dev/coordinates';
import { computeBoundingBox } from '../../domain/geo';
import { MS_PER_HOUR } from '../../domain/time';
import { toLngLatBounds } from '../../src/components/map/geometry';
import {
  PRICE_PINS_LAYER_ID,
  STATION_DOTS_LAYER_ID,
} from '../../src/components/map/style/feature-layers';
import { COLORS } from '../../src/theme/colors';
import { pressControl, setConnected, setUpPhone } from '../app/harness';
import { getStationFeature, mockAssetExtraction, pressMap, waitForMap } from './map-driver';
import { nativeCamera, nativeMap } from './maplibre-double';

const CAPE_TOWN_BOUNDS = [18.3, -34.1, 18.6, -33.8];

const phone = setUpPhone();

beforeEach(() => {
  mockAssetExtraction();
});

async function showNearbyStation(station) {
  await phone.launchApp('/map');
  await pressControl('Search near me');
  await waitFor(() => expect(getStationFeature(station.id)).toBeDefined());
}

function mockRenderedStations(layerId: string, stations) {
  const features = stations.map(({ id }) => getStationFeature(id));
  nativeMap.queryRenderedFeatures.mockImplementation(async (_box, { layers }) =>
    layers.includes(layerId) ? features : [],
  );
}

test('a pin marks a doubted price', async () => {
  const station = phone.seeder.addPricedStation({
    name: 'Acacia',
    priceCents: 2145,
    ageMs: 96 * MS_PER_HOUR,
  });

  await showNearbyStation(station);

  expect(getStationFeature(station.id).properties.price).toBe('R21.45?');
});

test('a pin has the price, the age and the freshness colour', async () => {
  const station = phone.seeder.addPricedStation({
    name: 'Acacia',
    priceCents: 2145,
    ageMs: 30 * MS_PER_HOUR,
  });

  await showNearbyStation(station);

  expect(getStationFeature(station.id).properties).toMatchObject({
    price: 'R21.45',
    age: '30 h ago',
    color: COLORS.light.amberDot,
  });
});

test('a pin opens its card, which opens Station detail', async () => {
  const station = phone.seeder.addPricedStation({ name: 'Acacia', priceCents: 2145 });
  await showNearbyStation(station);
  mockRenderedStations(PRICE_PINS_LAYER_ID, [station]);

  await pressMap(station);
  await pressControl(/Acacia/);

  expect(await screen.findByRole('heading', { name: 'Acacia' })).toBeOnTheScreen();
});

test('a press between two dots selects the nearer', async () => {
  const farther = phone.seeder.addStation({ name: 'Protea', distanceKm: 1 });
  const nearer = phone.seeder.addStation({ name: 'Acacia', distanceKm: 0.5 });
  await showNearbyStation(nearer);
  mockRenderedStations(STATION_DOTS_LAYER_ID, [farther, nearer]);

  await pressMap(JOHANNESBURG);

  expect(screen.getByLabelText('Selected station')).toHaveTextContent(/Acacia/);
});

test('"Search near me" fits the camera to the search radius', async () => {
  await showNearbyStation(phone.seeder.addStation({ name: 'Acacia' }));

  const expectedBounds = toLngLatBounds(computeBoundingBox({ ...JOHANNESBURG, radiusKm: 20 }));
  expect(nativeCamera.setStop).toHaveBeenLastCalledWith(
    expect.objectContaining({ bounds: expectedBounds }),
  );
});

test('"Search this area" loads the stations of the visible box', async () => {
  const station = phone.seeder.addStation({ name: 'Kloof', lat: -33.93, lng: 18.42 });
  nativeMap.getBounds.mockResolvedValue(CAPE_TOWN_BOUNDS);
  await phone.launchApp('/map');

  await pressControl('Search this area');

  await waitFor(() => expect(getStationFeature(station.id)).toBeDefined());
});

test('a new search closes the card', async () => {
  const station = phone.seeder.addStation({ name: 'Acacia' });
  await showNearbyStation(station);
  mockRenderedStations(STATION_DOTS_LAYER_ID, [station]);
  await pressMap(station);
  nativeMap.getBounds.mockResolvedValue([28, -26.3, 28.1, -26.1]);

  await pressControl('Search this area');

  expect(await screen.findByText(/No prices here yet/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Selected station')).toBeNull();
});

test('offline, an area that was never loaded does not claim to have no prices', async () => {
  nativeMap.getBounds.mockResolvedValue(CAPE_TOWN_BOUNDS);
  await phone.launchApp('/map');
  await waitForMap();
  await setConnected(false);

  await pressControl('Search this area');

  expect(await screen.findByText("This area hasn't been loaded.")).toBeOnTheScreen();
});

test('"Zoom in" raises the zoom by one level', async () => {
  nativeMap.getZoom.mockResolvedValue(9);
  await phone.launchApp('/map');

  await pressControl('Zoom in');

  await waitFor(() => expect(nativeCamera.zoomTo).toHaveBeenCalledWith(10, expect.anything()));
});
