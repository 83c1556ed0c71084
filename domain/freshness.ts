import { MS_PER_DAY, MS_PER_HOUR } from './time';

export type Freshness = 'green' | 'amber' | 'red' | 'stale';

/** A price of exactly this age is still red. */
export const STALE_AFTER_MS = 7 * MS_PER_DAY;

/** Classifies `ageMs`, the time since a price was last reported or confirmed. */
export function classifyFreshness(ageMs: number): Freshness {
  if (ageMs < 24 * MS_PER_HOUR) return 'green';
  if (ageMs < 72 * MS_PER_HOUR) return 'amber';
  if (ageMs <= STALE_AFTER_MS) return 'red';
  return 'stale';
}
