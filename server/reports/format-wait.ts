import { formatCount } from '../../domain/text';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Formats a wait for the driver, rounded up: "45 seconds", "7 minutes", "3 hours 20 minutes". */
export function formatWait(waitSeconds: number): string {
  if (waitSeconds < SECONDS_PER_MINUTE) return formatCount(waitSeconds, 'second');

  const totalMinutes = Math.ceil(waitSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return formatCount(minutes, 'minute');
  if (minutes === 0) return formatCount(hours, 'hour');
  return `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}
