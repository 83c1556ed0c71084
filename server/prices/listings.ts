import { type ListingsReply, MAX_LISTING_COUNT } from '../../domain/contract';
import type { FuelType } from '../../domain/fuel';
import type { BoundingBox, Coordinates } from '../../domain/geo';
import type { Database } from '../db/database';
import { defineStatement } from '../db/statement';

/** A box and its centre. A `radiusKm` narrows the box to a circle. */
export type Area = BoundingBox & Coordinates & { radiusKm: number | null };

type ListingsQuery = Area & { fuelType: FuelType };
/** `replyPrefix` is the JSON of the reply's other fields, without the closing brace. */
type ReplyParameters = ListingsQuery & { replyPrefix: string };

const SELECT_AREA_LISTINGS = `
  SELECT listing_json
  FROM current_prices
  WHERE fuel_type = :fuelType
    AND lat BETWEEN :south AND :north
    AND lng BETWEEN :west AND :east
    AND (:radiusKm IS NULL OR distance_km(:lat, :lng, lat, lng) <= :radiusKm)`;

function buildReplyExpression({ truncated }: Pick<ListingsReply, 'truncated'>): string {
  return `CAST(
    concat(:replyPrefix, ',"truncated":${truncated},"listings":[', group_concat(listing_json), ']}')
    AS BLOB)`;
}

/** Returns no row when the area holds too many stations. */
const selectCompleteReply = defineStatement<ReplyParameters, Buffer>(`
  SELECT ${buildReplyExpression({ truncated: false })}
  FROM (${SELECT_AREA_LISTINGS} LIMIT ${MAX_LISTING_COUNT + 1})
  HAVING count(*) <= ${MAX_LISTING_COUNT}`);

/** Always returns one row. */
const selectTruncatedReply = defineStatement<ReplyParameters, Buffer>(`
  SELECT ${buildReplyExpression({ truncated: true })}
  FROM (${SELECT_AREA_LISTINGS}
        ORDER BY distance_km(:lat, :lng, lat, lng)
        LIMIT ${MAX_LISTING_COUNT})`);

/**
 * Returns a `ListingsReply` as UTF-8 JSON. SQLite concatenates the stored listings, because
 * creating and serializing a JavaScript object for each would dominate the request.
 */
export function serializeListingsReply(
  database: Database,
  query: ListingsQuery,
  otherFields: Omit<ListingsReply, 'listings' | 'truncated'>,
): Buffer {
  const parameters = { ...query, replyPrefix: JSON.stringify(otherFields).slice(0, -1) };
  return (
    selectCompleteReply(database).pluck().get(parameters) ??
    (selectTruncatedReply(database).pluck().get(parameters) as Buffer)
  );
}
