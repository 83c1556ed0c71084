import type { Coordinates } from './geo';
import { MS_PER_MINUTE } from './time';

const GOOD_ACCURACY_METRES = 100;
const RECENT_FIX_AGE_MS = 2 * MS_PER_MINUTE;

/** A position reading. `timestampMs` is on the device's clock, not the server's. */
export type Fix = Coordinates & { accuracyMetres: number | null; timestampMs: number };

export function isRecentFix(fix: Fix, deviceNowMs: number): boolean {
  return deviceNowMs - fix.timestampMs < RECENT_FIX_AGE_MS;
}

/** Only a good fix preselects a station or locates a new one. */
export function isGoodFix(fix: Fix, deviceNowMs: number): boolean {
  return (
    fix.accuracyMetres !== null &&
    fix.accuracyMetres <= GOOD_ACCURACY_METRES &&
    isRecentFix(fix, deviceNowMs)
  );
}

/** Android may stamp a fix with satellite time, which is `clockOffsetMs` from a wrong device clock. */
export function alignToDeviceClock(fix: Fix, deviceNowMs: number, clockOffsetMs: number): Fix {
  const shiftedMs = fix.timestampMs - clockOffsetMs;
  const isSatelliteTime =
    Math.abs(deviceNowMs - shiftedMs) < Math.abs(deviceNowMs - fix.timestampMs);
  return isSatelliteTime ? { ...fix, timestampMs: shiftedMs } : fix;
}
