import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/time';
import { FAULTS } from '../../test/runtime/fault-proxy';
import { startTestDevice } from '../../test/runtime/test-device';
import { buildStation } from '../../test/support/builders';
import { assertProperty } from '../../test/support/property';

const HISTORY_COUNT = 200;

/** The model records each write that the driver made, and whether the driver withdrew it. */
function createModel(device) {
  const station = device.seeder.addStation({ name: 'Engen' });
  const foreignReports = ['P93', 'P95'].map((fuelType) =>
    device.seeder.addReport(station, { fuelType, priceCents: 2100 }),
  );
  return {
    stations: [station],
    foreignReports,
    writes: [],
    withdrawnIds: new Set(),
    queuedIdsBefore: new Map(),
  };
}

async function submitWrite(device, model, payload, isInterrupted = false) {
  const queuedIds = device.getWrites().map(({ id }) => id);
  const submission = device.runtime.outbox.submit(payload);
  const write = device.getWrites().at(-1);
  model.writes.push(write);
  model.queuedIdsBefore.set(write.id, queuedIds);
  if (isInterrupted) {
    await setImmediate();
    await device.restartApp();
    return;
  }
  await device.waitUntilIdle();
  await device.advanceTime(2 * MS_PER_SECOND);
  // The form shows this refusal, so the write is not expected on the server.
  if ((await submission).status === 'refused') model.withdrawnIds.add(write.id);
}

const selectItem = (items, index) => items[index % items.length];

const STEPS = {
  goOffline: (device) => device.setOnline(false),
  goOnline: (device) => device.setOnline(true),
  restartApp: (device) => device.restartApp(),
  injectFaults: (device, _model, { faults }) => device.proxy.faults.push(...faults),
  deliverDelayedRequests: (device) => device.proxy.deliverDelayedRequests(),
  advanceTime: (device, _model, { durationMs }) => device.advanceTime(durationMs),

  async addStation(device, model, { flag: isDuplicate }) {
    const distanceKm = isDuplicate ? 0.03 : model.writes.length + 1;
    const station = buildStation({ id: randomUUID(), name: 'ENGEN', distanceKm });
    await submitWrite(device, model, { kind: 'station', station });
    if (!model.withdrawnIds.has(model.writes.at(-1).id)) model.stations.push(station);
  },

  async addReport(device, model, { index, flag: isInterrupted }) {
    const station = selectItem(model.stations, index);
    const payload = {
      kind: 'report',
      station,
      fuelType: 'D50',
      priceCents: 2000 + model.writes.length,
    };
    await submitWrite(device, model, payload, isInterrupted);
  },

  async confirmReport(device, model, { index, flag: isInterrupted }) {
    const { id: reportId, fuelType, priceCents } = selectItem(model.foreignReports, index);
    const subject = { station: model.stations[0], fuelType, priceCents };
    const payload = { kind: 'confirm', reportId, confirmations: 1, ...subject };
    await submitWrite(device, model, payload, isInterrupted);
  },

  async deleteReport(device, model, { index }) {
    const write = selectItem(
      model.writes.filter(({ kind }) => kind === 'report'),
      index,
    );
    if (!write) return;
    model.withdrawnIds.add(write.id);
    await device.runtime.outbox.deleteReport(write.id, write);
  },
};

const arbitraryStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'addReport', 'injectFaults'),
  index: fc.nat(5),
  flag: fc.boolean(),
  faults: fc.array(fc.constantFrom(...FAULTS), { minLength: 1, maxLength: 6 }),
  durationMs: fc.constantFrom(5 * MS_PER_SECOND, 11 * MS_PER_MINUTE, 25 * MS_PER_HOUR),
});

/** Returns true if `write` was still queued when the driver reported at its station again. */
function wasReplaced(write, model, merges) {
  const resolveStationId = ({ station }) =>
    merges.find(({ queued }) => queued.id === station.id)?.existing.id ?? station.id;
  return model.writes.some(
    (later) =>
      write.kind === 'report' &&
      later.kind === 'report' &&
      model.queuedIdsBefore.get(later.id).includes(write.id) &&
      resolveStationId(later) === resolveStationId(write),
  );
}

function expectNoWriteLost(device, model) {
  const { writes: visibleWrites, merges } = device.runtime.stores.outbox.getState();
  const storedIds = device.selectColumn(
    'SELECT id FROM stations UNION ALL SELECT id FROM price_reports UNION ALL SELECT id FROM confirmations',
  );
  const getServerId = (write) => (write.kind === 'station' ? write.station.id : write.id);

  for (const write of model.writes) {
    const serverId = getServerId(write);
    const isVisible =
      visibleWrites.some(({ id, reportId }) => id === write.id || reportId === write.id) ||
      merges.some(({ queued }) => queued.id === serverId);
    if (isVisible) continue;
    const isWithdrawn = model.withdrawnIds.has(write.id) || wasReplaced(write, model, []);
    // A report at a duplicate replaces this one only if the merge happens before this one is sent.
    if (!isWithdrawn && wasReplaced(write, model, merges)) continue;
    expect({ write, isStored: storedIds.includes(serverId) }).toEqual({
      write,
      isStored: !isWithdrawn,
    });
  }

  const seededIds = [model.stations[0], ...model.foreignReports].map(({ id }) => id);
  const knownIds = [...seededIds, ...model.writes.map(getServerId)];
  expect(storedIds.filter((id) => !knownIds.includes(id))).toEqual([]);
}

test('every write ends up stored exactly once, or visible to the driver', async () => {
  await assertProperty(
    fc.asyncProperty(fc.array(arbitraryStep, { minLength: 8, maxLength: 20 }), async (history) => {
      const device = await startTestDevice();
      try {
        const model = createModel(device);
        for (const step of history) {
          await STEPS[step.name](device, model, step);
          await device.waitUntilIdle();
        }
        device.proxy.faults.length = 0;
        await device.setOnline(true);
        await device.proxy.deliverDelayedRequests();

        // Whatever is left starts with a write that awaits the driver, and so has a badge.
        expect(device.getWriteStatuses()[0]).not.toBe('pending');
        expectNoWriteLost(device, model);
      } finally {
        await device.close();
      }
    }),
    HISTORY_COUNT,
  );
});
