import { randomUUID } from 'node:crypto';

import { JOHANNESBURG } from '../../dev/coordinates';
import { MS_PER_MINUTE } from '../../domain/time';
import { startTestDevice } from '../../test/runtime/test-device';
import { buildStation } from '../../test/support/builders';
import { eraseDevice } from './erase-device';

let device;
let station;
let oldDeviceId;

const getDeviceId = () => device.runtime.stores.settings.getState().deviceId;
const readStorage = () => [...device.storage.values.values()].join();

function submitReport(fuelType, priceCents) {
  return device.runtime.outbox.submit({ kind: 'report', station, fuelType, priceCents });
}

beforeEach(async () => {
  device = await startTestDevice();
  station = device.seeder.addStation({ name: 'Acacia Motors' });
  oldDeviceId = getDeviceId();
  device.runtime.stores.position.setState({ lastFix: JOHANNESBURG });
  await submitReport('D50', 2145);
  await device.waitUntilIdle();
});
afterEach(() => device.close());

test("the device's storage keeps no ID, position or cached station", async () => {
  await eraseDevice(device.runtime);
  await device.waitUntilIdle();
  for (const trace of [oldDeviceId, String(JOHANNESBURG.lat), station.name]) {
    expect(readStorage()).not.toContain(trace);
  }
});

test("the device's storage keeps no position of a station that was merged as a duplicate", async () => {
  const duplicate = buildStation({ id: randomUUID(), name: 'ACACIA', distanceKm: 0.03 });
  await device.setOnline(false);
  await device.runtime.outbox.submit({ kind: 'station', station: duplicate });
  await device.setOnline(true);

  await eraseDevice(device.runtime);
  await device.waitUntilIdle();

  expect(readStorage()).not.toContain(String(duplicate.lat));
});

test('the erasure is retried beyond five attempts', async () => {
  device.proxy.faults.push(...Array(8).fill('serverError'));
  await eraseDevice(device.runtime);
  await device.waitUntilIdle();
  for (let attempt = 0; attempt < 8; attempt++) await device.advanceTime(10 * MS_PER_MINUTE);
  expect(device.getStoredPrices()).toEqual([]);
});

test('only the erasure is sent under the old ID', async () => {
  await device.setOnline(false);
  await submitReport('P95', 2200);
  await eraseDevice(device.runtime);
  await submitReport('D10', 2300);
  device.proxy.writeRequests.length = 0;

  await device.restartApp();
  await device.setOnline(true);

  expect(device.proxy.writeRequests).toMatchObject([
    { method: 'DELETE', url: '/api/v1/me', deviceId: oldDeviceId },
    { method: 'POST', deviceId: getDeviceId() },
  ]);
  expect(device.getStoredPrices()).toEqual([2300]);
});

test('the ID is reset at start if the app ended before it could do so', async () => {
  await device.setOnline(false);
  await device.runtime.outbox.eraseDevice(oldDeviceId);
  await device.restartApp();
  expect(getDeviceId()).not.toBe(oldDeviceId);
});
