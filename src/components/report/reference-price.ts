import type { AssessmentContext } from '../../../domain/assessment';
import type { Report } from '../../../domain/contract';
import { formatPrice } from '../../../domain/money';
import { predatesPriceChange } from '../../../domain/price-calendar';
import { formatDifference, formatLastPriceChange } from '../../utils/format-price';

/** The price that a typed price is compared with. */
export type ReferencePrice = { priceCents: number; description: string };

/** Returns the station's latest price, or where it has none, the national median. */
export function selectReferencePrice(
  latestReport: Report | undefined,
  { nowMs, nationalMedianCents }: AssessmentContext,
): ReferencePrice | null {
  if (latestReport) {
    const { priceCents, lastActivityAt } = latestReport;
    const description = predatesPriceChange(Date.parse(lastActivityAt), nowMs)
      ? `the ${formatPrice(priceCents)} from before ${formatLastPriceChange(nowMs)}`
      : `the current ${formatPrice(priceCents)}`;
    return { priceCents, description };
  }
  if (nationalMedianCents === null) return null;
  const description = `the typical ${formatPrice(nationalMedianCents)} nationally`;
  return { priceCents: nationalMedianCents, description };
}

/** Formats as "16c less than the current R31.45". */
export function compareWithReference(priceCents: number, reference: ReferencePrice): string {
  return `${formatDifference(priceCents, reference.priceCents)} ${reference.description}`;
}
