import type { NewReport, Price, Report } from '../../domain/contract';
import { toIsoTimestamp } from '../../domain/time';
import type { Database } from '../db/database';
import { defineStatement } from '../db/statement';
import type { DeviceKey } from '../devices/device-sql';
import { createNotFoundError } from '../refusal-error';

/** Identifies one current price. */
export type PriceKey = Pick<NewReport, 'stationId' | 'fuelType'>;

/** A report's position in chronological order. */
export type ReportCursor = { reportedAtMs: number; sequence: number };

export type ReportRow = NewReport &
  ReportCursor & {
    deviceKey: DeviceKey;
    lastActivityAtMs: number;
    confirmations: number;
    mine: 0 | 1;
    confirmedByMe: 0 | 1;
  };

/** The device that `mine` and `confirmedByMe` refer to. */
type Viewer = { viewerKey: DeviceKey | null };
type ReportRecord = NewReport & { deviceKey: DeviceKey; reportedAtMs: number };
type NewestReportsQuery = PriceKey & Viewer & { limit: number };
type DeviceReportsQuery = ReportCursor & Viewer & { limit: number };

const REPORT_CONFIRMATIONS = 'confirmations WHERE report_sequence = report.sequence';

const SELECT_REPORTS = `
  SELECT id, station_id AS stationId, fuel_type AS fuelType, price_cents AS priceCents,
         created_at_ms AS reportedAtMs, sequence, device_key AS deviceKey,
         max(created_at_ms, (SELECT coalesce(max(created_at_ms), 0) FROM ${REPORT_CONFIRMATIONS}))
           AS lastActivityAtMs,
         (SELECT count(*) FROM ${REPORT_CONFIRMATIONS}) AS confirmations,
         device_key IS :viewerKey AS mine,
         EXISTS (SELECT 1 FROM ${REPORT_CONFIRMATIONS} AND device_key = :viewerKey) AS confirmedByMe
  FROM price_reports AS report`;

// Without the unary plus, SQLite recompiles the statement whenever :limit is bound.
const ORDER_AND_LIMIT = 'ORDER BY created_at_ms DESC, sequence DESC LIMIT +:limit';

export function toPrice(row: ReportRow): Price {
  return {
    reportId: row.id,
    priceCents: row.priceCents,
    reportedAt: toIsoTimestamp(row.reportedAtMs),
    lastActivityAt: toIsoTimestamp(row.lastActivityAtMs),
    confirmations: row.confirmations,
  };
}

export function toReport(row: ReportRow): Report {
  const { reportId, ...priceFields } = toPrice(row);
  return {
    id: reportId,
    stationId: row.stationId,
    fuelType: row.fuelType,
    ...priceFields,
    mine: row.mine === 1,
    confirmedByMe: row.confirmedByMe === 1,
  };
}

const selectReport = defineStatement<Viewer & { id: string }, ReportRow>(
  `${SELECT_REPORTS} WHERE id = :id`,
);

export function findReport(
  database: Database,
  id: string,
  viewerKey: DeviceKey | null,
): ReportRow | undefined {
  return selectReport(database).get({ id, viewerKey });
}

/** Throws the `not_found` refusal for an unknown `id`. */
export function getReport(database: Database, id: string, viewerKey: DeviceKey): Report {
  const row = findReport(database, id, viewerKey);
  if (!row) throw createNotFoundError('report');
  return toReport(row);
}

const selectNewestReports = defineStatement<NewestReportsQuery, ReportRow>(`
  ${SELECT_REPORTS}
  WHERE station_id = :stationId AND fuel_type = :fuelType
  ${ORDER_AND_LIMIT}`);

export function listNewestReports(database: Database, query: NewestReportsQuery): ReportRow[] {
  return selectNewestReports(database).all(query);
}

const selectDeviceReports = defineStatement<DeviceReportsQuery, ReportRow>(`
  ${SELECT_REPORTS}
  WHERE device_key = :viewerKey AND (created_at_ms, sequence) < (:reportedAtMs, :sequence)
  ${ORDER_AND_LIMIT}`);

/** Lists the viewer's own reports that are older than the cursor, newest first. */
export function listDeviceReports(database: Database, query: DeviceReportsQuery): ReportRow[] {
  return selectDeviceReports(database).all(query);
}

const selectPriceKeysOfDevice = defineStatement<{ deviceKey: DeviceKey }, PriceKey>(`
  SELECT DISTINCT station_id AS stationId, fuel_type AS fuelType
  FROM price_reports
  WHERE device_key = :deviceKey
     OR sequence IN (SELECT report_sequence FROM confirmations WHERE device_key = :deviceKey)`);

/** Lists each station and fuel that the device has reported or confirmed. */
export function listPriceKeysOfDevice(database: Database, deviceKey: DeviceKey): PriceKey[] {
  return selectPriceKeysOfDevice(database).all({ deviceKey });
}

const insertReportRow = defineStatement<ReportRecord>(`
  INSERT INTO price_reports (id, station_id, fuel_type, price_cents, device_key, created_at_ms)
  VALUES (:id, :stationId, :fuelType, :priceCents, :deviceKey, :reportedAtMs)`);

export function insertReport(database: Database, record: ReportRecord): void {
  insertReportRow(database).run(record);
}

const deleteById = defineStatement<{ id: string }>('DELETE FROM price_reports WHERE id = :id');

/** The foreign key cascades to the report's confirmations. */
export function deleteReportRow(database: Database, id: string): void {
  deleteById(database).run({ id });
}

const deleteByDevice = defineStatement<{ deviceKey: DeviceKey }>(
  'DELETE FROM price_reports WHERE device_key = :deviceKey',
);

export function deleteDeviceReports(database: Database, deviceKey: DeviceKey): void {
  deleteByDevice(database).run({ deviceKey });
}
