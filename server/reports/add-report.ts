import type { NewReport, Report } from '../../domain/contract';
import { formatPriceRangeError, isPriceInRange } from '../../domain/money';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/database';
import { type DeviceKey, findOrCreateDeviceKey } from '../devices/device-sql';
import { hasSameFields, type WriteResult } from '../idempotency';
import { refreshCurrentPrice } from '../prices/current-prices';
import { createIdTakenError, createNotFoundError, RefusalError } from '../refusal-error';
import { findStation } from '../stations/station-sql';
import { enforceReportLimits } from './report-limits';
import { findReport, getReport, insertReport, toReport } from './report-sql';
import { hasTombstone } from './tombstone-sql';

export type ReportContext = Pick<ServerContext, 'database' | 'clock' | 'priceRange'>;

function createReport(
  { database, clock, priceRange }: ReportContext,
  deviceKey: DeviceKey,
  newReport: NewReport,
): Report {
  const nowMs = clock.getNowMs();
  if (hasTombstone(database, { deviceKey, reportId: newReport.id }, nowMs)) {
    throw new RefusalError('id_taken', 'This report has been deleted');
  }
  if (!isPriceInRange(newReport.priceCents, priceRange)) {
    throw new RefusalError('bad_price', formatPriceRangeError(priceRange));
  }
  if (!findStation(database, newReport.stationId)) throw createNotFoundError('station');

  const record = { ...newReport, deviceKey, reportedAtMs: nowMs };
  enforceReportLimits(database, record);
  insertReport(database, record);
  refreshCurrentPrice(database, newReport);
  return getReport(database, newReport.id, deviceKey);
}

export function addReport(
  context: ReportContext,
  deviceId: string,
  newReport: NewReport,
): WriteResult<Report> {
  const { database } = context;
  return runInTransaction(database, () => {
    const deviceKey = findOrCreateDeviceKey(database, deviceId);
    const stored = findReport(database, newReport.id, deviceKey);
    if (stored) {
      if (!stored.mine || !hasSameFields(stored, newReport)) throw createIdTakenError();
      return { resource: toReport(stored), isCreated: false };
    }
    return { resource: createReport(context, deviceKey, newReport), isCreated: true };
  });
}
