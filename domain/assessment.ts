import type { Price } from './contract';
import { classifyFreshness, type Freshness } from './freshness';
import { differsByMoreThanPercent } from './money';
import { predatesPriceChange } from './price-calendar';

const UNUSUAL_DIFFERENCE_PERCENT = 10;
/** This many confirmations clear the `unusual` doubt. */
const VERIFYING_CONFIRMATION_COUNT = 2;

export type Doubt = 'beforePriceChange' | 'unusuallyLow' | 'unusuallyHigh' | 'old';

/** Derived whenever a price is shown, and never stored. A null `doubt` means trusted. */
export type Assessment = { ageMs: number; freshness: Freshness; doubt: Doubt | null };

export type AssessmentContext = { nowMs: number; nationalMedianCents: number | null };

type AssessablePrice = Pick<Price, 'priceCents' | 'lastActivityAt' | 'confirmations'>;

function findOutlierDoubt(price: AssessablePrice, medianCents: number | null): Doubt | null {
  if (
    medianCents === null ||
    price.confirmations >= VERIFYING_CONFIRMATION_COUNT ||
    !differsByMoreThanPercent(price.priceCents, medianCents, UNUSUAL_DIFFERENCE_PERCENT)
  ) {
    return null;
  }
  return price.priceCents < medianCents ? 'unusuallyLow' : 'unusuallyHigh';
}

export function assessPrice(price: AssessablePrice, context: AssessmentContext): Assessment {
  const lastActivityMs = Date.parse(price.lastActivityAt);
  const ageMs = Math.max(0, context.nowMs - lastActivityMs);
  const freshness = classifyFreshness(ageMs);
  if (predatesPriceChange(lastActivityMs, context.nowMs)) {
    return { ageMs, freshness, doubt: 'beforePriceChange' };
  }
  const ageDoubt = freshness === 'red' || freshness === 'stale' ? 'old' : null;
  const doubt = findOutlierDoubt(price, context.nationalMedianCents) ?? ageDoubt;
  return { ageMs, freshness, doubt };
}
