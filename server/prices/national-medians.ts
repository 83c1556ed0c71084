import type { NationalMedians } from '../../domain/contract';
import { FUEL_TYPES, type FuelType } from '../../domain/fuel';
import { computeNationalMedianCents, getNationalMedianCutoffMs } from '../../domain/median';
import { getNextPriceChangeMs } from '../../domain/price-calendar';
import { MS_PER_MINUTE } from '../../domain/time';
import type { StorageContext } from '../context';
import type { Database } from '../db/database';
import { defineStatement } from '../db/statement';

const MAX_CACHE_AGE_MS = MS_PER_MINUTE;
/** With fewer prices, one report can move a median, and recomputing them is cheap. */
export const MIN_CACHED_PRICE_COUNT = 200;

type Snapshot = {
  medians: NationalMedians;
  priceCount: number;
  computedAtMs: number;
  expiresAtMs: number;
};

const selectActivePrices = defineStatement<{ fuelType: FuelType; cutoffMs: number }, number>(`
  SELECT price_cents
  FROM current_prices INDEXED BY current_prices_by_activity
  WHERE fuel_type = :fuelType AND last_activity_at_ms >= :cutoffMs`);

function computeSnapshot(database: Database, nowMs: number): Snapshot {
  const cutoffMs = getNationalMedianCutoffMs(nowMs);
  const medians = {} as NationalMedians;
  let priceCount = 0;
  for (const fuelType of FUEL_TYPES) {
    const pricesCents = selectActivePrices(database).pluck().all({ fuelType, cutoffMs });
    medians[fuelType] = computeNationalMedianCents(pricesCents);
    priceCount += pricesCents.length;
  }
  const expiresAtMs = Math.min(nowMs + MAX_CACHE_AGE_MS, getNextPriceChangeMs(nowMs));
  return { medians, priceCount, computedAtMs: nowMs, expiresAtMs };
}

function isReusable({ priceCount, computedAtMs, expiresAtMs }: Snapshot, nowMs: number): boolean {
  return priceCount >= MIN_CACHED_PRICE_COUNT && nowMs >= computedAtMs && nowMs < expiresAtMs;
}

export type NationalMedianCache = { getNationalMedians: () => NationalMedians };

export function createNationalMedianCache({
  database,
  clock,
}: StorageContext): NationalMedianCache {
  let snapshot: Snapshot | undefined;
  return {
    getNationalMedians: () => {
      const nowMs = clock.getNowMs();
      if (!snapshot || !isReusable(snapshot, nowMs)) snapshot = computeSnapshot(database, nowMs);
      return snapshot.medians;
    },
  };
}
