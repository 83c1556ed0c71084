import { randomUUID } from 'node:crypto';

import { getNextPriceChangeMs } from '../../domain/price-calendar';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/time';
import { FAULTS } from '../../test/runtime/fault-proxy';
import { startTestDevice } from '../../test/runtime/test-device';
import { buildStation, NOW_MS } from '../../test/support/builders';

const RETRY_DELAYS_MS = [
  5 * MS_PER_SECOND,
  30 * MS_PER_SECOND,
  2 * MS_PER_MINUTE,
  10 * MS_PER_MINUTE,
];

let device;
let engen;

beforeEach(async () => {
  device = await startTestDevice();
  engen = device.seeder.addStation({ name: 'Engen' });
});
afterEach(() => device.close());

function submitReport(priceCents = 2145, station = engen) {
  return device.runtime.outbox.submit({ kind: 'report', station, fuelType: 'D50', priceCents });
}

async function submitStation(fields) {
  const station = buildStation({ id: randomUUID(), ...fields });
  await device.runtime.outbox.submit({ kind: 'station', station });
  return station;
}

async function failAllAttempts() {
  device.proxy.faults.push(...Array(5).fill('serverError'));
  await submitReport();
  for (const delayMs of RETRY_DELAYS_MS) await device.advanceTime(delayMs);
}

describe('retries', () => {
  test.each(FAULTS)('after a %s, the report is retried and stored once', async (fault) => {
    device.proxy.faults.push(fault);
    expect((await submitReport()).status).toBe('queued');

    await device.advanceTime(RETRY_DELAYS_MS[0]);
    await device.proxy.deliverDelayedRequests();

    expect(device.getStoredPrices()).toEqual([2145]);
    expect(device.getWrites()).toEqual([]);
  });

  test('the delays are 5 s, 30 s, 2 min and 10 min', async () => {
    device.proxy.faults.push(...Array(5).fill('serverError'));
    await submitReport();
    for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
      await device.advanceTime(delayMs - 1);
      expect(device.proxy.writeRequests).toHaveLength(index + 1);
      await device.advanceTime(1);
      expect(device.proxy.writeRequests).toHaveLength(index + 2);
    }
  });

  test('after five attempts, the write is failed and is not sent again', async () => {
    await failAllAttempts();
    await device.advanceTime(MS_PER_HOUR);
    await device.restartApp();
    expect(device.getWriteStatuses()).toEqual(['failed']);
    expect(device.proxy.writeRequests).toHaveLength(5);
  });

  test('a failed write is sent when the driver retries it', async () => {
    await failAllAttempts();
    await device.runtime.outbox.retry(device.getWrites()[0]);
    await device.waitUntilIdle();
    expect(device.getStoredPrices()).toEqual([2145]);
  });

  test('time offline uses no attempts', async () => {
    await device.setOnline(false);
    await submitReport();
    await device.advanceTime(MS_PER_HOUR);
    expect(device.getWrites()).toMatchObject([{ failedAttemptCount: 0 }]);
  });

  test('a reconnection cancels the backoff', async () => {
    device.proxy.faults.push('serverError');
    await submitReport();
    await device.setOnline(true);
    expect(device.getStoredPrices()).toEqual([2145]);
  });
});

describe('refusals', () => {
  test('a refusal while the form waits goes to the form, and is not kept', async () => {
    expect(await submitReport(450)).toMatchObject({ refusal: { code: 'bad_price' } });
    expect(device.getWrites()).toEqual([]);
  });

  test("a later refusal stays with the server's message, and is not retried", async () => {
    await device.setOnline(false);
    await submitReport(450);
    await device.setOnline(true);
    await device.restartApp();
    expect(device.getWrites()).toMatchObject([
      { refusal: { message: 'Enter a price between R10.00 and R40.00' } },
    ]);
    expect(device.proxy.writeRequests).toHaveLength(1);
  });
});

