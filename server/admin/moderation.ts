import type { Station } from '../../domain/contract';
import { formatPrice } from '../../domain/money';
import { toIsoTimestamp } from '../../domain/time';
import type { StorageContext } from '../context';
import { type Database, runInTransaction } from '../db/database';
import { defineStatement } from '../db/statement';
import { deleteReport } from '../reports/delete-report';
import { findReport, type ReportRow } from '../reports/report-sql';
import { findStation, STATION_COLUMNS } from '../stations/station-sql';

/** A header row, and then one row for each record. */
export type Table = (string | number | null)[][];

type StationSummary = Station & { createdAtMs: number };
type ReportSummary = Pick<ReportRow, 'id' | 'stationId' | 'fuelType' | 'priceCents'> & {
  stationName: string;
  createdAtMs: number;
};
/** A null `stationId` selects every station. */
type ReportFilter = { stationId: string | null; limit: number };

function assertStationExists(database: Database, id: string): void {
  if (!findStation(database, id)) throw new Error(`no station has the id ${id}`);
}

const selectNewestStations = defineStatement<{ limit: number }, StationSummary>(`
  SELECT ${STATION_COLUMNS}, created_at_ms AS createdAtMs
  FROM stations
  ORDER BY sequence DESC
  LIMIT :limit`);

export function tabulateNewestStations(database: Database, limit: number): Table {
  const stations = selectNewestStations(database).all({ limit });
  return [
    ['id', 'added', 'name', 'brand', 'town', 'lat', 'lng'],
    ...stations.map(({ id, createdAtMs, name, brand, town, lat, lng }) => {
      return [id, toIsoTimestamp(createdAtMs), name, brand, town, lat, lng];
    }),
  ];
}

const selectNewestReports = defineStatement<ReportFilter, ReportSummary>(`
  SELECT report.id, station_id AS stationId, station.name AS stationName, fuel_type AS fuelType,
         price_cents AS priceCents, report.created_at_ms AS createdAtMs
  FROM price_reports AS report
  JOIN stations AS station ON station.id = station_id
  WHERE :stationId IS NULL OR station_id = :stationId
  ORDER BY report.sequence DESC
  LIMIT :limit`);

export function tabulateNewestReports(database: Database, filter: ReportFilter): Table {
  if (filter.stationId !== null) assertStationExists(database, filter.stationId);
  const reports = selectNewestReports(database).all(filter);
  return [
    ['id', 'reported', 'fuel', 'price', 'station_id', 'station'],
    ...reports.map(({ id, createdAtMs, fuelType, priceCents, stationId, stationName }) => {
      const reportedAt = toIsoTimestamp(createdAtMs);
      return [id, reportedAt, fuelType, formatPrice(priceCents), stationId, stationName];
    }),
  ];
}

const deleteStation = defineStatement<{ id: string }>('DELETE FROM stations WHERE id = :id');

/** The foreign keys cascade to the station's reports, confirmations and current prices. */
export function removeStation(database: Database, id: string): void {
  assertStationExists(database, id);
  deleteStation(database).run({ id });
}

export function removeReport(context: StorageContext, id: string): void {
  runInTransaction(context.database, () => {
    const report = findReport(context.database, id, null);
    if (!report) throw new Error(`no report has the id ${id}`);
    deleteReport(context, report);
  });
}
