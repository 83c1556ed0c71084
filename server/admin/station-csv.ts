import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';

import { type Info, parse } from 'csv-parse/sync';

import { cleanText } from '../../domain/text';

export const MAX_FILE_MEGABYTES = 20;
const BYTES_PER_MEGABYTE = 1_000_000;
const DELIMITERS = [',', ';', '\t'];
/** The header may follow a title, within this many lines. */
const HEADER_SEARCH_LINE_COUNT = 50;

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
type Header = { delimiter: string; lineIndex: number; columns: (Column | undefined)[] };

function readLines(file: string): string[] {
  const stats = statSync(file);
  if (!stats.isFile()) throw new Error(`${file} is not a regular file`);
  if (stats.size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new Error(`${file} has ${stats.size} bytes; the limit is ${MAX_FILE_MEGABYTES} MB`);
  }
  const content = readFileSync(file);
  if (!isUtf8(content)) throw new Error(`${file} is not valid UTF-8; save it as "CSV UTF-8"`);
  return new TextDecoder().decode(content).split(/\r\n?|\n/);
}

function findColumn(heading: string): Column | undefined {
  const normalizedHeading = cleanText(heading).toLowerCase().replace(/[ -]/g, '_');
  return COLUMNS.find((column) => HEADINGS_BY_COLUMN[column].includes(normalizedHeading));
}

/** The header is the first line that has both coordinate columns under one of the delimiters. */
function findHeader(lines: readonly string[]): Header {
  for (const [lineIndex, line] of lines.slice(0, HEADER_SEARCH_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const [headings = []] = parse(line, { delimiter, trim: true, skip_records_with_error: true });
      const columns = headings.map(findColumn);
      if (columns.includes('lat') && columns.includes('lng'))
        return { delimiter, lineIndex, columns };
    }
  }
  throw new Error(
    `no header row with a latitude column (${HEADINGS_BY_COLUMN.lat.join(', ')}) ` +
      `and a longitude column (${HEADINGS_BY_COLUMN.lng.join(', ')}); ` +
      'expected CSV separated by commas, semicolons or tabs',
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
  const hasExtraFields = record.slice(columns.length).some((text) => text.trim() !== '');
  return { lineNumber: info.lines, fields, hasExtraFields };
}

/** Returns the rows below the header. Throws an error that names the cause if `file` is unusable. */
export function readStationCsv(file: string): CsvRow[] {
  const lines = readLines(file);
  const header = findHeader(lines);
  assertUniqueColumns(header);

  // Blanking the title and the header keeps the parser's line numbers equal to the file's.
  const dataText = lines.fill('', 0, header.lineIndex + 1).join('\n');
  const records = parse(dataText, {
    delimiter: header.delimiter,
    info: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  }) as unknown as CsvRecord[];
  return records.map((record) => toCsvRow(record, header));
}
