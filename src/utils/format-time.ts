import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time';

// en-GB has the same month names as en-ZA, without its zero-padded days ("06 Jan").
function createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-GB', { timeZone: 'Africa/Johannesburg', ...options });
}

const SHORT_DATE_FORMAT = createFormat({ day: 'numeric', month: 'short' });
const LONG_DATE_FORMAT = createFormat({ day: 'numeric', month: 'long' });
const TIME_FORMAT = createFormat({ hour: '2-digit', minute: '2-digit' });

export function formatAge(ageMs: number): string {
  if (ageMs < MS_PER_MINUTE) return 'just now';
  if (ageMs < MS_PER_HOUR) return `${Math.floor(ageMs / MS_PER_MINUTE)} min ago`;
  if (ageMs < 2 * MS_PER_DAY) return `${Math.floor(ageMs / MS_PER_HOUR)} h ago`;
  return `${Math.floor(ageMs / MS_PER_DAY)} d ago`;
}

/** Formats as "6 Jan". */
export function formatShortDate(timestampMs: number): string {
  return SHORT_DATE_FORMAT.format(timestampMs);
}

/** Formats as "3 February". */
export function formatLongDate(timestampMs: number): string {
  return LONG_DATE_FORMAT.format(timestampMs);
}

/** Formats as "11:42" on the day of `nowMs`, and as "6 Jan, 11:42" on any other. */
export function formatTime(timestampMs: number, nowMs: number): string {
  const date = formatShortDate(timestampMs);
  const time = TIME_FORMAT.format(timestampMs);
  return date === formatShortDate(nowMs) ? time : `${date}, ${time}`;
}
