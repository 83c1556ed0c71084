import type { StorageContext } from '../context';
import { runInTransaction } from '../db/database';
import { findOrCreateDeviceKey } from '../devices/device-sql';
import { refreshCurrentPrice } from '../prices/current-prices';
import { RefusalError } from '../refusal-error';
import { deleteReportRow, findReport, type ReportRow } from './report-sql';
import { saveTombstone } from './tombstone-sql';

/** Deletes any device's report, within the caller's transaction. */
export function deleteReport({ database, clock }: StorageContext, report: ReportRow): void {
  const { id: reportId, deviceKey, reportedAtMs } = report;
  deleteReportRow(database, reportId);
  saveTombstone(database, { deviceKey, reportId, reportedAtMs }, clock.getNowMs());
  refreshCurrentPrice(database, report);
}

export function deleteOwnReport(context: StorageContext, deviceId: string, reportId: string): void {
  const { database, clock } = context;
  runInTransaction(database, () => {
    const deviceKey = findOrCreateDeviceKey(database, deviceId);
    const report = findReport(database, reportId, deviceKey);
    if (!report) {
      // A POST that timed out on the phone may still arrive.
      saveTombstone(database, { deviceKey, reportId, reportedAtMs: null }, clock.getNowMs());
      return;
    }
    if (!report.mine) throw new RefusalError('not_yours', 'You can only delete your own reports');
    deleteReport(context, report);
  });
}
