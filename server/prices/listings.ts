import { MAX_LISTING_COUNT } from '../../domain/contract';
import type { FuelType } from '../../domain/fuel';
import type { BoundingBox, Coordinates } from '../../domain/geo';
import type { Database } from '../db/database';
import { defineStatement } from '../db/statement';

/** A box and its centre. A `radiusKm` narrows the box to a circle. */
export type Area = BoundingBox & Coordinates & { radiusKm: number | null };

/** `listingsJson` is a `Listing[]` as UTF-8 JSON. */
export type SerializedListings = { listingsJson: Buffer; truncated: boolean };

type AreaParameters = Area & { fuelType: FuelType };
type AggregateRow = { listingsJson: Buffer; listingCount: number };

function buildListingsSql(orderAndLimit: string): string {
  // The cast returns bytes, which avoids decoding to a JavaScript string and encoding again.
  return `
    SELECT CAST(concat('[', group_concat(listing_json), ']') AS BLOB) AS listingsJson,
           count(*) AS listingCount
    FROM (
      SELECT listing_json
      FROM current_prices
      WHERE fuel_type = :fuelType
        AND lat BETWEEN :south AND :north
        AND lng BETWEEN :west AND :east
        AND (:radiusKm IS NULL OR distance_km(:lat, :lng, lat, lng) <= :radiusKm)
      ${orderAndLimit}
    )`;
}

const selectUnorderedListings = defineStatement<AreaParameters, AggregateRow>(
  buildListingsSql(`LIMIT ${MAX_LISTING_COUNT + 1}`),
);
const selectNearestListings = defineStatement<AreaParameters, AggregateRow>(
  buildListingsSql(`ORDER BY distance_km(:lat, :lng, lat, lng) LIMIT ${MAX_LISTING_COUNT}`),
);

/** Returns every station in `area`. Rows are sorted only when there are too many to return. */
export function findListings(
  database: Database,
  fuelType: FuelType,
  area: Area,
): SerializedListings {
  const parameters = { ...area, fuelType };
  // An aggregate query always returns one row.
  const unordered = selectUnorderedListings(database).get(parameters) as AggregateRow;
  if (unordered.listingCount <= MAX_LISTING_COUNT) {
    return { listingsJson: unordered.listingsJson, truncated: false };
  }
  const nearest = selectNearestListings(database).get(parameters) as AggregateRow;
  return { listingsJson: nearest.listingsJson, truncated: true };
}
