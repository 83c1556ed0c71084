// storage-1.json is what release 1.0.0 stores. Never edit it: every later release must open it.
import releasedStorage from '../../test/runtime/fixtures/storage-1.json';
import { createMemoryStorage } from '../../test/runtime/memory-storage';
import { startTestDevice } from '../../test/runtime/test-device';
import { openStores } from './stores';

function createReleasedStorage() {
  return createMemoryStorage(
    Object.entries(releasedStorage).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

test('every store of release 1.0.0 opens whole', async () => {
  const stores = Object.values(await openStores(createReleasedStorage(), 'unused-id'));
  for (const [key, { state }] of Object.entries(releasedStorage)) {
    expect(
      stores.find(({ persist }) => persist.getOptions().name === key).getState(),
    ).toMatchObject(state);
  }
});

test('every kind of write that release 1.0.0 queued is sent', async () => {
  const device = await startTestDevice(createReleasedStorage());
  await device.setOnline(true);
  await device.close();

  const calls = device.proxy.writeRequests.map(
    ({ method, url }) => `${method} ${url.replace(/[\da-f-]{36}/, ':id')}`,
  );
  expect(calls).toEqual([
    'POST /api/v1/stations',
    'DELETE /api/v1/me',
    'POST /api/v1/reports',
    'POST /api/v1/reports/:id/confirmations',
    'DELETE /api/v1/reports/:id',
  ]);
});

test('the device ID of the first launch is kept', async () => {
  const storage = createMemoryStorage();
  await openStores(storage, 'first-id');
  const { settings } = await openStores(storage, 'second-id');
  expect(settings.getState().deviceId).toBe('first-id');
});

test('a corrupt cache does not affect the outbox', async () => {
  const storage = createReleasedStorage();
  storage.values.set('gooivol.area-cache', '{"state":');
  const { outbox } = await openStores(storage, 'unused-id');
  expect(outbox.getState().writes).toHaveLength(5);
});

test('storage that cannot be read is not overwritten', async () => {
  const storage = createReleasedStorage();
  storage.getItem = () => Promise.reject(new Error('Storage is locked'));
  await expect(openStores(storage, 'new-id')).rejects.toThrow('Storage is locked');
  expect(storage.values).toEqual(createReleasedStorage().values);
});
