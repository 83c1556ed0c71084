export type PriceRange = { priceMinCents: number; priceMaxCents: number };

export const DEFAULT_PRICE_RANGE: PriceRange = { priceMinCents: 1000, priceMaxCents: 4000 };

/** Formats non-negative `priceCents` without the currency symbol: 2145 becomes "21.45". */
export function formatAmount(priceCents: number): string {
  return `${Math.floor(priceCents / 100)}.${String(priceCents % 100).padStart(2, '0')}`;
}

/** Formats non-negative `priceCents` as "R21.45", in every locale. */
export function formatPrice(priceCents: number): string {
  return `R${formatAmount(priceCents)}`;
}

export function isPriceInRange(priceCents: number, range: PriceRange): boolean {
  return (
    Number.isInteger(priceCents) &&
    priceCents >= range.priceMinCents &&
    priceCents <= range.priceMaxCents
  );
}

export function formatPriceRangeError({ priceMinCents, priceMaxCents }: PriceRange): string {
  return `Enter a price between ${formatPrice(priceMinCents)} and ${formatPrice(priceMaxCents)}`;
}

/** Uses integer arithmetic, so a difference of exactly `percent` returns false. */
export function differsByMoreThanPercent(
  priceCents: number,
  referenceCents: number,
  percent: number,
): boolean {
  return Math.abs(priceCents - referenceCents) * 100 > referenceCents * percent;
}
