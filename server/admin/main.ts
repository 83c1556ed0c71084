// `npm run admin`: the operator's commands. Each is safe while the server runs.
import { existsSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { Command, Option } from 'commander';

import { idSchema } from '../../domain/contract';
import { type Database, openDatabase } from '../db/database';
import { parseInput } from '../parse-input';
import { applySetting, parseDatabasePath } from '../settings';
import { systemClock as clock } from '../system-clock';
import { positiveIntegerTextSchema } from '../text-schemas';
import towns from '../towns/data/towns.json';
import { backUpDatabase } from './backup';
import { formatImportResult, importStations } from './import-stations';
import {
  removeReport,
  removeStation,
  type Table,
  tabulateNewestReports,
  tabulateNewestStations,
} from './moderation';
import { MAX_FILE_MEGABYTES, readStationCsv } from './station-csv';

const BUSY_TIMEOUT_MS = 10_000;
const DEFAULT_ROW_LIMIT = 20;

/** Only `create` makes a missing database. `read-only` does not migrate it either. */
type OpenMode = 'create' | 'read-write' | 'read-only';
type ListOptions = { limit: number };

function openInMode(path: string, mode: OpenMode): Database {
  if (mode !== 'create' && !existsSync(path)) throw new Error(`${path} does not exist`);
  return mode === 'read-only'
    ? new Sqlite(path, { readonly: true, timeout: BUSY_TIMEOUT_MS })
    : openDatabase(path, BUSY_TIMEOUT_MS);
}

async function runWithDatabase<T>(
  mode: OpenMode,
  operation: (database: Database) => T | Promise<T>,
): Promise<T> {
  const path = parseDatabasePath(process.env);
  const database = await applySetting('DATABASE_PATH', () => openInMode(path, mode));
  try {
    return await operation(database);
  } finally {
    database.close();
  }
}

function parseId(text: string): string {
  return parseInput(idSchema, text, 'id');
}

function printTable(table: Table): void {
  console.log(table.map((row) => row.join('\t')).join('\n'));
}

const limitOption = new Option('-n, --limit <count>', 'the number of rows')
  .default(DEFAULT_ROW_LIMIT)
  .argParser((text) => parseInput(positiveIntegerTextSchema, text, '--limit'));

const program = new Command('npm run admin --')
  .description('Manage the database at DATABASE_PATH, also while the server runs.')
  .showHelpAfterError();

program
  .command('import')
  .description('add the stations of a CSV file, and list the skipped rows')
  .argument(
    '<file>',
    `up to ${MAX_FILE_MEGABYTES} MB, with the columns lat and lng, and optionally name, brand, address and osm_ref`,
  )
  .action(async (file: string) => {
    const rows = readStationCsv(file);
    const result = await runWithDatabase('create', (database) =>
      importStations({ database, clock, towns }, rows),
    );
    console.log(formatImportResult(result));
  });

program
  .command('backup')
  .description('write a consistent copy of the database')
  .argument('<file>', 'the copy, which must not exist yet')
  .action(async (file: string) => {
    await runWithDatabase('read-only', (database) => backUpDatabase(database, file));
    console.log(`Backed up to ${file}`);
  });

program
  .command('list-stations')
  .description('list the newest stations')
  .addOption(limitOption)
  .action(async ({ limit }: ListOptions) => {
    printTable(
      await runWithDatabase('read-only', (database) => tabulateNewestStations(database, limit)),
    );
  });

program
  .command('list-reports')
  .description('list the newest reports')
  .argument('[station-id]', 'list only the reports of this station', parseId)
  .addOption(limitOption)
  .action(async (stationId: string | undefined, { limit }: ListOptions) => {
    const filter = { stationId: stationId ?? null, limit };
    printTable(
      await runWithDatabase('read-only', (database) => tabulateNewestReports(database, filter)),
    );
  });

program
  .command('remove-station')
  .description('remove a station with its reports and confirmations')
  .argument('<id>', 'an id from list-stations', parseId)
  .action(async (id: string) => {
    await runWithDatabase('read-write', (database) => removeStation(database, id));
    console.log(`Removed station ${id}`);
  });

program
  .command('remove-report')
  .description('remove a report, so that the previous price becomes current')
  .argument('<id>', 'an id from list-reports', parseId)
  .action(async (id: string) => {
    await runWithDatabase('read-write', (database) => removeReport({ database, clock }, id));
    console.log(`Removed report ${id}`);
  });

program.parseAsync().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
