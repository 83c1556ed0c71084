import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, AppState } from 'react-native';

import { MS_PER_HOUR } from '../../domain/time';
import { listStoredPrices } from '../support/stored-prices';
import { pressControl, setConnected, setUpPhone } from './harness';

const phone = setUpPhone();

async function submitPrice(text) {
  await userEvent.type(await screen.findByLabelText('Price in rand per litre'), text);
  await pressControl(/^Submit/);
}

async function openReportFormAtStation() {
  phone.seeder.addStation({ name: 'Acacia Motors', brand: 'Engen' });
  await phone.launchApp();
  await pressControl('Report');
  await screen.findByText('Engen · you are here');
}

test('a driver at a station reports a price with a decimal comma', async () => {
  await openReportFormAtStation();
  await submitPrice('21,45');
  expect(await screen.findByText('0 confirmations')).toBeVisible();
  expect(listStoredPrices(phone.server)).toEqual([2145]);
});

test('a screen reader announces the toast', async () => {
  await openReportFormAtStation();
  await submitPrice('2145');
  await screen.findByText('Undo');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Thanks/),
  );
});

test('a driver adds a missing station and reports on it', async () => {
  await phone.launchApp();
  await pressControl('Report');
  await pressControl('Add a station');
  await userEvent.type(await screen.findByLabelText('Station name'), 'Karoo Diesel');
  await pressControl('Save station');
  await submitPrice('2145');
  expect(await screen.findByRole('heading', { name: 'Karoo Diesel' })).toBeVisible();
  expect(listStoredPrices(phone.server)).toEqual([2145]);
});

test('an offline report is pending until the connection returns', async () => {
  await openReportFormAtStation();
  await setConnected(false);
  await submitPrice('2145');
  await screen.findByText('Pending');

  await setConnected(true);

  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  expect(listStoredPrices(phone.server)).toEqual([2145]);
});

test('a report in backoff is sent on the return to the foreground', async () => {
  await openReportFormAtStation();
  phone.server.database.pragma('query_only = ON');
  await submitPrice('2145');
  await screen.findByText('Pending');
  phone.server.database.pragma('query_only = OFF');
  const request = jest.spyOn(axios, 'request');

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  // The request starts with the event, not with the backoff timer.
  expect(request).toHaveBeenCalledWith(expect.objectContaining({ method: 'POST' }));
  await waitFor(() => expect(listStoredPrices(phone.server)).toEqual([2145]));
});

test('a thumbs-up counts, with a haptic', async () => {
  const station = phone.seeder.addPricedStation({
    name: 'Acacia',
    priceCents: 2145,
    ageMs: 30 * MS_PER_HOUR,
  });
  await phone.launchApp(`/station/${station.id}`);
  await pressControl('Confirm Diesel 50ppm at R21.45');
  expect(await screen.findByText('just now')).toBeVisible();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});
