const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

function formatUnit(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

/** Formats a wait for the driver, rounded up: "45 seconds", "7 minutes", "3 hours 20 minutes". */
export function formatWait(waitSeconds: number): string {
  if (waitSeconds < SECONDS_PER_MINUTE) return formatUnit(waitSeconds, 'second');

  const totalMinutes = Math.ceil(waitSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return formatUnit(minutes, 'minute');
  if (minutes === 0) return formatUnit(hours, 'hour');
  return `${formatUnit(hours, 'hour')} ${formatUnit(minutes, 'minute')}`;
}
