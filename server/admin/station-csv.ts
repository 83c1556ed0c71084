import { readFileSync, statSync } from 'node:fs';

import { type Info, type Options, parse } from 'csv-parse/sync';

import { cleanText } from '../../domain/text';

export const MAX_FILE_MEGABYTES = 20;
const BYTES_PER_MEGABYTE = 1_000_000;
const DELIMITERS = [',', ';', '\t'];
/** The header may follow a title, within this many non-empty rows. */
const HEADER_SEARCH_ROW_COUNT = 20;
/** What the decoder substitutes for bytes that are not valid UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const HEADINGS_BY_COLUMN = {
  name: ['name'],
  brand: ['brand', 'fuel_brand'],
  lat: ['lat', 'latitude', '@lat'],
  lng: ['lng', 'lon', 'longitude', '@lon'],
  address: ['address'],
  osmRef: ['osm_ref'],
  osmType: ['@type'],
  osmId: ['@id'],
};

type Column = keyof typeof HEADINGS_BY_COLUMN;
const COLUMNS = Object.keys(HEADINGS_BY_COLUMN) as Column[];

export type CsvRow = {
  lineNumber: number;
  /** The cleaned text of each known column in the file. */
  fields: Partial<Record<Column, string>>;
  /** True when an unquoted delimiter has shifted values past the last column. */
  hasExtraFields: boolean;
};

type CsvRecord = { record: string[]; info: Info };
/** `columns` is undefined at the index of each heading that the import ignores. */
type Header = { delimiter: string; recordNumber: number; columns: (Column | undefined)[] };

function parseRecords(content: Buffer, options: Options): CsvRecord[] {
  return parse(content, {
    bom: true,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    ...options,
  }) as unknown as CsvRecord[];
}

function findColumn(heading: string): Column | undefined {
  const normalizedHeading = cleanText(heading).toLowerCase().replace(/[ -]/g, '_');
  return COLUMNS.find((column) => HEADINGS_BY_COLUMN[column].includes(normalizedHeading));
}

/** The header is the first row that has both coordinate columns under one of the delimiters. */
function findHeader(content: Buffer): Header {
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true };
    for (const { record, info } of parseRecords(content, options)) {
      const columns = record.map(findColumn);
      if (columns.includes('lat') && columns.includes('lng')) {
        return { delimiter, recordNumber: info.records, columns };
      }
    }
  }
  throw new Error(
    `no header row with a latitude column (${HEADINGS_BY_COLUMN.lat.join(', ')}) ` +
      `and a longitude column (${HEADINGS_BY_COLUMN.lng.join(', ')}); ` +
      'expected UTF-8 CSV separated by commas, semicolons or tabs',
  );
}

function assertUniqueColumns({ columns }: Header): void {
  const repeated = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (repeated) {
    const headings = HEADINGS_BY_COLUMN[repeated].join(', ');
    throw new Error(`the header has more than one column for ${headings}; keep one`);
  }
}

function toCsvRow({ record, info }: CsvRecord, { columns }: Header): CsvRow {
  const fields: CsvRow['fields'] = {};
  columns.forEach((column, index) => {
    if (column) fields[column] = cleanText(record[index] ?? '');
  });
  if (Object.values(fields).some((text) => text.includes(REPLACEMENT_CHARACTER))) {
    throw new Error(`line ${info.lines} is not valid UTF-8; save the file as "CSV UTF-8"`);
  }
  const hasExtraFields = record.slice(columns.length).some((text) => text.trim() !== '');
  return { lineNumber: info.lines, fields, hasExtraFields };
}

/** Returns the rows below the header. Throws an error that names the cause if `file` is unusable. */
export function readStationCsv(file: string): CsvRow[] {
  const stats = statSync(file);
  if (!stats.isFile()) throw new Error(`${file} is not a regular file`);
  if (stats.size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new Error(`${file} has ${stats.size} bytes; the limit is ${MAX_FILE_MEGABYTES} MB`);
  }

  const content = readFileSync(file);
  const header = findHeader(content);
  assertUniqueColumns(header);
  const options = { delimiter: header.delimiter, from: header.recordNumber + 1 };
  return parseRecords(content, options).map((record) => toCsvRow(record, header));
}
