import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/time';
import type { Database } from '../db/database';
import { defineStatement } from '../db/statement';
import type { DeviceKey } from '../devices/device-sql';
import { RefusalError } from '../refusal-error';
import { formatWait } from './format-wait';
import type { PriceKey } from './report-sql';

/** The minimum interval between one device's reports for the same station and fuel. */
const MIN_REPORT_INTERVAL_MS = 10 * MS_PER_MINUTE;
const MAX_REPORTS_PER_DAY = 30;

type ReportAttempt = PriceKey & { deviceKey: DeviceKey; reportedAtMs: number };

const selectIntervalWait = defineStatement<ReportAttempt, { reportId: string; waitMs: number }>(`
  SELECT id AS reportId, created_at_ms + ${MIN_REPORT_INTERVAL_MS} - :reportedAtMs AS waitMs
  FROM price_reports
  WHERE device_key = :deviceKey AND station_id = :stationId AND fuel_type = :fuelType
    AND created_at_ms > :reportedAtMs - ${MIN_REPORT_INTERVAL_MS}
  ORDER BY created_at_ms DESC
  LIMIT 1`);

// The limit lifts when the 30th newest report, deleted or not, leaves the 24-hour window.
const selectDailyWait = defineStatement<ReportAttempt, { waitMs: number }>(`
  SELECT reported_at_ms + ${MS_PER_DAY} - :reportedAtMs AS waitMs
  FROM (
    SELECT device_key, reported_at_ms FROM report_tombstones
    UNION ALL
    SELECT device_key, created_at_ms FROM price_reports
  )
  WHERE device_key = :deviceKey AND reported_at_ms > :reportedAtMs - ${MS_PER_DAY}
  ORDER BY waitMs DESC
  LIMIT 1 OFFSET ${MAX_REPORTS_PER_DAY - 1}`);

function createLimitError(reason: string, waitMs: number, blockingReportId?: string): RefusalError {
  const retryAfterSeconds = Math.ceil(waitMs / MS_PER_SECOND);
  const message = `${reason} Try again in ${formatWait(retryAfterSeconds)}.`;
  return new RefusalError('rate_limited', message, { retryAfterSeconds, blockingReportId });
}

/** Throws `rate_limited`, with the time until `attempt` would pass both limits. */
export function enforceReportLimits(database: Database, attempt: ReportAttempt): void {
  const intervalWait = selectIntervalWait(database).get(attempt);
  const dailyWait = selectDailyWait(database).get(attempt);
  if (dailyWait) {
    throw createLimitError(
      `You've reached the limit of ${MAX_REPORTS_PER_DAY} reports a day.`,
      Math.max(dailyWait.waitMs, intervalWait?.waitMs ?? 0),
    );
  }
  if (intervalWait) {
    throw createLimitError(
      'You reported this fuel here a moment ago.',
      intervalWait.waitMs,
      intervalWait.reportId,
    );
  }
}
