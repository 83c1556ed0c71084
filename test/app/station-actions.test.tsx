import { screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';

import { MS_PER_HOUR } from '../../domain/time';
import { pressControl, setUpPhone } from './harness';

const DIRECTIONS_URLS = {
  android: 'geo:-26.1234567,28.0123456?q=-26.1234567,28.0123456',
  ios: 'https://maps.apple.com/?daddr=-26.1234567,28.0123456&dirflg=d',
};

const phone = setUpPhone();

beforeEach(async () => {
  const station = phone.seeder.addPricedStation({
    name: "Tom's Place & Café (N1) #2",
    lat: -26.1234567,
    lng: 28.0123456,
    priceCents: 2145,
    ageMs: 2 * MS_PER_HOUR,
  });
  await phone.launchApp(`/station/${station.id}`);
});

test('Directions opens the maps app at the exact coordinates, although canOpenURL is false', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  await pressControl('Directions');
  expect(Linking.openURL).toHaveBeenCalledWith(DIRECTIONS_URLS[Platform.OS]);
});

test('with no maps app, Directions shows the coordinates', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await pressControl('Directions');
  expect(await screen.findByText(/-26\.1234567, 28\.0123456/)).toBeVisible();
});

test('Share passes the fuel, price, whole name and age to the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await pressControl(/^Share/);
  expect(share).toHaveBeenCalledWith({
    message: "Diesel 50ppm R21.45/L at Tom's Place & Café (N1) #2, reported 2 h ago",
  });
});
