import { findBestStop, type BestStop, type FillProfile } from './best-stop';
import type { Comparison } from './comparison';

export type Recommendation =
  ({ kind: 'bestStop' } & BestStop) | { kind: 'pricesJustChanged' } | { kind: 'noTrustedPrice' };

/** Returns the best stop for `profile`, or the reason that none can be named. */
export function recommendStop(comparison: Comparison, profile: FillProfile): Recommendation {
  if (comparison.isMostlyBeforeChange) return { kind: 'pricesJustChanged' };
  const bestStop = findBestStop(comparison.frontier, profile);
  return bestStop ? { kind: 'bestStop', ...bestStop } : { kind: 'noTrustedPrice' };
}
