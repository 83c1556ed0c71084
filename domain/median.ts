import { STALE_AFTER_MS } from './freshness';
import { getLastPriceChangeMs } from './price-calendar';

const MIN_NATIONAL_PRICE_COUNT = 3;

/** For an even count, returns the rounded mean of the middle two; for no prices, null. */
export function computeMedianCents(pricesCents: readonly number[]): number | null {
  const sorted = Int32Array.from(pricesCents).sort();
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : Math.round((lower + upper) / 2);
}

/** Returns the earliest last activity, inclusive, of a price that counts in the national median. */
export function getNationalMedianCutoffMs(nowMs: number): number {
  return Math.max(nowMs - STALE_AFTER_MS, getLastPriceChangeMs(nowMs));
}

/** `pricesCents` holds one fuel's current prices with activity at or after the cutoff. */
export function computeNationalMedianCents(pricesCents: readonly number[]): number | null {
  return pricesCents.length < MIN_NATIONAL_PRICE_COUNT ? null : computeMedianCents(pricesCents);
}
