import type { Doubt } from '../../domain/assessment';
import type { Report, Station } from '../../domain/contract';
import { FUEL_NAMES } from '../../domain/fuel';
import { formatPrice } from '../../domain/money';
import { getLastPriceChangeMs } from '../../domain/price-calendar';
import type { PriceSubject } from '../outbox/write';
import { formatAddress, hasGenericName } from './format-station';
import { formatAge, formatShortDate } from './format-time';

/** Formats as "the 6 Jan price change". */
export function formatLastPriceChange(nowMs: number): string {
  return `the ${formatShortDate(getLastPriceChangeMs(nowMs))} price change`;
}

/** `old` has no label, because the price's colour and age already convey it. */
export function isLabelledDoubt(doubt: Doubt | null): boolean {
  return doubt !== null && doubt !== 'old';
}

export function formatDoubt(doubt: Doubt | null, nowMs: number): string | null {
  if (!isLabelledDoubt(doubt)) return null;
  if (doubt === 'beforePriceChange') return `Before ${formatLastPriceChange(nowMs)}`;
  return doubt === 'unusuallyLow' ? 'Unusually low' : 'Unusually high';
}

/** Formats as "16c less than", "R1.20 more than" or "The same as". */
export function formatDifference(priceCents: number, referenceCents: number): string {
  const differenceCents = Math.abs(priceCents - referenceCents);
  if (differenceCents === 0) return 'The same as';
  const amount = differenceCents < 100 ? `${differenceCents}c` : formatPrice(differenceCents);
  return `${amount} ${priceCents < referenceCents ? 'less' : 'more'} than`;
}

/** Formats as "Diesel 50ppm R21.45 at Acacia Motors". */
export function formatPriceSubject({ fuelType, priceCents, station }: PriceSubject): string {
  return `${FUEL_NAMES[fuelType]} ${formatPrice(priceCents)} at ${station.name}`;
}

export function formatShareText(station: Station, report: Report, nowMs: number): string {
  const address = hasGenericName(station) ? formatAddress(station) : '';
  const stationName = address ? `${station.name} (${address})` : station.name;
  const price = `${FUEL_NAMES[report.fuelType]} ${formatPrice(report.priceCents)}/L`;
  const reportAge = formatAge(nowMs - Date.parse(report.reportedAt));
  const activityAge = formatAge(nowMs - Date.parse(report.lastActivityAt));
  const confirmation = activityAge === reportAge ? '' : `, confirmed ${activityAge}`;
  return `${price} at ${stationName}, reported ${reportAge}${confirmation}`;
}
