import { z } from 'zod';

import type { OwnReportsReply } from '../../domain/contract';
import type { Database } from '../db/database';
import { listDeviceReports, type ReportCursor, toReport } from '../reports/report-sql';
import { getStation } from '../stations/station-sql';
import { findDeviceKey } from './device-sql';

const PAGE_SIZE = 50;
const FIRST_PAGE_CURSOR: ReportCursor = { reportedAtMs: Infinity, sequence: Infinity };

function formatCursor({ reportedAtMs, sequence }: ReportCursor): string {
  return `${reportedAtMs}-${sequence}`;
}

export const cursorSchema = z
  .string()
  .regex(/^\d{1,15}-\d{1,15}$/, 'expected the nextCursor of an earlier page')
  .transform((text): ReportCursor => {
    const [reportedAtMs, sequence] = text.split('-');
    return { reportedAtMs: Number(reportedAtMs), sequence: Number(sequence) };
  });

export function listOwnReports(
  database: Database,
  deviceId: string,
  cursor = FIRST_PAGE_CURSOR,
): Omit<OwnReportsReply, 'now'> {
  const viewerKey = findDeviceKey(database, deviceId);
  // The extra row tells whether there is a next page.
  const rows = listDeviceReports(database, { viewerKey, ...cursor, limit: PAGE_SIZE + 1 });
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  return {
    reports: pageRows.map((row) => ({
      ...toReport(row),
      station: getStation(database, row.stationId),
    })),
    nextCursor: lastRow && rows.length > PAGE_SIZE ? formatCursor(lastRow) : null,
  };
}
