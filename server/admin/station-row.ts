import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { newStationSchema } from '../../domain/contract';
import { foldText } from '../../domain/text';
import { parseInput } from '../parse-input';
import { RefusalError } from '../refusal-error';
import type { StationCandidate } from '../stations/add-station';
import { coordinatesTextSchema } from '../text-schemas';
import type { CsvRow } from './station-csv';

const DEFAULT_STATION_NAME = 'Filling station';
const MAX_ADDRESS_LENGTH = 200;
const MAX_OSM_REF_LENGTH = 100;

/** In folded form. Text that is only punctuation, such as "-", folds to "". */
const PLACEHOLDERS = new Set([
  '',
  'unknown',
  'unknown station',
  'address not available',
  'n a',
  'na',
  'null',
]);

const importedStationSchema = newStationSchema.extend({
  ...coordinatesTextSchema.shape,
  address: z.string().max(MAX_ADDRESS_LENGTH).nullable(),
  osmRef: z.string().max(MAX_OSM_REF_LENGTH).nullable(),
});

function dropPlaceholder(text = ''): string | null {
  return PLACEHOLDERS.has(foldText(text)) ? null : text;
}

/** Converts a spreadsheet's decimal comma and typographic minus sign. */
function normalizeDecimal(text = ''): string {
  return text.replace(',', '.').replace('\u2212', '-');
}

function buildOsmRef({ osmRef, osmType, osmId }: CsvRow['fields']): string | null {
  // A spreadsheet can round a long id to "1.2E+10", which distinct stations would then share.
  const hasOsmId = osmType && /^\d+$/.test(osmId ?? '');
  return dropPlaceholder(osmRef) ?? (hasOsmId ? `${osmType}/${osmId}` : null);
}

/** Throws a `RefusalError` that names the invalid field. */
export function parseStationRow({
  fields,
  hasExtraFields,
}: CsvRow): StationCandidate & { osmRef: string | null } {
  if (hasExtraFields) {
    throw new RefusalError(
      'bad_request',
      'more fields than the header; quote values that contain the delimiter',
    );
  }
  const brand = dropPlaceholder(fields.brand);
  const name = dropPlaceholder(fields.name) ?? brand ?? DEFAULT_STATION_NAME;
  const address = dropPlaceholder(fields.address);
  return parseInput(importedStationSchema, {
    id: randomUUID(),
    name,
    brand,
    lat: normalizeDecimal(fields.lat),
    lng: normalizeDecimal(fields.lng),
    address: address && foldText(address) !== foldText(name) ? address : null,
    osmRef: buildOsmRef(fields),
  });
}
