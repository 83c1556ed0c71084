import fc from 'fast-check';

import { FUEL_TYPES } from '../../domain/fuel';
import { MS_PER_DAY, MS_PER_MINUTE, toIsoTimestamp } from '../../domain/time';
import { setUpServer } from '../../test/server/set-up';

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'report',
    'report',
    'report',
    'report',
    'confirm',
    'confirm',
    'confirm',
    'delete',
    'delete',
    'erase',
  ),
  deviceIndex: fc.nat(2),
  stationIndex: fc.nat(1),
  reportIndex: fc.nat(100),
  fuelType: fc.constantFrom('D50', 'P95'),
  priceCents: fc.integer({ min: 1000, max: 4000 }),
  // Zero makes equal timestamps, and a negative step stores reports out of order.
  clockStepMs: fc.constantFrom(0, 0, 1, -MS_PER_MINUTE, 10 * MS_PER_MINUTE, 8 * MS_PER_DAY),
});

/** Applies the specification's definition of StationPrice to the raw rows. */
function computeExpectedRow(database, station, fuelType) {
  const report = database
    .prepare('SELECT * FROM price_reports ORDER BY sequence')
    .all()
    .filter((row) => row.station_id === station.id && row.fuel_type === fuelType)
    .sort((a, b) => a.created_at_ms - b.created_at_ms)
    .at(-1);
  if (!report)
    return { priceCents: null, lastActivityAtMs: null, listing: { station, price: null } };

  const confirmationTimesMs = database
    .prepare('SELECT created_at_ms FROM confirmations WHERE report_sequence = ?')
    .pluck()
    .all(report.sequence);
  const lastActivityAtMs = Math.max(report.created_at_ms, ...confirmationTimesMs);
  const price = {
    reportId: report.id,
    priceCents: report.price_cents,
    reportedAt: toIsoTimestamp(report.created_at_ms),
    lastActivityAt: toIsoTimestamp(lastActivityAtMs),
    confirmations: confirmationTimesMs.length,
  };
  return { priceCents: report.price_cents, lastActivityAtMs, listing: { station, price } };
}

function readStoredRow(database, station, fuelType) {
  const row = database
    .prepare('SELECT * FROM current_prices WHERE station_id = ? AND fuel_type = ?')
    .get(station.id, fuelType);
  return {
    priceCents: row.price_cents,
    lastActivityAtMs: row.last_activity_at_ms,
    listing: JSON.parse(row.listing_json),
  };
}

async function sendOperation({ clients, stations, storedReports }, operation) {
  const { kind, deviceIndex, stationIndex, reportIndex, fuelType, priceCents } = operation;
  const client = clients[deviceIndex];
  const target = storedReports[reportIndex % storedReports.length];
  if (kind === 'erase') return client.delete('/me');
  if (kind === 'confirm') return target && client.postConfirmation(target);
  if (kind === 'delete') return target?.author.delete(`/reports/${target.id}`);

  const reply = await client.postReport(stations[stationIndex], { fuelType, priceCents });
  if (reply.status === 201) storedReports.push({ id: reply.body.report.id, author: client });
  return reply;
}

test('current_prices matches the raw rows after any sequence of writes', async () => {
  const successCounts = { report: 0, confirm: 0, delete: 0, erase: 0 };

  async function checkHistory(operations) {
    const { database, clock, seeder, createClient } = await setUpServer();
    const stations = [1, 2].map((distanceKm) => seeder.addStation({ name: 'Engen', distanceKm }));
    const state = {
      stations,
      clients: [createClient(), createClient(), createClient()],
      storedReports: [],
    };

    for (const operation of operations) {
      clock.advanceMs(operation.clockStepMs);
      const reply = await sendOperation(state, operation);
      if (reply?.status < 300) successCounts[operation.kind]++;

      for (const station of stations) {
        for (const fuelType of FUEL_TYPES) {
          expect(readStoredRow(database, station, fuelType)).toEqual(
            computeExpectedRow(database, station, fuelType),
          );
        }
      }
    }
  }

  const historyArbitrary = fc.array(operationArbitrary, { maxLength: 50, size: 'max' });
  await fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), {
    seed: 20270109,
    numRuns: 60,
  });
  expect(Math.min(...Object.values(successCounts))).toBeGreaterThan(50);
});
