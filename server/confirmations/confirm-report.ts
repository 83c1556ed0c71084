import type { NewConfirmation, Report } from '../../domain/contract';
import { REFUSAL_MESSAGES } from '../../domain/refusal';
import type { StorageContext } from '../context';
import { runInTransaction } from '../db/database';
import { findOrCreateDeviceKey } from '../devices/device-sql';
import { hasSameFields, type WriteResult } from '../idempotency';
import { refreshCurrentPrice } from '../prices/current-prices';
import { createIdTakenError, RefusalError } from '../refusal-error';
import { getReport } from '../reports/report-sql';
import { findConfirmation, insertConfirmation } from './confirmation-sql';

export function confirmReport(
  { database, clock }: StorageContext,
  deviceId: string,
  { id, reportId }: NewConfirmation & { reportId: string },
): WriteResult<Report> {
  return runInTransaction(database, () => {
    const deviceKey = findOrCreateDeviceKey(database, deviceId);
    const report = getReport(database, reportId, deviceKey);
    const confirmation = { id, reportId, deviceKey };
    const stored = findConfirmation(database, id);
    if (stored) {
      if (!hasSameFields(stored, confirmation)) throw createIdTakenError();
      return { resource: report, isCreated: false };
    }

    if (report.mine) throw new RefusalError('own_report', REFUSAL_MESSAGES.own_report);
    if (report.confirmedByMe) {
      throw new RefusalError('already_confirmed', REFUSAL_MESSAGES.already_confirmed);
    }
    insertConfirmation(database, { ...confirmation, createdAtMs: clock.getNowMs() });
    refreshCurrentPrice(database, report);
    return { resource: getReport(database, reportId, deviceKey), isCreated: true };
  });
}
