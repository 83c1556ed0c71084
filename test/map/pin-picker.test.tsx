import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { JOHANNESBURG } from '../../dev/coordinates';
import { pressControl, setUpPhone } from '../app/harness';
import {
  dragPin,
  getStationFeature,
  mockAssetExtraction,
  pressMap,
  waitForMap,
} from './map-driver';
import { nativeCamera } from './maplibre-double';

const FORECOURT = { lat: -26.205, lng: 28.048 };

const phone = setUpPhone();

async function openAddStation() {
  mockAssetExtraction();
  await phone.launchApp('/add-station');
  await waitForMap();
}

test('the map starts centred on the fix', async () => {
  await openAddStation();

  const { center } = screen.getByTestId('Camera').props.initialViewState;
  expect(center).toEqual([JOHANNESBURG.lng, JOHANNESBURG.lat]);
});

test.each([
  ['drag', dragPin],
  ['tap', pressMap],
])('the station is saved where a %s moved the pin', async (_gesture, movePin) => {
  await openAddStation();

  await movePin(FORECOURT);
  fireEvent.changeText(screen.getByLabelText('Station name'), 'Acacia');
  await pressControl('Save station');
  await screen.findByRole('heading', { name: 'Report price' });

  expect(phone.server.database.prepare('SELECT lat, lng FROM stations').all()).toEqual([FORECOURT]);
});

test('the camera stays still when the driver moves the pin', async () => {
  await openAddStation();

  await dragPin(FORECOURT);

  expect(nativeCamera.setStop).not.toHaveBeenCalled();
});

test.each([
  ['Caltex Acacia', 'Astron Energy'],
  ['Ṱhohoyanḓou Fuel ⛽', 'Station'],
])('the existing station "%s" has the caption "%s"', async (name, caption) => {
  const station = phone.seeder.addStation({ name, distanceKm: 0.1 });

  await openAddStation();

  await waitFor(() => expect(getStationFeature(station.id)?.properties.caption).toBe(caption));
});
