import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { onlineManager } from '@tanstack/react-query';

import { createSeeder } from '../../dev/seeder';
import { startTestServer } from '../../dev/test-server';
import { TEST_TOWNS } from '../../dev/test-towns';
import { createHttpApiClient } from '../../src/api/http-client';
import { getWriteStatus } from '../../src/outbox/write';
import { createRuntime } from '../../src/runtime/runtime';
import { listStoredPrices } from '../support/stored-prices';
import { startFaultProxy } from './fault-proxy';
import { createMemoryStorage } from './memory-storage';

/** Wraps `api` so that `activeCalls` holds the calls that have not settled. */
function trackCalls(api, activeCalls) {
  const trackMethod =
    (method) =>
    (...parameters) => {
      const call = method(...parameters).finally(() => activeCalls.delete(call));
      activeCalls.add(call);
      return call;
    };
  return Object.fromEntries(
    Object.entries(api).map(([name, method]) => [name, trackMethod(method)]),
  );
}

/** Runs the app's runtime against a real server, through a fault proxy and on fake timers. */
export async function startTestDevice(storage = createMemoryStorage()) {
  const server = await startTestServer();
  const proxy = await startFaultProxy(server.origin);
  const activeCalls = new Set();
  const services = {
    createApiClient: (session) =>
      trackCalls(createHttpApiClient(proxy.origin, session), activeCalls),
  };
  jest.useFakeTimers({
    now: server.clock.getNowMs(),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'hrtime'],
  });
  onlineManager.setOnline(true);

  const device = {
    server,
    proxy,
    storage,
    seeder: createSeeder({ ...server, towns: TEST_TOWNS }),
    runtime: await createRuntime(services, storage, randomUUID),

    getWrites: () => device.runtime.stores.outbox.getState().writes,
    getWriteStatuses: () =>
      device.getWrites().map((write) => getWriteStatus(write, device.runtime.clock.getNowMs())),
    selectColumn: (sql) => server.database.prepare(sql).pluck().all(),
    getStoredPrices: () => listStoredPrices(server),

    async waitUntilIdle() {
      do {
        await Promise.allSettled(activeCalls);
        await setImmediate();
      } while (activeCalls.size > 0);
    },
    async setOnline(isOnline) {
      onlineManager.setOnline(isOnline);
      await device.runtime.outbox.flush();
      await device.waitUntilIdle();
    },
    async advanceTime(durationMs) {
      server.clock.advanceMs(durationMs);
      jest.advanceTimersByTime(durationMs);
      await device.waitUntilIdle();
    },
    /** Ends the app without waiting for its requests, and starts it from a copy of its storage. */
    async restartApp() {
      device.runtime.outbox.stop();
      device.storage = createMemoryStorage(device.storage.values);
      device.runtime = await createRuntime(services, device.storage, randomUUID);
      await device.runtime.outbox.flush();
    },
    async close() {
      device.runtime.outbox.stop();
      await device.waitUntilIdle();
      jest.useRealTimers();
      await proxy.close();
      await server.close();
    },
  };
  return device;
}
