// Fuel prices change nationally at 00:01 SAST on the first Wednesday of each month.
import { MS_PER_DAY, MS_PER_HOUR } from './time';

/** South Africa has no daylight saving time. */
const SAST_OFFSET_MS = 2 * MS_PER_HOUR;
const WEDNESDAY = 3;

/** Returns the price change of the month that is `monthOffset` months from that of `nowMs`. */
function getMonthlyChangeMs(nowMs: number, monthOffset: number): number {
  const localNow = new Date(nowMs + SAST_OFFSET_MS);
  const year = localNow.getUTCFullYear();
  const month = localNow.getUTCMonth() + monthOffset;
  const firstWeekday = new Date(Date.UTC(year, month, 1)).getUTCDay();
  const dayOfMonth = 1 + ((WEDNESDAY - firstWeekday + 7) % 7);
  return Date.UTC(year, month, dayOfMonth, 0, 1) - SAST_OFFSET_MS;
}

/** Returns the latest price change at or before `nowMs`. */
export function getLastPriceChangeMs(nowMs: number): number {
  const changeMs = getMonthlyChangeMs(nowMs, 0);
  return changeMs <= nowMs ? changeMs : getMonthlyChangeMs(nowMs, -1);
}

/** Returns the first price change after `nowMs`. */
export function getNextPriceChangeMs(nowMs: number): number {
  const changeMs = getMonthlyChangeMs(nowMs, 0);
  return changeMs > nowMs ? changeMs : getMonthlyChangeMs(nowMs, 1);
}

export function predatesPriceChange(timestampMs: number, nowMs: number): boolean {
  return timestampMs < getLastPriceChangeMs(nowMs);
}

/** Counts SAST calendar days: 2 on the Monday before a change, 1 on the Tuesday. */
export function countDaysToPriceChange(nowMs: number): number {
  const toLocalDay = (timestampMs: number): number =>
    Math.floor((timestampMs + SAST_OFFSET_MS) / MS_PER_DAY);
  return toLocalDay(getNextPriceChangeMs(nowMs)) - toLocalDay(nowMs);
}