describe('replacing and deleting', () => {
  test('a new report replaces a pending one without an extra request', async () => {
    await device.setOnline(false);
    await submitReport(2145);
    await submitReport(2154);
    await device.setOnline(true);
    expect(device.getStoredPrices()).toEqual([2154]);
    expect(device.proxy.writeRequests).toHaveLength(1);
  });

  test.each(['lostReply', 'timeout'])(
    'a report replaced after a %s does not survive',
    async (fault) => {
      device.proxy.faults.push(fault);
      await submitReport(2145);
      await submitReport(2154);
      await device.proxy.deliverDelayedRequests();
      expect(device.getStoredPrices()).toEqual([2154]);
    },
  );

  test.each(['lostReply', 'timeout'])(
    'a report deleted after a %s does not survive',
    async (fault) => {
      device.proxy.faults.push(fault);
      const { writeId } = await submitReport();
      await device.runtime.outbox.deleteReport(writeId, device.getWrites()[0]);
      await device.waitUntilIdle();
      await device.proxy.deliverDelayedRequests();
      expect(device.getStoredPrices()).toEqual([]);
    },
  );
});

describe('a station added offline', () => {
  beforeEach(() => device.setOnline(false));

  test('is sent before its report, also when its first attempt fails', async () => {
    await submitReport(2145, await submitStation({ name: 'Karoo Diesel', distanceKm: 5 }));
    device.proxy.faults.push('serverError');
    await device.setOnline(true);
    await device.advanceTime(RETRY_DELAYS_MS[0]);
    expect(device.getStoredPrices()).toEqual([2145]);
  });

  test('passes its reports to the existing station that it duplicates', async () => {
    const queued = await submitStation({ name: 'ENGEN', distanceKm: 0.03 });
    await submitReport(2145, queued);
    await device.setOnline(true);
    expect(device.selectColumn('SELECT station_id FROM price_reports')).toEqual([engen.id]);
    expect(device.runtime.stores.outbox.getState().merges).toEqual([{ queued, existing: engen }]);
  });

  test('replaces an earlier queued report at the existing station that it duplicates', async () => {
    await submitReport(2145);
    await submitReport(2154, await submitStation({ name: 'ENGEN', distanceKm: 0.03 }));
    await device.setOnline(true);
    expect(device.getStoredPrices()).toEqual([2154]);
  });

  test('is discarded together with its reports', async () => {
    await submitReport(2145, await submitStation({ name: 'Karoo Diesel', distanceKm: 5 }));
    await device.runtime.outbox.discard(device.getWrites()[0]);
    expect(device.getWrites()).toEqual([]);
  });
});

describe('holding', () => {
  async function reportAndReconnectAfter(durationMs) {
    await device.setOnline(false);
    await submitReport();
    await device.advanceTime(durationMs);
    await device.setOnline(true);
  }

  test('a report that waited exactly 24 h is sent', async () => {
    await reportAndReconnectAfter(MS_PER_DAY);
    expect(device.getStoredPrices()).toEqual([2145]);
  });

  test('a report that waited over 24 h is held', async () => {
    await reportAndReconnectAfter(MS_PER_DAY + 1);
    expect(device.getWriteStatuses()).toEqual(['held']);
    expect(device.getStoredPrices()).toEqual([]);
  });

  test('a report that waited across a price change is held', async () => {
    await device.advanceTime(getNextPriceChangeMs(NOW_MS) - NOW_MS - MS_PER_MINUTE);
    await reportAndReconnectAfter(2 * MS_PER_MINUTE);
    expect(device.getWriteStatuses()).toEqual(['held']);
  });

  test('a held report is sent once the driver says that it still holds', async () => {
    await reportAndReconnectAfter(2 * MS_PER_DAY);
    await device.runtime.outbox.retry(device.getWrites()[0]);
    await device.waitUntilIdle();
    expect(device.getStoredPrices()).toEqual([2145]);
  });

  test('a station is sent however long it waited', async () => {
    await device.setOnline(false);
    await submitStation({ name: 'Karoo Diesel', distanceKm: 5 });
    await device.advanceTime(3 * MS_PER_DAY);
    await device.setOnline(true);
    expect(device.selectColumn('SELECT name FROM stations')).toContain('Karoo Diesel');
  });
});

test('a write that the device cannot store is rejected, and is neither queued nor sent', async () => {
  device.storage.fullKeys.add('gooivol.outbox');
  await expect(submitReport()).rejects.toThrow('No space left');
  await device.setOnline(true);
  expect(device.getWrites()).toEqual([]);
  expect(device.proxy.writeRequests).toEqual([]);
});
