import type { Station } from '../domain/contract';
import type { FuelType } from '../domain/fuel';
import { getLastPriceChangeMs } from '../domain/price-calendar';
import { MS_PER_DAY, MS_PER_HOUR } from '../domain/time';
import type { ServerContext } from '../server/context';
import { runInTransaction } from '../server/db/database';
import { findStation } from '../server/stations/station-sql';
import { SAMPLE_STATIONS } from './sample-stations';
import { createSeeder, type Seeder } from './seeder';

/** Earlier Diesel 50ppm reports: days before the current one, and cents above it. */
const HISTORY = [
  [16, -95],
  [9, -80],
  [1.5, 15],
] as const;

/** Keeps a green price after the last price change, so that Home names a best stop on any day. */
function computeAgeMs(ageHours: number, nowMs: number): number {
  if (ageHours >= 24) return ageHours * MS_PER_HOUR;
  return (ageHours / 24) * Math.min(MS_PER_DAY, nowMs - getLastPriceChangeMs(nowMs));
}

function addHistory(seeder: Seeder, station: Station, priceCents: number, ageMs: number): void {
  for (const [dayCount, differenceCents] of HISTORY) {
    seeder.addReport(station, {
      priceCents: priceCents + differenceCents,
      ageMs: ageMs + dayCount * MS_PER_DAY,
    });
  }
}

function listFuelPrices(dieselCents: number, stationIndex: number): [FuelType, number][] {
  const prices: [FuelType, number][] = [
    ['D50', dieselCents],
    ['P95', 2163],
    ['D10', dieselCents + 45],
    ['D500', dieselCents - 35],
    ['P93', 2148],
  ];
  return prices.slice(0, 1 + (stationIndex % prices.length));
}

function hasRecentReport({ database, clock }: ServerContext): boolean {
  const query = database.prepare('SELECT 1 FROM price_reports WHERE created_at_ms > ?');
  return query.get(clock.getNowMs() - MS_PER_HOUR) !== undefined;
}

/** Adds the missing sample stations, and new prices once the old ones have aged. Deletes nothing. */
export function seedSampleData(context: ServerContext): void {
  if (hasRecentReport(context)) return;
  const seeder = createSeeder(context);
  runInTransaction(context.database, () => {
    for (const [index, sample] of SAMPLE_STATIONS.entries()) {
      const storedStation = findStation(context.database, sample.station.id);
      const station = storedStation ?? seeder.addStation(sample.station);
      if (sample.priceCents === null) continue;

      const ageMs = computeAgeMs(sample.ageHours, context.clock.getNowMs());
      const confirmations = ageMs < MS_PER_DAY ? index % 4 : 0;
      if (!storedStation) addHistory(seeder, station, sample.priceCents, ageMs);
      for (const [fuelType, priceCents] of listFuelPrices(sample.priceCents, index)) {
        seeder.addReport(station, { fuelType, priceCents, ageMs, confirmations });
      }
    }
  });
}
