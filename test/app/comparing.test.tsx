import { act, screen, userEvent, within } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { BackHandler, Linking, RefreshControl } from 'react-native';

import { WORKED_EXAMPLE } from '../support/worked-example';
import { pressControl, setUpPhone } from './harness';

const phone = setUpPhone();

async function findCheapest() {
  await phone.launchApp();
  await pressControl('Find cheapest near me');
}

describe('with the worked example', () => {
  beforeEach(async () => {
    WORKED_EXAMPLE.forEach(phone.seeder.addPricedStation);
    await findCheapest();
    await screen.findByText('Save about R49');
  });

  test('one tap ranks the stations by price', () => {
    const prices = within(screen.getByLabelText('Cheapest stations')).getAllByText(/^R\d/);
    expect(prices.map(({ props }) => props.children).join(' ')).toBe(
      'R21.45 R29.80 R30.45 R31.45 R31.45 R31.99 R32.49',
    );
  });

  test('typing a smaller fill changes the best stop', async () => {
    await pressControl(/^Your vehicle/);
    await userEvent.paste(screen.getByLabelText('Litres to fill'), '10');
    expect(
      screen.getByText(/^This is the nearest trusted price/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('pulling down reloads the prices', async () => {
    phone.seeder.addPricedStation({ name: 'Sunbird Motors', distanceKm: 15, priceCents: 3300 });
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByText('Sunbird Motors')).toBeVisible();
  });

  test('List shows a stale station under "No recent price"', async () => {
    await pressControl('List', 'link');
    expect(
      await screen.findByRole('button', { name: /^Report .* at Old Mill Garage/ }),
    ).toBeOnTheScreen();
  });
});

test('a denied permission offers the settings', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await findCheapest();
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('switched-off location services are named as the cause', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Unsatisfied device settings'));
  await findCheapest();
  expect(await screen.findByText('Location is switched off on this device.')).toBeVisible();
});

test('the hardware back button closes an open sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await phone.launchApp();
  await pressControl(/^Filters/);
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.queryByText('Show stale prices')).toBeNull();
});

test("a Notifier's message is shown", async () => {
  await phone.launchApp();
  act(() => phone.notifier.emit({ title: 'Price change', body: 'Diesel rises tonight' }));
  expect(screen.getByText('Price change: Diesel rises tonight')).toBeVisible();
});
