import { setTimeout as sleep } from 'node:timers/promises';

import { runInTransaction } from '../db/database';
import { RefusalError } from '../refusal-error';
import { createStation, type StationContext } from '../stations/add-station';
import type { CsvRow } from './station-csv';
import { parseStationRow } from './station-row';

// Short transactions with pauses between them let a running server take the write lock.
const ROWS_PER_TRANSACTION = 100;
const TRANSACTION_PAUSE_MS = 25;

export type SkipReason = 'duplicate' | 'outside South Africa' | 'invalid';
export type SkippedRow = { lineNumber: number; reason: SkipReason; detail: string };
export type ImportResult = { importedCount: number; skippedRows: SkippedRow[] };

function toSkippedRow({ lineNumber, fields }: CsvRow, refusal: RefusalError): SkippedRow {
  switch (refusal.code) {
    case 'duplicate_station':
      return { lineNumber, reason: 'duplicate', detail: refusal.message };
    case 'outside_country':
      return {
        lineNumber,
        reason: 'outside South Africa',
        detail: `lat ${fields.lat}, lng ${fields.lng}`,
      };
    default:
      return { lineNumber, reason: 'invalid', detail: refusal.message };
  }
}

function importBatch(context: StationContext, rows: readonly CsvRow[]): SkippedRow[] {
  const skippedRows: SkippedRow[] = [];
  for (const row of rows) {
    try {
      const { osmRef, ...candidate } = parseStationRow(row);
      createStation(context, candidate, { deviceKey: null, osmRef });
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      skippedRows.push(toSkippedRow(row, error));
    }
  }
  return skippedRows;
}

/** Adds each row that passes the checks of `POST /stations`. An interrupted import can be rerun. */
export async function importStations(
  context: StationContext,
  rows: readonly CsvRow[],
): Promise<ImportResult> {
  const skippedRows: SkippedRow[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_TRANSACTION) {
    const batch = rows.slice(start, start + ROWS_PER_TRANSACTION);
    skippedRows.push(...runInTransaction(context.database, () => importBatch(context, batch)));
    await sleep(TRANSACTION_PAUSE_MS);
  }
  return { importedCount: rows.length - skippedRows.length, skippedRows };
}

/** Formats one line for each skipped row, and then the counts. */
export function formatImportResult({ importedCount, skippedRows }: ImportResult): string {
  const reasons: SkipReason[] = ['duplicate', 'outside South Africa', 'invalid'];
  const reasonCounts = reasons.map(
    (reason) => `${skippedRows.filter((row) => row.reason === reason).length} ${reason}`,
  );
  return [
    ...skippedRows.map(
      ({ lineNumber, reason, detail }) => `line ${lineNumber}: ${reason} (${detail})`,
    ),
    `Imported ${importedCount}, skipped ${skippedRows.length} (${reasonCounts.join(', ')})`,
  ].join('\n');
}
